/** A set of small whole numbers, 32 to a word. */
export type Bits = Int32Array;

export function emptyBits(capacity: number): Bits {
  return new Int32Array(Math.ceil(capacity / 32));
}

export function addBit(bits: Bits, index: number): void {
  bits[index >>> 5] = (bits[index >>> 5] ?? 0) | (1 << index);
}

export function removeBit(bits: Bits, index: number): void {
  bits[index >>> 5] = (bits[index >>> 5] ?? 0) & ~(1 << index);
}

export function hasBit(bits: Bits, index: number): boolean {
  return ((bits[index >>> 5] ?? 0) & (1 << index)) !== 0;
}

/** With `word &= word - 1`, which clears it, this walks the bits of a word. */
export function lowestBit(word: number): number {
  return 31 - Math.clz32(word & -word);
}

export function countInWord(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export function countBits(bits: Bits): number {
  let count = 0;
  for (let at = 0; at < bits.length; at++) {
    const word = bits[at] ?? 0;
    if (word !== 0) count += countInWord(word);
  }
  return count;
}

export function unite(bits: Bits, other: Bits): void {
  for (let at = 0; at < other.length; at++) bits[at] = (bits[at] ?? 0) | (other[at] ?? 0);
}

export function forEachBit(bits: Bits, visit: (index: number) => void): void {
  for (let at = 0; at < bits.length; at++) {
    for (let word = bits[at] ?? 0; word !== 0; word &= word - 1) visit(at * 32 + lowestBit(word));
  }
}
