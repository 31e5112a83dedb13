import { distanceKm, type Point } from '#shared/search/geometry';
import { countBits, lowestBit, type Bits } from '../../../utils/bits.ts';
import type { Criteria } from '../criteria.ts';
import type { NumberField } from '../entry.ts';
import { surelyBeyond, surelyWithin, vectorOf } from '../shards/positions.ts';
import type { Shard } from '../shards/shard.ts';
import { Leaders, type Leader, type Position } from './leaders.ts';
import { select } from './select.ts';

/** A listing's key is its number, or its distance from the point, times the sign. */
export interface Ordering {
  by: NumberField | Point;
  sign: 1 | -1;
}

/** With fewer matches than this to a block, reading them all is cheaper than walking bins. */
const SPARSE = 1 / 4;

function offerBins(shard: Shard, bits: Bits, field: NumberField, sign: number, bins: number[], to: Leaders): void {
  const column = shard.columns[field];
  const { values } = column;
  const [within, beyond] = [column.atLeast(bins[0] ?? 0), column.atLeast(bins[1] ?? 0)];
  for (let block = 0; block < bits.length; block++) {
    let word = (bits[block] ?? 0) & (within[block] ?? 0) & ~(beyond[block] ?? 0);
    for (; word !== 0; word &= word - 1) {
      const slot = block * 32 + lowestBit(word);
      const key = (values[slot] ?? 0) * sign;
      if (key <= to.highestKey && key >= to.lowestKey) to.offer(key, shard, slot);
    }
  }
}

/** Walks the bins from the best one, and stops at the first that cannot beat the leaders. */
function offerByNumber(shard: Shard, bits: Bits, field: NumberField, sign: number, start: number, to: Leaders): void {
  const { edges } = shard.columns[field];
  for (let bin = shard.columns[field].binOf(start * sign); bin >= 0 && bin < edges.length; bin += sign) {
    const bestKey = sign > 0 ? (edges[bin] ?? 0) : -(edges[bin + 1] ?? Infinity);
    // An equal key cannot win either: shards come in the order of their ids.
    if (bestKey >= to.highestKey) return;
    offerBins(shard, bits, field, sign, [bin, bin + 1], to);
  }
}

/** Visits the blocks in a scattered order, so that the leaders are good early and most blocks are passed over. */
function offerByDistance(shard: Shard, bits: Bits, from: Point, sign: number, to: Leaders): void {
  const { positions } = shard;
  const centre = vectorOf(from);
  const limits = (): [number, number] =>
    sign > 0
      ? [surelyWithin(to.lowestKey), surelyBeyond(to.highestKey)]
      : [surelyWithin(-to.highestKey), surelyBeyond(-to.lowestKey)];
  let [inner, outer] = limits();

  const stride = Math.ceil(Math.sqrt(bits.length));
  for (let first = 0; first < stride; first++) {
    for (let block = first; block < bits.length; block += stride) {
      let word = bits[block] ?? 0;
      if (word === 0 || positions.nearestIn(block, centre) > outer || positions.farthestIn(block, centre) < inner)
        continue;
      for (; word !== 0; word &= word - 1) {
        const slot = block * 32 + lowestBit(word);
        const chord = positions.squaredChord(slot, centre);
        if (chord < inner || chord > outer) continue;
        to.offer(distanceKm(from, shard.pointAt(slot)) * sign, shard, slot);
        [inner, outer] = limits();
      }
    }
  }
}

/** Counts the matches, and finds the first `wanted` of them after a position. */
export function scanPage(
  shards: readonly Shard[],
  criteria: Criteria,
  { by, sign }: Ordering,
  wanted: number,
  after: Position | undefined,
): { total: number; leaders: readonly Leader[] } {
  const leaders = new Leaders(wanted, after);
  const range = criteria.ranges.find(({ field }) => field === by) ?? { from: -Infinity, to: Infinity };
  const start = Math.max(leaders.lowestKey, sign > 0 ? range.from : -range.to);
  let total = 0;
  for (const shard of shards) {
    const bits = select(shard, criteria);
    const count = countBits(bits);
    total += count;
    if (count === 0) continue;
    if (typeof by !== 'string') offerByDistance(shard, bits, by, sign, leaders);
    else if (count < bits.length * SPARSE)
      offerBins(shard, bits, by, sign, [0, shard.columns[by].edges.length], leaders);
    else offerByNumber(shard, bits, by, sign, start, leaders);
  }
  return { total, leaders: leaders.found };
}
