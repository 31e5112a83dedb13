// A part has the same share of a listing's area and of its prices. So each range allows a range of areas, and a
// divisible listing matches when those overlap somewhere between its smallest part and the whole.
import type { Bits } from '../../../utils/bits.ts';
import type { NumberRange } from '../conditions.ts';
import type { Numbers } from '../shards/numbers.ts';
import { MAX_BLOCKS } from '../shards/positions.ts';
import * as selection from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { dropIf } from '../shards/slot-list.ts';

/** Areas that are equal on paper may differ in their last digits. */
const ROUNDING = 1 + 1e-12;

const slots = new Int32Array(MAX_BLOCKS * 32);

/** The shard's divisible listings, if a part of one could meet ranges that its whole does not. */
export function divisibleUnder({ columns }: Shard, ranges: readonly NumberRange[]): Bits | undefined {
  const { minAreaM2 } = columns;
  return minAreaM2.ranking.length > 0 && ranges.some(({ to }) => to < Infinity) ? minAreaM2.atLeast(0) : undefined;
}

function areaRangeIn(ranges: readonly NumberRange[]): NumberRange | undefined {
  return ranges.find(({ field }) => field === 'areaM2');
}

/** As the columns' own cheap test, but it spares the divisible listings, unless even their smallest part is far too large. */
export function narrowPartsRoughly(shard: Shard, ranges: readonly NumberRange[]): void {
  const { areaM2, minAreaM2 } = shard.columns;
  const divisible = divisibleUnder(shard, ranges);
  for (const { field, from, to } of ranges) shard.columns[field].narrowRoughly(from, to, divisible);
  const largest = areaRangeIn(ranges)?.to ?? Infinity;
  if (divisible && largest < Infinity)
    selection.keepBetween(areaM2.atLeast(0), minAreaM2.atLeast(minAreaM2.binOf(largest * ROUNDING) + 1));
}

interface PriceRange {
  values: Numbers;
  from: number;
  to: number;
}

/** What the ranges ask of a shard's divisible listings. The columns are looked up once, and not for each listing. */
export class PartTest {
  readonly #smallest: Numbers;
  readonly #area: Numbers;
  readonly #areaFrom: number;
  readonly #areaTo: number;
  readonly #prices: PriceRange[] = [];

  constructor({ columns }: Shard, ranges: readonly NumberRange[]) {
    const area = areaRangeIn(ranges);
    this.#smallest = columns.minAreaM2.values;
    this.#area = columns.areaM2.values;
    this.#areaFrom = area?.from ?? -Infinity;
    this.#areaTo = area?.to ?? Infinity;
    for (const range of ranges)
      if (range !== area) this.#prices.push({ values: columns[range.field].values, from: range.from, to: range.to });
  }

  passes(slot: number): boolean {
    const area = this.#area.at(slot);
    let least = Math.max(this.#smallest.at(slot), this.#areaFrom);
    let most = Math.min(area, this.#areaTo);
    for (let at = 0; at < this.#prices.length; at++) {
      const { values, from, to } = this.#prices[at] as PriceRange;
      const areaPerRouble = area / values.at(slot);
      least = Math.max(least, from * areaPerRouble);
      most = Math.min(most, to * areaPerRouble);
    }
    return least <= most * ROUNDING;
  }
}

/** Of the first `count` listed slots, drops those that fail, lists the others first, and gives their number. */
function keepPassing(test: PartTest, count: number): number {
  let matching = 0;
  for (let at = 0; at < count; at++) {
    const slot = slots[at] ?? 0;
    const verdict = +test.passes(slot);
    dropIf(slot, verdict ^ 1);
    slots[matching] = slot;
    matching += verdict;
  }
  return matching;
}

/** The columns judge every listing by its whole, so the divisible ones that match are put back after them. */
export function refineParts(shard: Shard, ranges: readonly NumberRange[]): void {
  const divisible = divisibleUnder(shard, ranges);
  const count = divisible ? selection.listAmong(divisible, slots) : 0;
  const matching = count > 0 ? keepPassing(new PartTest(shard, ranges), count) : 0;
  for (const { field, from, to } of ranges) shard.columns[field].refine(from, to);
  selection.putBack(slots, matching);
}
