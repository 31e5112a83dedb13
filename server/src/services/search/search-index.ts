import { countBits } from '../../utils/bits.ts';
import { BuildingNumbers } from './building-numbers.ts';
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

/** Numbers what a shard uses of the index's places or buildings from 1, and says which those are. Zero stays none. */
function numberedAnew(numbers: Uint32Array): { own: Uint32Array; used: number[] } {
  const used = [...new Set([0, ...new Set(numbers)])];
  const renumbered = new Map(used.map((number, index) => [number, index]));
  return { own: numbers.map((number) => renumbered.get(number) ?? 0), used: used.slice(1) };
}

function numberAsInIndex(own: Uint32Array, used: number[]): void {
  const numbers = [0].concat(used);
  for (let at = 0; at < own.length; at++) own[at] = numbers[own[at] ?? 0] ?? 0;
}

/** All the published listings, in memory. */
export class SearchIndex {
  readonly shards = SHARD_NUMBERS.map(() => emptyShard(32));
  readonly gazetteer = new Gazetteer();
  readonly buildings = new BuildingNumbers();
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
    const slot = shard.add(entry, places, this.buildings.numberOf(entry.buildingId));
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
    const [places, buildings] = [numberedAnew(data.places), numberedAnew(data.buildings)];
    const labels = this.gazetteer.labelsOf(places.used);
    const buildingIds = buildings.used.map((building) => this.buildings.idOf(building));
    return { ...data, places: places.own, labels, buildings: buildings.own, buildingIds };
  }

  /** Takes in a shard where there was none. */
  import(number: number, { labels, buildingIds, ...data }: PortableShard): void {
    const buildings = buildingIds.map((id) => this.buildings.numberOf(id));
    numberAsInIndex(data.places, this.gazetteer.numbersOf(labels));
    numberAsInIndex(data.buildings, buildings);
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
