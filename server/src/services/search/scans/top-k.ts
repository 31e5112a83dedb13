import { compareIds, packId } from '../shards/id-column.ts';
import type { Shard } from '../shards/shard.ts';

/** A place in an order: lower keys come first, and among equal keys lower ids. */
export interface Position {
  key: number;
  id: string;
}

export interface Hit {
  key: number;
  shard: Shard;
  slot: number;
}

/** Offers each shard's matches to the top k, in one sort order. */
export interface Collector {
  /** Good top hits early spare work in the later shards. */
  bestFirst(shards: readonly Shard[]): readonly Shard[];
  /** Uses up the selection, which is rough once there are enough top hits, and refined until then. */
  enter(shard: Shard): void;
}

/** Whether one hit comes before another. */
export function isAhead(one: Hit, other: Hit): boolean {
  return (one.key - other.key || compareIds(one.shard.ids.words, one.slot, other.shard.ids.words, other.slot)) < 0;
}

/** The hit that enters in place of one that was admitted, if any does. */
type StandIn = (hit: Hit) => Hit | undefined;

/** The first few of the listings offered that come after a position. */
export class TopK {
  /** Keys outside these two need not be offered. */
  readonly lowestKey: number;
  highestKey = Infinity;
  readonly #afterId: Uint32Array | undefined;
  readonly #standIn: StandIn | undefined;
  readonly wanted: number;
  readonly found: Hit[] = [];

  constructor(wanted: number, after: Position | undefined, standIn?: StandIn) {
    this.#standIn = standIn;
    this.wanted = wanted;
    this.lowestKey = after?.key ?? -Infinity;
    this.#afterId = after && packId(after.id);
  }

  get isFull(): boolean {
    return this.found.length === this.wanted;
  }

  admits(key: number, { ids: { words: ids } }: Shard, slot: number): boolean {
    if (key < this.lowestKey || key > this.highestKey) return false;
    if (key === this.lowestKey && this.#afterId && compareIds(ids, slot, this.#afterId, 0) <= 0) return false;
    return !this.isFull || !this.#isLastAhead(key, ids, slot);
  }

  /** It must be admitted. */
  add(key: number, shard: Shard, slot: number): void {
    const hit = this.#standIn ? this.#standIn({ key, shard, slot }) : { key, shard, slot };
    if (!hit) return;
    const top = this.found;
    if (this.isFull) top.pop();
    let place = top.length;
    for (; place > 0 && isAhead(hit, top[place - 1] as Hit); place--) top[place] = top[place - 1] as Hit;
    top[place] = hit;
    if (this.isFull) this.highestKey = (top.at(-1) as Hit).key;
  }

  #isLastAhead(key: number, ids: Uint32Array, slot: number): boolean {
    const hit = this.found[this.wanted - 1] as Hit;
    return (hit.key - key || compareIds(hit.shard.ids.words, hit.slot, ids, slot)) < 0;
  }
}
