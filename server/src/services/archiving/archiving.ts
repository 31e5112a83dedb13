import { Refusal } from '#shared/http/refusal';
import type { Listing } from '#shared/listings/listing';
import type { ListingStep } from '#shared/listings/listing-workflow';
import type { Archiving } from '#shared/listings/listings-api';
import type { Actor } from '../../shared/actor.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { recipientsOf, rolesIn } from '../access/ownership.ts';
import { cancelListingDeals } from '../deals/stages/cancelling.ts';
import { resolveListingReports } from '../desk/reports.ts';
import { notify } from '../notifications/notify.ts';
import { presentListing } from '../listings/listing-rows.ts';
import { takeListingStep } from '../listings/listing-step.ts';
import { lockAsSeen, recordDecision } from '../listings/revisions.ts';

const REASON_NEEDED = { en: 'Tell the owner why', ru: 'Объясните автору причину' };

function archivingStep({ status, submittedAt }: ListingRow, isOwner: boolean): ListingStep {
  if (!isOwner) return status === 'in_review' ? 'reject' : 'archive';
  // A draft that was never submitted is deleted instead, and so never reaches a curator's eyes.
  return status === 'published' || submittedAt === null ? 'archive' : 'abandon';
}

export async function archiveListing(
  work: Work,
  actor: Actor,
  id: string,
  { reason, ...seen }: Archiving = {},
): Promise<Listing> {
  const listing = await lockAsSeen(work, actor, id, seen);
  const note = reason === '' ? undefined : reason;
  const isOwner = rolesIn(listing, actor).includes('owner');
  const step = archivingStep(listing, isOwner);
  if (step === 'reject' && !note) throw new Refusal('invalid', { fields: { reason: REASON_NEEDED } });

  const update = { curatorRemark: isOwner ? null : note };
  const archived = await takeListingStep(work, actor, listing, step, { note, update });
  if (step === 'reject') await recordDecision(work, actor, listing, 'rejected');
  if (!isOwner) await resolveListingReports(work, actor, id, note);
  await cancelListingDeals(work, id, actor);
  await notify(work, {
    kind: isOwner ? 'listing_archived_by_admin' : 'listing_archived',
    to: recipientsOf(listing),
    by: actor.id,
    listingId: id,
    title: listing.title,
    note,
  });
  return presentListing(archived, actor);
}
