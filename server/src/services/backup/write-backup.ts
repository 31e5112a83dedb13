import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../shared/database/database.ts';
import { appliedMigrations } from '../../shared/database/migrate.ts';
import { VERSION } from '../../shared/version.ts';
import { writeArchive, type Entry } from '../../utils/archive.ts';
import { keysOf } from '../storage/file-keys.ts';
import { findFile, type FileStore } from '../storage/file-store.ts';
import { catalogueOf, sequencesOf } from './catalogue.ts';
import { MANIFEST, type Contents, type Manifest } from './manifest.ts';

export interface BackupSource {
  db: Database;
  store: FileStore;
  isDemo: boolean;
  signal?: AbortSignal;
}

export interface BackupReport extends Contents {
  /** Keys that the database names and the store does not have. */
  missing: string[];
}

/** Large, and rebuilt from the listings. */
const CACHE_TABLES = ['search_cards', 'search_history', 'search_shards', 'search_shard_slices'];

const ROWS_PER_ENTRY = 500;
const FILES_AT_ONCE = 8;

async function* batchesOf<Row>(tx: Database, query: RawBuilder<Row>, size: number): AsyncGenerator<Row[]> {
  await sql`declare batches no scroll cursor for ${query}`.execute(tx);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(size)} from batches`.execute(tx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(tx);
}

async function manifestOf(tx: Database, isDemo: boolean): Promise<Manifest> {
  const migrations = await appliedMigrations(tx);
  if (migrations.length === 0) throw new Error('there is nothing to back up: Kvadrat has never run on this database');
  const catalogue = await catalogueOf(tx);
  for (const table of [...CACHE_TABLES, 'store_marks']) catalogue.delete(table);
  const tables = Object.fromEntries(catalogue.entries().map(([table, columns]) => [table, [...columns.keys()]]));
  const takenAt = new Date().toISOString();
  return { format: 1, version: VERSION, takenAt, isDemo, migrations, tables, sequences: await sequencesOf(tx) };
}

const jsonEntry = (name: string, value: unknown): Entry => ({ name, content: Buffer.from(JSON.stringify(value)) });

async function* rowEntries(tx: Database, { tables }: Manifest, report: BackupReport): AsyncGenerator<Entry> {
  for (const [table, columns] of Object.entries(tables)) {
    const texts = columns.map((column) => `${column}::text`).join();
    const query = sql.raw<{ row: string }>(`select to_json(array[${texts}])::text as row from ${table}`);
    for await (const batch of batchesOf(tx, query, ROWS_PER_ENTRY)) {
      const rows = batch.map(({ row }) => row);
      yield { name: `tables/${table}/${report.rows}.json`, content: Buffer.from(`[${rows.join()}]`) };
      report.rows += rows.length;
    }
  }
}

/** Unfinished jobs, in the queue's public terms, so that they outlive changes to its own tables. */
async function* jobEntries(tx: Database, report: BackupReport): AsyncGenerator<Entry> {
  const query = sql<{ name: string }>`
    select name, data, priority, start_after, singleton_key from pgboss.job
    where state in ('created', 'retry', 'active') order by created_on`;
  for await (const batch of batchesOf(tx, query, ROWS_PER_ENTRY)) {
    for (const [queue, jobs] of Map.groupBy(batch, ({ name }) => name)) {
      yield jsonEntry(`jobs/${queue}/${report.jobs}.json`, jobs);
      report.jobs += jobs.length;
    }
  }
}

async function* fileEntries(tx: Database, store: FileStore, report: BackupReport): AsyncGenerator<Entry> {
  const read = async (key: string): Promise<Entry[]> => {
    const content = await findFile(store, key);
    if (!content) report.missing.push(key);
    return content ? [{ name: `files/${key}`, content }] : [];
  };
  const query = sql<Parameters<typeof keysOf>[0]>`select id, kind from files`;
  for await (const files of batchesOf(tx, query, FILES_AT_ONCE)) {
    const entries = (await Promise.all(files.flatMap(keysOf).map(read))).flat();
    report.files += entries.length;
    yield* entries;
  }
}

/** Copies everything as of one instant. It holds one connection throughout, and on PostgreSQL blocks nobody. */
export async function writeBackup({ db, store, isDemo, signal }: BackupSource, path: string): Promise<BackupReport> {
  const report: BackupReport = { rows: 0, jobs: 0, files: 0, missing: [] };
  async function* entries(tx: Database): AsyncGenerator<Entry> {
    const manifest = await manifestOf(tx, isDemo);
    yield jsonEntry(MANIFEST, manifest);
    yield* rowEntries(tx, manifest, report);
    yield* jobEntries(tx, report);
    yield* fileEntries(tx, store, report);
  }
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  await snapshot.execute((tx) => writeArchive(path, entries(tx), signal));
  return report;
}
