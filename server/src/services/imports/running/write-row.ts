import { sql } from 'kysely';
import type { RowProblem } from '#shared/imports/import';
import type { Listing } from '#shared/listings/listing';
import { changedFacts, type FactName, type ListingFacts } from '#shared/listings/listing-facts';
import type { Actor } from '../../../shared/actor.ts';
import type { ListingSource } from '../../../shared/database/tables/imports.ts';
import type { Work } from '../../../shared/work.ts';
import { changeListing, createListing, lockOwnListing } from '../../listings/editing.ts';
import { presentListing, requireRevision } from '../../listings/listing-rows.ts';
import { submissionProblems } from '../../listings/submission-check.ts';
import { backToDraft, submitListing } from '../../listings/submissions.ts';
import type { StoredPhoto } from '../photos/store-photos.ts';
import { pick, type PlannedRow, type RowWrite } from '../planning/plan-row.ts';
import { keyOfPhoto } from '../planning/row-photos.ts';

export interface RowPictures {
  photos: StoredPhoto[];
  floorPlan: StoredPhoto | undefined;
}

/** A listing in review is locked, so it is withdrawn, changed and sent again, as its owner would. */
async function change(
  work: Work,
  actor: Actor,
  id: string,
  revision: number,
  facts: Partial<ListingFacts>,
): Promise<Listing> {
  const listing = await lockOwnListing(work, actor, id);
  if (changedFacts(listing, { ...listing, ...facts }).length === 0) return presentListing(listing, actor);
  requireRevision(listing, revision);
  if (listing.status !== 'in_review') return changeListing(work, actor, id, facts);
  await backToDraft(work, actor, id, 'withdraw');
  await changeListing(work, actor, id, facts);
  return submitListing(work, actor, id);
}

async function remember(
  { tx }: Work,
  listingId: string,
  externalId: string | null,
  source: ListingSource,
): Promise<void> {
  await tx
    .insertInto('listingSources')
    .values({ listingId, externalId, source: JSON.stringify(source) })
    .onConflict((conflict) =>
      conflict.column('listingId').doUpdateSet({ externalId, source: sql`listing_sources.source || excluded.source` }),
    )
    .execute();
}

/** Creates or changes the row's listing through the same services as the form, and gives the row as it turned out. */
export async function writeRow(
  work: Work,
  actor: Actor,
  row: PlannedRow,
  write: RowWrite,
  { photos, floorPlan }: RowPictures,
): Promise<PlannedRow> {
  const photoIds = [...new Set(photos.flatMap(({ id }) => id ?? []))];
  const failures = [...photos, floorPlan].flatMap((photo): RowProblem | never[] => photo?.problem ?? []);
  const trusted = pick(
    row.listing,
    Object.keys(row.listing).filter((name) => !write.doubted?.includes(name as FactName)),
  );
  const given = row.listingId
    ? pick(
        row.listing,
        Object.keys(row.before).filter((name) => name !== 'photos'),
      )
    : trusted;
  const facts: Partial<ListingFacts> = {
    ...given,
    ...((given.lat ?? given.lon) !== undefined && { ...pick(row.listing, ['lat', 'lon']), pointSource: 'manual' }),
    ...(photoIds.length > 0 && { photos: photoIds }),
    ...(floorPlan?.id && { floorPlan: floorPlan.id }),
  };
  const listing = row.listingId
    ? await change(work, actor, row.listingId, write.revision ?? 0, facts)
    : await createListing(work, actor, facts);

  await remember(work, listing.id, write.externalId, {
    ...(write.source && { ...write.source, facts: trusted }),
    ...(write.photos && {
      photoKeys: write.photos.map(keyOfPhoto),
      photoIds: listing.photos,
      hasFailedPhotos: failures.length > 0,
    }),
  });

  const isReady =
    row.isReady && (failures.length === 0 || Object.keys(submissionProblems(work.settings, listing)).length === 0);
  const outcome = row.listingId
    ? listing.revision === write.revision
      ? 'unchanged'
      : row.outcome
    : isReady
      ? 'new'
      : 'incomplete';
  const problems = [...row.problems, ...failures];
  return {
    ...row,
    outcome,
    listingId: listing.id,
    photoCount: write.photos ? photoIds.length : row.photoCount,
    problems,
    isReady,
  };
}
