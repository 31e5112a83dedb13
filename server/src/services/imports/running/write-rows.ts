import { sql } from 'kysely';
import type { RowProblem } from '#shared/imports/import';
import type { Listing } from '#shared/listings/listing';
import { changedFacts, MAX_PHOTOS, type FactName, type ListingFacts } from '#shared/listings/listing-facts';
import type { Actor } from '../../../shared/actor.ts';
import type { ListingSource } from '../../../shared/database/tables/imports.ts';
import type { Work } from '../../../shared/work.ts';
import { changeListing, createListing, lockOwnListing } from '../../listings/editing.ts';
import { presentListing, requireRevision } from '../../listings/listing-rows.ts';
import { submissionProblems } from '../../listings/submission-check.ts';
import { backToDraft, submitListing } from '../../listings/submissions.ts';
import type { StoredPhoto } from '../photos/store-photos.ts';
import { pick, type PlannedRow, type RowWrite } from '../planning/plan-row.ts';
import { planTexts } from '../planning/plan-texts.ts';
import { keyOfPhoto } from '../planning/row-photos.ts';

/** A row to write, with its pictures as they were stored. */
export interface RowTask {
  row: PlannedRow;
  write: RowWrite;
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

interface Prepared extends RowTask {
  /** What the listing is given. */
  facts: Partial<ListingFacts>;
  /** All that the row says and is not in doubt. */
  trusted: Partial<ListingFacts>;
  /** Of the pictures that need not be taken again. */
  photoKeys: string[];
  failures: RowProblem[];
}

type Written = Prepared & { listing: Listing };

function photosAfter({ write: { photos: sources = [], present }, photos: stored }: RowTask): {
  ids: string[];
  keys: string[];
} {
  const isReplaced = present?.replaces === true && stored.every(({ id }) => id !== undefined);
  const kept = isReplaced ? undefined : present;
  const ids = [...new Set([...(kept?.photoIds ?? []), ...stored.flatMap(({ id }) => id ?? [])])];
  const settled = sources.filter((_, place) => {
    const { id, mayPass } = stored[place] ?? {};
    return id === undefined ? !mayPass : ids.indexOf(id) < MAX_PHOTOS;
  });
  return { ids, keys: [...new Set([...(kept?.photoKeys ?? []), ...settled.map(keyOfPhoto)])] };
}

function prepare(task: RowTask): Prepared {
  const { row, write, photos, floorPlan } = task;
  const { ids, keys } = photosAfter(task);
  const photoIds = ids.slice(0, MAX_PHOTOS);
  const failures = [...photos, floorPlan].flatMap((photo): RowProblem | never[] => photo?.problem ?? []);
  if (ids.length > MAX_PHOTOS) failures.push({ field: 'photos', text: planTexts.noRoomForPhotos });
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
    ...((given.lat ?? given.lon) !== undefined && {
      ...pick(row.listing, ['lat', 'lon']),
      pointSource: row.listing.pointSource ?? 'manual',
    }),
    ...(photoIds.length > 0 && { photos: photoIds }),
    ...(floorPlan?.id && { floorPlan: floorPlan.id }),
  };
  return { ...task, facts, trusted, photoKeys: keys, failures };
}

function traceOf({ write, trusted, photoKeys, failures, listing }: Written): ListingSource {
  return {
    ...(write.source && { ...write.source, facts: { ...write.source.facts, ...trusted } }),
    ...(write.photos && { photoKeys, photoIds: listing.photos, hasFailedPhotos: failures.length > 0 }),
  };
}

async function remember({ tx }: Work, sourceId: string | null, written: Written[]): Promise<void> {
  const traces = written.map((each) => ({
    listingId: each.listing.id,
    sourceId: each.write.source ? sourceId : null,
    externalId: each.write.externalId,
    source: JSON.stringify(traceOf(each)),
  }));
  await tx
    .insertInto('listingSources')
    .values(traces)
    .onConflict((conflict) =>
      conflict.column('listingId').doUpdateSet({
        // A listing stays with the source that brought it.
        sourceId: sql`coalesce(listing_sources.source_id, excluded.source_id)`,
        externalId: sql`excluded.external_id`,
        source: sql`listing_sources.source || excluded.source`,
      }),
    )
    .execute();
}

function asItTurnedOut(work: Work, { row, write, facts, failures, listing }: Written): PlannedRow {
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
    photoCount: write.photos ? (facts.photos?.length ?? 0) : row.photoCount,
    problems,
    needsAttention: row.needsAttention || failures.length > 0,
    isReady,
  };
}

/** Creates or changes the rows' listings through the same services as the form, and gives the rows as they turned out. */
export async function writeRows(
  work: Work,
  actor: Actor,
  sourceId: string | null,
  tasks: RowTask[],
): Promise<PlannedRow[]> {
  const written: Written[] = [];
  for (const task of tasks.map(prepare)) {
    const { row, write, facts } = task;
    const listing = row.listingId
      ? await change(work, actor, row.listingId, write.revision ?? 0, facts)
      : await createListing(work, actor, facts);
    written.push({ ...task, listing });
  }
  await remember(work, sourceId, written);
  return written.map((each) => asItTurnedOut(work, each));
}
