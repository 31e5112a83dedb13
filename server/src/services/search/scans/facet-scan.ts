import { PROPERTY_TYPES } from '#shared/listings/listing-facts';
import type { SearchFilter } from '#shared/search/search-filter';
import type { Bar, Facets } from '#shared/search/search-results';
import { lowestBit } from '../../../utils/bits.ts';
import { criteriaOf } from '../criteria.ts';
import { tag } from '../entry.ts';
import { BAR_EDGES } from '../shards/bars.ts';
import { Selection } from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { narrow, select } from './select.ts';

const TYPE_TAGS = PROPERTY_TYPES.map((type) => ({ type, patterns: [tag('type', type)] }));

const subset = new Selection();

function tally({ blocks, words, length }: Selection, bars: Uint8Array, counts: Int32Array): void {
  for (let at = 0; at < length; at++) {
    const first = (blocks[at] ?? 0) * 32;
    for (let word = words[at] ?? 0; word !== 0; word &= word - 1) {
      const bar = bars[first + lowestBit(word)] ?? 0;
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
    const matches = select(shard, common);
    tally(narrow(shard, subset.copy(matches), butPrice), shard.bars.price, prices);
    tally(narrow(shard, subset.copy(matches), butArea), shard.bars.areaM2, areas);
    narrow(shard, matches, butTypes);
    for (const { type, patterns } of TYPE_TAGS) byType[type] += matches.countIn(shard.postings.find(patterns));
  }
  const chosen = PROPERTY_TYPES.filter((type) => !types?.length || types.includes(type));
  const total = chosen.reduce((sum, type) => sum + byType[type], 0);
  return { total, types: byType, price: histogramOf(prices), area: histogramOf(areas) };
}
