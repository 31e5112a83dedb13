import { Refusal } from '#shared/http/refusal';
import { checksSurviving } from '#shared/listings/checks';
import type { Listing } from '#shared/listings/listing';
import { changedFacts, EMPTY_FACTS, factsOf, type ListingFacts } from '#shared/listings/listing-facts';
import { listingActions } from '#shared/listings/listing-workflow';
import type { ListingChange } from '#shared/listings/listings-api';
import { derivedPrices, withoutIdleVatRate } from '#shared/listings/prices';
import type { Actor } from '../../shared/actor.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { holdMembership } from '../access/membership.ts';
import { requireRole } from '../access/ownership.ts';
import { whereaboutsColumns } from '../city/locate-listings.ts';
import { releaseFiles } from '../files/file-uses.ts';
import { recordStatusEvent } from '../history/status-events.ts';
import { holdPictures, picturesOf } from './listing-photos.ts';
import { lockVisibleListing, presentListing, requireRevision, saveListing } from './listing-rows.ts';
import { requireRoomForReserved } from './space.ts';
import { sendToReview } from './submissions.ts';
import { placeInBuilding } from './units.ts';

export async function createListing(
  work: Work,
  actor: Actor,
  given: Partial<ListingFacts>,
  { isSample = false, companyId = null }: { isSample?: boolean; companyId?: string | null } = {},
): Promise<Listing> {
  if (companyId) await holdMembership(work.tx, actor, companyId);
  const offeredBy = given.offeredBy ?? (companyId ? 'agent' : null);
  const stated = withoutIdleVatRate({ ...EMPTY_FACTS, ...given, offeredBy });
  const facts = await placeInBuilding(work, { ownerId: actor.id, companyId }, EMPTY_FACTS, stated);
  const listing = await work.tx
    .insertInto('listings')
    .values({
      ...facts,
      ...derivedPrices(facts),
      ...(await whereaboutsColumns(work.tx, facts)),
      ownerId: actor.id,
      companyId,
      status: 'draft',
      isSample,
      createdAt: work.now,
      updatedAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await holdPictures(work, listing, []);
  await recordStatusEvent(work, {
    entity: 'listing',
    entityId: listing.id,
    from: null,
    to: 'draft',
    byUserId: actor.id,
    isByOwner: true,
  });
  return presentListing(listing, actor);
}

export async function lockOwnListing(work: Work, actor: Actor, id: string): Promise<ListingRow> {
  const listing = await lockVisibleListing(work, actor, id);
  requireRole(listing, actor, 'owner');
  return listing;
}

export async function changeListing(
  work: Work,
  actor: Actor,
  id: string,
  { revision, ...given }: ListingChange,
): Promise<Listing> {
  const listing = await lockOwnListing(work, actor, id);
  if (!listingActions(listing, ['owner']).includes('edit')) throw new Refusal('listing_locked');
  const facts = await placeInBuilding(work, listing, listing, withoutIdleVatRate({ ...factsOf(listing), ...given }));
  if (changedFacts(listing, facts).length === 0) return presentListing(listing, actor);
  if (revision !== undefined) requireRevision(listing, revision);
  await requireRoomForReserved(work.tx, listing, facts.areaM2);

  const saved = await saveListing(work, id, {
    ...facts,
    ...derivedPrices(facts),
    ...(await whereaboutsColumns(work.tx, facts)),
    revision: listing.revision + 1,
    checks: JSON.stringify(checksSurviving(listing, facts)),
  });
  await holdPictures(work, saved, picturesOf(listing));
  return presentListing(saved.status === 'published' ? await sendToReview(work, actor, saved, 'revise') : saved, actor);
}

export async function deleteDraft(work: Work, actor: Actor, id: string): Promise<void> {
  const listing = await lockOwnListing(work, actor, id);
  if (!listingActions(listing, ['owner']).includes('delete')) throw new Refusal('listing_was_submitted');
  for (const holder of ['listing', 'evidence'] as const) await releaseFiles(work, { holder, holderId: id });
  await work.tx.deleteFrom('statusEvents').where('entityId', '=', id).execute();
  await work.tx.deleteFrom('listings').where('id', '=', id).execute();
}
