import { setImmediate } from 'node:timers/promises';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { ListingSource } from '../../shared/database/tables/imports.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { oldestFirst } from '../../shared/paging.ts';
import { selectMyListings, type Selection } from './my-listings.ts';

export type KnownListing = ListingRow & {
  sourceId: string | null;
  externalId: string | null;
  source: ListingSource | null;
};

const BATCH = 200;

/** The owner's listings, oldest change first, so one that is edited meanwhile is met again rather than missed. */
export async function knownListings(db: Database, actor: Actor, filter: Selection = {}): Promise<KnownListing[]> {
  const known = new Map<string, KnownListing>();
  for (let last: KnownListing | undefined; ;) {
    const batch = await selectMyListings(db, actor, filter)
      .leftJoin('listingSources', 'listingId', 'id')
      .selectAll('listings')
      .select(['sourceId', 'externalId', 'source'])
      .$call(oldestFirst('updatedAt', 'id', last && [last.updatedAt, last.id]))
      .limit(BATCH)
      .execute();
    for (const listing of batch) known.set(listing.id, listing);
    if (batch.length < BATCH) return [...known.values()];
    last = batch.at(-1);
    await setImmediate();
  }
}
