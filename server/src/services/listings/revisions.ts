import { Refusal } from '#shared/http/refusal';
import type { CompleteFacts } from '#shared/listings/listing-facts';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { lockListing, requireRevision } from './listing-rows.ts';
import { allowedStep } from './listing-step.ts';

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

/** A curator who had the listing open while its owner withdrew it gets a conflict, not "not found". */
export async function lockForDecision(
  work: Work,
  actor: Actor,
  id: string,
  action: 'approve' | 'return',
  revision: number,
): Promise<ListingRow> {
  const listing = await lockListing(work, id);
  if (listing.submittedAt === null && listing.ownerId !== actor.id) throw new Refusal('not_found');
  allowedStep(actor, listing, action);
  requireRevision(listing, revision);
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
