import type { NumberField } from '../entry.ts';

/** How many parts of a unit nearly all of a field's values are whole in. The fields that are not here need all 64 bits. */
const SCALES: Partial<Record<NumberField, number>> = {
  areaM2: 100,
  price: 1,
  pricePerM2: 1,
  allInPrice: 1,
  popularity: 1,
  powerKw: 100,
  ceilingM: 100,
  yieldPct: 10,
  metroMinutes: 1,
};

const UNSTATED = -(2 ** 30) + 1;
const ODD = UNSTATED - 1;

export function codeArrayOf(field: NumberField): Int32ArrayConstructor | Float64ArrayConstructor {
  return SCALES[field] ? Int32Array : Float64Array;
}

/** One number for each slot, exactly: in half the memory where it fits a scaled integer, and in `odd` where it does not. */
export class Numbers {
  readonly codes: Int32Array | Float64Array;
  readonly odd: Map<number, number>;
  readonly #scale: number;

  constructor(field: NumberField, codes: Int32Array | Float64Array, odd = new Map<number, number>()) {
    this.codes = codes;
    this.odd = odd;
    this.#scale = SCALES[field] ?? 1;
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
