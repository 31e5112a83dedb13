import type { CompleteFacts } from '#shared/listings/listing-facts';
import type { SearchFilter } from '#shared/search/search-filter';
import { FEWEST_SIMILAR, similarAreas, WIDEST_SIMILAR_KM, type SimilarListings } from '#shared/search/similar-listings';
import { quantile } from '../../../utils/sorted.ts';
import { criteriaOf } from '../criteria.ts';
import type { Shard } from '../shards/shard.ts';
import { shardsFor } from '../partitions.ts';
import { sortedPrices } from './market-scan.ts';

export interface Premises extends Pick<CompleteFacts, 'dealKind' | 'type' | 'lat' | 'lon' | 'areaM2'> {
  /** The listing itself, which is not its own neighbour. */
  exceptId?: string;
}

const RADII_KM = [1, 3, 10, 25, WIDEST_SIMILAR_KM];
const ENOUGH = 8;

/** Widens the circle until it holds enough. Too few to speak of a market give `null`. */
export function scanSimilar(shards: readonly Shard[], premises: Premises, now: Date): SimilarListings | null {
  const { dealKind, type, lat, lon, areaM2, exceptId } = premises;
  const alike = { dealKind, types: [type], ...similarAreas(areaM2), lat, lon };
  for (const radiusKm of RADII_KM) {
    const filter: SearchFilter = { ...alike, maxDistanceKm: radiusKm, exceptId };
    const prices = sortedPrices(shardsFor(shards, dealKind), criteriaOf(filter, now), 'pricePerM2');
    if (prices.length < (radiusKm === WIDEST_SIMILAR_KM ? FEWEST_SIMILAR : ENOUGH)) continue;
    const at = (share: number): number => Math.round(quantile(prices, share));
    return {
      count: prices.length,
      radiusKm,
      pricePerM2: { lower: at(0.25), median: at(0.5), upper: at(0.75) },
      filter,
    };
  }
  return null;
}
