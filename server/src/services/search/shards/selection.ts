import { countInWord, lowestBit, type Bits } from '../../../utils/bits.ts';

/**
 * Some slots of a shard: the blocks of 32 that have any, and a word of bits for each.
 * Every test then costs only as much as the tests before it have left.
 */
export class Selection {
  blocks = new Int32Array(0);
  words = new Int32Array(0);
  length = 0;

  /** Starts again with nothing, and room for a shard's blocks. */
  clear(blocks: number): this {
    this.#makeRoom(blocks);
    this.length = 0;
    return this;
  }

  /** Adds the live slots that are in either, from one block up to another. Blocks must come in order. */
  addAny(alive: Bits, bits: Bits, other: Bits, start: number, end: number): void {
    const { blocks, words } = this;
    let kept = this.length;
    for (let block = start; block < end; block++) {
      const word = (bits[block] ?? 0) | (other[block] ?? 0);
      if (word === 0) continue;
      blocks[kept] = block;
      words[kept++] = word & (alive[block] ?? 0);
    }
    this.length = kept;
  }

  copy(other: Selection): this {
    this.#makeRoom(other.length);
    this.blocks.set(other.blocks.subarray(0, other.length));
    this.words.set(other.words.subarray(0, other.length));
    this.length = other.length;
    return this;
  }

  /** Keeps the slots that are in either. */
  keepAny(bits: Bits, other: Bits): void {
    const { blocks, words, length } = this;
    let kept = 0;
    for (let at = 0; at < length; at++) {
      const block = blocks[at] ?? 0;
      const word = (words[at] ?? 0) & ((bits[block] ?? 0) | (other[block] ?? 0));
      blocks[kept] = block;
      words[kept] = word;
      kept += (word | -word) >>> 31;
    }
    this.length = kept;
  }

  /** Keeps the slots that are in the first and not in the second. */
  keepBetween(bits: Bits, beyond: Bits): void {
    const { blocks, words, length } = this;
    let kept = 0;
    for (let at = 0; at < length; at++) {
      const block = blocks[at] ?? 0;
      const word = (words[at] ?? 0) & (bits[block] ?? 0) & ~(beyond[block] ?? 0);
      blocks[kept] = block;
      words[kept] = word;
      kept += (word | -word) >>> 31;
    }
    this.length = kept;
  }

  /** Keeps the slots that are in one or all of the three. */
  keepOdd(first: Bits, second: Bits, third: Bits): void {
    const { blocks, words, length } = this;
    let kept = 0;
    for (let at = 0; at < length; at++) {
      const block = blocks[at] ?? 0;
      const word = (words[at] ?? 0) & ((first[block] ?? 0) ^ (second[block] ?? 0) ^ (third[block] ?? 0));
      blocks[kept] = block;
      words[kept] = word;
      kept += (word | -word) >>> 31;
    }
    this.length = kept;
  }

  /** Forgets the blocks whose words were cleared in place. */
  dropEmpty(): void {
    const { blocks, words, length } = this;
    let kept = 0;
    for (let at = 0; at < length; at++) {
      const word = words[at] ?? 0;
      blocks[kept] = blocks[at] ?? 0;
      words[kept] = word;
      kept += (word | -word) >>> 31;
    }
    this.length = kept;
  }

  count(): number {
    const { words, length } = this;
    let count = 0;
    for (let at = 0; at < length; at++) count += countInWord(words[at] ?? 0);
    return count;
  }

  countIn(bits: Bits): number {
    const { blocks, words, length } = this;
    let count = 0;
    for (let at = 0; at < length; at++) {
      const word = (words[at] ?? 0) & (bits[blocks[at] ?? 0] ?? 0);
      if (word !== 0) count += countInWord(word);
    }
    return count;
  }

  slots(): number[] {
    const slots: number[] = [];
    for (let at = 0; at < this.length; at++) {
      for (let word = this.words[at] ?? 0; word !== 0; word &= word - 1)
        slots.push((this.blocks[at] ?? 0) * 32 + lowestBit(word));
    }
    return slots;
  }

  #makeRoom(length: number): void {
    if (length > this.blocks.length) [this.blocks, this.words] = [new Int32Array(length), new Int32Array(length)];
  }
}
