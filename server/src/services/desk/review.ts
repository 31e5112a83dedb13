import { sql } from 'kysely';
import type { LastSeen, Review } from '#shared/desk/review';
import { changedFacts, EMPTY_FACTS } from '#shared/listings/listing-facts';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { requireRole } from '../access/ownership.ts';
import { newBuildingOf } from '../buildings/decisions.ts';
import { whoDidWhat } from '../history/stale-decision.ts';
import { FIELD_REMARKS } from '../history/status-events.ts';
import { takedownOf } from '../history/takedown.ts';
import { findVisibleListing, presentListing } from '../listings/listing-rows.ts';
import { evidenceOf, newEvidenceIdsOf } from '../trust/evidence.ts';
import { readAccountSummary } from './accounts.ts';
import { takersOf } from './claims.ts';
import { flagsOfEach, type FlagNeeds } from './flags/flags.ts';
import { rechecksFor, rechecksOf } from './rechecks.ts';
import { openReportsOn } from './reports.ts';

const MOST_REMARKS = 10;
const MOST_REPORTS = 10;

/** For a query on `listings`: whether the last version that a curator saw was returned. */
export const WAS_RETURNED = sql<boolean>`(
  select decision from listing_revisions
  where listing_id = listings.id and revision < listings.revision and decision is not null
  order by revision desc limit 1) is not distinct from 'returned'`;

async function lastSeenVersion(db: Database, listing: ListingRow): Promise<LastSeen | null> {
  if (listing.status !== 'in_review') return null;
  const seen = await db
    .selectFrom('listingRevisions')
    .select(['decision', 'facts', 'fieldRemarks'])
    .where('listingId', '=', listing.id)
    .where('revision', '<', listing.revision)
    .where('decision', 'is not', null)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!seen?.decision) return null;
  // A version may be older than some of the facts.
  const facts = { ...EMPTY_FACTS, ...seen.facts };
  return { decision: seen.decision, facts, changed: changedFacts(facts, listing), fieldRemarks: seen.fieldRemarks };
}

function earlierRemarks(db: Database, listing: ListingRow): Promise<Review['remarks']> {
  return db
    .selectFrom('statusEvents')
    .innerJoin('users', 'users.id', 'byUserId')
    .select(['note', FIELD_REMARKS, 'users.name as curatorName', 'at'])
    .where('entityId', '=', listing.id)
    .where('isByOwner', '=', false)
    .where('note', 'is not', null)
    .$narrowType<{ note: string }>()
    .orderBy('seq', 'desc')
    .limit(MOST_REMARKS)
    .execute();
}

async function documentsOf(
  db: Database,
  actor: Actor,
  { id, status }: ListingRow,
): Promise<Pick<Review, 'evidence' | 'newEvidenceIds' | 'newEvidenceSince'>> {
  const [evidence, newEvidenceIds, request] = await Promise.all([
    evidenceOf(db, id),
    newEvidenceIdsOf(db, id),
    status === 'published'
      ? rechecksFor(db, actor).select('requestedAt').where('listingId', '=', id).executeTakeFirst()
      : undefined,
  ]);
  return { evidence, newEvidenceIds, newEvidenceSince: request?.requestedAt ?? null };
}

async function historyOf(
  db: Database,
  actor: Actor,
  listing: ListingRow,
): Promise<Pick<Review, 'takedown' | 'openReports' | 'recheckCount' | 'lastChange'>> {
  const [takedown, openReports, rechecks] = await Promise.all([
    takedownOf(db, listing),
    openReportsOn(db, actor, listing.id).selectAll().orderBy('createdAt').limit(MOST_REPORTS).execute(),
    rechecksOf(db, listing),
  ]);
  const lastChange = (await whoDidWhat(db, actor, listing, rechecks.last)) ?? null;
  return { takedown, openReports, recheckCount: rechecks.count, lastChange };
}

export async function readReview(
  needs: FlagNeeds & Pick<Core, 'clock' | 'settings'>,
  actor: Actor,
  id: string,
): Promise<Review> {
  const { db, clock } = needs;
  const listing = await findVisibleListing(db, actor, id);
  requireRole(listing, actor, 'curator');
  const [[flags = []], lastSeen, remarks, owner, documents, history, takers] = await Promise.all([
    flagsOfEach(needs, [listing]),
    lastSeenVersion(db, listing),
    earlierRemarks(db, listing),
    readAccountSummary(db, needs.settings, listing.ownerId),
    documentsOf(db, actor, listing),
    historyOf(db, actor, listing),
    takersOf(db, clock.now(), [id]),
  ]);
  // What was verified before a takedown is verified afresh.
  const checks = history.takedown ? {} : listing.checks;
  return {
    listing: presentListing({ ...listing, checks }, actor),
    newBuilding: await newBuildingOf(db, listing),
    flags,
    lastSeen,
    remarks,
    owner,
    ...documents,
    ...history,
    takenBy: takers.get(id) ?? null,
  };
}
