import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { createTransport } from 'nodemailer';
import { SECOND } from '#shared/time/durations';
import { APP_FOLDER } from '../../shared/app-build.ts';
import { DISK_RESERVE } from '../../shared/data-folder.ts';
import type { Database } from '../../shared/database/database.ts';
import { appliedMigrations } from '../../shared/database/migrate.ts';
import { migrations } from '../../shared/database/migrations/migrations.ts';
import { requireSafeToServe, type Settings } from '../../shared/settings.ts';
import { freeBytes, MEGABYTE } from '../../utils/disk.ts';
import { isLoopback } from '../../utils/loopback.ts';
import { checkServiceAreaFile } from '../places/service-area.ts';
import { openFileStore } from '../storage/open-file-store.ts';

/** What a checkup saw. One that finds a fault throws. */
export interface Finding {
  seen: string;
  warnings?: string[];
}

const LOW_DISK = 1024 * MEGABYTE;

function warningsIf(conditions: Record<string, unknown>): string[] {
  return Object.keys(conditions).filter((warning) => conditions[warning]);
}

export function checkSettings(settings: Settings): Finding {
  requireSafeToServe(settings);
  checkServiceAreaFile(settings);
  const { protocol, hostname } = new URL(settings.PUBLIC_URL);
  const isPublic = !isLoopback(hostname);
  const warnings = warningsIf({
    'PUBLIC_URL is not https, so tokens travel in the clear': isPublic && protocol !== 'https:',
    'TRUST_PROXY is not set, so everybody behind a proxy shares one rate limit':
      isPublic && !settings.TRUST_PROXY.length,
    'POLICY_URL, TERMS_URL or CONTACT_EMAIL is not set':
      isPublic && !(settings.POLICY_URL && settings.TERMS_URL && settings.CONTACT_EMAIL),
  });
  return { seen: `the address is ${settings.PUBLIC_URL}`, warnings };
}

/** Reads only, so a new version can be tried against the database of the old. */
export async function checkDatabase(db: Database): Promise<Finding> {
  const { rows } = await sql<{ version: string; isReadOnly: boolean }>`
    select current_setting('server_version') as version,
      current_setting('transaction_read_only')::boolean as is_read_only`.execute(db);
  if (rows[0]?.isReadOnly) throw new Error('it is read-only');
  const applied = await appliedMigrations(db);
  if (applied.some((name) => !(name in migrations))) throw new Error('a newer Kvadrat has migrated it');
  const pending = Object.keys(migrations).length - applied.length;
  const schema = pending ? `${pending} migrations will run at the next start` : 'schema up to date';
  return { seen: `PostgreSQL ${rows[0]?.version ?? ''}, ${schema}` };
}

export async function checkFiles(settings: Settings): Promise<Finding> {
  const store = await openFileStore(settings);
  const key = randomUUID();
  await store.put(key, Buffer.from(key));
  const readBack = await store.get(key).finally(() => store.delete(key));
  if (readBack.toString() !== key) throw new Error('a file came back changed');
  const isUnshared = settings.DATABASE_URL && !settings.S3_URL;
  return {
    seen: `wrote, read and deleted one in ${settings.S3_URL ? new URL(settings.S3_URL).host : settings.DATA_DIR}`,
    warnings: warningsIf({ 'without S3_URL, every process must share this DATA_DIR': isUnshared }),
  };
}

export function checkDisk({ DATA_DIR, DATABASE_URL, S3_URL }: Settings): Finding {
  if (DATABASE_URL && S3_URL) return { seen: 'nothing is kept on it' };
  const free = freeBytes(DATA_DIR);
  const seen = `${Math.floor(free / MEGABYTE)} MB free in ${DATA_DIR}`;
  if (free < 2 * DISK_RESERVE) throw new Error(`only ${seen}`);
  return { seen, warnings: warningsIf({ 'it will be full soon': free < LOW_DISK }) };
}

export async function checkMail({ SMTP_URL }: Settings): Promise<Finding> {
  if (!SMTP_URL) return { seen: 'no SMTP_URL, so sign-in codes go to the terminal' };
  await createTransport({ url: SMTP_URL, connectionTimeout: 10 * SECOND, greetingTimeout: 10 * SECOND }).verify();
  return { seen: `${new URL(SMTP_URL).host} accepts the connection; nothing was sent` };
}

export function checkApp(): Finding {
  if (!existsSync(join(APP_FOLDER, 'index.html'))) throw new Error('it is not built. Run `npm run build`');
  return { seen: `built in ${APP_FOLDER}` };
}
