import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../shared/database/database.ts';
import { sha256 } from '../../utils/hash.ts';
import { isInHistory, readClock, readListings, type ClockReading } from './change-log.ts';
import { NUMBERS, PLACES, TAGS, WORDS } from './fields.ts';
import { PARTITIONS, SHARD_NUMBERS } from './partitions.ts';
import { SearchIndex } from './search-index.ts';
import { shardFromBytes, shardToBytes, type PortableShard, type ShardBytes } from './shards/shard-bytes.ts';

/** Raise it when the same columns come to give other terms or numbers, or a shard's bytes are laid out anew. */
const LAYOUT = 6;

const ARRAYS = Object.values(NUMBERS).map(({ array }) => array.name);
const FORMAT = sha256(JSON.stringify([LAYOUT, NUMBERS, ARRAYS, TAGS, PLACES, WORDS, PARTITIONS])).slice(0, 16);

/** Fewer listings are read sooner than their shards are stored. */
const FEWEST_STORED = 64;

/** A larger value would become a string that V8 keeps until a full collection, and loading would leave hundreds. */
const SLICE_BYTES = 32 * 1024;
const SLICES_AT_ONCE = 8;
const BATCH_BYTES = SLICES_AT_ONCE * SLICE_BYTES;

type Part = keyof ShardBytes;

async function inBatches(length: number, move: (start: number, end: number) => Promise<unknown>): Promise<void> {
  for (let start = 0; start < length; start += BATCH_BYTES) await move(start, Math.min(start + BATCH_BYTES, length));
}

function writeBytes(tx: Database, number: number, part: Part, bytes: Uint8Array): Promise<void> {
  return inBatches(bytes.length, (first, end) => {
    const slices = [];
    for (let start = first; start < end; start += SLICE_BYTES)
      slices.push({ number, part, start, bytes: bytes.subarray(start, start + SLICE_BYTES) });
    return tx.insertInto('searchShardSlices').values(slices).execute();
  });
}

async function readBytes(tx: Database, number: number, part: Part, length: number): Promise<Buffer> {
  const bytes = Buffer.allocUnsafeSlow(length);
  await inBatches(length, async (first, end) => {
    const slices = await tx
      .selectFrom('searchShardSlices')
      .select(['start', sql<string>`encode(bytes, 'hex')`.as('hex')])
      .where((row) => row.and({ number, part }).and(row.between('start', first, end - 1)))
      .execute();
    for (const { start, hex } of slices) bytes.write(hex, start, 'hex');
  });
  return bytes;
}

/** Takes its copy of the shard before it returns. */
export function storeShard(db: Database, number: number, shard: PortableShard, at: ClockReading): Promise<void> {
  const { head, data } = shardToBytes(shard);
  const row = {
    number,
    format: FORMAT,
    epoch: at.epoch,
    version: at.version,
    headLength: head.length,
    dataLength: data.length,
  };
  return db.transaction().execute(async (tx) => {
    if (!(await isInHistory(tx, at))) return;
    // The row's lock makes processes that store the same shard take turns.
    await tx
      .insertInto('searchShards')
      .values(row)
      .onConflict((same) => same.column('number').doUpdateSet(row))
      .execute();
    await tx.deleteFrom('searchShardSlices').where('number', '=', number).execute();
    await writeBytes(tx, number, 'head', head);
    await writeBytes(tx, number, 'data', data);
  });
}

/** The shards that this program can load, and that are no newer than the listings. */
function usable(db: Database): SelectQueryBuilder<Tables, 'searchShards', object> {
  return db.selectFrom('searchShards').where('format', '=', FORMAT)
    .where(sql<boolean>`exists (select from search_clock clock
      where clock.epoch = search_shards.epoch and clock.version >= search_shards.version)`);
}

/**
 * Stores each shard that is not stored yet, so that every start is quick. One at a time, which takes little memory, and in
 * a random order, so that processes which start together share the work.
 */
export async function buildMissingShards(db: Database): Promise<void> {
  if (!(await db.selectFrom('listings').select('id').offset(FEWEST_STORED).limit(1).executeTakeFirst())) return;
  for (const left = new Set(SHARD_NUMBERS); ;) {
    for (const stored of await usable(db).select('number').execute()) left.delete(stored.number);
    const number = [...left][Math.floor(Math.random() * left.size)];
    if (number === undefined) return;
    left.delete(number);
    const [clock, index] = [await readClock(db), new SearchIndex()];
    await readListings(db, index, number);
    await storeShard(db, number, index.export(number), clock);
  }
}

export function loadShard(
  db: Database,
  number: number,
  { epoch }: ClockReading,
): Promise<{ shard: PortableShard; version: number } | undefined> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const stored = await usable(tx)
        .select(['version', 'headLength', 'dataLength'])
        .where((row) => row.and({ number, epoch }))
        .executeTakeFirst();
      if (!stored) return undefined;
      const head = await readBytes(tx, number, 'head', stored.headLength);
      const data = await readBytes(tx, number, 'data', stored.dataLength);
      return { shard: shardFromBytes({ head, data }), version: stored.version };
    });
}
