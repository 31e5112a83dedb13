import { listBits } from '../../../utils/bits.ts';
import { ID_WORDS } from './id-column.ts';
import { packTerms } from './packed-terms.ts';
import { forEachField, PLACES_PER_SLOT, Shard, type ShardData } from './shard.ts';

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

function blankData(size: number, room: number): Omit<ShardData, 'terms'> {
  const capacity = Math.ceil((size + room) / 32) * 32;
  return {
    size,
    ids: new Uint32Array(capacity * ID_WORDS),
    numbers: forEachField(() => new Float64Array(capacity)),
    places: new Uint32Array(capacity * PLACES_PER_SLOT),
  };
}

export function emptyShard(room: number): Shard {
  return new Shard({ ...blankData(0, room), terms: packTerms([], 0) });
}

function reorder<Column extends Uint32Array | Float64Array>(
  from: Column,
  to: Column,
  order: number[],
  width = 1,
): void {
  for (let slot = 0; slot < order.length; slot++) {
    const source = (order[slot] ?? 0) * width;
    for (let part = 0; part < width; part++) to[slot * width + part] = from[source + part] ?? 0;
  }
}

/** A shard's live listings, neighbours together, with room for more. */
export function packShard(shard: Shard, room: number): ShardData {
  const { lat, lon } = shard.columns;
  const curve = lat.values.map((_, slot) => alongCurve(lat.at(slot), lon.at(slot)));
  const order = listBits(shard.alive).sort((a, b) => (curve[a] ?? 0) - (curve[b] ?? 0));
  const newSlots = new Int32Array(shard.size).fill(-1);
  order.forEach((old, slot) => (newSlots[old] = slot));

  const data = blankData(order.length, room);
  reorder(shard.ids.words, data.ids, order, ID_WORDS);
  reorder(shard.places, data.places, order, PLACES_PER_SLOT);
  forEachField((field) => reorder(shard.columns[field].values, data.numbers[field], order));
  return { ...data, terms: packTerms(shard.postings.renumbered(newSlots), data.numbers.lat.length) };
}
