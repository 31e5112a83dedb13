import type { DealKind, PropertyType } from '#shared/listings/listing-facts';
import type { Place } from '#shared/search/places';
import type { SearchFilter } from '#shared/search/search-filter';
import { quantile } from '../../../utils/sorted.ts';
import type { Criteria } from '../conditions.ts';
import { criteriaOf } from '../criteria.ts';
import { PLACES_PER_SLOT } from '../gazetteer.ts';
import { shardsFor } from '../partitions.ts';
import type { SearchIndex } from '../search-index.ts';
import type { Shard } from '../shards/shard.ts';
import { listedSlots, listSelected } from '../shards/slot-list.ts';
import { select } from './select.ts';

export interface Offer {
  dealKind: DealKind;
  type: PropertyType;
}

/** The matches' prices, lowest first. */
export function sortedPrices(
  shards: readonly Shard[],
  criteria: Criteria,
  field: 'price' | 'pricePerM2',
): Float64Array {
  const prices: number[] = [];
  for (const shard of shards) {
    select(shard, criteria);
    for (const slot of listedSlots.subarray(0, listSelected())) prices.push(shard.columns[field].at(slot));
  }
  return Float64Array.from(prices).sort();
}

/** In whole roubles, and `NaN` without matches. */
export interface Medians {
  count: number;
  price: number;
  pricePerM2: number;
}

export function scanMedians(shards: readonly Shard[], filter: SearchFilter, now: Date): Medians {
  const [searched, criteria] = [shardsFor(shards, filter.dealKind), criteriaOf(filter, now)];
  const [prices, perM2] = [sortedPrices(searched, criteria, 'price'), sortedPrices(searched, criteria, 'pricePerM2')];
  return {
    count: prices.length,
    price: Math.round(quantile(prices, 0.5)),
    pricePerM2: Math.round(quantile(perM2, 0.5)),
  };
}

export type CountedPlace = Required<Place> & { count: number };

/** The places with at least `fewest` listings of an offer. */
export function scanPlaces(
  { shards, gazetteer }: SearchIndex,
  { dealKind, type }: Offer,
  fewest: number,
  now: Date,
): CountedPlace[] {
  const counts = new Int32Array(gazetteer.size + 1);
  const criteria = criteriaOf({ dealKind, types: [type] }, now);
  for (const shard of shardsFor(shards, dealKind)) {
    select(shard, criteria);
    for (const slot of listedSlots.subarray(0, listSelected())) {
      for (let part = 0; part < PLACES_PER_SLOT; part++) {
        const number = shard.places[slot * PLACES_PER_SLOT + part] ?? 0;
        counts[number] = (counts[number] ?? 0) + 1;
      }
    }
  }
  const places: CountedPlace[] = [];
  for (const [number, count] of counts.entries()) {
    const place = count >= fewest && gazetteer.suggestionAt(number);
    if (place) places.push({ kind: place.kind, name: place.name, city: place.city, count });
  }
  return places;
}
