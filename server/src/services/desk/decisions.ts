import { checksAfter } from '#shared/listings/checks';
import type { Listing } from '#shared/listings/listing';
import type { Approval, Return } from '#shared/listings/listings-api';
import type { Actor } from '../../shared/actor.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { recipientsOf } from '../access/ownership.ts';
import { releaseClaim } from './claims.ts';
import { queueFavouriteAlerts } from '../favourites/favourites-jobs.ts';
import { takedownOf } from '../history/takedown.ts';
import { notify } from '../notifications/notify.ts';
import { queueMatching } from '../saved-searches/queue-matching.ts';
import { coverEvidence } from '../trust/evidence.ts';
import { presentListing } from '../listings/listing-rows.ts';
import { takeListingStep } from '../listings/listing-step.ts';
import { lastApprovedFacts, lockForDecision, recordDecision } from '../listings/revisions.ts';

/** A rent and a sale price cannot be compared, so a change of deal kind starts the history again. */
async function priceHistoryAfter(work: Work, listing: ListingRow): Promise<Listing['priceHistory']> {
  const approved = await lastApprovedFacts(work.tx, listing.id);
  const history = approved?.dealKind === listing.dealKind ? listing.priceHistory : [];
  if (listing.price === null || history.at(-1)?.price === listing.price) return history;
  return [...history, { price: listing.price, at: work.now.toISOString() }];
}

export async function approveListing(work: Work, actor: Actor, id: string, approval: Approval): Promise<Listing> {
  const listing = await lockForDecision(work, actor, id, { status: 'in_review', revision: approval.revision });
  await coverEvidence(work, id, approval.evidenceIds);
  const earlierChecks = (await takedownOf(work.tx, listing)) ? {} : listing.checks;
  await releaseClaim(work, id);
  const published = await takeListingStep(work, actor, listing, 'approve', {
    update: {
      publishedAt: listing.publishedAt ?? work.now,
      confirmedAt: work.now,
      checks: JSON.stringify(checksAfter(earlierChecks, approval, work.now.toISOString())),
      priceHistory: JSON.stringify(await priceHistoryAfter(work, listing)),
    },
  });

  await queueFavouriteAlerts(work, listing);
  await recordDecision(work, actor, listing, 'approved');
  await queueMatching(work, id);
  await notify(work, {
    kind: 'listing_approved',
    to: recipientsOf(listing),
    by: actor.id,
    listingId: id,
    title: listing.title,
  });
  return presentListing(published, actor);
}

export async function returnListing(
  work: Work,
  actor: Actor,
  id: string,
  { revision, remark, fieldRemarks = {}, evidenceIds }: Return,
): Promise<Listing> {
  const listing = await lockForDecision(work, actor, id, { status: 'in_review', revision });
  await coverEvidence(work, id, evidenceIds);
  const update = { curatorRemark: remark, fieldRemarks: JSON.stringify(fieldRemarks) };
  const returned = await takeListingStep(work, actor, listing, 'return', { note: remark, update });

  await recordDecision(work, actor, returned, 'returned');
  await notify(work, {
    kind: 'listing_returned',
    to: recipientsOf(listing),
    by: actor.id,
    listingId: id,
    title: listing.title,
    note: remark,
  });
  return presentListing(returned, actor);
}
