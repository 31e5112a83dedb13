import { hasBit, removeBit } from '../../../utils/bits.ts';
import type { Criteria, NumberRange } from '../conditions.ts';
import * as selection from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { narrowToRegion, narrowToRuns } from './narrow-to-region.ts';
import { divisibleUnder, narrowPartsRoughly, PartTest, refineParts } from './parts.ts';

/** The cheap tests, which leave a few slots too many. */
export function narrowRoughly(shard: Shard, { regions, terms, ranges, partRanges, exceptIds }: Criteria): void {
  for (const region of regions) narrowToRuns(shard.positions, region);
  for (const patterns of terms) {
    if (selection.isEmpty()) return;
    const [bits, other] = shard.postings.findInTwo(patterns);
    selection.keepAny(bits, other);
  }
  if (selection.isEmpty()) return;
  for (const { field, from, to } of ranges) shard.columns[field].narrowRoughly(from, to);
  narrowPartsRoughly(shard, partRanges);
  for (const id of exceptIds) {
    const slot = shard.slotOf(id);
    if (slot !== undefined) removeBit(selection.arrays.words, slot);
  }
}

/** Drops what the cheap tests let through wrongly. */
export function refine(shard: Shard, { regions, ranges, partRanges }: Criteria): void {
  if (selection.isEmpty()) return;
  for (const region of regions) narrowToRegion(shard.positions, region);
  for (const { field, from, to } of ranges) shard.columns[field].refine(from, to);
  refineParts(shard, partRanges);
}

function isWithin({ columns }: Shard, slot: number, ranges: readonly NumberRange[]): boolean {
  for (const { field, from, to } of ranges) {
    const value = columns[field].at(slot);
    if (value < from || value > to) return false;
  }
  return true;
}

/** Whether one slot that passed the cheap tests would be left by `refine`. */
export function isMatch(shard: Shard, slot: number, { regions, ranges, partRanges }: Criteria): boolean {
  const divisible = divisibleUnder(shard, partRanges);
  const isParted = divisible && hasBit(divisible, slot);
  if (!isWithin(shard, slot, ranges)) return false;
  if (!(isParted ? new PartTest(shard, partRanges).passes(slot) : isWithin(shard, slot, partRanges))) return false;
  return regions.every((region) => region.holds(shard.positions.at(slot)));
}

/** Keeps those of the selected slots that meet the criteria. */
export function narrow(shard: Shard, criteria: Criteria): void {
  narrowRoughly(shard, criteria);
  refine(shard, criteria);
}

export function select(shard: Shard, criteria: Criteria): void {
  selection.start(shard.alive);
  narrow(shard, criteria);
}

export function countMatches(shard: Shard, criteria: Criteria): number {
  select(shard, criteria);
  return selection.count();
}
