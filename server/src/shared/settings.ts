import { resolve } from 'node:path';
import * as z from 'zod';
import { asPeopleWrite, NATIONAL_DOMAIN } from '#shared/accounts/national-domain';
import { Email } from '#shared/accounts/user';
import { isLoopback } from '../utils/loopback.ts';

const commaList = (item: z.ZodType<string, string>): z.ZodType<string[]> =>
  z
    .string()
    .transform((list) => list.split(',').flatMap((entry) => entry.trim() || []))
    .pipe(z.array(item))
    .default([]);

const WebAddress = z.url({ protocol: /^https?$/ });

const Port = z.coerce.number('must be a port number').int().min(0).max(65_535);

const Switch = z.stringbool({ error: 'must be on or off' });

const S3Address = WebAddress.regex(
  /^\w+:\/\/[^:/]+:[^/]+@[^/]+\/[^/?]/,
  'must look like https://KEY:SECRET@host/bucket',
);

const Proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must be addresses, ranges such as 10.0.0.0/8, or loopback, linklocal or uniquelocal',
);

const FetchHost = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.hostname().toLowerCase()],
  'must be host names, addresses or ranges such as 10.0.0.0/8, with no scheme or port',
);

const AppleId = z.string().regex(/^[A-Z\d]{10}$/, 'must be ten capitals and digits');

const Environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: Port.default(8080),
  PUBLIC_URL: WebAddress.regex(/^\w+:\/\/[^/?#@]+\/*$/, 'must have no path, as in https://example.ru').optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  WORKERS: z.coerce.number().int().min(1).max(256).optional(),
  S3_URL: S3Address.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z
    .string()
    .regex(/[^\s<]@[^\s>]/, 'must look like Kvadrat <mail@example.ru>')
    .optional(),
  SMSRU_API_ID: z.string().optional(),
  SMSRU_API_URL: WebAddress.default('https://sms.ru'),
  SMSRU_FROM: z.string().optional(),
  SMS_DAILY_LIMIT: z.coerce.number().int().min(1).default(1000),
  REQUIRE_PROVED_PHONE: Switch.default(false),
  CURATOR_SECOND_FACTOR: Switch.optional(),
  CURATOR_EMAILS: commaList(Email),
  ALLOWED_EMAIL_DOMAINS: commaList(
    z
      .string()
      .toLowerCase()
      .overwrite(asPeopleWrite)
      .refine(
        (domain) => z.regexes.domain.test(domain) || NATIONAL_DOMAIN.test(domain),
        'must be domains, such as mail.ru',
      ),
  ),
  WEB_PUSH_ORIGINS: commaList(WebAddress),
  FCM_CREDENTIALS_FILE: z.string().optional(),
  FCM_API_URL: WebAddress.default('https://fcm.googleapis.com'),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: AppleId.optional(),
  APNS_TEAM_ID: AppleId.optional(),
  APNS_TOPIC: z
    .string()
    .regex(/^[\w.-]+$/, 'must be a bundle id, such as ru.kvadrat.app')
    .default('ru.kvadrat.app'),
  APNS_API_URL: WebAddress.default('https://api.push.apple.com'),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  TRUST_PROXY: commaList(Proxy),
  PRIVATE_FETCH_HOSTS: commaList(FetchHost),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: Port.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
  MAP_STYLE_URL: WebAddress.optional(),
  MAP_ORIGINS: commaList(WebAddress),
  MAPBOX_TOKEN: z.string().startsWith('pk.', 'must be a public token (pk.…), since browsers receive it').optional(),
  MAPBOX_API_URL: WebAddress.default('https://api.mapbox.com'),
  DADATA_TOKEN: z.string().optional(),
  DADATA_API_URL: WebAddress.default('https://suggestions.dadata.ru'),
  SERVICE_AREA_FILE: z.string().optional(),
  CONTRACT_TEMPLATES_DIR: z.string().optional(),
  HOME_CITY: z.string().trim().max(100).optional(),
  CURATOR_OFFICE: z.string().max(300).optional(),
  POLICY_URL: WebAddress.optional(),
  TERMS_URL: WebAddress.optional(),
  CONSENT_URL: WebAddress.optional(),
  CONSENT_VERSION: z.string().trim().max(40).default('2027-01'),
  CONTACT_EMAIL: Email.optional(),
});

export type Settings = z.output<typeof Environment> & {
  PUBLIC_URL: string;
  DATA_DIR: string;
  isDemo: boolean;
  /** The demo's made-up host, which is answered inside this process. It gives nothing for a path that it lacks. */
  sampleSite?: { hostname: string; answer: (path: string) => Promise<Buffer | undefined> };
};

/** The demo never touches real data or writes to real people. */
const IGNORED_BY_DEMO = [
  'DATABASE_URL',
  'WORKERS',
  'S3_URL',
  'SMTP_URL',
  'SMSRU_API_ID',
  'FCM_CREDENTIALS_FILE',
  'APNS_KEY_FILE',
];

export function readSettings(environment: NodeJS.ProcessEnv, { isDemo = false } = {}): Settings {
  const given = Object.entries(environment).filter(
    ([name, value]) => value && !(isDemo && IGNORED_BY_DEMO.includes(name)),
  );
  const { data, error } = Environment.safeParse(Object.fromEntries(given));
  if (error) throw new Error(error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'));
  if (!data.DATABASE_URL && (data.WORKERS ?? 1) > 1)
    throw new Error('WORKERS: needs DATABASE_URL, since only one process can open the embedded database');
  if (data.APNS_KEY_FILE && !(data.APNS_KEY_ID && data.APNS_TEAM_ID))
    throw new Error('APNS_KEY_FILE: must be set together with APNS_KEY_ID and APNS_TEAM_ID');

  const host = data.HOST.includes(':') ? `[${data.HOST}]` : data.HOST;
  return {
    ...data,
    PUBLIC_URL: (data.PUBLIC_URL ?? `http://${host}:${data.PORT}`).replace(/\/+$/, ''),
    DATA_DIR: resolve(data.DATA_DIR ?? (isDemo ? '.data-demo' : '.data')),
    isDemo,
  };
}

/** Whether the people who sign in can read the terminal. */
function isAtHand({ HOST, PUBLIC_URL, isDemo }: Settings): boolean {
  return isDemo || (isLoopback(HOST) && isLoopback(new URL(PUBLIC_URL).hostname));
}

export const hasPhoneSignIn = (settings: Settings): boolean => Boolean(settings.SMSRU_API_ID) || isAtHand(settings);

export const needsSecondFactor = (settings: Settings): boolean => settings.CURATOR_SECOND_FACTOR ?? !isAtHand(settings);

/** Without mail, sign-in codes go to the terminal, where only the operator can read them. */
function requireMail({ HOST, PUBLIC_URL, SMTP_URL, MAIL_FROM, isDemo }: Settings): void {
  if (SMTP_URL && !MAIL_FROM) throw new Error('MAIL_FROM: must be set together with SMTP_URL');
  if (SMTP_URL || isDemo) return;
  const reason = 'is open to other machines, where nobody could sign in without mail. Set SMTP_URL and MAIL_FROM';
  if (!isLoopback(HOST)) throw new Error(`HOST: ${HOST} ${reason}`);
  if (!isLoopback(new URL(PUBLIC_URL).hostname)) throw new Error(`PUBLIC_URL: ${PUBLIC_URL} ${reason}`);
}

/** Kvadrat speaks no TLS, so `https` means a proxy. Only the operator knows which, and a guess would let visitors forge addresses. */
function requireProxy({ PUBLIC_URL, TRUST_PROXY }: Settings): void {
  if (new URL(PUBLIC_URL).protocol !== 'https:' || TRUST_PROXY.length > 0) return;
  const advice = 'Set it to the address of your proxy, or to loopback for one on this machine';
  throw new Error(`TRUST_PROXY: is needed with an https PUBLIC_URL, or all visitors share one rate limit. ${advice}`);
}

export function requireSafeToServe(settings: Settings): void {
  requireMail(settings);
  requireProxy(settings);
  if (settings.REQUIRE_PROVED_PHONE && !hasPhoneSignIn(settings))
    throw new Error('REQUIRE_PROVED_PHONE: needs SMSRU_API_ID, or nobody could prove a phone');
}
