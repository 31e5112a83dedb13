import { sql } from 'kysely';
import type { Database } from '../../../shared/database/database.ts';
import type { ListingRow } from '../../../shared/database/tables/listings.ts';
import { isNotOtherUnitOf } from './other-units.ts';

const RADIUS_M = 50;
const AREA_TOLERANCE = 0.03;
export const METRES_PER_DEGREE = 111_195;
const MOST = 10;

/** Worded as in the index `listings_by_spot`. */
export const IS_ON_OFFER = sql<boolean>`status in ('in_review', 'returned', 'published')`;

const wrapped = (lon: number): number => ((lon + 540) % 360) - 180;

/** Metres to each listing within 50 m that has the same deal kind and floor, and an area within 3%. */
export async function inSamePlace(db: Database, listing: ListingRow): Promise<Map<string, number>> {
  const { id, lat, lon, areaM2, dealKind, floor, address, pointSource } = listing;
  if (lat === null || lon === null || areaM2 === null) return new Map();

  const metresPerLon = METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  const corners = [-RADIUS_M, RADIUS_M].flatMap((north) =>
    [-RADIUS_M, RADIUS_M].map(
      (east) =>
        sql`listing_spot(${pointSource}, ${address}, ${lat + north / METRES_PER_DEGREE}, ${wrapped(lon + east / metresPerLon)})`,
    ),
  );
  const eastward = sql`least(abs(lon - ${lon}), 360 - abs(lon - ${lon})) * ${metresPerLon}`;
  const metres = sql<number>`sqrt(((lat - ${lat}) * ${METRES_PER_DEGREE}) ^ 2 + (${eastward}) ^ 2)`;
  const rows = await db
    .selectFrom('listings')
    .select(['id', metres.as('metres')])
    .where(IS_ON_OFFER)
    .where(sql<boolean>`listing_spot(point_source, address, lat, lon) collate "C" in (${sql.join(corners)})`)
    .where('dealKind', '=', dealKind)
    .where((row) => row.between('areaM2', areaM2 * (1 - AREA_TOLERANCE), areaM2 / (1 - AREA_TOLERANCE)))
    .where('floor', 'is not distinct from', floor)
    .where(metres, '<=', RADIUS_M)
    .where('id', '!=', id)
    .where(isNotOtherUnitOf(listing))
    .limit(MOST)
    .execute();
  return new Map(rows.map((row) => [row.id, Math.round(row.metres)]));
}
