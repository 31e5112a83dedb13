import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../shared/database/database.ts';
import { collectYoungGarbage } from '../../utils/lean-heap.ts';
import type { ClockReading } from './change-log.ts';
import { shardFromBytes, shardToBytes, type PortableShard } from './shards/shard-bytes.ts';

/** Raise the number with any change to what `entryOf` makes of a listing, or to how a shard is laid out. */
const FORMAT = '4';

const SLICE_BYTES = 256 * 1024;
const COLLECT_EVERY_BYTES = 8 * SLICE_BYTES;

export async function storeShard(db: Database, number: number, shard: PortableShard, at: ClockReading): Promise<void> {
  const { head, data } = shardToBytes(shard);
  await sql`
    insert into search_shards (number, format, epoch, version, head, data)
    values (${number}, ${FORMAT}, ${at.epoch}, ${at.version}, ${head}, ${data})
    on conflict (number) do update set (format, epoch, version, head, data) =
      (excluded.format, excluded.epoch, excluded.version, excluded.head, excluded.data)`.execute(db);
}

/** The shards that this program can load, and that are no newer than the listings. */
function usable(db: Database): SelectQueryBuilder<Tables, 'searchShards', object> {
  return db.selectFrom('searchShards').where('format', '=', FORMAT)
    .where(sql<boolean>`exists (select from search_clock clock
      where clock.epoch = search_shards.epoch and clock.version >= search_shards.version)`);
}

export async function storedNumbers(db: Database): Promise<Set<number>> {
  return new Set((await usable(db).select('number').execute()).map(({ number }) => number));
}

/** In slices: read whole, a value is held several times over on its way, and the process never gives that memory back. */
async function readBytes(tx: Database, number: number, column: 'head' | 'data', length: number): Promise<Buffer> {
  const bytes = Buffer.allocUnsafeSlow(length);
  for (let at = 0; at < length; at += SLICE_BYTES) {
    const slice = sql<string>`encode(substring(${sql.ref(column)} from ${at + 1}::int for ${SLICE_BYTES}::int), 'hex')`;
    const query = tx.selectFrom('searchShards').select(slice.as('hex')).where('number', '=', number);
    bytes.write((await query.executeTakeFirstOrThrow()).hex, at, 'hex');
    if (at % COLLECT_EVERY_BYTES === 0) collectYoungGarbage();
  }
  return bytes;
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
        .select(['version', sql<number>`length(head)`.as('head'), sql<number>`length(data)`.as('data')])
        .where((row) => row.and({ number, epoch }))
        .executeTakeFirst();
      if (!stored) return undefined;
      const head = await readBytes(tx, number, 'head', stored.head);
      const data = await readBytes(tx, number, 'data', stored.data);
      return { shard: shardFromBytes({ head, data }), version: stored.version };
    });
}
