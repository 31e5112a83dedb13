import { sql, type SelectQueryBuilder } from 'kysely';
import type { Company } from '#shared/companies/company';
import type { Page, PageQuery } from '#shared/http/page';
import { found } from '#shared/http/refusal';
import type { ListingCard } from '#shared/listings/listing';
import { CARD_COLUMNS } from '#shared/search/search-results';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { CompanyRow } from '../../shared/database/tables/companies.ts';
import { newestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import { findCompany, openCompanies } from './company-rows.ts';
import { activeMembers } from './members.ts';

/** A company whose members are all suspended has no page. */
async function findPublicCompany(db: Database, id: string): Promise<CompanyRow> {
  found(await activeMembers(db, id).select('userId').limit(1).executeTakeFirst());
  return findCompany(db, id);
}

function published(db: Database, companyId: string): SelectQueryBuilder<Tables, 'listings', object> {
  return db.selectFrom('listings').where((row) => row.and({ companyId, status: 'published' }));
}

/** For search engines: the verified companies that have something on offer, which a suspended one has not. */
export async function indexedCompanyIds(db: Database, limit: number): Promise<string[]> {
  const companies = await openCompanies(db)
    .select('id')
    .where('verifiedAt', 'is not', null)
    .where(sql<boolean>`exists (select from listings where company_id = companies.id and status = 'published')`)
    .orderBy('verifiedAt')
    .limit(limit)
    .execute();
  return companies.map(({ id }) => id);
}

/** Anybody can claim an INN, so the register's details would lend an unverified company another's standing. */
export async function readCompany(db: Database, id: string): Promise<Company> {
  const company = await findPublicCompany(db, id);
  const counted = await published(db, id)
    .select(sql<number>`count(*)`.as('publishedCount'))
    .executeTakeFirstOrThrow();
  return { ...company, ...counted, registry: company.verifiedAt ? company.registry : null };
}

export async function listCompanyListings(db: Database, id: string, query: PageQuery): Promise<Page<ListingCard>> {
  await findPublicCompany(db, id);
  return readPage(
    query,
    TimeCursor,
    (after, limit) =>
      published(db, id)
        .select(CARD_COLUMNS)
        .$call(newestFirst('publishedAt', 'id', after))
        .limit(limit)
        .$castTo<ListingCard>()
        .execute(),
    (card) => [card.publishedAt, card.id],
  );
}
