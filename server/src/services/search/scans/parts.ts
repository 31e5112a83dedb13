// A part has the same share of a listing's area and of its prices. So each range allows a range of shares, and a
// divisible listing matches when those overlap somewhere between its smallest part and the whole.
import type { Bits } from '../../../utils/bits.ts';
import type { NumberRange } from '../conditions.ts';
import { MAX_BLOCKS } from '../shards/positions.ts';
import * as selection from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { dropIf } from '../shards/slot-list.ts';

/** Shares that are equal on paper may differ in their last digits. */
const ROUNDING = 1 + 1e-12;

const slots = new Int32Array(MAX_BLOCKS * 32);

/** The shard's divisible listings, if a part of one could meet ranges that its whole does not. */
export function divisibleUnder({ columns }: Shard, ranges: readonly NumberRange[]): Bits | undefined {
  const { minAreaM2 } = columns;
  return minAreaM2.ranking.length > 0 && ranges.some(({ to }) => to < Infinity) ? minAreaM2.atLeast(0) : undefined;
}

/** For a divisible listing. */
export function hasPartWithin({ columns }: Shard, slot: number, ranges: readonly NumberRange[]): boolean {
  let least = columns.minAreaM2.at(slot) / columns.areaM2.at(slot);
  let most = 1;
  for (const { field, from, to } of ranges) {
    const whole = columns[field].at(slot);
    least = Math.max(least, from / whole);
    most = Math.min(most, to / whole);
  }
  return least <= most * ROUNDING;
}

/** The columns judge every listing by its whole, so the divisible ones that match are put back after them. */
export function refineParts(shard: Shard, ranges: readonly NumberRange[]): void {
  const divisible = divisibleUnder(shard, ranges);
  let matching = 0;
  for (let at = 0, count = divisible ? selection.listAmong(divisible, slots) : 0; at < count; at++) {
    const slot = slots[at] ?? 0;
    const verdict = +hasPartWithin(shard, slot, ranges);
    dropIf(slot, verdict ^ 1);
    slots[matching] = slot;
    matching += verdict;
  }
  for (const { field, from, to } of ranges) shard.columns[field].refine(from, to);
  selection.putBack(slots, matching);
}
