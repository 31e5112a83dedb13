import { sql, type SelectQueryBuilder } from 'kysely';
import type { MyListing, MyListings, MyListingsFilter, MyListingsQuery } from '#shared/cabinet/my-listing';
import type { Page } from '#shared/http/page';
import { LISTING_STATUSES, listingActions } from '#shared/listings/listing-workflow';
import { DAY, shifted } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { hasWords } from '../../shared/has-words.ts';
import { readPage } from '../../shared/paging.ts';
import { inNameOf, ownedBy, ownerKeysOf, privatelyOwnedBy, rolesIn, seenBy } from '../access/ownership.ts';
import { submissionProblems } from '../listings/submission-check.ts';
import { unsettledRequests } from '../price-requests/request-rows.ts';
import { orderingOf } from './ordering.ts';

type Mine = SelectQueryBuilder<Tables, 'listings', object>;
type Needs = Pick<Core, 'db' | 'clock' | 'settings'>;

export type Selection = MyListingsFilter & { ids?: string[] };

export const INTEREST_DAYS = 30;

const externalId = sql<string | null>`(select external_id from listing_sources where listing_id = listings.id)`;

const searchedText = sql`concat_ws(' ', title, city, address, cadastral_number, ${externalId})`;

export function selectMyListings(db: Database, actor: Actor, selection: Selection): Mine {
  const { q = '', status, ids, companyId, ownerId, isPrivate } = selection;
  return db
    .selectFrom('listings')
    .where(companyId ? seenBy(actor) : isPrivate ? privatelyOwnedBy(actor) : ownedBy(actor))
    .where(ownerId ? inNameOf(ownerId) : sql.lit(true))
    .where((row) => row.and({ status, companyId }))
    .$if(ids !== undefined, (mine) => mine.where(sql<boolean>`listings.id = any(${ids}::uuid[])`))
    .where(hasWords(searchedText, q));
}

export async function pageOfMine(
  { db, clock, settings }: Needs,
  actor: Actor,
  mine: Mine,
  { sort = 'updatedAt', order = 'desc', ...query }: MyListingsQuery,
): Promise<Page<MyListing>> {
  const since = shifted(clock.now(), -INTEREST_DAYS * DAY);
  const requests = sql<number>`(select count(*) from deals where listing_id = listings.id and created_at >= ${since})`;
  const { value, cursor } = orderingOf(sort, order, requests);
  const beyond = sql.raw(order === 'asc' ? '>' : '<');
  const parts = sort === 'updatedAt' ? ownerKeysOf(actor).map((key) => mine.where(key)) : [mine];
  const page = await readPage(
    query,
    cursor,
    (after, limit) => {
      const rest = after ? sql<boolean>`(${value}, id) ${beyond} (${after[0]}, ${after[1]})` : sql<boolean>`true`;
      const firstOf = (rows: Mine): Mine => rows.where(rest).orderBy(value, order).orderBy('id', order).limit(limit);
      const ids = parts.map((part) => firstOf(part).select('id'));
      const candidates = db
        .selectFrom('listings')
        .where(sql<boolean>`id = any(array(${sql.join(ids, sql` union all `)}))`);
      return firstOf(candidates)
        .selectAll()
        .select([requests.as('requestCount'), value.as('sortedBy')])
        .execute();
    },
    (row) => [row.sortedBy, row.id] as const,
  );
  const priceRequests = await unsettledRequests(db, page.items);
  const items = page.items.map((listing) => {
    const actions = listingActions(listing, rolesIn(listing, actor));
    const needs = actions.includes('submit') ? Object.keys(submissionProblems(settings, listing)) : [];
    return { ...listing, actions, needs, priceRequest: priceRequests.get(listing.id) ?? null };
  });
  return { ...page, items };
}

async function countByStatus(db: Database, actor: Actor, filter: MyListingsFilter): Promise<MyListings['counts']> {
  const rows = await selectMyListings(db, actor, { ...filter, status: undefined })
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();
  const counts = LISTING_STATUSES.map((status) => [status, rows.find((row) => row.status === status)?.count ?? 0]);
  return Object.fromEntries(counts) as MyListings['counts'];
}

export async function listMyListings(needs: Needs, actor: Actor, query: MyListingsQuery): Promise<MyListings> {
  const [page, counts] = await Promise.all([
    pageOfMine(needs, actor, selectMyListings(needs.db, actor, query), query),
    countByStatus(needs.db, actor, query),
  ]);
  return { ...page, counts };
}
