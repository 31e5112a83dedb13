import { sql, type RawBuilder } from 'kysely';
import { FUNNEL_WEEKS, type FunnelWeek } from '#shared/measures/measures-api';
import { moscowDay, MOSCOW_ZONE } from '#shared/time/moscow';
import type { Database } from '../../shared/database/database.ts';

const during = (column: string): RawBuilder<boolean> => sql`${sql.raw(column)} >= starts and ${sql.raw(column)} < ends`;

/** Each step is counted in the week when it happened, so a week's figures are not of the same people. */
export async function readFunnel(db: Database, now: Date): Promise<FunnelWeek[]> {
  const { rows } = await sql<FunnelWeek>`
    with weeks as (
      select week, week::timestamp at time zone ${MOSCOW_ZONE}::text as starts,
        (week + 7)::timestamp at time zone ${MOSCOW_ZONE}::text as ends
      from (
        select date_trunc('week', ${moscowDay(now)}::date::timestamp)::date - 7 * ago as week
        from generate_series(0, ${FUNNEL_WEEKS - 1}::int) ago) mondays)
    select week,
      coalesce((select views from weekly_views where weekly_views.week = weeks.week), 0) as views,
      (select count(*) from conversations where ${during('created_at')}) as questions,
      (select count(*) from appointments
        where purpose = 'viewing' and status = 'accepted' and ${during('starts_at')}
          and starts_at <= ${now.toISOString()}) as viewings,
      (select count(*) from deal_offers offer where ${during('created_at')}
        and not exists (select from deal_offers where deal_id = offer.deal_id and seq < offer.seq)) as offers,
      (select count(*) from status_events where entity = 'deal' and "to" = 'signed' and ${during('at')}) as signings
    from weeks order by week desc`.execute(db);
  return rows;
}
