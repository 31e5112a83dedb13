import { NUMBERS, type RankedField } from '../fields.ts';

export interface NumbersData {
  readonly codes: Int16Array | Int32Array | Float64Array;
  readonly odd: Map<number, number>;
}

/** The lowest codes of the narrowest array, so that basements and the like need no entry in `odd`. */
const UNSTATED = -32_767;
const ODD = -32_768;

/** One number for each slot, exactly: as a scaled integer where it fits, and in `odd` where it does not. */
export class Numbers implements NumbersData {
  readonly codes: NumbersData['codes'];
  readonly odd: Map<number, number>;
  readonly #scale: number;

  constructor(field: RankedField, { codes, odd }: NumbersData) {
    this.codes = codes;
    this.odd = odd;
    this.#scale = NUMBERS[field].scale;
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
