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
import { lockListing, lockVisibleListing, presentListing, requireRevision, saveListing } from './listing-rows.ts';
import { requireRoomForReserved } from './space.ts';
import { sendToReview } from './submissions.ts';
import { joinBuildings, placeInBuilding } from './units.ts';

interface Origin {
  isSample?: boolean;
  companyId?: string | null;
}

/** What is known of a new listing without reading it back, which costs as much as making it. */
export type SavedFacts = ListingFacts & Pick<Listing, 'id' | 'revision' | 'companyId'>;

/** Most facts are empty, and each value that is sent costs as much as a full one. */
function withoutNulls<Row extends object>(row: Row): Row {
  const stated = {} as Row;
  for (const name in row) if (row[name] !== null) stated[name] = row[name];
  return stated;
}

/** Makes a draft of each, in the same order. Those without pictures or a building add no statement. */
export async function createListings(
  work: Work,
  actor: Actor,
  all: Partial<ListingFacts>[],
  { isSample = false, companyId = null }: Origin = {},
): Promise<SavedFacts[]> {
  if (all.length === 0) return [];
  const { tx, now } = work;
  if (companyId) await holdMembership(tx, actor, companyId);
  const owner = { ownerId: actor.id, companyId };
  const stated = all.map((given) =>
    withoutIdleVatRate({ ...EMPTY_FACTS, ...given, offeredBy: given.offeredBy ?? (companyId ? 'agent' : null) }),
  );
  const placed = await joinBuildings(work, owner, stated);
  const atlas = placed.some(({ lat }) => lat !== null) ? await atlasOf(tx) : [];
  const marks = { status: 'draft', isSample, createdAt: now, updatedAt: now } as const;
  const drafts = placed.map((facts) => ({ ...facts, ...owner, id: randomUUID(), revision: 1 }));
  const rows = drafts.map((facts) => {
    const { stations, ...names } = whereaboutsOf(atlas, facts);
    const derived = { ...derivedPrices(facts), ...names, stations: JSON.stringify(stations) };
    return { ...withoutNulls(facts), ...withoutNulls(derived), ...marks };
  });
  await tx.insertInto('listings').values(rows).execute();

  for (const draft of drafts) await holdPictures(work, draft, []);
  const event = { entity: 'listing', from: null, to: 'draft', byUserId: actor.id, isByOwner: true } as const;
  await recordStatusEvent(work, ...drafts.map(({ id }) => ({ ...event, entityId: id })));
  return drafts;
}

export async function createListing(
  work: Work,
  actor: Actor,
  given: Partial<ListingFacts>,
  origin?: Origin,
): Promise<Listing> {
  const { id } = found((await createListings(work, actor, [given], origin))[0]);
  return presentListing(await lockListing(work, id), actor);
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
