import { hasBit } from '../../../utils/bits.ts';
import type { Criteria, NumberRange } from '../conditions.ts';
import type { RankedField } from '../fields.ts';
import type { Slots } from '../shards/ranking.ts';
import * as selection from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { listedSlots, listSelected } from '../shards/slot-list.ts';
import type { Collector, TopK } from './top-k.ts';
import { divisibleUnder } from './parts.ts';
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
  /** The filter's own range of the number, if it has one. */
  readonly #asked: NumberRange | undefined;

  constructor(top: TopK, criteria: Criteria, field: RankedField, sign: 1 | -1) {
    this.#top = top;
    this.#criteria = criteria;
    this.#field = field;
    this.#sign = sign;
    this.#asked = [...criteria.ranges, ...criteria.partRanges].find((range) => range.field === field);
  }

  bestFirst(shards: readonly Shard[]): readonly Shard[] {
    // Sales come last and cost the most. For the other numbers, any order does.
    return this.#sign > 0 ? shards : shards.toReversed();
  }

  enter(shard: Shard): void {
    const column = shard.columns[this.#field];
    const asked = this.#asked;
    if (asked && this.#criteria.partRanges.includes(asked)) this.#offerOversized(shard, asked);
    const { lowestKey, highestKey, isFull } = this.#top;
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

  /** A listing that matches by a part is sorted by its whole, which may lie above the range. */
  #offerOversized(shard: Shard, asked: NumberRange): void {
    const top = this.#top;
    const divisible = divisibleUnder(shard, [asked]);
    if (!divisible || (this.#sign > 0 ? top.highestKey : -top.lowestKey) <= asked.to) return;
    const column = shard.columns[this.#field];
    for (let at = 0, count = selection.listAmong(divisible, slots); at < count; at++) {
      const slot = slots[at] ?? 0;
      const whole = column.at(slot);
      const key = whole * this.#sign;
      if (whole > asked.to && top.admits(key, shard, slot) && isMatch(shard, slot, this.#criteria))
        top.add(key, shard, slot);
    }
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
