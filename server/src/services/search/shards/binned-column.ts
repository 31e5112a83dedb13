import { addBit, emptyBits, lowestBit, removeBit, unite, type Bits } from '../../../utils/bits.ts';
import { intervalOf } from '../../../utils/sorted.ts';
import type { Numbers } from './numbers.ts';
import type { Selection } from './selection.ts';

const BINS = 32;
const SAMPLES_PER_BIN = 32;

/** Edges that part the stated values into bins of about a thirty-second of the rows. */
function edgesOf(values: Numbers, size: number): Float64Array {
  const step = Math.ceil(size / (BINS * SAMPLES_PER_BIN));
  const sample = Float64Array.from({ length: size && size / step }, (_, index) => values.at(index * step)).sort();
  const edges = sample.filter((value, index) => index % SAMPLES_PER_BIN === 0 && !Number.isNaN(value));
  return Float64Array.from(new Set([-Infinity, ...edges]));
}

/** One number of every listing, with a bitmap per bin, so that a range reads only the values in its two end bins. */
export class BinnedColumn {
  readonly values: Numbers;
  readonly edges: Float64Array;
  readonly #atLeast: Bits[];
  readonly #none: Bits;

  constructor(values: Numbers, size: number) {
    this.values = values;
    this.edges = edgesOf(values, size);
    this.#none = emptyBits(values.codes.length);
    this.#atLeast = Array.from(this.edges, () => emptyBits(values.codes.length));
    for (let slot = 0; slot < size; slot++) {
      const value = values.at(slot);
      if (!Number.isNaN(value)) addBit(this.atLeast(this.binOf(value)), slot);
    }
    for (let bin = this.edges.length - 2; bin >= 0; bin--) unite(this.atLeast(bin), this.atLeast(bin + 1));
  }

  /** The slots whose value is in this bin or a higher one. */
  atLeast(bin: number): Bits {
    return bin < this.#atLeast.length ? (this.#atLeast[bin] ?? this.#none) : this.#none;
  }

  binOf(value: number): number {
    return intervalOf(this.edges, value);
  }

  at(slot: number): number {
    return this.values.at(slot);
  }

  set(slot: number, value: number): void {
    this.values.set(slot, value);
    this.#atLeast.forEach((bits, bin) => (value >= (this.edges[bin] ?? 0) ? addBit : removeBit)(bits, slot));
  }

  /** Drops the bins that lie wholly outside the range, which is inclusive. */
  narrowRoughly(selection: Selection, from: number, to: number): void {
    selection.keepBetween(this.atLeast(this.binOf(from)), this.atLeast(this.binOf(to) + 1));
  }

  /** After `narrowRoughly`, drops what lies outside the range in its two end bins. */
  settle(selection: Selection, from: number, to: number): void {
    const { values } = this;
    const { blocks, words, length } = selection;
    const low = this.binOf(from);
    const surelyReach = this.atLeast(from === this.edges[low] ? low : low + 1);
    const mayExceed = to === Infinity ? this.#none : this.atLeast(this.binOf(to));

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
}
