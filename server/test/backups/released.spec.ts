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
import { readArchive } from '../../src/utils/archive.ts';
import { scratchFolder } from '../scratch-folder.ts';
import { unmigratedDatabase } from '../test-database.ts';

const BACKUP = join(import.meta.dirname, '0.1.0.tar.gz');

/** Search's own bookkeeping, which is built again. */
const REBUILT = /^search_(clock|changes)$/;

/** Where a migration has moved a table's rows: a query that gives them back with their old columns. */
const MOVED: Record<string, string> = {
  users: `select (jsonb_populate_record(users, jsonb_build_object('email', coalesce(identifier, id::text)))).*
    from users left join identities on user_id = id and identifier = email and method = 'email'`,
  sign_in_codes: 'select *, identifier as email from sign_in_codes',
  curator_grants: 'select *, identifier as email from curator_grants',
  notifications: `select *, 'mail' <> all(delivered_by) as is_mail_due from notifications`,
  file_uses: `select file_id, holder, holder_id, case when deals.id is null or reader_ids = '{}' then reader_ids
    else reader_ids || deals.owner_id end as reader_ids from file_uses left join deals on holder = 'deal' and deals.id = holder_id`,
  muted_mail: `select * from mutes where channel = 'mail'`,
};

async function readKept() {
  const manifest = await checkBackup(BACKUP, false);
  const rows = new Map(Object.keys(manifest.tables).map((table) => [table, [] as (string | null)[][]]));
  const jobs: { name: string; data: object }[] = [];
  const files = new Map<string, Buffer>();
  for await (const { name, content } of readArchive(BACKUP)) {
    const [kind, subject = ''] = name.split('/');
    if (kind === 'tables') rows.get(subject)!.push(...JSON.parse(content.toString()));
    if (kind === 'jobs') jobs.push(...JSON.parse(content.toString()));
    if (kind === 'files') files.set(subject, content);
  }
  return { manifest, rows, jobs, files };
}

const kept = await readKept();

/** A later version may add fields to a stored object, and change none. */
const valueOf = (text: string | null) =>
  text && /^(\{"|\[\{)/.test(text) && !/^\{"[^"]*"[,}]/.test(text) ? JSON.parse(text) : text;
const inOrder = (rows: (string | null)[][]) =>
  rows.map((row) => row.map(valueOf)).sort((a, b) => scalarsOf(a).localeCompare(scalarsOf(b)));
const scalarsOf = (row: unknown[]) => row.filter((value) => typeof value === 'string').join();

async function expectWhole({ db, store, jobs }: Awaited<ReturnType<typeof openServices>>) {
  expect([kept.jobs.length, kept.files.size, kept.rows.get('listings')?.length]).not.toContain(0);
  for (const [table, columns] of Object.entries(kept.manifest.tables)) {
    if (REBUILT.test(table)) continue;
    expect.soft(inOrder(await rowsOf(db, table, columns)), table).toMatchObject(inOrder(kept.rows.get(table)!));
  }
  for (const [key, content] of kept.files) expect((await store.get(key)).equals(content), key).toBe(true);
  for (const [queue, waiting] of Map.groupBy(kept.jobs, ({ name }) => name)) {
    const dataOf = (all: { data: unknown }[]) => all.map(({ data }) => JSON.stringify(data)).sort();
    expect(dataOf(await jobs.boss.findJobs(queue)), queue).toEqual(dataOf(waiting));
  }
}

async function rowsOf(db: Database, table: string, columns: string[]) {
  const texts = columns.map((column) => `${column}::text`).join();
  const source = `(${MOVED[table] ?? `table ${table}`}) as stored`;
  const query = sql.raw<{ row: string }>(`select to_json(array[${texts}])::text as row from ${source}`);
  return (await query.execute(db)).rows.map(({ row }) => JSON.parse(row));
}

it('restores every row, file and job of the backup of 0.1.0', async () => {
  const settings = readSettings({ DATA_DIR: scratchFolder() });
  const connection = await unmigratedDatabase();
  await restore(settings, BACKUP, { keepSignIns: true, connection: { ...connection, close: async () => undefined } });
  const services = await openServices(settings, { connection });
  onTestFinished(() => services.close());
  await expectWhole(services);
});

/** A data folder as 0.1.0 left it: its schema, its queues' settings, and the rows, files and jobs of its backup. */
async function writeOldFolder(settings: Settings) {
  const connection = await openEmbedded(settings);
  const jobs = new Jobs(connection.queue, openLog('error'));
  await jobs.boss.start();
  const names = new Set(kept.jobs.map(({ name }) => name));
  for (const name of names) await jobs.boss.createQueue(name, { notify: true, retryLimit: 20, retryDelay: 2 });
  const workers = [...names].map((name) => ({ job: { name }, run: async () => undefined }));
  const target = { jobs, workers, store: await openFileStore(settings) };
  await connection.db.transaction().execute((tx) => loadBackup(tx, target, BACKUP, kept.manifest));
  expect((await appliedMigrations(connection.db)).at(-1)).toBe('11-saved-searches');
  await jobs.close();
  await connection.close();
}

it('opens a data folder of 0.1.0 whole, and does the jobs that it had queued', async () => {
  const settings = readSettings({ DATA_DIR: scratchFolder() });
  await writeOldFolder(settings);

  const mailed: string[] = [];
  const services = await openServices(settings, { print: (line) => mailed.push(line) });
  onTestFinished(() => services.close());
  await claimStore(services);
  await expectWhole(services);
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
