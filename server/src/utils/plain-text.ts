import { stripVTControlCharacters } from 'node:util';

const ORDINARY = /^[ -~А-яЁё«»№²₽]*$/;
const INVISIBLE = /(?![\t\n])\p{Cc}|[\u00ad\u200b\ufeff\ufffe\uffff]/gu;

/** Text from another program, with ordinary spaces and line ends, and nothing invisible. */
export function plainText(raw: string): string {
  if (ORDINARY.test(raw)) return raw.trim();
  const visible = stripVTControlCharacters(raw).replace(/\r\n?/g, '\n').replace(INVISIBLE, '');
  return visible
    .replace(/[^\S\n]/g, ' ')
    .toWellFormed()
    .normalize()
    .trim();
}

export function oneLine(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

export function shortened(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const head = text.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '');
  return `${head.trimEnd()}…`;
}

const FIGURES = /^[\d.,/]+(?: [\d.,/]+)*$/;
const LATIN = 'aceopxykmtbh';
const CYRILLIC = 'асеорхукмтвн';

/** A Russian word typed with a Latin letter of the same shape. */
function inCyrillic(word: string): string {
  if (!/[а-я]/.test(word)) return word;
  return word.replace(/[a-z]/g, (letter) => CYRILLIC[LATIN.indexOf(letter)] ?? letter);
}

/** Text for comparing: lower case, single spaces, `е` for `ё`, `м2` for `м²`, and look-alike letters put right. */
export function folded(text: string): string {
  if (FIGURES.test(text)) return text;
  const lower = oneLine(text.normalize('NFKC').toLowerCase().replaceAll('ё', 'е'));
  return /[a-z][а-я]|[а-я][a-z]/.test(lower) ? lower.replace(/[a-zа-я]+/g, inCyrillic) : lower;
}

/** Matches any of the alternatives as a whole word of folded text, where `\b` knows no Cyrillic. `…` is any ending. */
export function word(alternatives: string, flags = ''): RegExp {
  return new RegExp(`(?<![a-zа-я])(?:${alternatives.replaceAll('…', '[a-zа-я]*')})(?![a-zа-я])`, flags);
}
