import { sql } from 'kysely';
import { OVERVIEW_DAYS } from '#shared/desk/overview';
import type { CuratorLoad } from '#shared/measures/measures-api';
import { DAY, shifted } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { listCurators } from '../accounts/curators.ts';

/** Idle curators are listed too, and so is a former one who still holds deals. */
export async function readCuratorLoad(needs: Pick<Core, 'db' | 'settings'>, now: Date): Promise<CuratorLoad[]> {
  const { rows } = await sql<CuratorLoad>`
    with guiding as (select curator_id as id, count(*) from deals where is_open and curator_id is not null group by 1),
      holding as (
        select curator_id as id, count(*) from review_claims join listings on listings.id = listing_id
        where until > ${now.toISOString()} and review_claims.revision = listings.revision
          and status in ('in_review', 'published')
        group by 1),
      deciding as (
        select decided_by as id, count(*) from listing_revisions
        where decided_at > ${shifted(now, -OVERVIEW_DAYS * DAY)} group by 1),
      staff as (
        select user_id as id from identities where identifier = any(${await listCurators(needs)}::text[])
        union select id from guiding)
    select id, coalesce(name, '') as name, coalesce(guiding.count, 0) as deals, coalesce(holding.count, 0) as taken,
      coalesce(deciding.count, 0) as decisions
    from staff join users using (id) left join guiding using (id) left join holding using (id) left join deciding using (id)
    order by deals desc, decisions desc, name, id`.execute(needs.db);
  return rows;
}
