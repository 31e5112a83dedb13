import type { Database } from '../../shared/database/database.ts';
import { limitHeapGrowth, releaseMemory } from '../../utils/lean-heap.ts';
import { Catalogue } from './catalogue.ts';
import { readClock, readListings } from './change-log.ts';
import { storedNumbers, storeShard } from './stored-shards.ts';
import { SHARD_NUMBERS } from './territories.ts';

/** Fewer listings are read sooner than their shards are stored. */
const FEWEST_STORED = 64;
/** A smaller shard leaves too little garbage to be worth a collection. */
export const LARGE_SHARD = 1000;

/** Gives the shard's size. */
async function buildShard(db: Database, number: number): Promise<number> {
  const clock = await readClock(db);
  const catalogue = new Catalogue();
  await readListings(db, catalogue, number);
  const shard = catalogue.export(number);
  await storeShard(db, number, shard, clock);
  return shard.size;
}

/** Stores each shard that is not stored yet, so that every start is quick. One at a time, which takes little memory. */
export async function buildMissingShards(db: Database): Promise<void> {
  if (!(await db.selectFrom('listings').select('id').offset(FEWEST_STORED).limit(1).executeTakeFirst())) return;
  for (const number of new Set(SHARD_NUMBERS).difference(await storedNumbers(db))) {
    limitHeapGrowth();
    if ((await buildShard(db, number)) > LARGE_SHARD) releaseMemory();
  }
}
