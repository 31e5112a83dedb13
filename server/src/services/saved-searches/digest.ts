import { sql } from 'kysely';
import { inTransaction, type Transactor, type Work } from '../../shared/work.ts';
import { notify } from '../notifications/notify.ts';

const SEARCHES_PER_BATCH = 200;

/** A listing that an edit has taken out of search waits for the digest after its return. */
const isDue = sql`awaits_digest and exists (
  select from listings where listings.id = listing_id and status in ('published', 'archived'))`;

/** Leaves out what has been archived, been seen, or been told of already. Says whether any searches were waiting. */
async function sendBatch(work: Work): Promise<boolean> {
  const { rows } = await sql<{ id: string; userId: string; name: string; count: number }>`
    with searches as (
      select id, seq, user_id, name, alerts from saved_searches where id in (
        select distinct search_id from saved_search_matches where ${isDue} limit ${SEARCHES_PER_BATCH})),
    due as (
      update saved_search_matches set awaits_digest = false
      where ${isDue} and search_id in (select id from searches) returning search_id, listing_id, is_new),
    news as (
      select distinct on (user_id, listing_id) user_id, listing_id, search_id
      from due join searches on searches.id = search_id join listings on listings.id = listing_id
      where is_new and status = 'published' and alerts <> 'off' order by user_id, listing_id, seq),
    told as (insert into search_alerts select user_id, listing_id from news on conflict do nothing returning *),
    counts as (select search_id, count(*) from news join told using (user_id, listing_id) group by search_id)
    select id, user_id, name, coalesce(count, 0) as count from searches left join counts on search_id = id`.execute(
    work.tx,
  );
  const notices = rows
    .filter(({ count }) => count > 0)
    .map(({ id, userId, name, count }) => ({ to: [userId], note: name, savedSearchId: id, count }));
  await notify(work, ...notices.map((notice) => ({ kind: 'search_match' as const, by: null, ...notice })));
  return rows.length > 0;
}

/** One notification for each daily search that has news. */
export async function sendDigests(core: Transactor): Promise<void> {
  while (await inTransaction(core, sendBatch));
}
