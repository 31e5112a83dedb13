import type { Point } from '#shared/search/geometry';
import { addBit, emptyBits, hasBit, removeBit, type Bits } from '../../../utils/bits.ts';
import { NUMBER_FIELDS, type Entry, type NumberField } from '../entry.ts';
import { barOf, type HistogramField } from './bars.ts';
import { BinnedColumn } from './binned-column.ts';
import { IdColumn } from './id-column.ts';
import type { Numbers } from './numbers.ts';
import type { PackedTermsData } from './packed-terms.ts';
import { Positions } from './positions.ts';
import { Postings } from './postings.ts';

export const PLACES_PER_SLOT = 3;

/** What a shard is made from, and stored as. Its arrays have room past `size`, up to a multiple of 32 slots. */
export interface ShardData {
  size: number;
  ids: Uint32Array;
  numbers: Record<NumberField, Numbers>;
  /** Numbers in the gazetteer; zero is none. */
  places: Uint32Array;
  terms: PackedTermsData;
}

export function forEachField<Value>(make: (field: NumberField) => Value): Record<NumberField, Value> {
  return Object.fromEntries(NUMBER_FIELDS.map((field) => [field, make(field)])) as Record<NumberField, Value>;
}

/** Some of the published listings, as columns. A listing takes the next slot when it comes, and leaves it dead. */
export class Shard {
  readonly capacity: number;
  readonly alive: Bits;
  readonly ids: IdColumn;
  readonly columns: Record<NumberField, BinnedColumn>;
  readonly bars: Record<HistogramField, Uint8Array>;
  readonly positions: Positions;
  readonly postings: Postings;
  readonly places: Uint32Array;
  size = 0;

  constructor({ size, ids, numbers, places, terms }: ShardData) {
    const capacity = numbers.lat.codes.length;
    this.capacity = capacity;
    this.alive = emptyBits(capacity);
    this.ids = new IdColumn(ids, size);
    // Longitude is tested by the blocks' bounds, so it gets no bins.
    this.columns = forEachField((field) => new BinnedColumn(numbers[field], field === 'lon' ? 0 : size));
    this.bars = { price: new Uint8Array(capacity), areaM2: new Uint8Array(capacity) };
    this.positions = new Positions(capacity);
    this.postings = new Postings(terms, capacity);
    this.places = places;
    while (this.size < size) this.#openSlot();
  }

  /** Degrees are stored unscaled, so the scans that read many of them skip the decoding. */
  get lats(): Float64Array {
    return this.columns.lat.values.codes as Float64Array;
  }

  get lons(): Float64Array {
    return this.columns.lon.values.codes as Float64Array;
  }

  pointAt(slot: number): Point {
    return { lat: this.lats[slot] ?? 0, lon: this.lons[slot] ?? 0 };
  }

  slotOf(id: string): number | undefined {
    const slot = this.ids.slotOf(id);
    return slot >= 0 && hasBit(this.alive, slot) ? slot : undefined;
  }

  /** There must be room, and the listing must not be here. */
  add({ id, numbers, terms }: Entry, places: readonly number[]): number {
    const slot = this.size;
    this.ids.set(slot, id);
    for (const field of NUMBER_FIELDS) this.columns[field].set(slot, numbers[field]);
    this.postings.add(terms, slot);
    this.places.set(places, slot * PLACES_PER_SLOT);
    this.#openSlot();
    return slot;
  }

  remove(slot: number): void {
    removeBit(this.alive, slot);
  }

  #openSlot(): void {
    const slot = this.size++;
    addBit(this.alive, slot);
    this.bars.price[slot] = barOf(this.columns.price.at(slot));
    this.bars.areaM2[slot] = barOf(this.columns.areaM2.at(slot));
    this.positions.add(slot, this.pointAt(slot));
  }
}
