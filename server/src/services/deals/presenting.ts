import { sql, type SelectQueryBuilder } from 'kysely';
import { appointmentActions, type Appointment } from '#shared/deals/appointment';
import type { DealSummary } from '#shared/deals/deal';
import { dealActions } from '#shared/deals/deal-actions';
import type { Offer } from '#shared/deals/offer';
import { leaseCost } from '#shared/leases/rent-schedule';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { AppointmentRow, DealRow } from '../../shared/database/tables/deals.ts';
import { seatAt, type Seat } from './deal-rows.ts';

interface Person {
  name: string;
  email: string | null;
  phone: string | null;
}

export type ListedDeal = DealRow & { seeker: Person; owner: Person; curator: Person | null; unreadCount: number };

const person = (column: string): string => `(
  select json_build_object('name', name, 'phone', nullif(phone, ''), 'email', email)
  from users where users.id = deals.${column})`;

/** Deals with their people, and with what this actor has not read. The caller settles who may see them. */
export function selectDeals(db: Database, actor: Actor): SelectQueryBuilder<Tables, 'deals', ListedDeal> {
  const read = sql`(select message_count from deal_reads where deal_id = deals.id and user_id = ${actor.id})`;
  return db
    .selectFrom('deals')
    .selectAll('deals')
    .select([
      sql.raw<Person>(person('seeker_id')).as('seeker'),
      sql.raw<Person>(person('owner_id')).as('owner'),
      sql.raw<Person | null>(person('curator_id')).as('curator'),
      sql<string | null>`(select nullif(name, '') from companies where companies.id = deals.company_id)`.as(
        'companyName',
      ),
      sql<number>`deals.message_count - coalesce(${read}, 0)`.as('unreadCount'),
    ]);
}

export function presentSummary(row: ListedDeal, actor: Actor): DealSummary {
  const { me } = seatAt(row, actor);
  return {
    ...row,
    seeker: { name: row.seeker.name },
    owner: { name: row.owner.name },
    curator: row.curator && { name: row.curator.name },
    party: me.party,
    actions: dealActions(row, me),
  };
}

export function presentOffer(offer: Offer): Offer {
  return { ...offer, cost: leaseCost(offer) };
}

export function presentAppointment(
  row: AppointmentRow,
  { deal, me, lacksRoom }: Seat & { lacksRoom: boolean },
  now: Date,
): Appointment {
  const actions = deal.isOpen ? appointmentActions(row, me.party, now) : [];
  return { ...row, actions: actions.filter((action) => action !== 'confirm' || !lacksRoom) };
}
