import { hasBit } from '../../../utils/bits.ts';
import type { Criteria } from '../conditions.ts';
import type { RankedField } from '../fields.ts';
import type { Slots } from '../shards/ranking.ts';
import * as selection from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { listedSlots, listSelected } from '../shards/slot-list.ts';
import type { Collector, TopK } from './top-k.ts';
import { isMatch, refine } from './select.ts';

/** A walk through the ranking pays when more than this share of a shard is selected, and less than this share can enter the top k. */
const WALKING_SHARE = 1 / 64;

const { words } = selection.arrays;
const slots = listedSlots;

function nextWithBit(ranked: Slots, from: number, stop: number, step: number): number {
  let rank = from;
  while (rank !== stop && !hasBit(words, ranked[rank] ?? 0)) rank += step;
  return rank;
}

export class NumberCollector implements Collector {
  readonly #top: TopK;
  readonly #criteria: Criteria;
  readonly #field: RankedField;
  readonly #sign: 1 | -1;

  constructor(top: TopK, criteria: Criteria, field: RankedField, sign: 1 | -1) {
    this.#top = top;
    this.#criteria = criteria;
    this.#field = field;
    this.#sign = sign;
  }

  bestFirst(shards: readonly Shard[]): readonly Shard[] {
    // Sales come last and cost the most. For the other numbers, any order does.
    return this.#sign > 0 ? shards : shards.toReversed();
  }

  enter(shard: Shard): void {
    const column = shard.columns[this.#field];
    const { lowestKey, highestKey, isFull } = this.#top;
    const asked = this.#criteria.ranges.find(({ field }) => field === this.#field);
    const from = Math.max(this.#sign > 0 ? lowestKey : -highestKey, asked?.from ?? -Infinity);
    const to = Math.min(this.#sign > 0 ? highestKey : -lowestKey, asked?.to ?? Infinity);
    if (from > to) return;

    if (selection.estimate() > shard.size * WALKING_SHARE) {
      const start = column.firstRankFrom(from);
      const end = column.firstRankAbove(to);
      if (!isFull || end - start < shard.size * WALKING_SHARE) {
        this.#walk(shard, start, end);
        return;
      }
    }
    column.narrowRoughly(from, to);
    column.refine(from, to);
    if (isFull) refine(shard, this.#criteria);
    this.#offerAll(shard);
  }

  /** Goes through the ranks from their better end, until a selected slot is too far back for the top k. */
  #walk(shard: Shard, start: number, end: number): void {
    const column = shard.columns[this.#field];
    const ranked = column.ranking.slots;
    const top = this.#top;
    const sign = this.#sign;
    const stop = sign > 0 ? end : start - 1;
    for (let rank = sign > 0 ? start : end - 1; (rank = nextWithBit(ranked, rank, stop, sign)) !== stop; rank += sign) {
      const slot = ranked[rank] ?? 0;
      if (!selection.isInRuns(slot)) continue;
      const key = column.at(slot) * sign;
      if (key > top.highestKey) return;
      if (top.admits(key, shard, slot) && isMatch(shard, slot, this.#criteria)) top.add(key, shard, slot);
    }
  }

  #offerAll(shard: Shard): void {
    const column = shard.columns[this.#field];
    const top = this.#top;
    for (let at = 0, count = listSelected(); at < count; at++) {
      const slot = slots[at] ?? 0;
      const key = column.at(slot) * this.#sign;
      if (top.admits(key, shard, slot)) top.add(key, shard, slot);
    }
  }
}
