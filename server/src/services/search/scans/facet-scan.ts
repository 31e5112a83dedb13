import { PROPERTY_TYPES } from '#shared/listings/listing-facts';
import type { SearchFilter } from '#shared/search/search-filter';
import type { Bar, Facets } from '#shared/search/search-results';
import { lowestBit } from '../../../utils/bits.ts';
import { tag } from '../conditions.ts';
import { criteriaOf } from '../criteria.ts';
import { BAR_EDGES } from '../shards/bars.ts';
import * as selection from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { shardsFor } from '../partitions.ts';
import { narrow, select } from './select.ts';

const TYPE_TAGS = PROPERTY_TYPES.map((type) => ({ type, patterns: [tag('type', type)] }));

const { words, blocks } = selection.arrays;
const matches = new selection.Saved();

/** Listing the slots first would be a second pass, which makes broad facets a quarter slower. */
function tally(bars: Uint8Array, counts: Int32Array): void {
  for (let at = 0, listed = selection.listBlocks(); at < listed; at++) {
    const block = blocks[at] ?? 0;
    for (let word = words[block] ?? 0; word !== 0; word &= word - 1) {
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
  const { types, priceFrom, priceTo, areaFrom, areaTo, allInPriceFrom, allInPriceTo, ...others } = filter;
  // One part must meet it together with the area and the price, so it is not among the common criteria.
  const allIn = { allInPriceFrom, allInPriceTo };
  const common = criteriaOf(others, now);
  const butPrice = criteriaOf({ types, areaFrom, areaTo, ...allIn }, now);
  const butArea = criteriaOf({ types, priceFrom, priceTo, ...allIn }, now);
  const butTypes = criteriaOf({ areaFrom, areaTo, priceFrom, priceTo, ...allIn }, now);
  const [prices, areas] = [new Int32Array(BAR_EDGES.length), new Int32Array(BAR_EDGES.length)];
  const byType = Object.fromEntries(PROPERTY_TYPES.map((type) => [type, 0])) as Facets['types'];

  for (const shard of shardsFor(shards, filter.dealKind)) {
    select(shard, common);
    matches.save();
    narrow(shard, butPrice);
    tally(shard.bars.price, prices);
    matches.restore();
    narrow(shard, butArea);
    tally(shard.bars.areaM2, areas);
    matches.restore();
    narrow(shard, butTypes);
    matches.save();
    for (const { type, patterns } of TYPE_TAGS) {
      matches.restore();
      selection.keepAny(shard.postings.find(patterns));
      byType[type] += selection.count();
    }
  }
  const chosen = PROPERTY_TYPES.filter((type) => !types?.length || types.includes(type));
  const total = chosen.reduce((sum, type) => sum + byType[type], 0);
  return { total, types: byType, price: histogramOf(prices), area: histogramOf(areas) };
}
