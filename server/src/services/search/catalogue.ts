import { countBits } from '../../utils/bits.ts';
import type { Entry } from './entry.ts';
import { Gazetteer, labelOf } from './gazetteer.ts';
import { emptyShard, packShard } from './shards/packing.ts';
import type { PortableShard } from './shards/shard-bytes.ts';
import { Shard } from './shards/shard.ts';

/** A listing's shard is the first digit of its id. Packing or loading one then takes little time and memory. */
export const SHARD_NUMBERS = Array.from({ length: 16 }, (_, number) => number);

/** A change of popularity leaves nothing behind and is quick to replay. */
const POPULARITY_WEAR = 1 / 16;

function roomFor(size: number): number {
  return 64 + Math.ceil(size / 32);
}

/** A shard is packed again when it has changed by this much. More would slow a start, which replays the changes. */
export function wearLimit(size: number): number {
  return roomFor(size) / 3;
}

function shardNumberOf(id: string): number {
  return Number.parseInt(id.charAt(0), 16);
}

/** All the published listings, in memory. */
export class Catalogue {
  readonly shards = SHARD_NUMBERS.map(() => emptyShard(32));
  readonly gazetteer = new Gazetteer();
  /** How much each shard has changed since it was loaded or exported. */
  readonly #wear = SHARD_NUMBERS.map(() => 0);

  put(entry: Entry): void {
    this.remove(entry.id);
    const number = shardNumberOf(entry.id);
    const { size, capacity } = this.#shard(number);
    if (size === capacity) this.makeRoom(number, size / 4);
    const shard = this.#shard(number);
    const places = entry.places.map((place) => this.gazetteer.numberOf(labelOf(place)));
    this.gazetteer.count(shard, shard.add(entry, places), 1);
    this.#addWear(number, 1);
  }

  remove(id: string): void {
    this.#change(id, 1 / 2, (shard, slot) => {
      this.gazetteer.count(shard, slot, -1);
      shard.remove(slot);
    });
  }

  setPopularity(id: string, popularity: number): void {
    this.#change(id, POPULARITY_WEAR, (shard, slot) => shard.columns.popularity.set(slot, popularity));
  }

  makeRoom(number: number, listings: number): void {
    this.shards[number] = new Shard(packShard(this.#shard(number), roomFor(0) + listings));
  }

  isWorn(number: number): boolean {
    return (this.#wear[number] ?? 0) > wearLimit(this.#shard(number).size);
  }

  /** Packs a shard, and gives it out for storing. The result shares its arrays, so write it out before any change. */
  export(number: number): PortableShard {
    const old = this.#shard(number);
    const data = packShard(old, roomFor(countBits(old.alive)));
    this.shards[number] = new Shard(data);
    this.#wear[number] = 0;
    const used = [...new Set([0, ...new Set(data.places)])];
    const own = new Map(used.map((place, index) => [place, index]));
    const labels = this.gazetteer.labelsOf(used.slice(1));
    return { ...data, places: data.places.map((place) => own.get(place) ?? 0), labels };
  }

  /** Takes in a shard where there was none. */
  import(number: number, { labels, ...data }: PortableShard): void {
    const numbers = [0].concat(this.gazetteer.numbersOf(labels));
    const { places } = data;
    for (let at = 0; at < places.length; at++) places[at] = numbers[places[at] ?? 0] ?? 0;
    const shard = new Shard(data);
    for (let slot = 0; slot < shard.size; slot++) this.gazetteer.count(shard, slot, 1);
    this.shards[number] = shard;
  }

  #shard(number: number): Shard {
    return this.shards[number] as Shard;
  }

  #change(id: string, wear: number, change: (shard: Shard, slot: number) => void): void {
    const number = shardNumberOf(id);
    const slot = this.#shard(number).slotOf(id);
    if (slot === undefined) return;
    change(this.#shard(number), slot);
    this.#addWear(number, wear);
  }

  #addWear(number: number, wear: number): void {
    this.#wear[number] = (this.#wear[number] ?? 0) + wear;
  }
}
