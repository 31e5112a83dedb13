import { deserialize, serialize } from 'node:v8';
import type { Database } from '../../shared/database/database.ts';
import type { PortableShard } from './catalogue.ts';
import type { ClockReading } from './change-log.ts';
import { forEachField } from './shards/shard.ts';

/** Raise the number with any change to what `entryOf` makes of a listing, or to how a shard is laid out. */
const FORMAT = `1 node ${Number.parseInt(process.versions.node)}`;

export async function storeShard(db: Database, number: number, shard: PortableShard, at: ClockReading): Promise<void> {
  const stored = { format: FORMAT, epoch: at.epoch, version: at.version, data: serialize(shard) };
  await db
    .insertInto('searchShards')
    .values({ number, ...stored })
    .onConflict((conflict) =>
      conflict.column('number').doUpdateSet((row) => ({
        format: row.ref('excluded.format'),
        epoch: row.ref('excluded.epoch'),
        version: row.ref('excluded.version'),
        data: row.ref('excluded.data'),
      })),
    )
    .execute();
}

/** Deserialized arrays are views of the stored bytes, and any one of them would keep all of those in memory. */
function detached({ ids, numbers, terms, ...rest }: PortableShard): PortableShard {
  return {
    ...rest,
    ids: ids.slice(),
    numbers: forEachField((field) => numbers[field].slice()),
    terms: {
      text: terms.text,
      textStarts: terms.textStarts.slice(),
      gaps: terms.gaps.slice(),
      gapStarts: terms.gapStarts.slice(),
      bitmaps: new Map([...terms.bitmaps].map(([term, bits]) => [term, bits.slice()])),
    },
  };
}

export async function loadShard(
  db: Database,
  number: number,
  { epoch }: ClockReading,
): Promise<{ shard: PortableShard; version: number } | undefined> {
  const stored = await db
    .selectFrom('searchShards')
    .select(['version', 'data'])
    .where((where) => where.and({ number, epoch, format: FORMAT }))
    .where('version', '<=', db.selectFrom('searchClock').select('version'))
    .executeTakeFirst();
  return stored && { shard: detached(deserialize(stored.data) as PortableShard), version: stored.version };
}
