import { addBit, emptyBits, forEachBit, hasBit, unite, type Bits } from '../../../utils/bits.ts';
import { RUN_BLOCKS, runOf } from './positions.ts';

/** Some slots of a shard, with the runs that have any, so that a scan can pass over the others unread. */
export class SlotSet {
  readonly words: Bits;
  readonly runs: Bits;

  constructor(words: Bits) {
    this.words = words;
    this.runs = emptyBits(words.length / RUN_BLOCKS);
    for (let block = 0; block < words.length; block++) {
      if (words[block] === 0) continue;
      addBit(this.runs, runOf(block));
      block |= RUN_BLOCKS - 1;
    }
  }

  add(slot: number): void {
    addBit(this.words, slot);
    addBit(this.runs, runOf(slot >>> 5));
  }

  addAll(other: SlotSet): void {
    unite(this.words, other.words);
    unite(this.runs, other.runs);
  }

  /** Adds the slots that are in both sets. */
  addShared(one: SlotSet, other: SlotSet): void {
    forEachBit(one.runs, (run) => {
      if (!hasBit(other.runs, run)) return;
      addBit(this.runs, run);
      const end = Math.min((run + 1) * RUN_BLOCKS, this.words.length);
      for (let block = run * RUN_BLOCKS; block < end; block++)
        this.words[block] = (this.words[block] ?? 0) | ((one.words[block] ?? 0) & (other.words[block] ?? 0));
    });
  }

  isEmpty(): boolean {
    return this.runs.every((word) => word === 0);
  }

  clear(): this {
    if (this.isEmpty()) return this;
    this.words.fill(0);
    this.runs.fill(0);
    return this;
  }
}
