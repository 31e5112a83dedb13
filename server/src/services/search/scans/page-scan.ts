import { distanceKm, type Point } from '#shared/search/geometry';
import { lowestBit, type Bits } from '../../../utils/bits.ts';
import type { Criteria } from '../criteria.ts';
import type { NumberField } from '../entry.ts';
import type { Numbers } from '../shards/numbers.ts';
import { surelyBeyond, surelyWithin, vectorOf } from '../shards/positions.ts';
import type { Selection } from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { Leaders, type Leader, type Position } from './leaders.ts';
import { select } from './select.ts';

/** A listing's key is its number, or its distance from the point, times the sign. */
export interface Ordering {
  by: NumberField | Point;
  sign: 1 | -1;
}

/** One shard's matches, to be offered to the leaders of all. */
interface Offer {
  shard: Shard;
  selection: Selection;
  sign: 1 | -1;
  leaders: Leaders;
}

function offerBetween({ shard, selection, sign, leaders }: Offer, values: Numbers, bits: Bits, beyond: Bits): void {
  const { blocks, words, length } = selection;
  for (let at = 0; at < length; at++) {
    const block = blocks[at] ?? 0;
    for (let word = (words[at] ?? 0) & (bits[block] ?? 0) & ~(beyond[block] ?? 0); word !== 0; word &= word - 1) {
      const slot = block * 32 + lowestBit(word);
      const key = values.at(slot) * sign;
      if (key <= leaders.highestKey && key >= leaders.lowestKey) leaders.offer(key, shard, slot);
    }
  }
}

/** Takes bins one by one from the best until there are enough leaders; after that, all that can beat them at once. */
function offerByNumber(offer: Offer, field: NumberField, start: number): void {
  const { sign, leaders } = offer;
  const column = offer.shard.columns[field];
  const { edges } = column;
  // An equal key cannot win: shards come in the order of their ids.
  const canWin = (bin: number): boolean =>
    bin >= 0 &&
    bin < edges.length &&
    (sign > 0 ? (edges[bin] ?? 0) : -(edges[bin + 1] ?? Infinity)) < leaders.highestKey;

  for (let bin = column.binOf(start * sign); canWin(bin); bin += sign) {
    const first = bin;
    while (leaders.highestKey < Infinity && canWin(bin + sign)) bin += sign;
    offerBetween(offer, column.values, column.atLeast(Math.min(first, bin)), column.atLeast(Math.max(first, bin) + 1));
  }
}

/** Visits the blocks in a scattered order, so that the leaders are good early and most blocks are passed over. */
function offerByDistance({ shard, selection, sign, leaders }: Offer, from: Point): void {
  const { positions } = shard;
  const { blocks, words, length } = selection;
  const centre = vectorOf(from);
  const innerLimit = (): number => surelyWithin(sign > 0 ? leaders.lowestKey : -leaders.highestKey);
  const outerLimit = (): number => surelyBeyond(sign > 0 ? leaders.highestKey : -leaders.lowestKey);
  let inner = innerLimit();
  let outer = outerLimit();

  const stride = Math.ceil(Math.sqrt(length));
  for (let first = 0; first < stride; first++) {
    for (let at = first; at < length; at += stride) {
      const block = blocks[at] ?? 0;
      if (positions.nearestIn(block, centre) > outer || positions.farthestIn(block, centre) < inner) continue;
      for (let word = words[at] ?? 0; word !== 0; word &= word - 1) {
        const slot = block * 32 + lowestBit(word);
        const chord = positions.squaredChord(slot, centre);
        if (chord < inner || chord > outer) continue;
        leaders.offer(distanceKm(from, shard.pointAt(slot)) * sign, shard, slot);
        inner = innerLimit();
        outer = outerLimit();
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
    const selection = select(shard, criteria);
    if (selection.length === 0) continue;
    total += selection.count();
    if (typeof by === 'string') offerByNumber({ shard, selection, sign, leaders }, by, start);
    else offerByDistance({ shard, selection, sign, leaders }, by);
  }
  return { total, leaders: leaders.found };
}
