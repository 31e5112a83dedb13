import { expect, it } from 'vitest';
import { readSettings, requireSafeToServe } from './settings.ts';

const MAIL = { SMTP_URL: 'smtp://127.0.0.1:2525', MAIL_FROM: 'kvadrat@example.com' };

it.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://user:hunter2@127.0.0.1/kvadrat'],
  ['S3_URL', 'https://127.0.0.1/bucket'],
  ['S3_URL', 'https://key:hunter2@127.0.0.1'],
  ['MAPBOX_TOKEN', 'sk.hunter2'],
  ['PUBLIC_URL', 'https://example.ru/kvadrat'],
  ['MAIL_FROM', 'Kvadrat'],
  ['ALLOWED_EMAIL_DOMAINS', 'mail.ru, @yandex.ru'],
  ['TRUST_PROXY', 'true'],
  ['CURATOR_EMAILS', 'anna@example.com, boris'],
])('names a wrong %s without repeating it', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: (?!.*hunter2)`));
});

it('keeps the demo away from real services', () => {
  const real = { ...MAIL, DATABASE_URL: 'postgres://127.0.0.1/kvadrat', S3_URL: 'http://a:b@127.0.0.1/bucket' };
  const { DATABASE_URL, S3_URL, SMTP_URL, DATA_DIR } = readSettings(real, { isDemo: true });
  expect([DATABASE_URL, S3_URL, SMTP_URL]).toEqual([undefined, undefined, undefined]);
  expect(DATA_DIR).toMatch(/\.data-demo$/);
});

it.each([{ HOST: '0.0.0.0' }, { HOST: '::' }, { PUBLIC_URL: 'http://127.0.0.1.example.com' }])(
  'serves %j only with mail, or as the demo',
  (open) => {
    expect(() => requireSafeToServe(readSettings(open))).toThrow('Set SMTP_URL');
    expect(() => requireSafeToServe(readSettings({ ...open, ...MAIL }))).not.toThrow();
    expect(() => requireSafeToServe(readSettings(open, { isDemo: true }))).not.toThrow();
  },
);

it.each(['127.0.0.1', 'localhost', '::1'])('serves %s without mail', (HOST) => {
  expect(() => requireSafeToServe(readSettings({ HOST }))).not.toThrow();
});

it('serves behind https only when told which proxy to believe', () => {
  const behindProxy = { ...MAIL, PUBLIC_URL: 'https://kvadrat.example.ru' };
  expect(() => requireSafeToServe(readSettings(behindProxy))).toThrow(/^TRUST_PROXY: /);
  expect(() => requireSafeToServe(readSettings({ ...behindProxy, TRUST_PROXY: 'loopback' }))).not.toThrow();
});
