import { addBit, emptyBits, hasBit, removeBit, type Bits } from '../../../utils/bits.ts';
import { intervalOf, justBelow } from '../../../utils/sorted.ts';
import type { Numbers } from './numbers.ts';
import type { Ranking } from './ranking.ts';
import * as selection from './selection.ts';
import { dropIf, listedSlots, listSlots } from './slot-list.ts';

const { words, blocks } = selection.arrays;
const slots = listedSlots;

/** Refining by values costs as much for each selected slot as dropping this many ranks of an end bin. */
const RANKS_PER_SLOT = 10;

/** One number of every listing. Its ranking is cut into equal bins, with a bitmap each, so a range examines only its end bins. */
export class RankedColumn {
  readonly values: Numbers;
  readonly ranking: Ranking;
  /** A bin's values lie from its edge to the next, both included. */
  readonly edges: Float64Array;
  /** Each bin's first rank, and the ranking's length. */
  readonly #starts: Int32Array;
  /** The slots in each bin or a higher one, and an empty set. */
  readonly #atLeast: Bits[];

  /** A bin holds `binShare` of the slots, so a number that few listings state has few bins. */
  constructor(values: Numbers, ranking: Ranking, binShare: number) {
    const bins = Math.ceil((ranking.length + 1) / Math.max(32, values.codes.length * binShare));
    this.values = values;
    this.ranking = ranking;
    this.#starts = Int32Array.from({ length: bins + 1 }, (_, bin) => (bin * ranking.length) / bins);
    this.edges = Float64Array.from({ length: bins }, (_, bin) => (bin ? ranking.valueAt(this.#start(bin)) : -Infinity));
    this.#atLeast = [emptyBits(values.codes.length)];
    for (let bin = bins - 1; bin >= 0; bin--)
      this.#atLeast.unshift(ranking.mark(this.atLeast(0).slice(), this.#start(bin), this.#start(bin + 1)));
  }

  atLeast(bin: number): Bits {
    return this.#atLeast[bin] as Bits;
  }

  /** The highest bin that can hold the value. */
  binOf(value: number): number {
    return intervalOf(this.edges, value);
  }

  at(slot: number): number {
    return this.values.at(slot);
  }

  set(slot: number, value: number): void {
    if (hasBit(this.atLeast(0), slot)) this.#unrank(slot);
    this.values.set(slot, value);
    if (Number.isNaN(value)) return;
    const own = this.binOf(value);
    this.ranking.insert(this.firstRankAbove(value), slot);
    for (let bin = 0; bin <= own; bin++) addBit(this.atLeast(bin), slot);
    this.#shiftStarts(own, 1);
  }

  /** Drops the bins that lie wholly outside the range, which is inclusive. Spared slots stay although they are above it. */
  narrowRoughly(from: number, to: number, spared?: Bits): void {
    const reaching = this.atLeast(this.binOf(justBelow(from)));
    const beyond = this.atLeast(this.binOf(to) + 1);
    if (spared) selection.keepBetweenSparing(reaching, beyond, spared);
    else selection.keepBetween(reaching, beyond);
  }

  /** Drops what `narrowRoughly` left of the end bins wrongly. */
  refine(from: number, to: number): void {
    const isFew = selection.estimate() * RANKS_PER_SLOT < this.ranking.length / this.edges.length;
    if (isFew) this.#refineByValues(from, to);
    else this.#refineByRanks(from, to);
  }

  firstRankFrom(value: number): number {
    return value === -Infinity ? 0 : this.firstRankAbove(justBelow(value));
  }

  firstRankAbove(value: number): number {
    if (value === Infinity) return this.ranking.length;
    const bin = this.binOf(value);
    return this.ranking.firstAbove(value, this.#start(bin), this.#start(bin + 1));
  }

  #refineByRanks(from: number, to: number): void {
    const { ranking } = this;
    if (from > -Infinity) ranking.deselect(this.#start(this.binOf(justBelow(from))), this.firstRankFrom(from));
    if (to < Infinity) ranking.deselect(this.firstRankAbove(to), this.#start(this.binOf(to) + 1));
  }

  #refineByValues(from: number, to: number): void {
    const { values } = this;
    const surelyReach = this.atLeast(from === -Infinity ? 0 : this.binOf(justBelow(from)) + 1);
    const mayExceed = this.atLeast(to === Infinity ? this.edges.length : this.binOf(to));
    let doubtful = 0;
    for (let at = 0, listed = selection.listBlocks(); at < listed; at++) {
      const block = blocks[at] ?? 0;
      doubtful = listSlots(
        block,
        (words[block] ?? 0) & (~(surelyReach[block] ?? 0) | (mayExceed[block] ?? 0)),
        doubtful,
      );
    }
    for (let at = 0; at < doubtful; at++) {
      const slot = slots[at] ?? 0;
      const value = values.at(slot);
      dropIf(slot, +(value < from) | +(value > to));
    }
  }

  #start(bin: number): number {
    return this.#starts[bin] ?? 0;
  }

  #unrank(slot: number): void {
    const own = this.#atLeast.findLastIndex((bits) => hasBit(bits, slot));
    this.ranking.remove(this.ranking.slots.indexOf(slot, this.#start(own)));
    for (let bin = 0; bin <= own; bin++) removeBit(this.atLeast(bin), slot);
    this.#shiftStarts(own, -1);
  }

  #shiftStarts(afterBin: number, by: number): void {
    for (let bin = afterBin + 1; bin < this.#starts.length; bin++) this.#starts[bin] = this.#start(bin) + by;
  }
}
