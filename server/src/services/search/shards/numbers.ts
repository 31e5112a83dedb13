import type { RankedField } from '../entry.ts';

type Codes = Int16Array | Int32Array | Float64Array;
type CodeArray = Int16ArrayConstructor | Int32ArrayConstructor | Float64ArrayConstructor;

/** The narrowest array that nearly all of a field's values fit, and how many parts of a unit they are whole in. */
const CODINGS: Record<RankedField, [CodeArray, scale: number]> = {
  areaM2: [Int32Array, 100],
  price: [Int32Array, 1],
  pricePerM2: [Int32Array, 1],
  allInPrice: [Int32Array, 1],
  popularity: [Int16Array, 1],
  powerKw: [Int16Array, 10],
  ceilingM: [Int16Array, 100],
  yieldPct: [Int16Array, 10],
  metroMinutes: [Int16Array, 1],
  publishedAt: [Float64Array, 1],
};

const UNSTATED = -1;
const ODD = -2;

export function codeArrayOf(field: RankedField): CodeArray {
  return CODINGS[field][0];
}

/** One number for each slot, exactly: as a scaled integer where it fits, and in `odd` where it does not. */
export class Numbers {
  readonly codes: Codes;
  readonly odd: Map<number, number>;
  readonly #scale: number;

  constructor(field: RankedField, codes: Codes, odd = new Map<number, number>()) {
    this.codes = codes;
    this.odd = odd;
    this.#scale = CODINGS[field][1];
  }

  /** `NaN` where not stated. */
  at(slot: number): number {
    const code = this.codes[slot] ?? 0;
    if (code > UNSTATED) return code / this.#scale;
    return code === UNSTATED ? NaN : (this.odd.get(slot) ?? NaN);
  }

  set(slot: number, value: number): void {
    this.codes[slot] = this.#scale === 1 ? value : Math.round(value * this.#scale);
    if (this.at(slot) === value) return;
    this.codes[slot] = Number.isNaN(value) ? UNSTATED : ODD;
    if (!Number.isNaN(value)) this.odd.set(slot, value);
  }
}
