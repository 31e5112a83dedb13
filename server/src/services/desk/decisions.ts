import { checksAfter } from '#shared/listings/checks';
import type { Listing } from '#shared/listings/listing';
import type { Approval, Return } from '#shared/listings/listings-api';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { recipientsOf } from '../access/ownership.ts';
import { takedownOf } from '../history/takedown.ts';
import { notify } from '../notifications/notify.ts';
import { coverEvidence } from '../trust/evidence.ts';
import { presentListing } from '../listings/listing-rows.ts';
import { takeListingStep } from '../listings/listing-step.ts';
import { lockForDecision, recordDecision } from '../listings/revisions.ts';
import { approveWithUnit } from '../buildings/decisions.ts';
import { releaseClaim } from './claims.ts';
import { priceHistoryAfter, recordApproval } from './publishing.ts';

export async function approveListing(work: Work, actor: Actor, id: string, approval: Approval): Promise<Listing> {
  const listing = await lockForDecision(work, actor, id, { status: 'in_review', revision: approval.revision });
  await coverEvidence(work, id, approval.evidenceIds);
  await approveWithUnit(work, actor, listing, approval.buildingRevision);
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

  await recordApproval(work, actor, listing);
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
