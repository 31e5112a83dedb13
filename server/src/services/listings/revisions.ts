import { sql, type RawBuilder } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import type { CompleteFacts } from '#shared/listings/listing-facts';
import type { ListingStatus } from '#shared/listings/listing-workflow';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { requireRole, rolesIn } from '../access/ownership.ts';
import { staleDecision } from '../history/stale-decision.ts';
import { findVisibleListing, lockListing } from './listing-rows.ts';

export async function lastApprovedFacts(db: Database, listingId: string): Promise<CompleteFacts | undefined> {
  const last = await db
    .selectFrom('listingRevisions')
    .select('facts')
    .where((row) => row.and({ listingId, decision: 'approved' }))
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.facts;
}

/** What anybody may still be told of a listing that has left the market. */
export function lastApprovedTitle(listingIdColumn: string): RawBuilder<string | null> {
  return sql`(
    select facts ->> 'title' from listing_revisions
    where listing_id = ${sql.ref(listingIdColumn)} and decision = 'approved' order by revision desc limit 1)`;
}

/** As much of a listing as the caller says that they saw. */
export interface Seen {
  status?: ListingStatus;
  revision?: number;
}

async function requireAsSeen({ tx }: Work, actor: Actor, listing: ListingRow, seen: Seen): Promise<void> {
  const { status = listing.status, revision = listing.revision } = seen;
  if (status !== listing.status) throw await staleDecision(tx, actor, listing);
  if (revision === listing.revision) return;
  // These two are edited with no change of status, so their history would name the wrong deed.
  if (status === 'draft' || status === 'returned') throw new Refusal('stale_revision');
  throw await staleDecision(tx, actor, listing, 'stale_revision');
}

/** A curator who had the listing open while its owner withdrew it gets a conflict, not "not found". */
export async function lockForDecision(work: Work, curator: Actor, id: string, seen: Seen): Promise<ListingRow> {
  const listing = await lockListing(work, id);
  requireRole(listing, curator, 'curator');
  if (listing.submittedAt === null) throw new Refusal('not_found');
  await requireAsSeen(work, curator, listing, seen);
  return listing;
}

/** For a step that both an owner and a curator can take. */
export async function lockAsSeen(work: Work, actor: Actor, id: string, seen: Seen): Promise<ListingRow> {
  const listing = await lockListing(work, id);
  const wasAtDesk = rolesIn(listing, actor).includes('curator') && listing.submittedAt !== null;
  if (wasAtDesk && seen.status && seen.status !== listing.status) throw await staleDecision(work.tx, actor, listing);
  await requireAsSeen(work, actor, await findVisibleListing(work.tx, actor, id), seen);
  return listing;
}

export async function recordDecision(
  { tx, now }: Work,
  actor: Actor,
  { id, revision, fieldRemarks }: ListingRow,
  decision: Tables['listingRevisions']['decision'],
): Promise<void> {
  await tx
    .updateTable('listingRevisions')
    .set({ decision, decidedBy: actor.id, decidedAt: now, fieldRemarks: JSON.stringify(fieldRemarks) })
    .where((row) => row.and({ listingId: id, revision }))
    .execute();
}

/** Documents that wait to be read, and the curator who is reading them, are not affected by a price or a signed part. */
export async function carryRecheck({ tx }: Work, { id, revision }: ListingRow, newRevision: number): Promise<void> {
  for (const table of ['recheckRequests', 'reviewClaims'] as const) {
    await tx
      .updateTable(table)
      .set({ revision: newRevision })
      .where((row) => row.and({ listingId: id, revision }))
      .execute();
  }
}
