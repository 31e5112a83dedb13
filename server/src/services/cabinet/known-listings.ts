import { sql } from 'kysely';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { ListingSource } from '../../shared/database/tables/imports.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { inBatches } from '../../utils/batches.ts';
import { selectMyListings, type Selection } from './my-listings.ts';

export type KnownListing = ListingRow & {
  sourceId: string | null;
  externalId: string | null;
  source: ListingSource | null;
};

/** A row has some eighty columns, and reading this many takes a few milliseconds. */
const BATCH = 25;

/** The owner's listings, oldest change first. */
export async function knownListings(db: Database, actor: Actor, filter: Selection = {}): Promise<KnownListing[]> {
  const { ids } = await selectMyListings(db, actor, filter)
    .select(sql<string | null>`string_agg(id::text, ',' order by updated_at, id)`.as('ids'))
    .executeTakeFirstOrThrow();
  const known: KnownListing[] = [];
  for await (const batch of inBatches(ids?.split(',') ?? [], BATCH)) {
    const rows = selectMyListings(db, actor, { ...filter, ids: batch })
      .leftJoin('listingSources', 'listingId', 'id')
      .selectAll('listings')
      .select(['sourceId', 'externalId', 'source'])
      .orderBy('updatedAt')
      .orderBy('id');
    known.push(...(await rows.execute()));
  }
  return known;
}
