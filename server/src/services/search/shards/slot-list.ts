// Slots that need a look each. Once listed, they are read in a loop without branches, which waits for many at once.
import { lowestBit } from '../../../utils/bits.ts';
import { MAX_BLOCKS } from './positions.ts';
import * as selection from './selection.ts';

const { words, blocks } = selection.arrays;
const slots = new Int32Array(MAX_BLOCKS * 32);

/** Take it into a constant, as the selection's arrays. */
export const listedSlots = slots;

/** Lists some of a block's slots after the first `count`, and gives the new count. */
export function listSlots(block: number, word: number, count: number): number {
  let end = count;
  for (let rest = word; rest !== 0; rest &= rest - 1) slots[end++] = (block << 5) | lowestBit(rest);
  return end;
}

/** Lists all the selected slots, and gives their number. */
export function listSelected(): number {
  let count = 0;
  for (let at = 0, listed = selection.listBlocks(); at < listed; at++) {
    const block = blocks[at] ?? 0;
    count = listSlots(block, words[block] ?? 0, count);
  }
  return count;
}

/** Takes a selected slot out if the verdict is 1. */
export function dropIf(slot: number, verdict: number): void {
  words[slot >>> 5] = (words[slot >>> 5] ?? 0) ^ (verdict << slot);
}
