import { PROPERTY_TYPES } from '#shared/listings/listing-facts';
import type { SearchFilter } from '#shared/search/search-filter';
import type { Bar, Facets } from '#shared/search/search-results';
import { countCommon, lowestBit, type Bits } from '../../../utils/bits.ts';
import { criteriaOf, type Criteria } from '../criteria.ts';
import { tag } from '../entry.ts';
import { BAR_EDGES } from '../shards/bars.ts';
import type { Shard } from '../shards/shard.ts';
import { narrow, select } from './select.ts';

function tally(bits: Bits, bars: Uint8Array, counts: Int32Array): void {
  for (let block = 0; block < bits.length; block++) {
    for (let word = bits[block] ?? 0; word !== 0; word &= word - 1) {
      const bar = bars[block * 32 + lowestBit(word)] ?? 0;
      counts[bar] = (counts[bar] ?? 0) + 1;
    }
  }
}

function histogramOf(counts: Int32Array): Bar[] {
  const bars = Array.from(counts, (count, bar) => ({ from: BAR_EDGES[bar] ?? 0, to: BAR_EDGES[bar + 1] ?? 0, count }));
  return bars.slice(counts.findIndex(Boolean), counts.findLastIndex(Boolean) + 1);
}

/** Each facet is counted under every filter but its own. */
export function scanFacets(shards: readonly Shard[], filter: SearchFilter, now: Date): Facets {
  const { types, priceFrom, priceTo, areaFrom, areaTo, ...others } = filter;
  const common = criteriaOf(others, now);
  const butPrice = criteriaOf({ types, areaFrom, areaTo }, now);
  const butArea = criteriaOf({ types, priceFrom, priceTo }, now);
  const butTypes = criteriaOf({ areaFrom, areaTo, priceFrom, priceTo }, now);
  const [prices, areas] = [new Int32Array(BAR_EDGES.length), new Int32Array(BAR_EDGES.length)];
  const byType = Object.fromEntries(PROPERTY_TYPES.map((type) => [type, 0])) as Facets['types'];

  for (const shard of shards) {
    const { subset, terms } = shard.scratch;
    const bits = select(shard, common);
    const under = (criteria: Criteria): Bits => {
      subset.set(bits);
      return narrow(shard, subset, criteria);
    };
    tally(under(butPrice), shard.bars.price, prices);
    tally(under(butArea), shard.bars.areaM2, areas);
    narrow(shard, bits, butTypes);
    for (const type of PROPERTY_TYPES)
      byType[type] += countCommon(bits, shard.postings.find([tag('type', type)], terms));
  }
  const chosen = PROPERTY_TYPES.filter((type) => !types?.length || types.includes(type));
  const total = chosen.reduce((sum, type) => sum + byType[type], 0);
  return { total, types: byType, price: histogramOf(prices), area: histogramOf(areas) };
}
