import type { SelectQueryBuilder } from 'kysely';
import { found, Refusal } from '#shared/http/refusal';
import { MAX_EVIDENCE, type Evidence, type EvidenceKind } from '#shared/trust/evidence';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Download } from '../../shared/download.ts';
import type { Work } from '../../shared/work.ts';
import { requireInsider } from '../access/listing-access.ts';
import { requireRole } from '../access/ownership.ts';
import { PDF_OR_IMAGE, readDocument, saveDocument, type ReceivedFile } from '../files/documents.ts';
import { holdFiles, releaseFiles } from '../files/file-uses.ts';
import type { FileNeeds, StoredFile } from '../files/save-file.ts';
import { findVisibleListing, lockVisibleListing } from '../listings/listing-rows.ts';
import { announce } from '../live/announce.ts';

/** To an outsider, even the presence of evidence is private. */
function requireOwner(listing: ListingRow, actor: Actor): void {
  requireInsider(listing, actor);
  requireRole(listing, actor, 'owner');
}

/** Oldest first. The caller checks who may see it. */
export function evidenceOf(db: Database, listingId: string): Promise<(Evidence & { sha256: string })[]> {
  return db
    .selectFrom('evidence')
    .innerJoin('files', 'files.id', 'evidence.id')
    .select(['evidence.id', 'listingId', 'evidence.kind', 'name', 'type', 'bytes', 'sha256', 'evidence.createdAt'])
    .where('listingId', '=', listingId)
    .orderBy('evidence.createdAt')
    .orderBy('evidence.id')
    .execute();
}

function unreviewed(db: Database, listingId: string): SelectQueryBuilder<Tables, 'evidence', { id: string }> {
  return db
    .selectFrom('evidence')
    .select('id')
    .where((row) => row.and({ listingId, isReviewed: false }));
}

export async function newEvidenceIdsOf(db: Database, listingId: string): Promise<string[]> {
  return (await unreviewed(db, listingId).orderBy('createdAt').execute()).map(({ id }) => id);
}

/** A decision covers all of a listing's documents, so it is refused if one came that the curator did not see. */
export async function coverEvidence({ tx }: Work, listingId: string, seenIds?: string[]): Promise<void> {
  if (seenIds && (await evidenceOf(tx, listingId)).some(({ id }) => !seenIds.includes(id))) {
    throw new Refusal('unseen_evidence');
  }
  await tx.updateTable('evidence').set({ isReviewed: true }).where('listingId', '=', listingId).execute();
}

export async function listEvidence(db: Database, actor: Actor, id: string): Promise<Evidence[]> {
  requireInsider(await findVisibleListing(db, actor, id), actor);
  return evidenceOf(db, id);
}

/** Stores the bytes, once it is clear that the actor may attach them. Call it outside a transaction. */
export async function storeEvidence(
  needs: FileNeeds,
  actor: Actor,
  id: string,
  upload: ReceivedFile,
): Promise<StoredFile> {
  requireOwner(await findVisibleListing(needs.db, actor, id), actor);
  return saveDocument(needs, actor, upload, PDF_OR_IMAGE);
}

/** A curator who has the listing open sees its documents come and go. */
async function showToCurators({ tx }: Work, { id: listingId, status }: ListingRow): Promise<void> {
  if (status !== 'draft') await announce(tx, { userIds: [], curators: true }, { topic: 'listing', listingId });
}

/** A published listing waits for new ticks. */
async function requestRecheck({ tx, now }: Work, { id: listingId, revision }: ListingRow): Promise<void> {
  const request = { revision, requestedAt: now };
  await tx
    .insertInto('recheckRequests')
    .values({ listingId, ...request })
    .onConflict((conflict) =>
      conflict.column('listingId').doUpdateSet(request).where('recheckRequests.revision', '<', revision),
    )
    .execute();
}

/** Evidence is no part of what seekers see, so adding it never sends a listing back to review. */
export async function attachEvidence(
  work: Work,
  actor: Actor,
  id: string,
  file: StoredFile,
  kind: EvidenceKind = 'other',
): Promise<Evidence> {
  const listing = await lockVisibleListing(work, actor, id);
  requireOwner(listing, actor);
  const attached = await evidenceOf(work.tx, id);
  // An app that was closed during an upload has lost its idempotency key, so a repeat is known by its bytes.
  const twin = attached.find((each) => each.kind === kind && each.sha256 === file.sha256);
  if (twin) return twin;
  if (attached.length >= MAX_EVIDENCE) throw new Refusal('too_much_evidence');

  const evidence = { id: file.id, listingId: id, kind, createdAt: work.now.toISOString() };
  await work.tx.insertInto('evidence').values(evidence).execute();
  await holdFiles(work, { holder: 'evidence', holderId: id }, [file.id]);
  if (listing.status === 'published') await requestRecheck(work, listing);
  await showToCurators(work, listing);
  return { ...evidence, name: file.name, type: file.type, bytes: file.bytes };
}

export async function downloadEvidence(
  needs: FileNeeds,
  actor: Actor,
  id: string,
  evidenceId: string,
): Promise<Download> {
  const all = await listEvidence(needs.db, actor, id);
  return readDocument(needs, found(all.find((evidence) => evidence.id === evidenceId)));
}

/** With its new documents gone, a published listing has nothing for a curator to read. */
async function withdrawRecheck({ tx }: Work, listingId: string): Promise<void> {
  await tx
    .deleteFrom('recheckRequests')
    .where('listingId', '=', listingId)
    .where((row) => row.not(row.exists(unreviewed(tx, listingId))))
    .execute();
}

export async function deleteEvidence(work: Work, actor: Actor, id: string, evidenceId: string): Promise<void> {
  const listing = await lockVisibleListing(work, actor, id);
  requireOwner(listing, actor);
  await work.tx
    .deleteFrom('evidence')
    .where((row) => row.and({ id: evidenceId, listingId: id }))
    .execute();
  await releaseFiles(work, { holder: 'evidence', holderId: id }, [evidenceId]);
  await withdrawRecheck(work, id);
  await showToCurators(work, listing);
}
