import { sql } from 'kysely';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import { migrate } from '../../shared/database/migrate.ts';
import type { Worker } from '../../shared/jobs.ts';
import { readArchive } from '../../utils/archive.ts';
import type { WithStore } from '../storage/file-store.ts';
import { catalogueOf, guardsOf, type Catalogue } from './catalogue.ts';
import type { Contents, Manifest } from './manifest.ts';

type Target = Pick<Core, 'jobs'> & WithStore & { workers: readonly Worker[] };

const FILES_AT_ONCE = 16;

/** Gives the number of rows. Only names that the database itself has listed reach the SQL. */
async function insertRows(
  tx: Database,
  catalogue: Catalogue,
  table: string,
  columns: string[],
  json: string,
): Promise<number> {
  const values = columns.map((column, index) => {
    const type = catalogue.get(table)?.get(column);
    if (!type) throw new Error(`the backup has ${table}.${column}, which its migrations do not make`);
    return `(value ->> ${index})::${type}`;
  });
  if (values.length === 0) throw new Error(`the backup's manifest lacks ${table}`);
  const { numAffectedRows } = await sql`
    insert into ${sql.raw(table)} (${sql.raw(columns.join())}) overriding system value
    select ${sql.raw(values.join())} from jsonb_array_elements(${json}::text::jsonb)`.execute(tx);
  return Number(numAffectedRows);
}

/** Gives the number of jobs. Timetabled ones come round again by themselves. */
async function insertJobs(tx: Database, { jobs, workers }: Target, queue: string, json: string): Promise<number> {
  const worker = workers.find(({ job, cron }) => job.name === queue && !cron);
  if (!worker) return 0;
  // The queue drops a job that has been due for long, so those of an old backup become due now.
  const now = new Date().toISOString();
  const pending = (JSON.parse(json) as { data: object; startAfter: string }[]).map((job) => ({
    ...job,
    startAfter: job.startAfter > now ? job.startAfter : now,
  }));
  await jobs.sendMany(tx, worker.job, pending);
  return pending.length;
}

async function load(tx: Database, target: Target, path: string, manifest: Manifest): Promise<Contents> {
  const catalogue = await catalogueOf(tx);
  // Migrations put a few rows in, which the backup has as well.
  await sql`truncate ${sql.raw([...catalogue.keys()].join())}`.execute(tx);

  const contents = { rows: 0, jobs: 0, files: 0 };
  const files: [string, Buffer][] = [];
  const storeFiles = (): Promise<unknown> => Promise.all(files.splice(0).map((file) => target.store.put(...file)));
  for await (const { name, content } of readArchive(path)) {
    const [kind, subject = ''] = name.split('/');
    if (kind === 'tables') {
      contents.rows += await insertRows(tx, catalogue, subject, manifest.tables[subject] ?? [], content.toString());
    } else if (kind === 'jobs') {
      contents.jobs += await insertJobs(tx, target, subject, content.toString());
    } else if (kind === 'files') {
      contents.files++;
      if (files.push([subject, content]) === FILES_AT_ONCE) await storeFiles();
    }
  }
  await storeFiles();
  return contents;
}

/** Rebuilds the schema that a checked backup had, and fills it. */
export async function loadBackup(tx: Database, target: Target, path: string, manifest: Manifest): Promise<Contents> {
  await migrate(tx, manifest.migrations.at(-1));
  const guards = await guardsOf(tx);
  for (const { lift } of guards) await sql.raw(lift).execute(tx);
  const contents = await load(tx, target, path, manifest);
  for (const { reinstate } of guards) await sql.raw(reinstate).execute(tx);
  for (const [name, value] of Object.entries(manifest.sequences)) {
    await sql`select setval(${name}::text::regclass, ${value}::text::bigint)`.execute(tx);
  }
  return contents;
}
