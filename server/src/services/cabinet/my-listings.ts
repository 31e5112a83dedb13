import { sql, type SelectQueryBuilder } from 'kysely';
import type { MyListings, MyListingsFilter, MyListingsQuery } from '#shared/cabinet/my-listing';
import { LISTING_STATUSES, listingActions } from '#shared/listings/listing-workflow';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { newestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import { submissionProblems } from '../listings/submission-check.ts';

const searchedText = sql`translate(lower(concat_ws(' ', title, city, address, cadastral_number)), 'ё', 'е')`;

export function selectMyListings(
  db: Database,
  actor: Actor,
  { q = '', status }: MyListingsFilter,
): SelectQueryBuilder<Tables, 'listings', object> {
  const words = q
    .toLowerCase()
    .replaceAll('ё', 'е')
    .split(/[\s,]+/)
    .filter(Boolean);
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return db
    .selectFrom('listings')
    .where('ownerId', '=', actor.id)
    .$call((mine) => (status ? mine.where('status', '=', status) : mine))
    .$if(words.length > 0, (mine) => mine.where(sql<boolean>`${searchedText} like all(${patterns}::text[])`));
}

async function countByStatus(db: Database, actor: Actor, q: string | undefined): Promise<MyListings['counts']> {
  const rows = await selectMyListings(db, actor, { q })
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();
  const counts = LISTING_STATUSES.map((status) => [status, rows.find((row) => row.status === status)?.count ?? 0]);
  return Object.fromEntries(counts) as MyListings['counts'];
}

export async function listMyListings(
  { db, settings }: Pick<Core, 'db' | 'settings'>,
  actor: Actor,
  query: MyListingsQuery,
): Promise<MyListings> {
  const page = await readPage(
    query,
    TimeCursor,
    (after, limit) =>
      selectMyListings(db, actor, query)
        .selectAll()
        .$call(newestFirst('updatedAt', 'id', after))
        .limit(limit)
        .execute(),
    (row) => [row.updatedAt, row.id],
  );
  const items = page.items.map((listing) => {
    const actions = listingActions(listing, ['owner']);
    const needs = actions.includes('submit') ? Object.keys(submissionProblems(settings, listing)) : [];
    return { ...listing, actions, needs, requestCount: 0 };
  });
  return { ...page, items, counts: await countByStatus(db, actor, query.q) };
}
