import { sql } from 'kysely';
import { IS_NOT_OTHER_UNIT } from './other-units.ts';

const RADIUS_M = 50;
const AREA_TOLERANCE = 0.03;
export const METRES_PER_DEGREE = 111_195;
const MOST = 10;

/** Worded as in the index `listings_by_spot`. */
export const IS_ON_OFFER = sql<boolean>`status in ('in_review', 'returned', 'published')`;

const PER_LAT = sql.lit(METRES_PER_DEGREE);
/** Not `cosd`, which is exactly zero at a pole, and this is divided by. */
const PER_LON = sql`(${PER_LAT} * cos(radians(own.lat)))`;

const CORNERS = [-RADIUS_M, RADIUS_M].flatMap((north) =>
  [-RADIUS_M, RADIUS_M].map((east) => {
    const lon = sql`(own.lon + ${sql.lit(east)} / ${PER_LON})`;
    const lat = sql`own.lat + ${sql.lit(north / METRES_PER_DEGREE)}`;
    return sql`listing_spot(own.point_source, own.address, ${lat}, ${lon} - 360 * round(${lon} / 360))`;
  }),
);

const EASTWARD = sql`least(abs(lon - own.lon), 360 - abs(lon - own.lon)) * ${PER_LON}`;
const METRES = sql`sqrt(((lat - own.lat) * ${PER_LAT}) ^ 2 + (${EASTWARD}) ^ 2)`;
const LEAST_SHARE = sql.lit(1 - AREA_TOLERANCE);

/** Metres from a listing called `own` to each within 50 m that has its deal kind and floor, and an area within 3%. */
export const IN_SAME_PLACE = sql<Record<string, number> | null>`(
  select json_object_agg(id, round(metres)) from (
    select id, ${METRES} as metres from listings
    where ${IS_ON_OFFER} and listing_spot(point_source, address, lat, lon) collate "C" = any(array[${sql.join(CORNERS)}])
      and deal_kind = own.deal_kind and area_m2 between own.area_m2 * ${LEAST_SHARE} and own.area_m2 / ${LEAST_SHARE}
      and floor is not distinct from own.floor and ${METRES} <= ${sql.lit(RADIUS_M)}
      and id <> own.id and ${IS_NOT_OTHER_UNIT}
    limit ${sql.lit(MOST)}) near)`;
