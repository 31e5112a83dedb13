import { availableParallelism } from 'node:os';
import { sql } from 'kysely';
import type { Database } from '../../../shared/database/database.ts';
import { jsonFields } from '../../../shared/database/prepared.ts';
import { Thread } from '../../../utils/thread.ts';
import { readClock } from '../change-log.ts';
import { ENTRY_COLUMNS } from '../entry.ts';
import { isInShard } from '../partitions.ts';
import type { ShardBytes } from '../shards/shard-bytes.ts';
import { missingShards, storeShard, type ShardStore } from '../stored-shards.ts';
import { ShardBuilder } from './shard-builder.ts';

/** Fewer listings are read sooner than their shards are stored. */
const FEWEST_STORED = 64;
/** Fewer are built sooner than threads start. */
const FEWEST_APART = 5000;
/** Each takes a connection, and over 100 MB with a million listings. */
const MOST_THREADS = 4;
const BATCH = 250;

type Take = (rows: string[]) => Promise<ShardBytes | undefined>;

async function hasMoreThan(db: Database, count: number): Promise<boolean> {
  return !!(await db.selectFrom('listings').select('id').offset(count).limit(1).executeTakeFirst());
}

/** Rows come as JSON text, so this thread only passes them on. */
async function readShard(tx: Database, number: number, take: Take): Promise<ShardBytes> {
  const values = ENTRY_COLUMNS.map((column) => `"${column}"`).join();
  await sql`declare entries no scroll cursor for select json_build_array(${sql.raw(values)})::text as json
    from (select ${sql.raw(jsonFields(ENTRY_COLUMNS))} from listings where ${isInShard(number)}) entry`.execute(tx);
  const next = sql.raw<{ json: string }>(`fetch ${BATCH} from entries`);
  const fetchRows = async (): Promise<string[]> => (await next.execute(tx)).rows.map(({ json }) => json);
  for (let rows = await fetchRows(); ;) {
    const [bytes, following] = await Promise.all([take(rows), fetchRows()]);
    if (bytes) return bytes;
    rows = following;
  }
}

async function buildEach(store: ShardStore, waiting: Iterable<number>, take: Take): Promise<void> {
  const { db } = store;
  for (const number of waiting) {
    const clock = await readClock(db);
    const bytes = await db.transaction().execute((tx) => readShard(tx, number, take));
    await storeShard(store, number, bytes, clock);
  }
}

async function build(store: ShardStore, threads: number): Promise<void> {
  const { db } = store;
  const missing = await missingShards(db);
  const waiting = missing.values();
  if (!(await hasMoreThan(db, FEWEST_APART))) {
    const builder = new ShardBuilder();
    return buildEach(store, waiting, (rows) => Promise.try(() => builder.take(rows)));
  }
  const builders = missing.slice(0, threads).map(async () => {
    await using thread = new Thread<string[], ShardBytes | undefined>('./builder-worker', import.meta.url);
    await buildEach(store, waiting, (rows) => thread.ask(rows));
  });
  // Nothing is left running after one has failed.
  await Promise.allSettled(builders);
  await Promise.all(builders);
}

/**
 * Stores each shard that is not stored yet, so that every start is quick. Of processes that start together, one builds
 * on all its cores while the others wait.
 */
export async function buildMissingShards(store: ShardStore): Promise<void> {
  const { db, settings } = store;
  if ((await missingShards(db)).length === 0 || !(await hasMoreThan(db, FEWEST_STORED))) return;
  // The embedded database has one process and one session.
  if (!settings.DATABASE_URL) return build(store, 1);
  // One connection holds the lock, and one is left for requests.
  const threads = Math.max(1, Math.min(MOST_THREADS, availableParallelism(), settings.DATABASE_POOL_SIZE - 2));
  await db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtext('kvadrat search shards'))`.execute(tx);
    await build(store, threads);
  });
}
