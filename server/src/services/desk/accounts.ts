import { sql, type SelectQueryBuilder } from 'kysely';
import { MOST_COUNTED, type Account, type AccountSummary } from '#shared/desk/account';
import type { AccountsQuery } from '#shared/desk/desk-api';
import type { Page } from '#shared/http/page';
import { found } from '#shared/http/refusal';
import type { Core } from '../../shared/core.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { newestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import type { Settings } from '../../shared/settings.ts';
import { inNameOf } from '../access/ownership.ts';
import { userRole } from '../accounts/curators.ts';
import { readPhone } from '../accounts/profile.ts';

const MOST_MEASURES = 20;

const PUBLISHED_COUNT = sql<number>`(select count(*) from (
  select from listings where ${inNameOf(sql`users.id`)} and status = 'published' limit ${sql.lit(MOST_COUNTED)}) counted)`;

function summaries(db: Database, settings: Settings): SelectQueryBuilder<Tables, 'users', AccountSummary> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'phone', 'language', 'suspendedReason', 'createdAt'])
    .select([userRole(settings).as('role'), PUBLISHED_COUNT.as('publishedCount')]);
}

export async function readAccountSummary(db: Database, settings: Settings, id: string): Promise<AccountSummary> {
  return found(await summaries(db, settings).where('id', '=', id).executeTakeFirst());
}

export async function readAccount(db: Database, settings: Settings, id: string): Promise<Account> {
  const summary = await readAccountSummary(db, settings, id);
  const measures = await db
    .selectFrom('accountMeasures')
    .innerJoin('users', 'users.id', 'curatorId')
    .select(['action', 'reason', 'users.name as curatorName', 'at'])
    .where('userId', '=', id)
    .orderBy('seq', 'desc')
    .limit(MOST_MEASURES)
    .execute();
  return { ...summary, measures };
}

/** Only a whole address or number finds an account, so the desk cannot be used to browse people. */
export function listAccounts(
  { db, settings }: Pick<Core, 'db' | 'settings'>,
  { email, phone, ...query }: AccountsQuery,
): Promise<Page<AccountSummary>> {
  const sought = email || (phone && readPhone(phone));
  const isListed = sought
    ? sql<boolean>`id in (select user_id from identities where identifier = ${sought}
        union all select id from users where phone = ${sought})`
    : sql<boolean>`suspended_reason is not null`;
  return readPage(
    query,
    TimeCursor,
    (after, limit) =>
      summaries(db, settings)
        .where(isListed)
        .where('deletedAt', 'is', null)
        .$call(newestFirst('createdAt', 'id', after))
        .limit(limit)
        .execute(),
    (row) => [row.createdAt, row.id],
  );
}
