import { Refusal } from '#shared/http/refusal';
import type { Listing } from '#shared/listings/listing';
import type { Actor } from '../../shared/actor.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { cancelListingDeals } from '../deals/cancel-listing-deals.ts';
import { notify } from '../notifications/notify.ts';
import { lockVisibleListing, presentListing } from './listing-rows.ts';
import { takeListingStep } from './listing-step.ts';
import { recordDecision } from './revisions.ts';

const REASON_NEEDED = { en: 'Tell the owner why', ru: 'Объясните собственнику причину' };

export async function archiveListing(work: Work, actor: Actor, id: string, reason?: string): Promise<Listing> {
  const listing = await lockVisibleListing(work, actor, id);
  const note = reason === '' ? undefined : reason;
  const isOwner = listing.ownerId === actor.id;
  const isRejection = listing.status === 'in_review' && !isOwner;
  if (isRejection && !note) throw new Refusal('invalid', { fields: { reason: REASON_NEEDED } });

  const update = { curatorRemark: isOwner ? null : note };
  const archived = await takeListingStep(work, actor, listing, isRejection ? 'reject' : 'archive', { note, update });
  if (isRejection) await recordDecision(work, actor, listing, 'rejected');
  await cancelListingDeals(work, id, actor.id);
  await notify(work, {
    kind: 'listing_archived',
    to: [listing.ownerId],
    by: actor.id,
    listingId: id,
    title: listing.title,
    note,
  });
  return presentListing(archived, actor);
}

/** The service archives a locked listing from any other status, and cancels its unsigned deals. */
export async function closeListing(work: Work, listing: ListingRow, note?: string): Promise<void> {
  await takeListingStep(work, null, listing, 'close', { note });
  await cancelListingDeals(work, listing.id, null);
}
