import type { Database } from '../../shared/database/database.ts';
import { limitHeapGrowth, releaseMemory } from '../../utils/lean-heap.ts';
import { Catalogue, SHARD_NUMBERS } from './catalogue.ts';
import { readClock, readListings } from './change-log.ts';
import { storedNumbers, storeShard } from './stored-shards.ts';

/** Says whether the shard was large enough to store. */
async function buildShard(db: Database, number: number): Promise<boolean> {
  const clock = await readClock(db);
  const catalogue = new Catalogue();
  await readListings(db, catalogue, number);
  if (!catalogue.isWorn(number)) return false;
  await storeShard(db, number, catalogue.export(number), clock);
  return true;
}

/** Stores each shard that is not stored yet, so that every start is quick. One at a time, which takes little memory. */
export async function buildMissingShards(db: Database): Promise<void> {
  for (const number of new Set(SHARD_NUMBERS).difference(await storedNumbers(db))) {
    limitHeapGrowth();
    if (await buildShard(db, number)) releaseMemory();
  }
}
