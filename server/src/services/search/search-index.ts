import { countBits } from '../../utils/bits.ts';
import { giveWay } from '../../utils/give-way.ts';
import { BuildingNumbers } from './building-numbers.ts';
import type { Entry } from './entry.ts';
import { NUMBERS } from './fields.ts';
import { Gazetteer, labelOf } from './gazetteer.ts';
import { RecentChanges, type SlotChange } from './recent-changes.ts';
import { compactApart } from './shards/compact-apart.ts';
import { groupsOf } from './shards/groups.ts';
import { packId } from './shards/id-column.ts';
import { toIndexNumbers, toOwnNumbers } from './shards/own-numbers.ts';
import { copyOf, emptyShard, enlarged } from './shards/resizing.ts';
import { shardFromBytes, type ShardBytes } from './shards/shard-bytes.ts';
import { Shard, type ShardData } from './shards/shard.ts';
import { SHARD_NUMBERS, shardNumberOf } from './partitions.ts';
import { roomFor, Churn } from './churn.ts';

/** A change of popularity leaves nothing behind and is quick to replay. */
const POPULARITY_CHURN = 1 / 16;

const EDITS_AT_ONCE = 32;

/** Gives the shard that it was given, or a larger one in its place. */
type Edit = (shard: Shard) => Shard;
type Store = (bytes: ShardBytes) => Promise<void>;

const withRoom: Edit = (shard) => (shard.size < shard.capacity ? shard : enlarged(shard));

/** All the published listings, in memory. */
export class SearchIndex {
  readonly shards = SHARD_NUMBERS.map(() => emptyShard(32));
  readonly gazetteer = new Gazetteer();
  readonly buildings = new BuildingNumbers();
  readonly changes = new RecentChanges();
  readonly #churn = new Churn();
  /** For each shard that is being compacted, the edits that its copy has not had. */
  readonly #missed = new Map<number, Edit[]>();

  put(entry: Entry): void {
    this.remove(entry.id);
    const number = shardNumberOf(entry);
    if (number === undefined) return;
    const places = entry.places.map((place) => this.gazetteer.numberOf(labelOf(place)));
    const building = this.buildings.numberOf(entry.buildingId);
    const shard = this.#edit(number, 1, (old) => {
      const roomy = withRoom(old);
      roomy.add(entry, places, building);
      return roomy;
    });
    const slot = shard.size - 1;
    this.gazetteer.count(shard, slot, 1);
    this.changes.add({ shard, slot });
  }

  remove(id: string): void {
    for (const { shard, slot } of this.#change(id, 1 / 2, (shard, slot) => shard.remove(slot))) {
      this.gazetteer.count(shard, slot, -1);
      this.changes.add({ shard, slot });
    }
  }

  setPopularity(id: string, popularity: number): void {
    const changed = this.#change(id, POPULARITY_CHURN, ({ columns }, slot) => columns.popularity.set(slot, popularity));
    if (changed.length > 0) this.changes.add();
  }

  makeRoom(number: number, listings: number): void {
    this.#replace(number, enlarged(this.#shard(number), roomFor(0) + listings));
  }

  needsCompaction(number: number): boolean {
    const sizes = this.shards.map(({ size }) => size);
    return !this.#missed.has(number) && this.#churn.needsCompaction(number, sizes);
  }

  /**
   * Compacts a copy of the shard as it stands at this call, and lends its bytes to `store`. The shard goes on taking
   * searches and edits, until the copy has had the same edits and takes its place.
   */
  async compact(number: number, store?: Store): Promise<void> {
    const missed: Edit[] = [];
    this.#missed.set(number, missed);
    this.#churn.reset(number);
    try {
      let shard = await Shard.unhurried(await this.#compactedCopy(this.#shard(number), store));
      // A turn takes as many more edits as came since the last, so no flood of them can put off the end.
      for (let backlog = missed.length; backlog > 0;) {
        await giveWay();
        backlog = Math.max(0, backlog - EDITS_AT_ONCE);
        for (const edit of missed.splice(0, missed.length - backlog)) shard = edit(shard);
      }
      this.#replace(number, shard);
    } finally {
      this.#missed.delete(number);
    }
  }

  /** Takes in a shard where there was none. */
  import(number: number, bytes: ShardBytes): void {
    const { labels, buildingIds, ...data } = shardFromBytes(bytes, NUMBERS);
    const buildings = buildingIds.map((id) => this.buildings.numberOf(id));
    toIndexNumbers(data.places, this.gazetteer.numbersOf(labels));
    toIndexNumbers(data.buildings, buildings);
    const shard = new Shard(data);
    for (let slot = 0; slot < shard.size; slot++) this.gazetteer.count(shard, slot, 1);
    this.shards[number] = shard;
  }

  /** Each step takes milliseconds in a large shard, so requests are served between them. */
  async #compactedCopy(old: Shard, store?: Store): Promise<ShardData> {
    const [shard, groups] = [copyOf(old), groupsOf(old)];
    await giveWay();
    const places = toOwnNumbers(shard.places, shard.alive, this.gazetteer.size);
    const buildings = toOwnNumbers(shard.buildings, shard.alive, old.units.highestBuilding);
    await giveWay();
    const labels = this.gazetteer.labelsOf(places);
    const buildingIds = buildings.map((building) => this.buildings.idOf(building));
    await giveWay();
    const bytes = await compactApart({ shard, groups, room: roomFor(countBits(shard.alive)) }, { labels, buildingIds });
    await store?.(bytes);
    const data = shardFromBytes(bytes, NUMBERS);
    toIndexNumbers(data.places, places);
    toIndexNumbers(data.buildings, buildings);
    await giveWay();
    return data;
  }

  #shard(number: number): Shard {
    return this.shards[number] as Shard;
  }

  #edit(number: number, churn: number, edit: Edit): Shard {
    const shard = edit(this.#shard(number));
    if (shard !== this.#shard(number)) this.#replace(number, shard);
    this.#missed.get(number)?.push(edit);
    this.#churn.add(number, churn);
    return shard;
  }

  /** A listing that moved between the storing of two shards is in both, until that change is replayed. */
  #change(id: string, churn: number, change: (shard: Shard, slot: number) => void): SlotChange[] {
    const packed = packId(id);
    const edit: Edit = (shard) => {
      const slot = shard.slotOf(packed);
      if (slot !== undefined) change(shard, slot);
      return shard;
    };
    const changed: SlotChange[] = [];
    for (const number of SHARD_NUMBERS) {
      const slot = this.#shard(number).slotOf(packed);
      if (slot !== undefined) changed.push({ shard: this.#edit(number, churn, edit), slot });
    }
    return changed;
  }

  #replace(number: number, shard: Shard): void {
    this.shards[number] = shard;
    this.changes.forget();
  }
}
