import { setImmediate } from 'node:timers/promises';
import type { Database } from '../../../shared/database/database.ts';
import type { ListingSource } from '../../../shared/database/tables/imports.ts';
import type { ListingRow } from '../../../shared/database/tables/listings.ts';
import { oldestFirst } from '../../../shared/paging.ts';

export type KnownListing = ListingRow & { externalId: string | null; source: ListingSource | null };

const BATCH = 200;

/** Oldest change first, so one that is edited meanwhile is met again rather than missed. */
export async function knownListings(db: Database, ownerId: string): Promise<KnownListing[]> {
  const known = new Map<string, KnownListing>();
  for (let last: KnownListing | undefined; ; await setImmediate()) {
    const batch = await db
      .selectFrom('listings')
      .leftJoin('listingSources', 'listingId', 'id')
      .selectAll('listings')
      .select(['externalId', 'source'])
      .where('ownerId', '=', ownerId)
      .$call(oldestFirst('updatedAt', 'id', last && [last.updatedAt, last.id]))
      .limit(BATCH)
      .execute();
    for (const listing of batch) known.set(listing.id, listing);
    if (batch.length < BATCH) return [...known.values()];
    last = batch.at(-1);
  }
}
