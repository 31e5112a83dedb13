import { sql } from 'kysely';
import { found } from '#shared/http/refusal';
import type { RowProblem } from '#shared/imports/import';
import { MAX_PHOTOS, type FactName, type ListingFacts } from '#shared/listings/listing-facts';
import type { Actor } from '../../../shared/actor.ts';
import type { ListingSource } from '../../../shared/database/tables/imports.ts';
import type { Work } from '../../../shared/work.ts';
import { assignListings } from '../../companies/assigning.ts';
import { lockOwnCompany } from '../../companies/company-rows.ts';
import { activeMembers } from '../../companies/members.ts';
import { shareOutNewDrafts } from '../../companies/transfer.ts';
import { createListings, type SavedFacts } from '../../listings/editing.ts';
import { submissionProblems } from '../../listings/submission-check.ts';
import { submitListing } from '../../listings/submissions.ts';
import type { BriefImport } from '../import-records.ts';
import type { StoredPhoto } from '../photos/store-photos.ts';
import { pick, type PlannedRow, type RowWrite } from '../planning/plan-row.ts';
import { planTexts } from '../planning/plan-texts.ts';
import { keyOfPhoto } from '../planning/row-photos.ts';
import { refuseAddedMeanwhile } from './added-meanwhile.ts';
import { applyFacts, type Applied } from './change-listing.ts';
import { unitFacts } from './join-building.ts';

/** A row to write, with its pictures as they were stored. */
export interface RowTask {
  row: PlannedRow;
  write: RowWrite;
  photos: StoredPhoto[];
  floorPlan: StoredPhoto | undefined;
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

interface Written extends Prepared, Omit<Applied, 'listing'> {
  listing: SavedFacts;
  maySubmit: boolean;
}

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
    ...(write.agentId && { agentId: write.agentId }),
    ...(write.photos && { photoKeys, photoIds: listing.photos, hasFailedPhotos: failures.length > 0 }),
  };
}

async function remember({ tx }: Work, { sourceId, feedId }: BriefImport, written: Written[]): Promise<void> {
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
        // A listing stays with the source that brought it, until a feed takes it over.
        sourceId: feedId === null ? sql`coalesce(listing_sources.source_id, excluded.source_id)` : sourceId,
        ...(feedId !== null && { isGone: false }),
        externalId: sql`excluded.external_id`,
        source: sql`listing_sources.source || excluded.source`,
      }),
    )
    .execute();
}

function asItTurnedOut(work: Work, written: Written): PlannedRow {
  const { row, write, facts, failures, listing, isPriceRequest } = written;
  const isReady =
    row.isReady && (failures.length === 0 || Object.keys(submissionProblems(work.settings, listing)).length === 0);
  const outcome = row.listingId
    ? listing.revision === write.revision && !isPriceRequest && !write.relists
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
    isPriceRequest,
    hasFailed: failures.length > 0,
  };
}

/** An agent is told of a listing that was somebody else's, and not of each that is new. */
async function handToAgents(work: Work, actor: Actor, companyId: string, written: Written[]): Promise<void> {
  const handed = written.filter(({ write, listing }) => write.agentId && listing.companyId === companyId);
  const team = await activeMembers(work.tx, companyId).select('userId').execute();
  const added = new Map<string, string[]>();
  for (const { userId } of team) {
    const theirs = handed.filter(({ write }) => write.agentId === userId);
    const { known, drafts } = Object.groupBy(theirs, ({ row }) => (row.listingId ? 'known' : 'drafts'));
    const idsOf = (rows: Written[]): string[] => rows.map(({ listing }) => listing.id);
    if (known) await assignListings(work, actor, companyId, { userId, listingIds: idsOf(known) });
    if (drafts) added.set(userId, idsOf(drafts));
  }
  await shareOutNewDrafts(work, companyId, added);
}

async function writeListings(
  work: Work,
  actor: Actor,
  companyId: string | null,
  tasks: Prepared[],
): Promise<Written[]> {
  const joinings = tasks.flatMap(({ write }) => write.joining ?? []);
  const asUnit = await unitFacts(work, actor, companyId, joinings);
  const factsFor = ({ facts, write }: Prepared): Partial<ListingFacts> => ({ ...facts, ...asUnit.get(write.joining) });
  const added = tasks.filter(({ row }) => !row.listingId);
  const drafts = await createListings(work, actor, added.map(factsFor), { companyId });
  const written: Written[] = [];
  for (const task of tasks) {
    const { row, write } = task;
    if (row.listingId) {
      const applied = await applyFacts(work, actor, row.listingId, write, factsFor(task));
      written.push({ ...task, ...applied, maySubmit: applied.listing.actions.includes('submit') });
    } else written.push({ ...task, listing: found(drafts[added.indexOf(task)]), maySubmit: true });
  }
  return written;
}

/**
 * Creates or changes the rows' listings through the same services as the form, and gives the rows as they turned out.
 * Nobody presses Submit for a feed, so its complete drafts go to review at once.
 */
export async function writeRows(
  work: Work,
  actor: Actor,
  record: BriefImport,
  tasks: RowTask[],
): Promise<PlannedRow[]> {
  const { companyId } = record.options;
  const namesAgents = companyId && tasks.some(({ write }) => write.agentId);
  // A company is locked before its listings.
  if (namesAgents) await lockOwnCompany(work, actor, companyId, 'admin');
  await refuseAddedMeanwhile(
    work,
    actor,
    record,
    tasks.map(({ row }) => row),
  );
  const written = await writeListings(work, actor, companyId ?? null, tasks.map(prepare));
  await remember(work, record, written);
  if (namesAgents) await handToAgents(work, actor, companyId, written);

  const rows: PlannedRow[] = [];
  for (const each of written) {
    const row = asItTurnedOut(work, each);
    if (record.feedId !== null && row.isReady && each.maySubmit) await submitListing(work, actor, each.listing.id);
    rows.push(row);
  }
  return rows;
}
