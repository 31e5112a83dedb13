// An index numbers places and buildings for all its shards. A stored shard numbers only its own, from 1. Zero is none.
import { forEachBit, type Bits } from '../../../utils/bits.ts';

/** Numbers a column anew for its live slots, and gives the index's number for each new one. */
export function toOwnNumbers(column: Uint32Array, alive: Bits, highest: number): number[] {
  const width = column.length / (alive.length * 32);
  const own = new Uint32Array(highest + 1);
  const used: number[] = [];
  forEachBit(alive, (slot) => {
    for (let at = slot * width; at < (slot + 1) * width; at++) {
      const number = column[at] ?? 0;
      if (number > 0) column[at] = own[number] ||= used.push(number);
    }
  });
  return used;
}

export function toIndexNumbers(column: Uint32Array, used: readonly number[]): void {
  const numbers = [0].concat(used);
  for (let at = 0; at < column.length; at++) column[at] = numbers[column[at] ?? 0] ?? 0;
}
