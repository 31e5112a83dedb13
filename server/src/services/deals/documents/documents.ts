import { checklistOf, DOCUMENT_EXTENSIONS, type DealDocument, type ItemName } from '#shared/deals/checklist';
import { requireAction } from '#shared/deals/deal-actions';
import type { DealEvent } from '#shared/deals/deal-message';
import type { Filing } from '#shared/deals/deals-api';
import type { Page, PageQuery } from '#shared/http/page';
import { found, Refusal } from '#shared/http/refusal';
import { DAY, shifted } from '#shared/time/durations';
import type { Actor } from '../../../shared/actor.ts';
import type { Database } from '../../../shared/database/database.ts';
import type { Download } from '../../../shared/download.ts';
import { readLog } from '../../../shared/paging.ts';
import type { Work } from '../../../shared/work.ts';
import { readDocument, saveDocument, type NewDocument } from '../../files/documents.ts';
import { holdFiles } from '../../files/file-uses.ts';
import type { FileNeeds, StoredFile } from '../../files/save-file.ts';
import { tell } from '../turns/deal-notices.ts';
import { findSeat, type Seat } from '../deal-rows.ts';
import { selectDocuments, type DocumentRow } from '../deal-state.ts';
import { post } from '../thread.ts';
import { takeTurn } from '../turns/turn.ts';

interface DocumentIds {
  id: string;
  documentId: string;
}

const MAX_FILES_EACH = 200;
const NOT_ASKED = {
  en: 'This deal’s checklist has no such item',
  ru: 'В списке документов этой сделки такого пункта нет',
};

async function requireUpload(db: Database, { deal, me }: Seat, item: ItemName | undefined): Promise<void> {
  requireAction('upload', deal, me);
  if (item) {
    // A lease lets its sides attach files to the thread, but the checklist is as the curator closed it.
    if (!deal.isOpen) throw new Refusal('deal_closed');
    const asked = checklistOf(deal, []).find((each) => each.item === item);
    if (!asked) throw new Refusal('invalid', { fields: { item: NOT_ASKED } });
    if (me.party !== 'curator' && me.party !== asked.owedBy) throw new Refusal('document_owed_by_another');
  }
  const { files } = await db
    .selectFrom('dealDocuments')
    .select(({ fn }) => fn.countAll<number>().as('files'))
    .where((row) => row.and({ dealId: deal.id, uploadedBy: me.id }))
    .executeTakeFirstOrThrow();
  if (files >= MAX_FILES_EACH) throw new Refusal('too_many_documents');
}

/** Stores the bytes, outside a transaction, unless the upload would be refused. `addDocument` then files them. */
export async function storeDocument(
  needs: FileNeeds,
  actor: Actor,
  id: string,
  upload: NewDocument,
  item?: ItemName,
): Promise<StoredFile> {
  await requireUpload(needs.db, await findSeat(needs.db, actor, id), item);
  return saveDocument(needs, actor, upload, DOCUMENT_EXTENSIONS);
}

async function findDocument(db: Database, { id, documentId }: DocumentIds): Promise<DocumentRow> {
  return found(await selectDocuments(db, id).where('dealDocuments.id', '=', documentId).executeTakeFirst());
}

function newestFile({ tx }: Work, dealId: string, item: ItemName): Promise<DocumentRow | undefined> {
  return selectDocuments(tx, dealId).where('item', '=', item).orderBy('seq', 'desc').limit(1).executeTakeFirst();
}

/** A version is judged whole, so this changes all its files, or those that have the given status. */
async function judgeVersion(
  { tx }: Work,
  { id, dealId, item, version }: DocumentRow,
  verdict: Pick<DealDocument, 'status' | 'reason'>,
  status?: DealDocument['status'],
): Promise<boolean> {
  const changed = await tx
    .updateTable('dealDocuments')
    .set(verdict)
    .where((row) => row.and(item ? { dealId, item, version, status } : { id }))
    .where((row) => row('status', '<>', verdict.status).or('reason', 'is distinct from', verdict.reason))
    .returning('id')
    .execute();
  return changed.length > 0;
}

function eventOf(status: DealDocument['status'], { id, item, name, bytes }: DealDocument): DealEvent {
  return { type: `document_${status}`, documentId: id, item, name, bytes };
}

/**
 * An app that was closed during an upload has lost its idempotency key, so a repeat is known by its bytes.
 * A file that was returned or replaced, or sent on an earlier day, is sent again on purpose.
 */
async function earlierAttempt(
  { tx, now }: Work,
  actor: Actor,
  dealId: string,
  file: StoredFile,
  item?: ItemName,
): Promise<DocumentRow | undefined> {
  const latest = await selectDocuments(tx, dealId)
    .where((row) => (item ? row('item', '=', item) : row('item', 'is', null).and('uploadedBy', '=', actor.id)))
    .where('dealDocuments.createdAt', '>', shifted(now, -DAY))
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  const isRepeat = latest?.sha256 === file.sha256 && latest.uploadedBy === actor.id && latest.status !== 'returned';
  return isRepeat ? latest : undefined;
}

export async function addDocument(
  work: Work,
  actor: Actor,
  id: string,
  file: StoredFile,
  { item, add, again }: Filing,
): Promise<DealDocument & { isRepeat?: true }> {
  const turn = await takeTurn(work, actor, id);
  await requireUpload(work.tx, { deal: turn.deal, me: turn.by }, item);
  const earlier = !again && (await earlierAttempt(work, actor, id, file, item));
  if (earlier) return { ...earlier, isRepeat: true };

  const newest = item && (await newestFile(work, id, item));
  const joined = add ? newest : undefined;
  // What was returned as incomplete goes back to the curator with the file that completes it.
  if (joined) await judgeVersion(work, joined, { status: 'uploaded', reason: null }, 'returned');
  await holdFiles(work, { holder: 'deal', holderId: id }, [file.id]);
  const row = await work.tx
    .insertInto('dealDocuments')
    .values({
      dealId: id,
      fileId: file.id,
      item,
      version: joined?.version ?? (newest?.version ?? 0) + 1,
      part: (joined?.part ?? 0) + 1,
      uploadedBy: actor.id,
      uploadedAs: turn.by.party,
      status: turn.by.party === 'curator' ? 'accepted' : 'uploaded',
      createdAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  const document = { ...file, ...row };
  if (item) await turn.record(eventOf('uploaded', document));
  else await post(turn, '', eventOf('uploaded', document));
  await tell(turn, 'document_uploaded', { note: file.name });
  await turn.finish();
  return document;
}

/** Accepts a version by its newest file or, given a reason, returns it. A curator may change their mind about the latest version. */
export async function reviewDocument(
  work: Work,
  curator: Actor,
  ids: DocumentIds,
  reason?: string,
): Promise<DealDocument> {
  const turn = await takeTurn(work, curator, ids.id, 'reviewDocuments');
  const document = await findDocument(work.tx, ids);
  const { item, name, uploadedAs } = document;
  if (item && document.id !== (await newestFile(work, ids.id, item))?.id) throw new Refusal('document_replaced');
  const verdict = { status: reason ? 'returned' : 'accepted', reason: reason ?? null } as const;
  if (!(await judgeVersion(work, document, verdict))) return document;

  await turn.record(eventOf(verdict.status, document), reason);
  const owedBy = checklistOf(turn.deal, []).find((each) => each.item === item)?.owedBy ?? uploadedAs;
  await tell(turn, `document_${verdict.status}`, { note: reason ? `${name}: ${reason}` : name }, [owedBy]);
  await turn.finish();
  return { ...document, ...verdict };
}

export async function listDocuments(
  db: Database,
  actor: Actor,
  id: string,
  query: PageQuery & { item?: ItemName },
): Promise<Page<DealDocument>> {
  await findSeat(db, actor, id);
  return readLog(
    selectDocuments(db, id).where((row) => row.and({ item: query.item })),
    query,
  );
}

export async function downloadDocument(needs: FileNeeds, actor: Actor, ids: DocumentIds): Promise<Download> {
  await findSeat(needs.db, actor, ids.id);
  const document = await findDocument(needs.db, ids);
  return readDocument(needs, { ...document, id: document.fileId });
}
