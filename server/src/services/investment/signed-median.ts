import { sql } from 'kysely';
import type { Market } from '#shared/investment/market';
import { roundHalfUp } from '#shared/language/numbers';
import type { CompleteFacts } from '#shared/listings/listing-facts';
import { distanceKm, EARTH_RADIUS_KM, RADIANS, type Point } from '#shared/search/geometry';
import { DAY, shifted } from '#shared/time/durations';
import type { Database } from '../../shared/database/database.ts';
import { quantile } from '../../utils/sorted.ts';

type Premises = Pick<CompleteFacts, 'dealKind' | 'type' | 'lat' | 'lon' | 'areaM2'>;
type Signed = Point & { holderId: string; personId: string; pricePerM2: number };

const FEWEST_OWNERS = 5;
const RADII_KM = [3, 10, 25];
const RECENT = 730 * DAY;
const MOST_DEALS = 2000;

const medianOf = (values: number[]): number => quantile(Float64Array.from(values).sort(), 0.5);

/** A median can be one deal's own price, so it is given in round steps of at least a twentieth of itself. */
function blurred(price: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(price / 20));
  const step = magnitude * ([1, 2, 5].find((times) => times * magnitude >= price / 20) ?? 10);
  return roundHalfUp(Math.round(price / step) * step, 2);
}

async function signedAround(db: Database, premises: Premises, now: Date): Promise<Signed[]> {
  const { dealKind, type, lat, areaM2 } = premises;
  const degrees = Math.max(...RADII_KM) / EARTH_RADIUS_KM / RADIANS;
  const { rows } = await sql<Signed>`
    select coalesce(company_id, owner_id) as holder_id, owner_id as person_id,
      (terms ->> 'price')::float8 / area as price_per_m2,
      (listing ->> 'lat')::float8 as lat, (listing ->> 'lon')::float8 as lon
    from deals join status_events on entity_id = deals.id and "to" = 'signed',
      lateral (select coalesce(terms ->> 'areaM2', listing ->> 'areaM2')::float8 as area) dealt
    where stage in ('signed', 'completed') and listing ->> 'type' = ${type} and listing ->> 'dealKind' = ${dealKind}
      and (listing ->> 'lat')::float8 between ${lat - degrees} and ${lat + degrees}
      and area between ${areaM2 / 2} and ${areaM2 * 2} and at > ${shifted(now, -RECENT)}
    order by at desc limit ${MOST_DEALS}`.execute(db);
  return rows;
}

/** Each owner counts once, so that nobody sets the figure with their own deals. */
export async function signedMedian(db: Database, premises: Premises, now: Date): Promise<Market['signed']> {
  const deals = await signedAround(db, premises, now);
  for (const radiusKm of RADII_KM) {
    const near = deals.filter((deal) => distanceKm(premises, deal) <= radiusKm);
    const owners = [...Map.groupBy(near, ({ holderId }) => holderId).values()];
    // One person may stand behind several companies.
    const count = Math.min(owners.length, new Set(near.map(({ personId }) => personId)).size);
    if (count < FEWEST_OWNERS) continue;
    const median = medianOf(owners.map((own) => medianOf(own.map(({ pricePerM2 }) => pricePerM2))));
    // An exact count would show when one more deal is signed.
    return { pricePerM2: blurred(median), radiusKm, ownersAtLeast: count - (count % FEWEST_OWNERS) };
  }
  return undefined;
}
