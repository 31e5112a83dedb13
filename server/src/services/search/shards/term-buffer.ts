import { bisect } from '../../../utils/sorted.ts';
import type { TermList } from './packed-terms.ts';
import type { SlotSet } from './slot-set.ts';

/** Past this many new terms, as when a whole shard is read, one sort is quicker than placing each. */
const PLACED_ONE_BY_ONE = 256;

/** The terms of the listings that came after the shard was compacted. */
export class TermBuffer implements TermList {
  readonly slots: Map<string, number[]>;
  #sorted: string[] = [];
  #unplaced: string[];

  constructor(slots = new Map<string, number[]>()) {
    this.slots = slots;
    this.#unplaced = [...slots.keys()];
  }

  get size(): number {
    return this.slots.size;
  }

  /** Slots must come in order. */
  add(term: string, slot: number): void {
    const slots = this.slots.get(term);
    if (!slots) {
      this.slots.set(term, [slot]);
      this.#unplaced.push(term);
    } else if (slots[slots.length - 1] !== slot) slots.push(slot);
  }

  termAt(index: number): string {
    if (this.#unplaced.length > 0) this.#place();
    return this.#sorted[index] ?? '';
  }

  mayHave(term: string): boolean {
    return this.slots.has(term);
  }

  firstFrom(term: string): number {
    return bisect(this.size, (index) => this.termAt(index) < term);
  }

  forEachSlot(index: number, visit: (slot: number) => void): void {
    for (const slot of this.slots.get(this.termAt(index)) ?? []) visit(slot);
  }

  mark(index: number, slots: SlotSet): void {
    this.forEachSlot(index, (slot) => slots.add(slot));
  }

  #place(): void {
    const [sorted, terms] = [this.#sorted, this.#unplaced];
    this.#unplaced = [];
    if (terms.length > PLACED_ONE_BY_ONE) return void (this.#sorted = sorted.concat(terms).sort());
    for (const term of terms)
      sorted.splice(
        bisect(sorted.length, (index) => (sorted[index] ?? '') < term),
        0,
        term,
      );
  }
}
