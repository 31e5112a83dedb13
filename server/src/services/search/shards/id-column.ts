export const ID_WORDS = 4;

const bytes = Buffer.alloc(16);
const view = new DataView(bytes.buffer);

/** A UUID as four numbers, which compare as its text does. */
export type PackedId = Uint32Array;

export function packId(id: string): PackedId {
  bytes.write(id.replaceAll('-', ''), 'hex');
  return Uint32Array.of(view.getUint32(0), view.getUint32(4), view.getUint32(8), view.getUint32(12));
}

export function compareIds(ids: Uint32Array, slot: number, otherIds: Uint32Array, otherSlot: number): number {
  for (let word = 0; word < ID_WORDS; word++) {
    const difference = (ids[slot * ID_WORDS + word] ?? 0) - (otherIds[otherSlot * ID_WORDS + word] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}

/** The id in each slot, and a hash table from an id to its latest slot. */
export class IdColumn {
  readonly words: Uint32Array;
  readonly #table: Int32Array;

  constructor(words: Uint32Array, size: number) {
    this.words = words;
    this.#table = new Int32Array((words.length / ID_WORDS) * 1.5).fill(-1);
    for (let slot = 0; slot < size; slot++) this.#table[this.#placeOf(words, slot)] = slot;
  }

  at(slot: number): string {
    for (let word = 0; word < ID_WORDS; word++) view.setUint32(word * 4, this.words[slot * ID_WORDS + word] ?? 0);
    const hex = bytes.toString('hex');
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }

  set(slot: number, id: string): void {
    this.words.set(packId(id), slot * ID_WORDS);
    this.#table[this.#placeOf(this.words, slot)] = slot;
  }

  /** Below zero when the id is not here. */
  slotOf(id: PackedId): number {
    return this.#table[this.#placeOf(id, 0)] ?? -1;
  }

  #placeOf(ids: Uint32Array, slot: number): number {
    const table = this.#table;
    let hash = 0;
    for (let word = 0; word < ID_WORDS; word++) hash = Math.imul(hash ^ (ids[slot * ID_WORDS + word] ?? 0), 0x9e3779b1);
    for (let place = (hash >>> 1) % table.length; ; place = (place + 1) % table.length) {
      const held = table[place] ?? -1;
      if (held < 0 || compareIds(this.words, held, ids, slot) === 0) return place;
    }
  }
}
