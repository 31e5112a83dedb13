import layouts from 'convert-layout';
import type { Knowledge } from './knowledge.ts';
import type { Lexicon } from './lexicon/lexicon.ts';
import { translit } from './lexicon/spellings.ts';
import { keyOf } from './lexicon/tokens.ts';
import { termsOf, type Term } from './terms.ts';

const LATIN_TWINS = 'aceopxykmthb';
const CYRILLIC_TWINS = 'асеорхукмтнв';

/** Each may cost a few searches, and a phrase with more strange words than this is past mending. */
const MAX_MENDED_WORDS = 8;
/** The nearest word may mean nothing where it stands, as «торгове» for «торгвое». Each guess reads the phrase again. */
const MAX_GUESSES = 3;
/** After so many words in the wrong layout, the whole phrase is. */
const WHOLE_PHRASE_LAYOUT = 3;

interface Mend {
  text: string;
  cause?: 'layout' | 'latin';
}

const swapped = (word: string, from: string, to: string): string =>
  word.replace(/./g, (letter) => to[from.indexOf(letter)] ?? letter);

const isLatin = (text: string): boolean => /[a-z]/i.test(text);
const isCyrillic = (text: string): boolean => /[а-яё]/i.test(text);

/** The keys of б, ю, ж and х give punctuation, so the layout is tried on all that stands between spaces. A number keeps its marks. */
function inOtherLayout(chunk: string): string {
  if (isCyrillic(chunk)) return layouts.ru.toEn(chunk);
  return chunk.replace(/\d+(?:[.,]\d+)*|\D+/g, (part) => (/^\d/.test(part) ? part : layouts.ru.fromEn(part)));
}

/** «ул. Ленина» and «Ленина 5» name a street, however near its name is to a town's. */
function isStreet(terms: readonly Term[], term: Term): boolean {
  const [house, after] = terms.slice(terms.indexOf(term) + 1);
  return term.fate === 'kept' || (house?.number !== undefined && !after && house.number < 1000);
}

class Mender {
  readonly #lexicons: readonly Lexicon[];
  readonly #knowledge: Knowledge;

  constructor(lexicons: readonly Lexicon[], knowledge: Knowledge) {
    this.#lexicons = lexicons;
    this.#knowledge = knowledge;
  }

  /** A word of a longer wording counts too: it is spelled well, and may only wait for its neighbour to be mended. */
  isKnown(text: string): boolean {
    const isWord = ({ isUnknown, text: word }: Term): boolean =>
      !isUnknown || this.#lexicons.some(({ spellings }) => spellings.has(keyOf(word)));
    const terms = termsOf(text, this.#lexicons);
    return terms.length > 0 && terms.every(isWord);
  }

  /** A chunk with one word of it mended. A word that the reader knows is likeliest, then one that listings have, then a slip. */
  mend(chunk: string, word: string, isSlip: (fixed: string) => boolean): Mend | undefined {
    const key = keyOf(word).replaceAll(' ', '');
    const respelled = (fixed: string | undefined, cause?: Mend['cause']): Mend[] =>
      fixed ? [{ text: chunk.replace(word, fixed), cause }] : [];
    const forms =
      isLatin(key) && isCyrillic(key)
        ? [swapped(key, LATIN_TWINS, CYRILLIC_TWINS), swapped(key, CYRILLIC_TWINS, LATIN_TWINS)].flatMap((each) =>
            respelled(each),
          )
        : [{ text: inOtherLayout(chunk), cause: 'layout' } as const];
    const isFound = ({ text }: Mend): boolean => /\p{L}{4}/u.test(text) && this.#knowledge.finds(text);
    return (
      forms.find(({ text }) => this.isKnown(text)) ??
      respelled(this.#soundingLike(key), 'latin')[0] ??
      [...forms, ...respelled(isCyrillic(key) ? undefined : translit.reverse(key), 'latin')].find(isFound) ??
      respelled(this.#oneSlipFrom(key, isSlip))[0]
    );
  }

  /** Once some words were in the wrong layout or alphabet, so were the short ones between them: "d" is «в», and so is "v". */
  mendShort(chunk: string, causes: ReadonlySet<Mend['cause']>): string {
    if (!isLatin(chunk) || /[a-z]{4}/i.test(chunk)) return chunk;
    const isKnown = this.isKnown(chunk);
    const other = inOtherLayout(chunk);
    if (causes.has('layout') && this.isKnown(other) && (chunk.length === 1 || !isKnown)) return other;
    return (causes.has('latin') && !isKnown && this.#soundingLike(keyOf(chunk))) || chunk;
  }

  /** A word that means or finds something as typed stays so, unless it is one letter. */
  inLayoutOf(chunk: string, mendedChunk: string): string {
    if (!/\p{L}/u.test(chunk) || isCyrillic(chunk) === isCyrillic(mendedChunk)) return chunk;
    if (chunk.length === 1) return inOtherLayout(chunk);
    if (this.isKnown(chunk)) return chunk;
    const other = inOtherLayout(chunk);
    // A short one is found as the beginning of some word, which proves nothing.
    return chunk.length > 3 && this.#knowledge.finds(chunk) ? chunk : other;
  }

  #soundingLike(key: string): string | undefined {
    return this.#lexicons.map(({ spellings }) => spellings.soundingLike(key)).find(Boolean);
  }

  #oneSlipFrom(key: string, isSlip: (fixed: string) => boolean): string | undefined {
    return this.#lexicons
      .values()
      .flatMap(({ spellings }) => spellings.oneSlipFrom(key).slice(0, MAX_GUESSES))
      .find(isSlip);
  }
}

/** Mends a wrong layout, Latin spelling, mixed alphabets and one slip, in the words that mean nothing and find nothing as typed. */
export function mended(
  phrase: string,
  terms: readonly Term[],
  lexicons: readonly Lexicon[],
  knowledge: Knowledge,
): string {
  const mender = new Mender(lexicons, knowledge);
  const causes = new Set<Mend['cause']>();
  let inWrongLayout = 0;
  const chunks = Array.from(phrase.matchAll(/\S+/g), ({ 0: text, index }) => ({ text, index, isMended: false }));

  // «Отдельно» is one letter from «отдельном», which means nothing without «входе».
  const makesSense = (fixed: string, { start, end }: Term): boolean => {
    const read = termsOf(phrase.slice(0, start) + fixed + phrase.slice(end), lexicons).find((each) => each.end > start);
    return !!read && !read.isUnknown && read.number === undefined;
  };

  for (const term of terms.filter(({ isUnknown }) => isUnknown).slice(0, MAX_MENDED_WORDS)) {
    const chunk = chunks.findLast(({ index }) => index <= term.start);
    if (!chunk?.text.includes(term.text) || chunk.text.length < 2 || mender.isKnown(term.text)) continue;
    const mend = mender.mend(chunk.text, term.text, (fixed) => !isStreet(terms, term) && makesSense(fixed, term));
    if (!mend || knowledge.finds(chunk.text)) continue;
    Object.assign(chunk, { text: mend.text, isMended: true });
    causes.add(mend.cause);
    if (mend.cause === 'layout' && ++inWrongLayout === WHOLE_PHRASE_LAYOUT)
      return chunks.map(({ text, isMended }) => (isMended ? text : mender.inLayoutOf(text, mend.text))).join(' ');
  }
  if (causes.size === 0) return phrase;
  return chunks.map(({ text, isMended }) => (isMended ? text : mender.mendShort(text, causes))).join(' ');
}
