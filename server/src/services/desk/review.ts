import type { LastSeen, Review } from '#shared/desk/review';
import { Refusal } from '#shared/http/refusal';
import { changedFacts, EMPTY_FACTS } from '#shared/listings/listing-facts';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { findVisibleListing, presentListing } from '../listings/listing-rows.ts';
import { evidenceOf } from '../trust/evidence.ts';
import { readAccountSummary } from './accounts.ts';
import { takersOf } from './claims.ts';
import { flagsOf, type FlagNeeds } from './flags/flags.ts';
import { rechecksFor } from './rechecks.ts';

const MOST_REMARKS = 10;

async function lastSeenVersion(db: Database, listing: ListingRow): Promise<LastSeen | null> {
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

function earlierRemarks(db: Database, { id, ownerId }: ListingRow): Promise<Review['remarks']> {
  return db
    .selectFrom('statusEvents')
    .innerJoin('users', 'users.id', 'byUserId')
    .select(['note', 'users.name as curatorName', 'at'])
    .where('entityId', '=', id)
    .where('byUserId', '!=', ownerId)
    .where('note', 'is not', null)
    .$narrowType<{ note: string }>()
    .orderBy('seq', 'desc')
    .limit(MOST_REMARKS)
    .execute();
}

export async function readReview(
  needs: FlagNeeds & Pick<Core, 'clock' | 'settings'>,
  actor: Actor,
  id: string,
): Promise<Review> {
  const { db, clock } = needs;
  const listing = await findVisibleListing(db, actor, id);
  if (listing.ownerId === actor.id) throw new Refusal('forbidden');
  const [flags, lastSeen, remarks, owner, evidence, recheck, takers] = await Promise.all([
    flagsOf(needs, listing),
    lastSeenVersion(db, listing),
    earlierRemarks(db, listing),
    readAccountSummary(db, needs.settings, listing.ownerId),
    evidenceOf(db, id),
    listing.status === 'published'
      ? rechecksFor(db, actor).select('requestedAt').where('listingId', '=', id).executeTakeFirst()
      : undefined,
    takersOf(db, clock.now(), [id]),
  ]);
  const takenBy = takers.get(id) ?? null;
  const newEvidenceSince = recheck?.requestedAt ?? null;
  return {
    listing: presentListing(listing, actor),
    flags,
    lastSeen,
    remarks,
    owner,
    evidence,
    newEvidenceSince,
    takenBy,
  };
}
