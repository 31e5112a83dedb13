import { sql } from 'kysely';
import type { DayOfInterest } from '#shared/cabinet/owner-report';
import { found } from '#shared/http/refusal';
import { DAY, shifted } from '#shared/time/durations';
import { moscowDay } from '#shared/time/moscow';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import { INTEREST_DAYS, selectMyListings } from './my-listings.ts';

/** Oldest day first, with the quiet days as zeros. Favourites are those still held. */
export async function interestByDay(
  { db, clock }: Pick<Core, 'db' | 'clock'>,
  actor: Actor,
  listingId: string | undefined,
): Promise<DayOfInterest[]> {
  const mine = selectMyListings(db, actor, {})
    .select('id')
    .where((row) => row.and({ id: listingId }));
  if (listingId) found(await mine.executeTakeFirst());
  const now = clock.now();
  const since = shifted(now, -INTEREST_DAYS * DAY);
  const dayOfCreation = sql`((created_at at time zone 'UTC') + interval '3 hours')::date`;
  const { rows } = await sql<DayOfInterest>`
    with mine as ${mine}
    select day, sum(views) as views, sum(favourites) as favourites, sum(requests) as requests from (
      select day, 1 as views, 0 as favourites, 0 as requests from listing_views join mine on mine.id = listing_id
      union all select ${dayOfCreation}, 0, 1, 0 from favourites join mine on mine.id = listing_id where created_at >= ${since}
      union all select ${dayOfCreation}, 0, 0, 1 from deals join mine on mine.id = listing_id where created_at >= ${since}
    ) events group by day`.execute(db);

  return Array.from({ length: INTEREST_DAYS }, (_, place) => {
    const day = moscowDay(shifted(now, (place + 1 - INTEREST_DAYS) * DAY));
    return rows.find((row) => row.day === day) ?? { day, views: 0, favourites: 0, requests: 0 };
  });
}
