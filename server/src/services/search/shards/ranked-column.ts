import { addBit, emptyBits, hasBit, lowestBit, removeBit, type Bits } from '../../../utils/bits.ts';
import { intervalOf, justBelow } from '../../../utils/sorted.ts';
import type { Numbers } from './numbers.ts';
import type { Ranking } from './ranking.ts';
import type { Selection } from './selection.ts';

/** A bin holds this share of the slots, so a number that few listings state has few bins. */
const BIN_SHARE = 1 / 16;

/** Reading a block's values costs about as much as passing this many ranks. */
const RANKS_PER_BLOCK = 32;

/** A scan never awaits, so all columns can use one. */
let flipped = emptyBits(0);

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

  constructor(values: Numbers, ranking: Ranking) {
    const bins = Math.ceil((ranking.length + 1) / Math.max(32, values.codes.length * BIN_SHARE));
    this.values = values;
    this.ranking = ranking;
    this.#starts = Int32Array.from({ length: bins + 1 }, (_, bin) => (bin * ranking.length) / bins);
    this.edges = Float64Array.from({ length: bins }, (_, bin) => (bin ? ranking.valueAt(this.#start(bin)) : -Infinity));
    this.#atLeast = [emptyBits(values.codes.length)];
    for (let bin = bins - 1; bin >= 0; bin--)
      this.#atLeast.unshift(ranking.flip(this.atLeast(0).slice(), this.#start(bin), this.#start(bin + 1)));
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
    this.ranking.insert(this.#firstAbove(value, own), slot);
    for (let bin = 0; bin <= own; bin++) addBit(this.atLeast(bin), slot);
    this.#shiftStarts(own, 1);
  }

  /** Drops the bins that lie wholly outside the range, which is inclusive. */
  narrowRoughly(selection: Selection, from: number, to: number): void {
    selection.keepBetween(this.atLeast(this.binOf(justBelow(from))), this.atLeast(this.binOf(to) + 1));
  }

  narrow(selection: Selection, from: number, to: number): void {
    if (from > to) return void (selection.length = 0);
    const isFew = selection.length * RANKS_PER_BLOCK < this.ranking.length / this.edges.length;
    if (isFew) this.#narrowByValues(selection, from, to);
    else this.#narrowByRanks(selection, from, to);
  }

  #narrowByValues(selection: Selection, from: number, to: number): void {
    this.narrowRoughly(selection, from, to);
    const { values } = this;
    const { blocks, words, length } = selection;
    const surelyReach = this.atLeast(from === -Infinity ? 0 : this.binOf(justBelow(from)) + 1);
    const mayExceed = this.atLeast(to === Infinity ? this.edges.length : this.binOf(to));
    for (let at = 0; at < length; at++) {
      const block = blocks[at] ?? 0;
      let word = words[at] ?? 0;
      let doubt = word & (~(surelyReach[block] ?? 0) | (mayExceed[block] ?? 0));
      for (; doubt !== 0; doubt &= doubt - 1) {
        const bit = lowestBit(doubt);
        const value = values.at(block * 32 + bit);
        // Without a branch, which would go either way as often.
        word ^= (+(value < from) | +(value > to)) << bit;
      }
      words[at] = word;
    }
  }

  /** Takes the bins between the borders nearest to the bounds, and flips the slots that lie between border and bound. */
  #narrowByRanks(selection: Selection, from: number, to: number): void {
    if (flipped.length < this.atLeast(0).length) flipped = emptyBits(this.values.codes.length);
    flipped.fill(0);
    const low = from === -Infinity ? 0 : this.#flipToBorder(justBelow(from));
    const high = to === Infinity ? this.edges.length : this.#flipToBorder(to);
    selection.keepOdd(this.atLeast(low), this.atLeast(high), flipped);
  }

  /** Gives the bin whose start is nearest to the first rank above the value. */
  #flipToBorder(value: number): number {
    const bin = this.binOf(value);
    const rank = this.#firstAbove(value, bin);
    const border = rank - this.#start(bin) < this.#start(bin + 1) - rank ? bin : bin + 1;
    this.ranking.flip(flipped, Math.min(rank, this.#start(border)), Math.max(rank, this.#start(border)));
    return border;
  }

  #start(bin: number): number {
    return this.#starts[bin] ?? 0;
  }

  #firstAbove(value: number, bin: number): number {
    return this.ranking.firstAbove(value, this.#start(bin), this.#start(bin + 1));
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
