// The slots of one shard that a scan has left so far. A scan never awaits, so all scans use this one selection.
// Its arrays are constants, whose addresses V8 builds into the code: loops run twice as fast as on arguments.
import { addBit, countInWord, hasBit, lowestBit, removeBit, type Bits } from '../../../utils/bits.ts';
import { MAX_BLOCKS, RUN_BLOCKS, runOf } from './positions.ts';
import type { SlotSet } from './slot-set.ts';

const MAX_RUNS = MAX_BLOCKS / RUN_BLOCKS;

/** The runs that are left. The words of the others mean nothing. */
const runs = new Int32Array(MAX_RUNS / 32);
/** The same, as pairs of a first block and an end, so that a test is a few long loops. */
const spans = new Int32Array(MAX_RUNS);
const words = new Int32Array(MAX_BLOCKS);
const blocks = new Int32Array(MAX_BLOCKS);
/** `listed` is below zero until `listBlocks` has looked through these spans. */
const state = { size: 0, runWords: 0, spanEnds: 0, listed: -1 };

/** A word of bits for each block of 32 slots, and what `listBlocks` listed. Take them into constants too. */
export const arrays = { words, blocks };

function findSpans(): void {
  const { size, runWords } = state;
  let ends = 0;
  for (let at = 0, before = 0; at <= runWords; at++) {
    const word = at < runWords ? (runs[at] ?? 0) : 0;
    for (let edges = word ^ ((word << 1) | before); edges !== 0; edges &= edges - 1)
      spans[ends++] = Math.min((at * 32 + lowestBit(edges)) * RUN_BLOCKS, size);
    before = word >>> 31;
  }
  state.spanEnds = ends;
  state.listed = -1;
}

export function start(slots: Pick<SlotSet, 'words' | 'runs'>, size = slots.words.length): void {
  runs.set(slots.runs);
  state.size = size;
  state.runWords = slots.runs.length;
  findSpans();
  if (!isEmpty()) words.set(slots.words);
}

/** Starts with one slot, alive or not, of the shard that has the set. */
export function startWithOne(slot: number, { words: { length: size }, runs: { length: runWords } }: SlotSet): void {
  const run = runOf(slot >>> 5);
  addBit(runs.fill(0, 0, runWords), run);
  addBit(words.fill(0, run * RUN_BLOCKS, (run + 1) * RUN_BLOCKS), slot);
  Object.assign(state, { size, runWords });
  findSpans();
}

/** A copy of the selection, to come back to. */
export class Saved {
  #copy = { words: new Int32Array(0), runs: new Int32Array(0) };
  #size = 0;

  save(): this {
    const { size, runWords } = state;
    if (this.#copy.words.length < size || this.#copy.runs.length < runWords)
      this.#copy = { words: new Int32Array(size), runs: new Int32Array(runWords) };
    const copy = this.#copy;
    if (!isEmpty()) copy.words.set(words.subarray(0, size));
    for (let at = 0; at < copy.runs.length; at++) copy.runs[at] = at < runWords ? (runs[at] ?? 0) : 0;
    this.#size = size;
    return this;
  }

  has(slot: number): boolean {
    return hasBit(this.#copy.runs, runOf(slot >>> 5)) && hasBit(this.#copy.words, slot);
  }

  restore(): void {
    start(this.#copy, this.#size);
  }
}

/** Copies are used again, since a new one costs more than the test that it is kept for. */
const spare: Saved[] = [];
const MAX_SPARE = 64;

/** A copy that may outlive this turn of the event loop. Give it back once it is done with. */
export function borrowCopy(): Saved {
  return (spare.pop() ?? new Saved()).save();
}

export function giveBack(copy: Saved): void {
  if (spare.length < MAX_SPARE) spare.push(copy);
}

/** Whether no run is left. A run that is left may still have no slots. */
export function isEmpty(): boolean {
  return state.spanEnds === 0;
}

export function isInRuns(slot: number): boolean {
  return hasBit(runs, runOf(slot >>> 5));
}

export function keepRuns(isKept: (run: number) => boolean): void {
  for (let at = 0; at < state.spanEnds; at += 2) {
    for (let run = runOf(spans[at] ?? 0), end = spans[at + 1] ?? 0; run * RUN_BLOCKS < end; run++)
      if (!isKept(run)) removeBit(runs, run);
  }
  findSpans();
}

/** Keeps the slots that are in a set, or in either of two. */
export function keepAny(one: SlotSet, other = one): void {
  const [bits, otherBits] = [one.words, other.words];
  for (let at = 0; at < one.runs.length; at++)
    runs[at] = (runs[at] ?? 0) & ((one.runs[at] ?? 0) | (other.runs[at] ?? 0));
  findSpans();
  for (let at = 0; at < state.spanEnds; at += 2) {
    for (let block = spans[at] ?? 0, end = spans[at + 1] ?? 0; block < end; block++)
      words[block] = (words[block] ?? 0) & ((bits[block] ?? 0) | (otherBits[block] ?? 0));
  }
}

/** Keeps the slots that are in the first and not in the second. */
export function keepBetween(bits: Bits, beyond: Bits): void {
  for (let at = 0; at < state.spanEnds; at += 2) {
    for (let block = spans[at] ?? 0, end = spans[at + 1] ?? 0; block < end; block++)
      words[block] = (words[block] ?? 0) & (bits[block] ?? 0) & ~(beyond[block] ?? 0);
  }
}

/** As `keepBetween`, but a spared slot may be in the second. */
export function keepBetweenSparing(bits: Bits, beyond: Bits, spared: Bits): void {
  for (let at = 0; at < state.spanEnds; at += 2) {
    for (let block = spans[at] ?? 0, end = spans[at + 1] ?? 0; block < end; block++)
      words[block] = (words[block] ?? 0) & (bits[block] ?? 0) & (~(beyond[block] ?? 0) | (spared[block] ?? 0));
  }
}

/** Selects again the first `count` of some slots, whose runs are still left. */
export function putBack(slots: Int32Array, count: number): void {
  for (let at = 0; at < count; at++) addBit(words, slots[at] ?? 0);
  if (count > 0) state.listed = -1;
}

/** Lists the selected slots that are in a set, and gives their number. */
export function listAmong(bits: Bits, slots: Int32Array): number {
  let count = 0;
  for (let at = 0; at < state.spanEnds; at += 2) {
    for (let block = spans[at] ?? 0, end = spans[at + 1] ?? 0; block < end; block++) {
      for (let rest = (words[block] ?? 0) & (bits[block] ?? 0); rest !== 0; rest &= rest - 1)
        slots[count++] = (block << 5) | lowestBit(rest);
    }
  }
  return count;
}

/** Without a branch, which would go either way as often. */
function listIfUsed(block: number, count: number): number {
  const word = words[block] ?? 0;
  blocks[count] = block;
  return (count + ((word | -word) >>> 31)) | 0;
}

/** Lists the blocks that have slots, for work that goes slot by slot, and gives their number. */
export function listBlocks(): number {
  const { listed } = state;
  let count = 0;
  for (let at = 0; at < listed; at++) count = listIfUsed(blocks[at] ?? 0, count);
  for (let at = 0; listed < 0 && at < state.spanEnds; at += 2) {
    for (let block = spans[at] ?? 0, end = spans[at + 1] ?? 0; block < end; block++) count = listIfUsed(block, count);
  }
  return (state.listed = count);
}

export function count(): number {
  let count = 0;
  for (let at = 0; at < state.spanEnds; at += 2) {
    for (let block = spans[at] ?? 0, end = spans[at + 1] ?? 0; block < end; block++)
      count = (count + countInWord(words[block] ?? 0)) | 0;
  }
  return count;
}

/** The count, judged by one block of each run. For choosing between two ways to the same result. */
export function estimate(): number {
  let count = 0;
  for (let at = 0; at < state.spanEnds; at += 2) {
    for (let block = (spans[at] ?? 0) + RUN_BLOCKS / 2, end = spans[at + 1] ?? 0; block < end; block += RUN_BLOCKS)
      count += countInWord(words[block] ?? 0);
  }
  return count * RUN_BLOCKS;
}
