import { emptyBits } from '../../../utils/bits.ts';
import type { TermPattern, WordPattern } from '../conditions.ts';
import { TermBuffer } from './term-buffer.ts';
import { PackedTerms, type PackedTermsData, type TermList } from './packed-terms.ts';
import { SlotSet } from './slot-set.ts';

function markPattern(list: TermList, pattern: WordPattern, slots: SlotSet): void {
  if (typeof pattern === 'string') {
    if (!list.mayHave(pattern)) return;
    const index = list.firstFrom(pattern);
    if (index < list.size && list.termAt(index) === pattern) list.mark(index, slots);
    return;
  }
  for (let index = list.firstFrom(pattern.head); index < list.size; index++) {
    const term = list.termAt(index);
    if (!term.startsWith(pattern.head)) return;
    if (pattern.accepts(term)) list.mark(index, slots);
  }
}

/** Which slots have which word or tag. */
export class Postings {
  readonly #packed: PackedTerms;
  readonly #buffer: TermBuffer;
  /**
   * The packed terms that have bitmaps. A new listing's bit goes straight into these. Unlike a `Map`'s keys, an object's
   * are interned, so all shards share them and a look-up reads no text.
   */
  readonly #common = Object.create(null) as Record<string, SlotSet | undefined>;
  readonly #found: SlotSet;
  readonly #scope: SlotSet;
  readonly #unscoped: SlotSet;

  constructor(data: PackedTermsData, capacity: number, laterTerms?: TermBuffer['slots']) {
    this.#packed = new PackedTerms(data);
    this.#buffer = new TermBuffer(laterTerms);
    for (const [index, slots] of this.#packed.common) this.#common[this.#packed.termAt(index)] = slots;
    this.#found = new SlotSet(emptyBits(capacity));
    this.#scope = new SlotSet(emptyBits(capacity));
    this.#unscoped = new SlotSet(emptyBits(capacity));
  }

  /** What the postings could be made from again. It shares their arrays. */
  contents(): { terms: PackedTermsData; laterTerms: TermBuffer['slots'] } {
    return { terms: this.#packed.data, laterTerms: this.#buffer.slots };
  }

  add(terms: Iterable<string>, slot: number): void {
    for (const term of terms) {
      const common = this.#common[term];
      if (common) common.add(slot);
      else this.#buffer.add(term, slot);
    }
  }

  /** The slots that have any of the patterns. Read them before the next call, and leave them as they are. */
  find(patterns: readonly TermPattern[]): SlotSet {
    const common = patterns.length === 1 && this.#bitmapOf(patterns[0]);
    if (common) return common;
    const found = this.#found.clear();
    for (const pattern of patterns) {
      if (typeof pattern === 'string' || 'head' in pattern) this.#mark([pattern], found);
      else {
        const scope = this.#bitmapOf(pattern.within) ?? this.#mark([pattern.within], this.#scope.clear());
        if (!scope.isEmpty()) found.addShared(this.#mark(pattern.anyOf, this.#unscoped.clear()), scope);
      }
    }
    return found;
  }

  #mark(patterns: readonly WordPattern[], slots: SlotSet): SlotSet {
    for (const pattern of patterns) {
      markPattern(this.#packed, pattern, slots);
      markPattern(this.#buffer, pattern, slots);
    }
    return slots;
  }

  /** As `find`, in two parts that may be one. Two common terms are then used where they lie. */
  findInTwo(patterns: readonly TermPattern[]): [SlotSet, SlotSet] {
    const first = patterns.length === 2 && this.#bitmapOf(patterns[0]);
    const second = first && this.#bitmapOf(patterns[1]);
    const slots = second ? first : this.find(patterns);
    return [slots, second || slots];
  }

  #bitmapOf(pattern: TermPattern | undefined): SlotSet | undefined {
    return typeof pattern === 'string' ? this.#common[pattern] : undefined;
  }
}
