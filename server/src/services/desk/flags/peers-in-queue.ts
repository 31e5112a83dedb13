import { sql } from 'kysely';
import type { CompleteFacts } from '#shared/listings/listing-facts';
import { FEWEST_SIMILAR, similarAreas, WIDEST_SIMILAR_KM } from '#shared/search/similar-listings';
import type { Database } from '../../../shared/database/database.ts';
import { quantile } from '../../../utils/sorted.ts';
import type { Peers } from './price-outlier.ts';
import { METRES_PER_DEGREE } from './same-place.ts';

const MOST = 200;

/** An agency's first feed comes to a market with nothing published, so its offers are held against each other. */
export async function peersInQueue(db: Database, listing: CompleteFacts & { id: string }): Promise<Peers | null> {
  const { id, dealKind, type, lat, lon, areaM2 } = listing;
  const { areaFrom, areaTo } = similarAreas(areaM2);
  const degrees = sql<number>`sqrt((lat - ${lat}) ^ 2 + ((lon - ${lon}) * ${Math.cos((lat * Math.PI) / 180)}) ^ 2)`;
  const peers = await db
    .selectFrom('listings')
    .select(sql<number>`price::float8 / area_m2::float8`.as('perM2'))
    .where('status', '=', sql.lit('in_review' as const))
    .where((row) => row.and({ dealKind, type }))
    .where((row) => row.between('areaM2', areaFrom, areaTo))
    .where(degrees, '<=', (WIDEST_SIMILAR_KM * 1000) / METRES_PER_DEGREE)
    .where('id', '!=', id)
    .limit(MOST)
    .execute();
  if (peers.length < FEWEST_SIMILAR) return null;
  const prices = Float64Array.from(peers, ({ perM2 }) => perM2).sort();
  return { count: prices.length, pricePerM2: { median: Math.round(quantile(prices, 0.5)) } };
}
