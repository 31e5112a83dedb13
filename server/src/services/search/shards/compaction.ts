import { PROPERTY_TYPES } from '#shared/listings/listing-facts';
import { forEachBit, type Bits } from '../../../utils/bits.ts';
import { tag } from '../conditions.ts';
import { RANKED_FIELDS } from '../entry.ts';
import { NUMBERS } from '../fields.ts';
import { PLACES_PER_SLOT } from '../gazetteer.ts';
import { ID_WORDS } from './id-column.ts';
import { Numbers } from './numbers.ts';
import { packTerms } from './packed-terms.ts';
import { slotArrayOf, type Ranking, type Slots } from './ranking.ts';
import { forEachField, Shard, type ShardData } from './shard.ts';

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

function blankData(size: number, room: number): Omit<ShardData, 'terms' | 'rankings'> {
  const capacity = Math.ceil((size + room) / 32) * 32;
  return {
    size,
    ids: new Uint32Array(capacity * ID_WORDS),
    lats: new Float64Array(capacity),
    lons: new Float64Array(capacity),
    numbers: forEachField((field) => new Numbers(field, new NUMBERS[field].array(capacity))),
    places: new Uint32Array(capacity * PLACES_PER_SLOT),
    buildings: new Uint32Array(capacity),
  };
}

export function emptyShard(room: number): Shard {
  const data = blankData(0, room);
  const rankings = forEachField(() => new (slotArrayOf(room))(data.lats.length));
  return new Shard({ ...data, rankings, terms: packTerms([], 0) });
}

function reorder<Column extends Uint32Array | Float64Array>(
  from: Column,
  to: Column,
  order: number[],
  width: number,
): void {
  for (let slot = 0; slot < order.length; slot++) {
    const source = (order[slot] ?? 0) * width;
    for (let part = 0; part < width; part++) to[slot * width + part] = from[source + part] ?? 0;
  }
}

/**
 * Divisible listings are tested one by one, so they lie apart from the rest, in few cache lines. Most searches name a type,
 * so that comes next; then neighbours lie together.
 */
function slotOrder({ alive, size, positions: { lats, lons }, postings, columns }: Shard): number[] {
  const keys = new Float64Array(size).map((_, slot) => alongCurve(lats[slot] ?? 0, lons[slot] ?? 0));
  const moveBack = (bits: Bits, curves: number): void =>
    forEachBit(bits, (slot) => (keys[slot] = (keys[slot] ?? 0) + curves * CURVE_SIDE ** 2));
  for (const [rank, type] of PROPERTY_TYPES.entries()) moveBack(postings.find([tag('type', type)]).words, rank);
  moveBack(columns.minAreaM2.atLeast(0), PROPERTY_TYPES.length);
  const slots: number[] = [];
  forEachBit(alive.words, (slot) => slots.push(slot));
  return slots.sort((a, b) => (keys[a] ?? 0) - (keys[b] ?? 0));
}

function renumbered({ slots, length }: Ranking, newSlots: Int32Array, capacity: number, spare: number): Slots {
  const kept = new (slotArrayOf(capacity))(length + spare);
  let count = 0;
  for (let rank = 0; rank < length; rank++) {
    const newSlot = newSlots[slots[rank] ?? 0] ?? -1;
    if (newSlot >= 0) kept[count++] = newSlot;
  }
  return kept.subarray(0, count + spare);
}

/** A shard's live listings in their best order, with room for more. */
export function compactShard(shard: Shard, room: number): ShardData {
  const order = slotOrder(shard);
  const newSlots = new Int32Array(shard.size).fill(-1);
  order.forEach((old, slot) => (newSlots[old] = slot));

  const data = blankData(order.length, room);
  reorder(shard.ids.words, data.ids, order, ID_WORDS);
  reorder(shard.places, data.places, order, PLACES_PER_SLOT);
  reorder(shard.units.buildings, data.buildings, order, 1);
  reorder(shard.positions.lats, data.lats, order, 1);
  reorder(shard.positions.lons, data.lons, order, 1);
  for (const field of RANKED_FIELDS) {
    const [from, to] = [shard.columns[field], data.numbers[field]];
    order.forEach((old, slot) => to.set(slot, from.at(old)));
  }
  const capacity = data.lats.length;
  const rankings = forEachField((field) =>
    renumbered(shard.columns[field].ranking, newSlots, capacity, capacity - data.size),
  );
  return { ...data, rankings, terms: packTerms(shard.postings.renumbered(newSlots), capacity) };
}
