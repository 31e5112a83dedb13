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

const TOKEN = new RegExp(
  [
    // A quotation, a cadastral number or a house such as 12/1 or 30к2.
    String.raw`(?<verbatim>«[^»]+»|"[^"]+"|“[^”]+”|\d+(?::\d+)+|\d+(?:/|к|с|стр|корп)\d+)`,
    String.raw`(?<ordinal>\d{1,3})(?:-?(?:[ыои]?й|[ое]м|о?го|st|nd|rd|th)|-м)(?!\p{L})`,
    String.raw`(?<number>(?:(?<!\S)-(?=\d[ -]?(?:эт|й|floor)))?(?:\d{1,3}(?: \d{3})+(?!\d)|\d+(?:[.,]\d+)*))(?:-?(?:у?х|ти|-ми)(?!\p{L}))?`,
    String.raw`(?<word>[мm]\^?2(?!\d)|[\p{L}\p{M}]+(?:['’][a-z]+)*)`,
    String.raw`[<>]=?|[%₽$€+~≈≤≥/,;]|(?<!\p{L})[-–—]|[-–—](?!\p{L})|\.{2,}`,
  ].join('|'),
  'giu',
);

/** In a phrase, 150,000 and 150.000 are thousands. */
function valueOf(digits: string): number | undefined {
  const isGrouped = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  return readTypedNumber(isGrouped ? digits.replace(/\D/, '') : digits).value ?? undefined;
}

/** The words, numbers and signs of a text in NFKC. Full stops, and hyphens within a word, only part them. */
export function tokensOf(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), ({ 0: typed, index: start, groups = {} }): Token => {
    const { verbatim, ordinal, number, word } = groups;
    const token = { key: word ? nameKey(word.replace(/['’^]/g, '')) : typed, start, end: start + typed.length };
    if (ordinal) return { ...token, sense: { number: Number(ordinal), isOrdinal: true } };
    if (number) return { ...token, sense: { number: valueOf(number) } };
    return verbatim ? { ...token, sense: {} } : token;
  });
}
