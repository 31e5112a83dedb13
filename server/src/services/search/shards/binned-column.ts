import { addBit, emptyBits, lowestBit, removeBit, unite, type Bits } from '../../../utils/bits.ts';
import { intervalOf } from '../../../utils/sorted.ts';

const BINS = 32;
const SAMPLES_PER_BIN = 32;

/** Edges that part the stated values into bins of about a thirty-second of the rows. */
function edgesOf(values: Float64Array, size: number): Float64Array {
  const step = Math.ceil(size / (BINS * SAMPLES_PER_BIN));
  const sample = Float64Array.from({ length: size && size / step }, (_, index) => values[index * step] ?? NaN).sort();
  const edges = sample.filter((value, index) => index % SAMPLES_PER_BIN === 0 && !Number.isNaN(value));
  return Float64Array.from(new Set([-Infinity, ...edges]));
}

/** One number of every listing, with a bitmap per bin, so that a range reads only the values in its two end bins. */
export class BinnedColumn {
  readonly values: Float64Array;
  readonly edges: Float64Array;
  readonly #atLeast: Bits[];
  readonly #none: Bits;

  constructor(values: Float64Array, size: number) {
    this.values = values;
    this.edges = edgesOf(values, size);
    this.#none = emptyBits(values.length);
    this.#atLeast = Array.from(this.edges, () => emptyBits(values.length));
    for (let slot = 0; slot < size; slot++) {
      const value = values[slot] ?? NaN;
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
    return this.values[slot] ?? NaN;
  }

  set(slot: number, value: number): void {
    this.values[slot] = value;
    this.#atLeast.forEach((bits, bin) => (value >= (this.edges[bin] ?? 0) ? addBit : removeBit)(bits, slot));
  }

  /** Keeps the slots whose value lies from `from` to `to`, inclusive. */
  narrow(bits: Bits, from: number, to: number): void {
    const { values } = this;
    const [low, high] = [this.binOf(from), this.binOf(to)];
    const [mayReach, beyond] = [this.atLeast(low), this.atLeast(high + 1)];
    const surelyReach = from === this.edges[low] ? mayReach : this.atLeast(low + 1);
    const mayExceed = to === Infinity ? beyond : this.atLeast(high);

    for (let at = 0; at < bits.length; at++) {
      let word = bits[at] ?? 0;
      if (word === 0) continue;
      word &= (mayReach[at] ?? 0) & ~(beyond[at] ?? 0);
      for (let doubt = word & (~(surelyReach[at] ?? 0) | (mayExceed[at] ?? 0)); doubt !== 0; doubt &= doubt - 1) {
        const bit = lowestBit(doubt);
        const value = values[at * 32 + bit] ?? 0;
        // Without a branch, which would go either way as often.
        word ^= (Number(value < from) | Number(value > to)) << bit;
      }
      bits[at] = word;
    }
  }

  /** Drops only the bins that lie wholly outside the range. */
  narrowRoughly(bits: Bits, from: number, to: number): void {
    const [mayReach, beyond] = [this.atLeast(this.binOf(from)), this.atLeast(this.binOf(to) + 1)];
    for (let at = 0; at < bits.length; at++) bits[at] = (bits[at] ?? 0) & (mayReach[at] ?? 0) & ~(beyond[at] ?? 0);
  }
}
