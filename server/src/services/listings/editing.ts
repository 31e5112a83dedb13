import { randomUUID } from 'node:crypto';
import { found, Refusal } from '#shared/http/refusal';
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
import { atlasOf } from '../city/atlas.ts';
import { whereaboutsColumns } from '../city/locate-listings.ts';
import { whereaboutsOf } from '../city/whereabouts.ts';
import { releaseFiles } from '../files/file-uses.ts';
import { recordStatusEvent } from '../history/status-events.ts';
import { holdPictures, picturesOf } from './listing-photos.ts';
import { lockVisibleListing, presentListing, requireRevision, saveListing } from './listing-rows.ts';
import { requireRoomForReserved } from './space.ts';
import { sendToReview } from './submissions.ts';
import { joinBuildings, placeInBuilding } from './units.ts';

interface Origin {
  isSample?: boolean;
  companyId?: string | null;
}

/** Most facts are empty, and each value that is sent costs as much as a full one. */
function withoutNulls<Row extends object>(row: Row): Row {
  return Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null)) as Row;
}

/** Makes a draft of each, in the same order. Those without pictures or a building add no statement. */
export async function createListings(
  work: Work,
  actor: Actor,
  all: Partial<ListingFacts>[],
  { isSample = false, companyId = null }: Origin = {},
): Promise<Listing[]> {
  if (all.length === 0) return [];
  const { tx, now } = work;
  if (companyId) await holdMembership(tx, actor, companyId);
  const owner = { ownerId: actor.id, companyId };
  const stated = all.map((given) =>
    withoutIdleVatRate({ ...EMPTY_FACTS, ...given, offeredBy: given.offeredBy ?? (companyId ? 'agent' : null) }),
  );
  const placed = await joinBuildings(work, owner, stated);
  const atlas = placed.some(({ lat }) => lat !== null) ? await atlasOf(tx) : [];
  const drafts = placed.map((facts) => {
    const { stations, ...names } = whereaboutsOf(atlas, facts);
    const derived = { ...derivedPrices(facts), ...names, stations: JSON.stringify(stations) };
    const marks = { id: randomUUID(), status: 'draft', isSample, createdAt: now, updatedAt: now } as const;
    return { ...withoutNulls(facts), ...withoutNulls({ ...derived, ...owner }), ...marks };
  });
  const stored = await tx.insertInto('listings').values(drafts).returningAll().execute();
  const listings = drafts.map(({ id }) => found(stored.find((each) => each.id === id)));

  for (const listing of listings) await holdPictures(work, listing, []);
  const event = { entity: 'listing', from: null, to: 'draft', byUserId: actor.id, isByOwner: true } as const;
  await recordStatusEvent(work, ...listings.map(({ id }) => ({ ...event, entityId: id })));
  return listings.map((listing) => presentListing(listing, actor));
}

export async function createListing(
  work: Work,
  actor: Actor,
  given: Partial<ListingFacts>,
  origin?: Origin,
): Promise<Listing> {
  return found((await createListings(work, actor, [given], origin))[0]);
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
  const facts = await placeInBuilding(work, listing, withoutIdleVatRate({ ...factsOf(listing), ...given }));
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
