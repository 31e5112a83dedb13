import type { DealDocument } from '#shared/deals/checklist';
import { requireAction } from '#shared/deals/deal-actions';
import { dealArea } from '#shared/deals/deal-part';
import type { Seen } from '#shared/deals/seen';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import type { DealRow } from '../../shared/database/tables/deals.ts';
import type { Download } from '../../shared/download.ts';
import type { Work } from '../../shared/work.ts';
import { findSeat, type Seat } from '../deals/deal-rows.ts';
import { addDocument, storeDocument } from '../deals/documents/documents.ts';
import { takeTurn } from '../deals/turns/turn.ts';
import { DOCX_TYPE } from '../documents/docx-type.ts';
import type { Upload } from '../files/documents.ts';
import type { FileNeeds, StoredFile } from '../files/save-file.ts';
import { detailsSeenFrom } from './details.ts';

const NAMES = { rent: 'Проект договора аренды.docx', purchase: 'Проект договора купли-продажи.docx' };

/**
 * A listing shrinks as its parts are signed for, and a part that is offered again has a listing of its own, while the
 * registry still knows the premises whole.
 */
async function hasLostParts(db: Database, { id, listingId }: DealRow): Promise<boolean> {
  const others = await db
    .selectFrom('deals')
    .select(['terms', 'listing'])
    .where('listingId', '=', listingId)
    .where('id', '<>', id)
    .where('stage', 'in', ['signed', 'completed'])
    .execute();
  const cutFrom = await db
    .selectFrom('leases')
    .select('id')
    .where('offerListingId', '=', listingId)
    .where('listingId', '<>', listingId)
    .executeTakeFirst();
  return cutFrom !== undefined || others.some((other) => dealArea(other) < other.listing.areaM2);
}

async function writeDraft({ db, clock, settings }: Core, seat: Seat): Promise<Upload> {
  const { deal } = seat;
  const details = await detailsSeenFrom(db, seat);
  const facts = { ...deal, details, hasLostParts: await hasLostParts(db, deal), now: clock.now() };
  // The libraries for Word are large, and most processes never need them.
  const { writeContract } = await import('./contract-templates.ts');
  return { name: NAMES[deal.kind], bytes: await writeContract(settings, facts) };
}

export async function downloadDraft(core: Core, actor: Actor, id: string): Promise<Download> {
  const { name, bytes } = await writeDraft(core, await findSeat(core.db, actor, id));
  return { name, body: bytes, type: DOCX_TYPE };
}

interface StoredDraft {
  file: StoredFile;
  /** The deal's revision when the draft was written. */
  revision: number;
}

/** Writes and stores the draft, outside a transaction. `fileDraft` then files it. */
export async function storeDraft(needs: Core & FileNeeds, curator: Actor, id: string): Promise<StoredDraft> {
  const seat = await findSeat(needs.db, curator, id);
  requireAction('fileContract', seat.deal, seat.me);
  const file = await storeDocument(needs, curator, id, await writeDraft(needs, seat), 'draft_contract');
  return { file, revision: seat.deal.revision };
}

export async function fileDraft(
  work: Work,
  curator: Actor,
  id: string,
  draft: StoredDraft,
  seen: Seen,
): Promise<DealDocument> {
  const revision = Math.min(draft.revision, seen.revision ?? Infinity);
  await takeTurn(work, curator, id, 'fileContract', { revision, matters: ['terms', 'details', 'documents'] });
  return addDocument(work, curator, id, draft.file, { item: 'draft_contract', again: true });
}
