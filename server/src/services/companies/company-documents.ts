import type { SelectQueryBuilder } from 'kysely';
import { MAX_COMPANY_DOCUMENTS, type CompanyDocument } from '#shared/companies/company';
import { found, Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { Download } from '../../shared/download.ts';
import type { Work } from '../../shared/work.ts';
import { mayJudgeCompany, requireMember } from '../access/membership.ts';
import { PDF_OR_IMAGE, readDocument, saveDocument, type ReceivedFile } from '../files/documents.ts';
import { holdFiles, releaseFiles } from '../files/file-uses.ts';
import type { FileNeeds, StoredFile } from '../files/save-file.ts';
import { findCompany, lockOwnCompany, reviseCompany } from './company-rows.ts';

/** Oldest first. The caller checks who may see them. */
export function documentsOf(
  db: Database,
  companyId: string,
): SelectQueryBuilder<Tables, 'companyDocuments' | 'files', CompanyDocument & { sha256: string }> {
  return db
    .selectFrom('companyDocuments')
    .innerJoin('files', 'files.id', 'companyDocuments.id')
    .select(['files.id', 'name', 'type', 'bytes', 'sha256', 'companyDocuments.createdAt'])
    .where('companyId', '=', companyId)
    .orderBy('companyDocuments.createdAt')
    .orderBy('files.id');
}

/** Stores the bytes, once it is clear that the actor may attach them. Call it outside a transaction. */
export function storeCompanyDocument(
  needs: FileNeeds,
  actor: Actor,
  id: string,
  upload: ReceivedFile,
): Promise<StoredFile> {
  requireMember(actor, id, 'admin');
  return saveDocument(needs, actor, upload, PDF_OR_IMAGE);
}

export async function attachCompanyDocument(
  work: Work,
  actor: Actor,
  id: string,
  file: StoredFile,
): Promise<CompanyDocument> {
  await lockOwnCompany(work, actor, id, 'admin');
  const attached = await documentsOf(work.tx, id).execute();
  const twin = attached.find(({ sha256 }) => sha256 === file.sha256);
  if (twin) return twin;
  if (attached.length >= MAX_COMPANY_DOCUMENTS) throw new Refusal('too_many_company_documents');
  await work.tx.insertInto('companyDocuments').values({ id: file.id, companyId: id, createdAt: work.now }).execute();
  await holdFiles(work, { holder: 'company', holderId: id }, [file.id]);
  await reviseCompany(work, id);
  return documentsOf(work.tx, id).where('files.id', '=', file.id).executeTakeFirstOrThrow();
}

export async function downloadCompanyDocument(
  needs: FileNeeds,
  actor: Actor,
  id: string,
  documentId: string,
): Promise<Download> {
  if (!mayJudgeCompany(actor, await findCompany(needs.db, id))) requireMember(actor, id, 'admin');
  return readDocument(
    needs,
    found(await documentsOf(needs.db, id).where('files.id', '=', documentId).executeTakeFirst()),
  );
}

/** With its last document gone, a company that waits has nothing for a curator to read, and leaves the queue. */
export async function deleteCompanyDocument(work: Work, actor: Actor, id: string, documentId: string): Promise<void> {
  const { status } = await lockOwnCompany(work, actor, id, 'admin');
  const document = work.tx.deleteFrom('companyDocuments').where((row) => row.and({ id: documentId, companyId: id }));
  if (!(await document.returning('id').executeTakeFirst())) return;
  await releaseFiles(work, { holder: 'company', holderId: id }, [documentId]);
  const isWithdrawn = status === 'in_review' && !(await documentsOf(work.tx, id).executeTakeFirst());
  await reviseCompany(work, id, isWithdrawn ? { status: 'unverified' } : {});
}
