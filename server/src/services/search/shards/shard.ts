import type { Point } from '#shared/search/geometry';
import { emptyBits, hasBit, removeBit, type Bits } from '../../../utils/bits.ts';
import { giveWay } from '../../../utils/give-way.ts';
import { RANKED_FIELDS, type Entry } from '../entry.ts';
import type { RankedField } from '../fields.ts';
import { PLACES_PER_SLOT } from '../gazetteer.ts';
import { barOf, type HistogramField } from './bars.ts';
import { IdColumn, type PackedId } from './id-column.ts';
import { Numbers, type NumbersData } from './numbers.ts';
import type { PackedTermsData } from './packed-terms.ts';
import { Positions } from './positions.ts';
import { Postings } from './postings.ts';
import { RankedColumn } from './ranked-column.ts';
import { Ranking, type Slots } from './ranking.ts';
import { SlotSet } from './slot-set.ts';
import { Units } from './units.ts';

/** What a shard is made from, and stored as. All its arrays have the same room to spare, up to a multiple of 32 slots. */
export interface ShardData {
  size: number;
  ids: Uint32Array;
  lats: Float64Array;
  lons: Float64Array;
  numbers: Record<RankedField, NumbersData>;
  rankings: Record<RankedField, Slots>;
  /** Numbers in the gazetteer; zero is none. */
  places: Uint32Array;
  buildings: Uint32Array;
  terms: PackedTermsData;
}

/** A shard as edits have left it: out of order, with dead slots, and with terms that are not packed yet. */
export interface LooseShard extends ShardData {
  alive: Bits;
  laterTerms: Map<string, number[]>;
}

/** About a millisecond's work. */
const OPENED_AT_ONCE = 4096;

export function forEachField<Value>(make: (field: RankedField) => Value): Record<RankedField, Value> {
  return Object.fromEntries(RANKED_FIELDS.map((field) => [field, make(field)])) as Record<RankedField, Value>;
}

/** Each divisible listing that the bins leave costs a test of its own, so theirs are finer. */
const binShareOf = (field: RankedField): number => (field === 'minAreaM2' ? 1 / 128 : 1 / 16);

/** Some of the published listings, as columns. A listing takes the next slot when it comes, and leaves it dead. */
export class Shard {
  readonly capacity: number;
  readonly alive: SlotSet;
  readonly ids: IdColumn;
  readonly columns: Record<RankedField, RankedColumn>;
  readonly bars: Record<HistogramField, Uint8Array>;
  readonly positions: Positions;
  readonly postings: Postings;
  readonly places: Uint32Array;
  readonly units: Units;
  size = 0;

  /** As the constructor, letting the event loop serve others meanwhile. */
  static async unhurried(data: ShardData): Promise<Shard> {
    const shard = new Shard(data, 0);
    while (shard.size < data.size) {
      await giveWay();
      shard.#openSlots(Math.min(shard.size + OPENED_AT_ONCE, data.size));
    }
    return shard;
  }

  constructor(data: ShardData & Partial<LooseShard>, opened = data.size) {
    const { size, ids, lats, lons, numbers, rankings, places, buildings, terms, alive, laterTerms } = data;
    const capacity = lats.length;
    this.capacity = capacity;
    this.alive = new SlotSet(emptyBits(capacity));
    this.ids = new IdColumn(ids, size);
    this.columns = forEachField((field) => {
      const [values, slots] = [new Numbers(field, numbers[field]), rankings[field]];
      return new RankedColumn(values, new Ranking(values, slots, slots.length - (capacity - size)), binShareOf(field));
    });
    this.bars = { price: new Uint8Array(capacity), areaM2: new Uint8Array(capacity) };
    this.positions = new Positions(lats, lons);
    this.postings = new Postings(terms, capacity, laterTerms);
    this.places = places;
    this.units = new Units(buildings);
    this.#openSlots(opened);
    if (alive) this.alive.words.set(alive);
  }

  slotOf(id: PackedId): number | undefined {
    const slot = this.ids.slotOf(id);
    return slot >= 0 && hasBit(this.alive.words, slot) ? slot : undefined;
  }

  /** There must be room, and the listing must not be here. */
  add({ id, numbers, terms }: Entry, places: readonly number[], building = 0): number {
    const slot = this.size;
    this.ids.set(slot, id);
    for (const field of RANKED_FIELDS) this.columns[field].set(slot, numbers[field]);
    this.postings.add(terms, slot);
    this.places.set(places, slot * PLACES_PER_SLOT);
    this.units.buildings[slot] = building;
    this.#openSlot({ lat: numbers.lat, lon: numbers.lon });
    return slot;
  }

  remove(slot: number): void {
    removeBit(this.alive.words, slot);
  }

  #openSlots(end: number): void {
    while (this.size < end) this.#openSlot(this.positions.at(this.size));
  }

  #openSlot(point: Point): void {
    const slot = this.size++;
    this.alive.add(slot);
    this.bars.price[slot] = barOf(this.columns.price.at(slot));
    this.bars.areaM2[slot] = barOf(this.columns.areaM2.at(slot));
    this.positions.set(slot, point);
    this.units.link(slot);
  }
}
