import { sql } from 'kysely';

/**
 * For a query on `listings`, beside a listing called `own`. Units of one building share their place and photos, and
 * their names tell them apart.
 */
export const IS_NOT_OTHER_UNIT = sql<boolean>`(
  listings.building_id = own.building_id and lower(listings.unit) <> lower(own.unit)) is not true`;
