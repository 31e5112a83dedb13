import { sql, type Expression, type RawBuilder } from 'kysely';
import { SIGNING_LENGTH } from '#shared/deals/appointment';
import type { AgendaEntry } from '#shared/deals/deal';
import type { Page, PageQuery } from '#shared/http/page';
import { shifted } from '#shared/time/durations';
import type { Actor } from '../../../shared/actor.ts';
import type { Core } from '../../../shared/core.ts';
import type { Database } from '../../../shared/database/database.ts';
import type { AppointmentRow, DealRow } from '../../../shared/database/tables/deals.ts';
import { readByTime } from '../../../shared/paging.ts';
import { isNoRival } from '../../access/deal-access.ts';
import { seatAt } from '../deal-rows.ts';
import { presentAppointment, presentSummary, selectDeals } from '../presenting.ts';
import { LACKS_ROOM } from '../reservation.ts';

/** The times of a curator's confirmed signings, in other deals, that overlap one which starts at this time. */
function overlapping(
  curatorId: string | null,
  dealId: Expression<unknown> | string,
  startsAt: Expression<unknown> | string,
): RawBuilder<{ startsAt: string }> {
  const length = sql`${SIGNING_LENGTH}::int * interval '1 millisecond'`;
  return sql`
    select other.starts_at from appointments other join deals busy on busy.id = other.deal_id
    where other.status = 'accepted' and other.confirmed_by_curator
      and other.starts_at > ${startsAt}::timestamptz - ${length} and other.starts_at < ${startsAt}::timestamptz + ${length}
      and busy.curator_id = ${curatorId} and busy.stage = 'appointment_set' and busy.id <> ${dealId}
    order by other.starts_at`;
}

export async function clashingTimes(db: Database, deal: DealRow, { startsAt }: AppointmentRow): Promise<string[]> {
  const { rows } = await overlapping(deal.curatorId, deal.id, startsAt).execute(db);
  return rows.map((row) => row.startsAt);
}

export async function listAgenda(
  { db, clock }: Pick<Core, 'db' | 'clock'>,
  curator: Actor,
  query: PageQuery,
): Promise<Page<AgendaEntry>> {
  const now = clock.now();
  const clashes = overlapping(curator.id, sql.ref('deals.id'), sql.ref('appointments.startsAt'));
  const ahead = db
    .selectFrom('appointments')
    .innerJoin('deals', 'deals.id', 'dealId')
    .selectAll('appointments')
    .select(sql<boolean>`purpose = 'signing' and exists (${clashes})`.as('hasClash'))
    .select(LACKS_ROOM.as('lacksRoom'))
    .where((row) => row.and({ status: 'accepted', curatorId: curator.id, isOpen: true }))
    .where((row) => row.or([row('purpose', '=', 'viewing'), row('stage', '<>', 'signed')]))
    .where(isNoRival(curator.id))
    .where('startsAt', '>', shifted(now, -SIGNING_LENGTH));
  const page = await readByTime(
    ahead,
    { first: 'oldest', time: 'appointments.startsAt', id: 'appointments.id' },
    query,
  );

  const dealIds = page.items.flatMap(({ dealId }) => dealId ?? []);
  const deals = await selectDeals(db, curator)
    .where(sql<boolean>`id = any(${dealIds}::uuid[])`)
    .execute();
  const items = page.items.flatMap((row) =>
    deals
      .filter(({ id }) => id === row.dealId)
      .map((deal) => ({
        appointment: presentAppointment(row, { ...seatAt(deal, curator), lacksRoom: row.lacksRoom }, now),
        deal: presentSummary(deal, curator),
        hasClash: row.hasClash,
      })),
  );
  return { ...page, items };
}
