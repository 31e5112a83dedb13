import { countBits } from '../../utils/bits.ts';
import type { Entry } from './entry.ts';
import { Gazetteer, labelOf } from './gazetteer.ts';
import { RecentChanges } from './recent-changes.ts';
import { packId } from './shards/id-column.ts';
import { emptyShard, compactShard } from './shards/compaction.ts';
import type { PortableShard } from './shards/shard-bytes.ts';
import { Shard, type ShardData } from './shards/shard.ts';
import { SHARD_NUMBERS, shardNumberOf } from './partitions.ts';
import { roomFor, Churn } from './churn.ts';

/** A change of popularity leaves nothing behind and is quick to replay. */
const POPULARITY_CHURN = 1 / 16;

/** All the published listings, in memory. */
export class SearchIndex {
  readonly shards = SHARD_NUMBERS.map(() => emptyShard(32));
  readonly gazetteer = new Gazetteer();
  readonly changes = new RecentChanges();
  readonly #churn = new Churn();

  put(entry: Entry): void {
    this.remove(entry.id);
    const number = shardNumberOf(entry);
    if (number === undefined) return;
    const { size, capacity } = this.#shard(number);
    if (size === capacity) this.makeRoom(number, size / 4);
    const shard = this.#shard(number);
    const places = entry.places.map((place) => this.gazetteer.numberOf(labelOf(place)));
    const slot = shard.add(entry, places);
    this.gazetteer.count(shard, slot, 1);
    this.changes.add({ shard, slot });
    this.#churn.add(number, 1);
  }

  remove(id: string): void {
    this.#change(id, 1 / 2, (shard, slot) => {
      this.gazetteer.count(shard, slot, -1);
      shard.remove(slot);
      this.changes.add({ shard, slot });
    });
  }

  setPopularity(id: string, popularity: number): void {
    this.#change(id, POPULARITY_CHURN, (shard, slot) => {
      shard.columns.popularity.set(slot, popularity);
      this.changes.add();
    });
  }

  makeRoom(number: number, listings: number): void {
    this.#replace(number, compactShard(this.#shard(number), roomFor(0) + listings));
  }

  needsCompaction(number: number): boolean {
    return this.#churn.needsCompaction(
      number,
      this.shards.map(({ size }) => size),
    );
  }

  /** Compacts a shard, and gives it out for storing. The result shares its arrays, so write it out before any change. */
  export(number: number): PortableShard {
    const old = this.#shard(number);
    const data = compactShard(old, roomFor(countBits(old.alive.words)));
    this.#replace(number, data);
    this.#churn.reset(number);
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

  /** A listing that moved between the storing of two shards is in both, until that change is replayed. */
  #change(id: string, churn: number, change: (shard: Shard, slot: number) => void): void {
    const packed = packId(id);
    for (const number of SHARD_NUMBERS) {
      const slot = this.#shard(number).slotOf(packed);
      if (slot === undefined) continue;
      change(this.#shard(number), slot);
      this.#churn.add(number, churn);
    }
  }

  #replace(number: number, data: ShardData): void {
    this.shards[number] = new Shard(data);
    this.changes.forget();
  }
}
