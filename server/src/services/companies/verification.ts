import { sql, type SelectQueryBuilder } from 'kysely';
import type { CompaniesQuery } from '#shared/companies/companies-api';
import type { CompanyReview, CompanySummary } from '#shared/companies/company';
import { verificationWorkflow } from '#shared/companies/verification-workflow';
import type { Page } from '#shared/http/page';
import { Refusal } from '#shared/http/refusal';
import { takeStep } from '#shared/workflow/take-step';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { CompanyRow } from '../../shared/database/tables/companies.ts';
import { newestFirst, oldestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { companyIdsOf, mayJudgeCompany, membershipIn } from '../access/membership.ts';
import { notify } from '../notifications/notify.ts';
import { documentsOf } from './company-documents.ts';
import { findCompany, lockCompany, openCompanies, reviseCompany } from './company-rows.ts';
import { adminIdsOf, listMembers } from './members.ts';

const MOST_NAMESAKES = 10;

export function companiesFor(
  db: Database,
  curator: Actor,
  status: CompaniesQuery['status'] = 'in_review',
): SelectQueryBuilder<Tables, 'companies', object> {
  return openCompanies(db)
    .where('status', '=', status)
    .where(sql<boolean>`id <> all(${companyIdsOf(curator)}::uuid[])`);
}

export function listCompanies(db: Database, curator: Actor, query: CompaniesQuery): Promise<Page<CompanySummary>> {
  const inOrder = (query.status ?? 'in_review') === 'in_review' ? oldestFirst : newestFirst;
  return readPage(
    query,
    TimeCursor,
    (after, limit) =>
      companiesFor(db, curator, query.status)
        .selectAll()
        .$call(inOrder('requestedAt', 'id', after))
        .limit(limit)
        .execute(),
    (row) => [row.requestedAt ?? row.createdAt, row.id],
  );
}

async function presentReview(db: Database, company: CompanyRow): Promise<CompanyReview> {
  const { id, inn } = company;
  const namesakes = openCompanies(db)
    .select(['id', 'name', 'verifiedAt'])
    .where('inn', '=', inn)
    .where('id', '<>', id)
    .orderBy('verifiedAt')
    .limit(MOST_NAMESAKES);
  return {
    ...company,
    admins: (await listMembers(db, id)).filter(({ role }) => role === 'admin'),
    documents: await documentsOf(db, id).execute(),
    namesakes: await namesakes.execute(),
  };
}

export async function reviewCompany(db: Database, curator: Actor, id: string): Promise<CompanyReview> {
  const company = await findCompany(db, id);
  if (!mayJudgeCompany(curator, company)) throw new Refusal(membershipIn(curator, id) ? 'forbidden' : 'not_found');
  return presentReview(db, company);
}

export async function decideOnCompany(
  work: Work,
  curator: Actor,
  id: string,
  step: 'verify' | 'return',
  { revision, remark }: { revision: number; remark?: string },
): Promise<CompanyReview> {
  if (membershipIn(curator, id)) throw new Refusal('forbidden');
  const company = await lockCompany(work, id);
  if (company.revision !== revision) throw new Refusal('company_changed');
  const { to: status } = takeStep(verificationWorkflow, step, company.status, ['curator']);
  const verifiedAt = status === 'verified' ? work.now : null;
  const saved = await reviseCompany(work, id, {
    status,
    verifiedAt,
    curatorRemark: remark ?? null,
    decidedBy: curator.id,
  });
  const to = await adminIdsOf(work.tx, id);
  await notify(work, { kind: `company_${status}`, to, by: curator.id, note: remark ?? company.name });
  return presentReview(work.tx, saved);
}
