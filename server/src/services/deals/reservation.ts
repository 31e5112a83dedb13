import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../shared/database/database.ts';
import type { DealRow } from '../../shared/database/tables/deals.ts';

/** For a query on `deals`. */
export const IS_RESERVED_BY_ANOTHER: RawBuilder<boolean> = sql`(deals.is_open and exists (
  select from deals holder where holder.listing_id = deals.listing_id and holder.is_reserved and holder.id <> deals.id))`;

export async function isReservedByAnother(db: Database, { id }: DealRow): Promise<boolean> {
  return (
    (await db.selectFrom('deals').select('id').where('id', '=', id).where(IS_RESERVED_BY_ANOTHER).execute()).length > 0
  );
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
