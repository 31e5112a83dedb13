import type { CompleteFacts } from '#shared/listings/listing-facts';
import type { SearchFilter } from '#shared/search/search-filter';
import type { SimilarListings } from '#shared/search/similar-listings';
import { quantile } from '../../../utils/sorted.ts';
import type { Criteria } from '../conditions.ts';
import { criteriaOf } from '../criteria.ts';
import type { Shard } from '../shards/shard.ts';
import { listedSlots, listSelected } from '../shards/slot-list.ts';
import { shardsFor } from '../partitions.ts';
import { select } from './select.ts';

export interface Premises extends Pick<CompleteFacts, 'dealKind' | 'type' | 'lat' | 'lon' | 'areaM2'> {
  /** The listing itself, which is not its own neighbour. */
  exceptId?: string;
}

const RADII_KM = [1, 3, 10, 25, 50];
const ENOUGH = 8;
const FEWEST = 5;

function pricesPerM2(shards: readonly Shard[], criteria: Criteria): Float64Array {
  const prices: number[] = [];
  for (const shard of shards) {
    select(shard, criteria);
    for (const slot of listedSlots.subarray(0, listSelected())) prices.push(shard.columns.pricePerM2.at(slot));
  }
  return Float64Array.from(prices).sort();
}

/** Widens the circle until it holds enough. Too few to speak of a market give `null`. */
export function scanSimilar(shards: readonly Shard[], premises: Premises, now: Date): SimilarListings | null {
  const { dealKind, type, lat, lon, areaM2, exceptId } = premises;
  const alike = { dealKind, types: [type], areaFrom: Math.floor(areaM2 / 2), areaTo: Math.ceil(areaM2 * 2), lat, lon };
  for (const radiusKm of RADII_KM) {
    const filter: SearchFilter = { ...alike, maxDistanceKm: radiusKm, exceptId };
    const prices = pricesPerM2(shardsFor(shards, dealKind), criteriaOf(filter, now));
    if (prices.length < (radiusKm === RADII_KM.at(-1) ? FEWEST : ENOUGH)) continue;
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
