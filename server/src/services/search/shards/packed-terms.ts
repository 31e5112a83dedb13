import { addBit, emptyBits, forEachBit, hasBit, type Bits } from '../../../utils/bits.ts';
import { bisect } from '../../../utils/sorted.ts';
import { SlotSet } from './slot-set.ts';

/** Terms in order, each with the slots that have it. */
export interface TermList {
  readonly size: number;
  termAt(index: number): string;
  /** Never wrong when it says no. */
  mayHave(term: string): boolean;
  /** Where the term is, or would be. */
  firstFrom(term: string): number;
  forEachSlot(index: number, visit: (slot: number) => void): void;
  mark(index: number, slots: SlotSet): void;
}

export interface PackedTermsData {
  /** All the terms run together: a string for each would take several times the memory. */
  text: string;
  textStarts: Uint32Array;
  /** The gaps between each term's slots, seven bits to a byte. */
  gaps: Uint8Array;
  gapStarts: Uint32Array;
  /** A common term has a bitmap in place of gaps. */
  bitmaps: Map<number, Bits>;
}

const COMMON_SHARE = 1 / 20;
const FILTER_BITS_PER_TERM = 16;

/** FNV-1a. */
function hashOf(text: string, start: number, end: number): number {
  let hash = 0x811c9dc5 | 0;
  for (let at = start; at < end; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash >>> 2;
}

export class PackedTerms implements TermList {
  readonly data: PackedTermsData;
  readonly size: number;
  /** The terms that have bitmaps. */
  readonly common: Map<number, SlotSet>;
  /** A Bloom filter. A search asks every shard for its places, and most shards have none of them. */
  readonly #filter: Bits;

  constructor(data: PackedTermsData) {
    this.data = data;
    this.size = data.textStarts.length - 1;
    this.common = new Map([...data.bitmaps].map(([index, bits]) => [index, new SlotSet(bits)]));
    this.#filter = emptyBits(this.size * FILTER_BITS_PER_TERM + 1);
    const { text, textStarts } = data;
    for (let index = 0; index < this.size; index++)
      addBit(this.#filter, this.#bitOf(text, textStarts[index] ?? 0, textStarts[index + 1] ?? 0));
  }

  mayHave(term: string): boolean {
    return hasBit(this.#filter, this.#bitOf(term, 0, term.length));
  }

  termAt(index: number): string {
    const { text, textStarts } = this.data;
    return text.slice(textStarts[index], textStarts[index + 1]);
  }

  /** Compares in place: cutting out each term on the way was the largest cost of a small search. */
  firstFrom(term: string): number {
    const { text, textStarts } = this.data;
    return bisect(this.size, (index) => {
      const start = textStarts[index] ?? 0;
      const length = (textStarts[index + 1] ?? 0) - start;
      for (let at = 0; at < length && at < term.length; at++) {
        const difference = text.charCodeAt(start + at) - term.charCodeAt(at);
        if (difference !== 0) return difference < 0;
      }
      return length < term.length;
    });
  }

  forEachSlot(index: number, visit: (slot: number) => void): void {
    const bitmap = this.data.bitmaps.get(index);
    if (bitmap) forEachBit(bitmap, visit);
    else this.#readGaps(index, visit);
  }

  mark(index: number, slots: SlotSet): void {
    const common = this.common.get(index);
    if (common) slots.addAll(common);
    else this.#readGaps(index, (slot) => slots.add(slot));
  }

  #bitOf(text: string, start: number, end: number): number {
    return hashOf(text, start, end) % (this.#filter.length * 32);
  }

  #readGaps(index: number, visit: (slot: number) => void): void {
    const { gaps, gapStarts } = this.data;
    const end = gapStarts[index + 1] ?? 0;
    for (let at = gapStarts[index] ?? 0, slot = 0, shift = 0; at < end; at++) {
      const byte = gaps[at] ?? 0;
      slot += (byte & 127) << shift;
      shift = byte < 128 ? 0 : shift + 7;
      if (byte < 128) visit(slot);
    }
  }
}

/** Packs terms, which must come in order. */
export function packTerms(terms: Iterable<[term: string, slots: Int32Array]>, capacity: number): PackedTermsData {
  const texts: string[] = [];
  const [textStarts, gapStarts] = [[0], [0]];
  const bitmaps = new Map<number, Bits>();
  let gaps = Buffer.alloc(0);
  let [textLength, length] = [0, 0];

  for (const [term, slots] of terms) {
    if (slots.length > capacity * COMMON_SHARE) {
      const bitmap = emptyBits(capacity);
      for (let at = 0; at < slots.length; at++) addBit(bitmap, slots[at] ?? 0);
      bitmaps.set(texts.length, bitmap);
    } else {
      const needed = length + slots.length * 5;
      if (needed > gaps.length) gaps = Buffer.concat([gaps], needed * 2);
      length = writeGaps(slots.sort(), gaps, length);
    }
    texts.push(term);
    textStarts.push((textLength += term.length));
    gapStarts.push(length);
  }
  return {
    text: texts.join(''),
    textStarts: Uint32Array.from(textStarts),
    gaps: new Uint8Array(gaps.subarray(0, length)),
    gapStarts: Uint32Array.from(gapStarts),
    bitmaps,
  };
}

function writeGaps(slots: Int32Array, bytes: Uint8Array, start: number): number {
  let end = start;
  for (let at = 0, previous = 0; at < slots.length; previous = slots[at++] ?? 0) {
    let gap = (slots[at] ?? 0) - previous;
    for (; gap > 127; gap >>>= 7) bytes[end++] = (gap & 127) | 128;
    bytes[end++] = gap;
  }
  return end;
}
