import { readTypedNumber } from '../../language/typed-number.ts';
import { nameKey } from '../../language/words.ts';
import type { Sense } from '../sense.ts';

export interface Token {
  key: string;
  start: number;
  end: number;
  /** A number's, or none at all for what must stay as typed. Words get theirs from a lexicon. */
  sense?: Sense;
}

/** Its groups are what stays verbatim, an ordinal, a number and a word. */
const TOKEN = new RegExp(
  [
    // A quotation, a cadastral number or a house such as 12/1 or 30к2.
    String.raw`(«[^»]+»|"[^"]+"|“[^”]+”|\d+(?::\d+)+|\d+(?:/|к|с|стр|корп)\d+)`,
    String.raw`(\d{1,3})(?:-?(?:[ыои]?й|[ое]м|о?го|st|nd|rd|th)|-м)(?!\p{L})`,
    String.raw`((?:(?<!\S)-(?=\d[ -]?(?:эт|й|floor)))?(?:\d{1,3}(?: \d{3})+(?!\d)|\d+(?:[.,]\d+)*))(?:-?(?:у?х|ти|-ми)(?!\p{L}))?`,
    String.raw`([мm]\^?2(?!\d)|[\p{L}\p{M}]+(?:['’][a-z]+)*)`,
    String.raw`[<>]=?|[%₽$€+~≈≤≥/,;]|(?<!\p{L})[-–—]|[-–—](?!\p{L})|\.{2,}`,
  ].join('|'),
  'giu',
);

/** As `nameKey`, which most words have no need of. */
export function keyOf(word: string): string {
  const lower = word.toLowerCase();
  return /^[a-zа-я]{1,40}$/.test(lower) ? lower : nameKey(word.replace(/['’^]/g, ''));
}

/** In a phrase, 150,000 and 150.000 are thousands. */
function valueOf(digits: string): number | undefined {
  if (/^\d{1,9}$/.test(digits)) return Number(digits);
  const isGrouped = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  return readTypedNumber(isGrouped ? digits.replace(/\D/, '') : digits).value ?? undefined;
}

/** The words, numbers and signs of a text in NFKC. Full stops, and hyphens within a word, only part them. */
export function tokensOf(text: string): Token[] {
  const tokens: Token[] = [];
  // `matchAll` would copy the expression for each text.
  for (let match; (match = TOKEN.exec(text));) {
    const { 0: typed, 1: verbatim, 2: ordinal, 3: number, 4: word, index: start } = match;
    let sense: Sense | undefined = verbatim ? {} : undefined;
    if (ordinal) sense = { number: Number(ordinal), isOrdinal: true };
    if (number) sense = { number: valueOf(number) };
    tokens.push({ key: word ? keyOf(word) : typed, start, end: start + typed.length, sense });
  }
  return tokens;
}
