import { resolve } from 'node:path';
import * as z from 'zod';
import { Email } from '#shared/accounts/user';

const commaList = <Item extends z.ZodType<string, string>>(item: Item): z.ZodType<string[]> =>
  z
    .string()
    .transform((list) => list.split(',').flatMap((entry) => entry.trim() || []))
    .pipe(z.array(item))
    .default([]);

const WebAddress = z.url({ protocol: /^https?$/ });

const Environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  PUBLIC_URL: WebAddress.optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  S3_URL: WebAddress.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  CURATOR_EMAILS: commaList(Email),
  ALLOWED_EMAIL_DOMAINS: commaList(z.string().toLowerCase()),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  TRUST_PROXY: commaList(z.string()),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
  MAP_STYLE_URL: WebAddress.optional(),
  MAPBOX_TOKEN: z.string().startsWith('pk.', 'must be a public token (pk.…), since browsers receive it').optional(),
  MAPBOX_API_URL: WebAddress.default('https://api.mapbox.com'),
  DADATA_TOKEN: z.string().optional(),
  DADATA_API_URL: WebAddress.default('https://suggestions.dadata.ru'),
  SERVICE_AREA_FILE: z.string().optional(),
  CURATOR_OFFICE: z.string().max(300).optional(),
  POLICY_URL: WebAddress.optional(),
  TERMS_URL: WebAddress.optional(),
  CONTACT_EMAIL: Email.optional(),
});

export type Settings = z.output<typeof Environment> & { PUBLIC_URL: string; DATA_DIR: string; isDemo: boolean };

/** The demo never touches real data or writes to real people. */
const IGNORED_BY_DEMO = ['DATABASE_URL', 'S3_URL', 'SMTP_URL'];

export function readSettings(environment: NodeJS.ProcessEnv, { isDemo = false } = {}): Settings {
  const given = Object.entries(environment).filter(
    ([name, value]) => value && !(isDemo && IGNORED_BY_DEMO.includes(name)),
  );
  const { data, error } = Environment.safeParse(Object.fromEntries(given));
  if (error) throw new Error(error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'));

  const host = data.HOST.includes(':') ? `[${data.HOST}]` : data.HOST;
  return {
    ...data,
    PUBLIC_URL: (data.PUBLIC_URL ?? `http://${host}:${data.PORT}`).replace(/\/+$/, ''),
    DATA_DIR: resolve(data.DATA_DIR ?? (isDemo ? '.data-demo' : '.data')),
    isDemo,
  };
}
