import { sql, type SelectQueryBuilder } from 'kysely';
import type { ListingStatus } from '#shared/listings/listing-workflow';
import type { Database, Tables } from '../../shared/database/database.ts';
import { hasSameOwnerAs, type Owned } from '../access/ownership.ts';

type Keeper = Owned & { sourceId: string | null };
type Traced = SelectQueryBuilder<Tables, 'listingSources' | 'listings', object>;

/** A listing whose offer has gone is archived from these. A draft troubles nobody, and may hold its owner's work. */
export const OFFERED: ListingStatus[] = ['published', 'in_review', 'returned'];

export function listingsOfSource(db: Database, sourceId: string | null): Traced {
  return db
    .selectFrom('listingSources')
    .innerJoin('listings', 'listings.id', 'listingSources.listingId')
    .where(sql<boolean>`source_id = ${sourceId}`);
}

/** The listings that a feed changes, confirms and archives. One that was moved away from it is not among them. */
export function keptListings(db: Database, feed: Keeper): Traced {
  return listingsOfSource(db, feed.sourceId).where(hasSameOwnerAs(feed));
}

export const HAS_OPEN_DEAL = sql<boolean>`exists (select from deals where deals.listing_id = listings.id and is_open)`;
