import { sql, type RawBuilder } from 'kysely';
import type { ListingRow } from '../../../shared/database/tables/listings.ts';

/** For a query on `listings`. Units of one building share their place and photos, and their names tell them apart. */
export function isNotOtherUnitOf({ buildingId, unit }: ListingRow): RawBuilder<boolean> {
  return sql`(building_id = ${buildingId} and lower(unit) <> lower(${unit})) is not true`;
}
