import type { Listing } from '#shared/listings/listing';
import type { Actor } from '../../shared/actor.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { queueFavouriteAlerts } from '../favourites/favourites-jobs.ts';
import { lastApprovedFacts, recordDecision } from '../listings/revisions.ts';
import { queueMatching } from '../saved-searches/queue-matching.ts';

/** A rent and a sale price cannot be compared, so a change of deal kind starts the history again. */
export async function priceHistoryAfter(work: Work, listing: ListingRow): Promise<Listing['priceHistory']> {
  const approved = await lastApprovedFacts(work.tx, listing.id);
  const history = approved?.dealKind === listing.dealKind ? listing.priceHistory : [];
  if (listing.price === null || history.at(-1)?.price === listing.price) return history;
  return [...history, { price: listing.price, at: work.now.toISOString() }];
}

/** Marks a revision approved, and alerts the seekers to whom it is news. Call it once its status event is written. */
export async function recordApproval(work: Work, curator: Actor, listing: ListingRow): Promise<void> {
  await queueFavouriteAlerts(work, listing);
  await recordDecision(work, curator, listing, 'approved');
  await queueMatching(work, listing.id);
}
