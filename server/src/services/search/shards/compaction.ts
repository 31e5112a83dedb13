// This runs in a thread too, so it works on plain arrays and loads none of the listings' schemas.
import { countBits, forEachBit } from '../../../utils/bits.ts';
import { mapValues, resized } from './arrays.ts';
import type { NumbersData } from './numbers.ts';
import { PackedTerms, packTerms } from './packed-terms.ts';
import { slotArrayOf, type Slots } from './ranking.ts';
import type { LooseShard, ShardData } from './shard.ts';
import { TermBuffer } from './term-buffer.ts';

export interface Compaction {
  shard: LooseShard;
  /** Of each slot. The slots of one group come to lie together. */
  groups: Uint8Array;
  /** For how many more listings. */
  room: number;
}

const CURVE_SIDE = 2 ** 20;

/** How far along a Hilbert curve a point lies. Points that are near on the curve are near on the ground. */
function alongCurve(lat: number, lon: number): number {
  let x = Math.floor(((lon + 180) / 361) * CURVE_SIDE);
  let y = Math.floor(((lat + 90) / 181) * CURVE_SIDE);
  let distance = 0;
  for (let half = CURVE_SIDE / 2; half > 0; half >>>= 1) {
    const right = x & half ? 1 : 0;
    const up = y & half ? 1 : 0;
    distance = distance * 4 + ((3 * right) ^ up);
    if (up) continue;
    const mirror = right * (CURVE_SIDE - 1);
    const turned = y ^ mirror;
    y = x ^ mirror;
    x = turned;
  }
  return distance;
}

/** The live slots by group, and within a group with neighbours together. */
function slotOrder({ alive, lats, lons }: LooseShard, groups: Uint8Array): Int32Array {
  const keys = new Float64Array(groups.length);
  const slots = new Int32Array(countBits(alive));
  let count = 0;
  forEachBit(alive, (slot) => {
    keys[slot] = (groups[slot] ?? 0) * CURVE_SIDE ** 2 + alongCurve(lats[slot] ?? 0, lons[slot] ?? 0);
    slots[count++] = slot;
  });
  return slots.sort((a, b) => (keys[a] ?? 0) - (keys[b] ?? 0));
}

function renumberedRanking(ranked: Slots, newSlots: Int32Array, capacity: number, spare: number): Slots {
  const kept = new (slotArrayOf(capacity))(ranked.length + spare);
  let count = 0;
  for (const slot of ranked) {
    const newSlot = newSlots[slot] ?? -1;
    if (newSlot >= 0) kept[count++] = newSlot;
  }
  return kept.subarray(0, count + spare);
}

function renumberedOdd(odd: NumbersData['odd'], newSlots: Int32Array): NumbersData['odd'] {
  const all = [...odd].map(([slot, value]) => [newSlots[slot] ?? -1, value] as const);
  return new Map(all.filter(([newSlot]) => newSlot >= 0));
}

/** Every term that is still in use, in order, with its new slots. */
function* renumberedTerms({ terms, laterTerms }: LooseShard, newSlots: Int32Array): Generator<[string, Int32Array]> {
  const [packed, later] = [new PackedTerms(terms), new TermBuffer(laterTerms)];
  const slots = new Int32Array(newSlots.length);
  let count = 0;
  const append = (slot: number): void => {
    const newSlot = newSlots[slot] ?? -1;
    if (newSlot >= 0) slots[count++] = newSlot;
  };
  for (let inPacked = 0, inLater = 0; ; count = 0) {
    const one = inPacked < packed.size ? packed.termAt(inPacked) : undefined;
    const other = inLater < later.size ? later.termAt(inLater) : undefined;
    const term = one === undefined || (other !== undefined && other < one) ? other : one;
    if (term === undefined) return;
    if (term === one) packed.forEachSlot(inPacked++, append);
    if (term === other) later.forEachSlot(inLater++, append);
    if (count > 0) yield [term, slots.subarray(0, count)];
  }
}

/** A shard's live listings in their best order, with room for more. */
export function compactShard({ shard, groups, room }: Compaction): ShardData {
  const order = slotOrder(shard, groups);
  const size = order.length;
  const newSlots = new Int32Array(shard.size).fill(-1);
  order.forEach((old, slot) => (newSlots[old] = slot));
  const capacity = Math.ceil((size + room) / 32) * 32;

  function reordered<Column extends Uint32Array | NumbersData['codes']>(from: Column): Column {
    const width = from.length / shard.lats.length;
    const to = resized(from.subarray(0, 0) as Column, capacity * width);
    for (let slot = 0; slot < size; slot++) {
      const source = (order[slot] ?? 0) * width;
      for (let part = 0; part < width; part++) to[slot * width + part] = from[source + part] ?? 0;
    }
    return to;
  }
  const oldSpare = shard.lats.length - shard.size;
  return {
    size,
    ids: reordered(shard.ids),
    lats: reordered(shard.lats),
    lons: reordered(shard.lons),
    places: reordered(shard.places),
    buildings: reordered(shard.buildings),
    numbers: mapValues(shard.numbers, ({ codes, odd }) => ({
      codes: reordered(codes),
      odd: renumberedOdd(odd, newSlots),
    })),
    rankings: mapValues(shard.rankings, (slots) =>
      renumberedRanking(slots.subarray(0, slots.length - oldSpare), newSlots, capacity, capacity - size),
    ),
    terms: packTerms(renumberedTerms(shard, newSlots), capacity),
  };
}
