import { sql } from 'kysely';
import type { CompleteFacts } from '#shared/listings/listing-facts';
import { FEWEST_SIMILAR, similarAreas, WIDEST_SIMILAR_KM } from '#shared/search/similar-listings';
import type { Database } from '../../../shared/database/database.ts';
import type { Peers } from './price-outlier.ts';
import { METRES_PER_DEGREE } from './same-place.ts';

const WIDEST_DEGREES = (WIDEST_SIMILAR_KM * 1000) / METRES_PER_DEGREE;

/**
 * An agency's first feed comes to a market with nothing published, so its offers are held against each other.
 * Those with too few peers are left out.
 */
export async function peersInQueue(
  db: Database,
  listings: (CompleteFacts & { id: string })[],
): Promise<Map<string, Peers>> {
  if (listings.length === 0) return new Map();
  const own = listings.map(({ id, dealKind, type, lat, lon, areaM2 }) => ({
    id,
    dealKind,
    type,
    lat,
    lon,
    ...similarAreas(areaM2),
  }));
  const { rows } = await sql<{ id: string; count: number; median: number }>`
    select own.id, count(*), percentile_cont(0.5) within group (order by price / area_m2) as median
    from jsonb_to_recordset(${JSON.stringify(own)}::text::jsonb)
      own (id uuid, "dealKind" text, type text, lat float8, lon float8, "areaFrom" float8, "areaTo" float8)
    join listings peer on peer.deal_kind = own."dealKind" and peer.type = own.type and peer.id <> own.id
      and peer.lat between own.lat - ${WIDEST_DEGREES} and own.lat + ${WIDEST_DEGREES} and area_m2 between "areaFrom" and "areaTo"
      and (peer.lat - own.lat) ^ 2 + ((peer.lon - own.lon) * cosd(own.lat)) ^ 2 <= ${WIDEST_DEGREES ** 2}
    where status = 'in_review'
    group by own.id having count(*) >= ${FEWEST_SIMILAR}`.execute(db);
  return new Map(rows.map(({ id, count, median }) => [id, { count, pricePerM2: { median: Math.round(median) } }]));
}
