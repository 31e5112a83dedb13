import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { until } from '../../../scripts/peers/loopback.ts';
import { checkBackup } from '../../src/services/backup/check-backup.ts';
import { loadBackup } from '../../src/services/backup/load-backup.ts';
import { restore } from '../../src/services/backup/restore.ts';
import { openServices } from '../../src/services/services.ts';
import { openFileStore } from '../../src/services/storage/open-file-store.ts';
import { claimStore } from '../../src/services/storage/own-store.ts';
import type { Database } from '../../src/shared/database/database.ts';
import { openEmbedded } from '../../src/shared/database/embedded.ts';
import { appliedMigrations } from '../../src/shared/database/migrate.ts';
import { Jobs } from '../../src/shared/jobs.ts';
import { openLog } from '../../src/shared/log.ts';
import { readSettings, type Settings } from '../../src/shared/settings.ts';
import { VERSION } from '../../src/shared/version.ts';
import { readArchive } from '../../src/utils/archive.ts';
import { scratchFolder } from '../scratch-folder.ts';
import { unmigratedDatabase } from '../test-database.ts';

const VERSIONS = readdirSync(import.meta.dirname).flatMap((name) => /^(.*)\.tar\.gz$/.exec(name)?.[1] ?? []);

/** Search's own bookkeeping, which is built again. */
const REBUILT = /^search_(clock|changes)$/;

const MOVED_SINCE_FIRST = {
  users: `select (jsonb_populate_record(users, jsonb_build_object('email', coalesce(identifier, id::text)))).*
    from users left join identities on user_id = id and identifier = email and method = 'email'`,
  sign_in_codes: 'select *, identifier as email from sign_in_codes',
  curator_grants: 'select *, identifier as email from curator_grants',
  notifications: `select *, 'mail' <> all(delivered_by) as is_mail_due from notifications`,
  file_uses: `select file_id, holder, holder_id, case when deals.id is null or reader_ids = '{}' then reader_ids
    else reader_ids || deals.owner_id end as reader_ids from file_uses left join deals on holder = 'deal' and deals.id = holder_id`,
  muted_mail: `select * from mutes where channel = 'mail'`,
};

/** Where migrations have moved a table's rows since a version: a query that gives them back with their old columns. */
const MOVED: Record<string, Record<string, string>> = { '0.1.0': MOVED_SINCE_FIRST };

type Kept = Awaited<ReturnType<typeof readKept>>;

async function readKept(version: string) {
  const path = join(import.meta.dirname, `${version}.tar.gz`);
  const manifest = await checkBackup(path, false);
  const rows = new Map(Object.keys(manifest.tables).map((table) => [table, [] as (string | null)[][]]));
  const jobs: { name: string; data: object }[] = [];
  const files = new Map<string, Buffer>();
  for await (const { name, content } of readArchive(path)) {
    const [kind, subject = ''] = name.split('/');
    if (kind === 'tables') rows.get(subject)!.push(...JSON.parse(content.toString()));
    if (kind === 'jobs') jobs.push(...JSON.parse(content.toString()));
    if (kind === 'files') files.set(subject, content);
  }
  return { path, manifest, rows, jobs, files };
}

/** A later version may add fields to a stored object, and change none. */
const valueOf = (text: string | null) =>
  text && /^(\{"|\[\{)/.test(text) && !/^\{"[^"]*"[,}]/.test(text) ? JSON.parse(text) : text;
const inOrder = (rows: (string | null)[][]) =>
  rows.map((row) => row.map(valueOf)).sort((a, b) => scalarsOf(a).localeCompare(scalarsOf(b)));
const scalarsOf = (row: unknown[]) => row.filter((value) => typeof value === 'string').join();

async function expectWhole({ db, store, jobs }: Awaited<ReturnType<typeof openServices>>, kept: Kept) {
  expect([kept.jobs.length, kept.files.size, kept.rows.get('listings')?.length]).not.toContain(0);
  for (const [table, columns] of Object.entries(kept.manifest.tables)) {
    if (REBUILT.test(table)) continue;
    const source = MOVED[kept.manifest.version]?.[table] ?? `table ${table}`;
    expect.soft(inOrder(await rowsOf(db, source, columns)), table).toMatchObject(inOrder(kept.rows.get(table)!));
  }
  for (const [key, content] of kept.files) expect((await store.get(key)).equals(content), key).toBe(true);
  for (const [queue, waiting] of Map.groupBy(kept.jobs, ({ name }) => name)) {
    const dataOf = (all: { data: unknown }[]) => all.map(({ data }) => JSON.stringify(data)).sort();
    expect(dataOf(await jobs.boss.findJobs(queue)), queue).toEqual(dataOf(waiting));
  }
}

async function rowsOf(db: Database, source: string, columns: string[]) {
  const texts = columns.map((column) => `${column}::text`).join();
  const query = sql.raw<{ row: string }>(`select to_json(array[${texts}])::text as row from (${source}) as stored`);
  return (await query.execute(db)).rows.map(({ row }) => JSON.parse(row));
}

it('keeps a backup of this version', () => {
  expect(VERSIONS).toContain(VERSION);
});

it.for(VERSIONS)('restores every row, file and job of the backup of %s', async (version) => {
  const kept = await readKept(version);
  const settings = readSettings({ DATA_DIR: scratchFolder() });
  const connection = await unmigratedDatabase();
  await restore(settings, kept.path, {
    keepSignIns: true,
    connection: { ...connection, close: async () => undefined },
  });
  const services = await openServices(settings, { connection });
  onTestFinished(() => services.close());
  await expectWhole(services, kept);
});

/** A data folder as 0.1.0 left it: its schema, its queues' settings, and the rows, files and jobs of its backup. */
async function writeOldFolder(settings: Settings, kept: Kept) {
  const connection = await openEmbedded(settings);
  const jobs = new Jobs(connection.queue, openLog('error'));
  await jobs.boss.start();
  const names = new Set(kept.jobs.map(({ name }) => name));
  for (const name of names) await jobs.boss.createQueue(name, { notify: true, retryLimit: 20, retryDelay: 2 });
  const workers = [...names].map((name) => ({ job: { name }, run: async () => undefined }));
  const target = { jobs, workers, store: await openFileStore(settings) };
  await connection.db.transaction().execute((tx) => loadBackup(tx, target, kept.path, kept.manifest));
  expect((await appliedMigrations(connection.db)).at(-1)).toBe('11-saved-searches');
  await jobs.close();
  await connection.close();
}

it('opens a data folder of 0.1.0 whole, and does the jobs that it had queued', async () => {
  const settings = readSettings({ DATA_DIR: scratchFolder() });
  const kept = await readKept('0.1.0');
  await writeOldFolder(settings, kept);

  const mailed: string[] = [];
  const services = await openServices(settings, { print: (line) => mailed.push(line) });
  onTestFinished(() => services.close());
  await claimStore(services);
  await expectWhole(services, kept);
  const { boss } = services.jobs;
  expect(await boss.getQueue('notification-mail')).toMatchObject({ heartbeatSeconds: 20, retryLimit: 900 });

  await sql`update pgboss.job set start_after = now()`.execute(services.db);
  await services.startJobs();
  const queues = [...new Set(kept.jobs.map(({ name }) => name))];
  await until('end of the old jobs', async () => {
    const all = await Promise.all(queues.map((queue) => boss.findJobs(queue)));
    return all.flat().every(({ state }) => state === 'completed');
  });
  const due = kept.jobs.filter(({ name }) => name === 'notification-mail');
  expect(mailed.filter((line) => line.startsWith('mail for '))).toHaveLength(due.length);
});
