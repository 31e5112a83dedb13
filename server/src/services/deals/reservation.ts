import { sql, type RawBuilder } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import type { Database } from '../../shared/database/database.ts';
import type { DealRow } from '../../shared/database/tables/deals.ts';
import { areaOnOffer } from '../listings/space.ts';

const partOf = (deal: string): RawBuilder<number> => sql.raw(`(${deal}.terms ->> 'areaM2')::numeric`);
const ON_OFFER = areaOnOffer(sql.ref('deals.listing_id'));
const IS_UNSIGNED = sql`deals.is_open and deals.stage <> 'signed'`;

const EXCEEDS_REST = sql<boolean>`(${IS_UNSIGNED} and
  case when ${partOf('deals')} is null then deals.has_lost_part else ${partOf('deals')} > ${ON_OFFER} end)`;

/** The whole shares with nobody, and parts share while their sum fits. */
const IS_CROWDED_OUT = sql<boolean>`(${IS_UNSIGNED} and (
  select case
    when count(*) = 0 then false
    when ${partOf('deals')} is null or bool_or(${partOf('holder')} is null) then true
    else sum(${partOf('holder')}) + ${partOf('deals')} > ${ON_OFFER} end
  from deals holder where holder.listing_id = deals.listing_id and holder.is_reserved and holder.id <> deals.id))`;

/** For a query on `deals`. */
export const LACKS_ROOM: RawBuilder<boolean> = sql`(${EXCEEDS_REST} or ${IS_CROWDED_OUT})`;

/** Whether the deal could hold a reservation on its present terms. */
export function roomFor(db: Database, { id }: DealRow): Promise<{ lacksRoom: boolean; exceedsRest: boolean }> {
  return db
    .selectFrom('deals')
    .select([LACKS_ROOM.as('lacksRoom'), EXCEEDS_REST.as('exceedsRest')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

/** The caller holds the listing's lock, on which everything that reserves or takes its area queues. */
export async function requireRoom(
  db: Database,
  deal: DealRow,
  whenReserved: 'listing_reserved' | 'area_not_free',
): Promise<void> {
  const { lacksRoom, exceedsRest } = await roomFor(db, deal);
  if (lacksRoom) throw new Refusal(exceedsRest ? 'area_exceeds_rest' : whenReserved);
}

/** The other open deals on the same listing. */
export function lockRivals(db: Database, { id, listingId }: DealRow): Promise<DealRow[]> {
  return db
    .selectFrom('deals')
    .selectAll()
    .where((row) => row.and({ listingId, isOpen: true }))
    .where('id', '<>', id)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
