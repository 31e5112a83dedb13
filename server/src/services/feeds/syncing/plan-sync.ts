import { sql } from 'kysely';
import type { FeedHold } from '#shared/feeds/feed';
import type { Text } from '#shared/language/language';
import type { Actor } from '../../../shared/actor.ts';
import type { Database } from '../../../shared/database/database.ts';
import { hasSameOwnerAs, ownedBy } from '../../access/ownership.ts';
import type { KnownListing } from '../../cabinet/known-listings.ts';
import { findAgents } from '../../imports/agents.ts';
import { planImport, type Plan } from '../../imports/planning/plan-import.ts';
import type { PlannedRow } from '../../imports/planning/plan-row.ts';
import { readAsRemembered } from '../../imports/planning/read-as-remembered.ts';
import { holdingsOf, type ImportNeeds } from '../../imports/preview.ts';
import type { ReadFile } from '../../imports/reading/read-apart.ts';
import type { FeedRecord } from '../feed-records.ts';
import { HAS_OPEN_DEAL, listingsOfSource, OFFERED } from '../kept-listings.ts';
import { holdOf } from './hold.ts';
import { problemTexts } from './problem-texts.ts';

export interface SyncPlan extends Plan {
  hold: FeedHold | null;
}

interface Standing {
  /** Listings whose offers had gone from their feeds by an earlier run. */
  goneIds: Set<string>;
  /** Those that a feed archived, and that nobody has touched since. */
  withdrawnIds: Set<string>;
  /** The sources of all other feeds. */
  rivalIds: Set<string | null>;
}

async function standingOf(db: Database, actor: Actor, feed: FeedRecord): Promise<Standing> {
  const isWithdrawn = sql<boolean | null>`(status = 'archived' and withdrawn_revision = revision)`;
  const traces = await db
    .selectFrom('listingSources')
    .innerJoin('listings', 'listings.id', 'listingSources.listingId')
    .select(['id', 'isGone', isWithdrawn.as('isWithdrawn')])
    .where(ownedBy(actor))
    .where(sql<boolean>`(is_gone or withdrawn_revision is not null)`)
    .execute();
  const rivals = await db
    .selectFrom('feeds')
    .select('sourceId')
    .where(ownedBy(actor))
    .where('id', '<>', feed.id)
    .where('sourceId', 'is not', null)
    .execute();
  return {
    goneIds: new Set(traces.filter((each) => each.isGone).map(({ id }) => id)),
    withdrawnIds: new Set(traces.filter((each) => each.isWithdrawn).map(({ id }) => id)),
    rivalIds: new Set(rivals.map(({ sourceId }) => sourceId)),
  };
}

/** The ids of offers whose listings were moved to another holder, and which must not be made a second time. */
async function movedAway(db: Database, feed: FeedRecord): Promise<Set<string | null>> {
  const moved = await listingsOfSource(db, feed.sourceId)
    .select('externalId')
    .where('externalId', 'is not', null)
    .where((row) => row.not(hasSameOwnerAs(feed)))
    .execute();
  return new Set(moved.map(({ externalId }) => externalId));
}

function leftOut({ write, ...row }: PlannedRow, text: Text): PlannedRow {
  const untouched = { listingId: null, question: null, before: {}, notes: [], isReady: false, isPriceRequest: false };
  return { ...row, ...untouched, outcome: 'skipped', needsAttention: true, problems: [{ field: null, text }] };
}

/** Nobody looks over a feed's rows, so it submits what is complete, and any draft that it cannot submit needs attention. */
function unattended(row: PlannedRow, listing: KnownListing | undefined, { withdrawnIds }: Standing): PlannedRow {
  if (row.outcome === 'skipped') return row;
  const shown = { ...row, needsAttention: row.needsAttention || row.problems.length > 0 };
  if (!listing) return shown;
  const write = row.write ?? { revision: listing.revision, externalId: listing.externalId };
  if (withdrawnIds.has(listing.id)) {
    const notes = [...row.notes, problemTexts.comesBack];
    return { ...shown, outcome: 'changed', notes, write: { ...write, relists: true } };
  }
  if (row.outcome !== 'unchanged' || !row.isReady) return shown;
  // A listing that its owner took back from review stays a draft until the offer changes.
  return listing.submittedAt === null ? { ...shown, write } : { ...shown, isReady: false };
}

/** What a feed's reply would do. It changes nothing. */
export async function planSync(
  { db, settings }: ImportNeeds,
  actor: Actor,
  feed: FeedRecord,
  { bytes, file }: { bytes: Buffer; file: ReadFile },
): Promise<SyncPlan> {
  const { companyId } = feed;
  const [own, standing] = [await holdingsOf(db, actor), await standingOf(db, actor, feed)];
  const { goneIds, withdrawnIds, rivalIds } = standing;
  const holdings = {
    ...own,
    // One that comes back is planned as the draft that it will be.
    listings: own.listings.map((each) => (withdrawnIds.has(each.id) ? { ...each, status: 'draft' as const } : each)),
    sources: own.sources.filter(
      (each) => each.id === feed.sourceId || (each.companyId === companyId && !rivalIds.has(each.id)),
    ),
    agents: await findAgents(db, actor, companyId, file.rows),
  };
  const given = { source: feed.sourceId, companyId, fetchPhotos: true };
  const sourced = await readAsRemembered({ bytes, given, file }, holdings);
  const plan = await planImport(settings, sourced, [], holdings, { answers: feed.answers });

  const byId = new Map(own.listings.map((listing) => [listing.id, listing]));
  const moved = await movedAway(db, feed);
  const rows = plan.rows.map((row) => {
    const listing = byId.get(row.listingId ?? row.question?.listingId ?? '');
    if (moved.has(row.externalId) || (row.listingId && listing?.companyId !== companyId))
      return leftOut(row, problemTexts.belongsElsewhere);
    if (listing && rivalIds.has(listing.sourceId) && !goneIds.has(listing.id))
      return leftOut(row, problemTexts.keptByAnotherFeed);
    return unattended(row, row.listingId ? listing : undefined, standing);
  });

  const sourceId = sourced.source?.id ?? null;
  const kept = own.listings.filter((each) => sourceId && each.sourceId === sourceId && each.companyId === companyId);
  const inDeals = await listingsOfSource(db, sourceId).select('id').where(HAS_OPEN_DEAL).execute();
  const leaving = new Set(plan.absentIds).difference(goneIds).difference(new Set(inDeals.map(({ id }) => id)));
  const withdrawn = kept.filter(({ id, status }) => leaving.has(id) && OFFERED.includes(status));
  return { ...plan, rows, hold: holdOf(rows, kept, withdrawn) };
}
