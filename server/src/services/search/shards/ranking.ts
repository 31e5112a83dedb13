import { addBit, removeBit, type Bits } from '../../../utils/bits.ts';
import type { Numbers } from './numbers.ts';
import { arrays } from './selection.ts';

const { words } = arrays;

export type Slots = Uint16Array | Uint32Array;

export function slotArrayOf(capacity: number): Uint16ArrayConstructor | Uint32ArrayConstructor {
  return capacity <= 2 ** 16 ? Uint16Array : Uint32Array;
}

/** The slots that state a number, from the least value to the greatest. A slot's place here is its rank. */
export class Ranking {
  /** Has room past `length`. */
  readonly slots: Slots;
  readonly #values: Numbers;
  length: number;

  constructor(values: Numbers, slots: Slots, length: number) {
    this.#values = values;
    this.slots = slots;
    this.length = length;
  }

  valueAt(rank: number): number {
    return this.#values.at(this.slots[rank] ?? 0);
  }

  /** The first rank from `start` whose value is above this one, or `end`. */
  firstAbove(value: number, start: number, end: number): number {
    let low = start;
    for (let high = end; low < high;) {
      const middle = (low + high) >>> 1;
      if (this.valueAt(middle) > value) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  /** Adds the slots from one rank up to another. */
  mark(bits: Bits, start: number, end: number): Bits {
    const { slots } = this;
    for (let rank = start; rank < end; rank++) addBit(bits, slots[rank] ?? 0);
    return bits;
  }

  /** Takes the slots from one rank up to another out of the selection. */
  deselect(start: number, end: number): void {
    const { slots } = this;
    for (let rank = start; rank < end; rank++) removeBit(words, slots[rank] ?? 0);
  }

  insert(rank: number, slot: number): void {
    this.slots.copyWithin(rank + 1, rank, this.length++);
    this.slots[rank] = slot;
  }

  remove(rank: number): void {
    this.slots.copyWithin(rank, rank + 1, this.length--);
  }
}
