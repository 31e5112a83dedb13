import cyrillicToTranslit from 'cyrillic-to-translit-js';
import levenshtein from 'damerau-levenshtein';

type Translit = Record<'transform' | 'reverse', (text: string) => string>;

// Its types declare a default export, but the function is the module itself.
export const translit = (cyrillicToTranslit as unknown as () => Translit)();

/** A shorter word is one slip from too many others. */
const SHORTEST_SLIP = /^([а-я]{4,}|[a-z]{4,})$/;
/** Below this length, a word that is one slip from another is often a word of its own. */
const SURE_LENGTH = 6;

/** People spell Russian in Latin letters in many ways: Khimki and Himki, Sokolniki and Sokol'niky. */
const SAME_SOUNDS: [RegExp, string][] = [
  [/shch|sch/g, 'sh'],
  [/kh/g, 'h'],
  [/t[sz]/g, 'c'],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/[yj]/g, 'i'],
  [/i[eo]/g, 'e'],
  [/(.)\1+/g, '$1'],
];

const soundOf = (latin: string): string => SAME_SOUNDS.reduce((word, [from, to]) => word.replace(from, to), latin);

/** One slip leaves a word's first two letters as they were, or else all after its third. */
function shelvesOf(word: string, length: number): string[] {
  return [`${word.slice(0, 2)}${length}`, `${length}${word.slice(3 - length)}`];
}

/** Whether all but two neighbouring letters agree. It spares most words the full distance. */
function differInOnePlace(one: string, other: string): boolean {
  const longer = Math.max(one.length, other.length);
  let same = 0;
  while (same < longer && one[same] === other[same]) same++;
  for (let back = 1; back <= longer - same - 2; back++) {
    if (one[one.length - back] !== other[other.length - back]) return false;
  }
  return true;
}

const lettersOf = (word: string): string => Array.from(word).sort().join('');

/** «Офиз» and "sael" are slips, but "safe" is not "sale", nor «оклад» «склад». */
function isLikelySlip(typed: string, word: string): boolean {
  return (
    lettersOf(typed) === lettersOf(word) ||
    (typed[0] === word[0] && !/^[a-z]{4}$/.test(typed)) ||
    typed === `а${word.slice(1)}`
  );
}

/** The known words, found by how they sound in Latin letters or by a misspelling. */
export class Spellings {
  /** Whether each is a dictionary form. */
  readonly #words = new Map<string, boolean>();
  readonly #bySound = new Map<string, string>();
  readonly #shelves = new Map<string, string[]>();

  add(word: string, isDictionaryForm: boolean): void {
    const isNew = !this.#words.has(word);
    if (!isNew && !isDictionaryForm) return;
    this.#words.set(word, isDictionaryForm);
    if (/^[а-я]+$/.test(word)) {
      const sound = soundOf(translit.transform(word));
      const rival = this.#bySound.get(sound);
      if (!rival || (isDictionaryForm && !this.#words.get(rival))) this.#bySound.set(sound, word);
    }
    if (!isNew || !SHORTEST_SLIP.test(word)) return;
    for (const key of shelvesOf(word, word.length)) {
      if (!this.#shelves.get(key)?.push(word)) this.#shelves.set(key, [word]);
    }
  }

  has(word: string): boolean {
    return this.#words.has(word);
  }

  soundingLike(latin: string): string | undefined {
    return /^[a-z]/.test(latin) ? this.#bySound.get(soundOf(latin)) : undefined;
  }

  /** A letter added, lost or changed, or two swapped. Dictionary forms come first. */
  oneSlipFrom(typed: string): string[] {
    if (!SHORTEST_SLIP.test(typed)) return [];
    const near = [0, 1, -1]
      .flatMap((more) => shelvesOf(typed, typed.length + more))
      .flatMap((key) => this.#shelves.get(key)?.filter((word) => differInOnePlace(typed, word)) ?? [])
      .filter(
        (word) => levenshtein(typed, word).steps === 1 && (word.length >= SURE_LENGTH || isLikelySlip(typed, word)),
      );
    const plain = near.filter((word) => this.#words.get(word));
    return [...new Set(typed.length >= SURE_LENGTH - 1 ? [...plain, ...near] : plain)];
  }
}
