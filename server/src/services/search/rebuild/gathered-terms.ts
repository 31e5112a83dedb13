import { resized } from '../shards/arrays.ts';

function hashOf(term: string): number {
  let hash = 0;
  for (let at = 0; at < term.length; at++) hash = Math.imul(hash ^ term.charCodeAt(at), 0x01000193);
  return hash ^ (hash >>> 15);
}

/**
 * The terms of a whole shard, noted in the order in which they come and sorted once at the end. With a `Map` from each
 * term to its slots, a third of a rebuild went to waiting for memory.
 */
export class GatheredTerms {
  readonly #terms: string[] = [];
  /** A hash table of pairs: a term's hash, and its number from 1. */
  #table = new Int32Array(64);
  /** The numbers of each slot's terms, with a zero after each slot. */
  #noted = new Int32Array(64);
  #length = 0;

  addSlot(terms: readonly string[]): void {
    const end = this.#length + terms.length + 1;
    if (end > this.#noted.length) this.#noted = resized(this.#noted, end * 2);
    for (const term of terms) this.#noted[this.#length++] = this.#numberOf(term);
    this.#length++;
  }

  /** Each term with its slots. */
  *inOrder(): Generator<[string, Int32Array]> {
    const noted = this.#noted.subarray(0, this.#length);
    const starts = new Int32Array(this.#terms.length + 2);
    for (const number of noted) starts[number + 1] = (starts[number + 1] ?? 0) + 1;
    for (let number = 1; number < starts.length; number++)
      starts[number] = (starts[number] ?? 0) + (starts[number - 1] ?? 0);

    const [slots, ends] = [new Int32Array(noted.length), starts.slice()];
    let slot = 0;
    for (const number of noted) {
      const end = ends[number] ?? 0;
      if (number === 0) slot++;
      else if (end === starts[number] || slots[end - 1] !== slot) {
        slots[end] = slot;
        ends[number] = end + 1;
      }
    }
    for (const term of this.#terms.toSorted()) {
      const number = this.#numberOf(term);
      yield [term, slots.subarray(starts[number], ends[number])];
    }
  }

  #numberOf(term: string): number {
    const hash = hashOf(term);
    const place = this.#placeOf(hash, term);
    const known = this.#table[place + 1];
    if (known) return known;
    const number = this.#terms.push(term);
    this.#table.set([hash, number], place);
    if (number * 4 > this.#table.length) this.#grow();
    return number;
  }

  /** Where the term is, or else the free place for it. */
  #placeOf(hash: number, term?: string): number {
    const table = this.#table;
    for (let place = hash << 1; ; place += 2) {
      place &= table.length - 1;
      const number = table[place + 1];
      if (!number || (table[place] === hash && this.#terms[number - 1] === term)) return place;
    }
  }

  #grow(): void {
    const old = this.#table;
    this.#table = new Int32Array(old.length * 4);
    for (let place = 0; place < old.length; place += 2) {
      if (old[place + 1]) this.#table.set(old.subarray(place, place + 2), this.#placeOf(old[place] ?? 0));
    }
  }
}
