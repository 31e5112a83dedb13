import { sql } from 'kysely';
import { DAY, shifted } from '#shared/time/durations';
import type { Database } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';

const PERIOD = 30 * DAY;
const FAVOURITE_WEIGHT = 3;
const BATCH = 500;

export async function markPopularityDue(tx: Database, listingIds: readonly string[]): Promise<void> {
  await sql`insert into popularity_due (listing_id) select unnest(${listingIds}::uuid[])`.execute(tx);
}

/** Drops the views, and stops counting the favourites, that have left the period. */
export async function expireOldInterest({ tx, now }: Work): Promise<void> {
  const start = shifted(now, -PERIOD);
  await sql`
    with old_views as (delete from listing_views where viewed_at < ${start} returning listing_id),
      old_favourites as (
        update favourites set is_counted = false where is_counted and created_at < ${start} returning listing_id)
    insert into popularity_due (listing_id) select * from old_views union select * from old_favourites`.execute(tx);
}

/** Recounts a batch of the listings that are due, and says whether more may be waiting. */
export async function recountBatch({ tx }: Work): Promise<boolean> {
  const { rows } = await sql<{ listingId: string }>`
    delete from popularity_due
    where seq in (select seq from popularity_due order by seq limit ${BATCH} for update skip locked)
    returning listing_id`.execute(tx);
  if (rows.length === 0) return false;

  // Locking first makes the count see what another process wrote while holding these rows.
  const ids = rows.map(({ listingId }) => listingId);
  await sql`select from listings where id = any(${ids}::uuid[]) order by id for no key update`.execute(tx);
  await sql`
    update listings set view_count = views, favourite_count = favourites, popularity = views + ${FAVOURITE_WEIGHT} * favourites
    from (
      select id,
        (select count(*) from listing_views where listing_id = due.id) as views,
        (select count(*) from favourites where listing_id = due.id and is_counted) as favourites
      from (select distinct unnest(${ids}::uuid[]) as id) due
    ) counted
    where listings.id = counted.id and (view_count, favourite_count) <> (views, favourites)`.execute(tx);
  return rows.length === BATCH;
}
