import { compareIds, packId } from '../shards/id-column.ts';
import type { Selection } from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';

/** A place in an order: lower keys come first, and among equal keys lower ids. */
export interface Position {
  key: number;
  id: string;
}

export interface Leader {
  key: number;
  shard: Shard;
  slot: number;
}

/** How a shard's listings compete to lead, in one order. */
export interface Contest {
  /** Drops slots that cannot lead. Until there are enough leaders, the selection must hold only matches. */
  keepContenders(shard: Shard, selection: Selection): void;
  offer(shard: Shard, matches: Selection): void;
}

/** The first few of the listings offered that come after a position. */
export class Leaders {
  /** Keys outside these two need not be offered. */
  readonly lowestKey: number;
  highestKey = Infinity;
  readonly #afterId: Uint32Array | undefined;
  readonly wanted: number;
  readonly found: Leader[] = [];

  constructor(wanted: number, after: Position | undefined) {
    this.wanted = wanted;
    this.lowestKey = after?.key ?? -Infinity;
    this.#afterId = after && packId(after.id);
  }

  get isFull(): boolean {
    return this.found.length === this.wanted;
  }

  offer(key: number, shard: Shard, slot: number): void {
    const ids = shard.ids.words;
    if (key < this.lowestKey) return;
    if (key === this.lowestKey && this.#afterId && compareIds(ids, slot, this.#afterId, 0) <= 0) return;

    const leaders = this.found;
    let place = leaders.length;
    for (; place > 0; place--) {
      const ahead = leaders[place - 1] as Leader;
      if ((ahead.key - key || compareIds(ahead.shard.ids.words, ahead.slot, ids, slot)) < 0) break;
    }
    if (place === this.wanted) return;
    if (this.isFull) leaders.pop();
    const leader = { key, shard, slot };
    for (let at = leaders.push(leader) - 1; at > place; at--) leaders[at] = leaders[at - 1] as Leader;
    leaders[place] = leader;
    if (this.isFull) this.highestKey = (leaders.at(-1) as Leader).key;
  }
}
