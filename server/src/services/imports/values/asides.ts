import { word } from '../../../utils/plain-text.ts';

/** «, Залог - 500000 руб., Предоплата 1 мес», as Cian's spreadsheet puts them after the price. */
const TERMS = new RegExp(
  '[,;] ?((?:без )?(?:залог|депозит|комисси)|обеспечительный плат|предоплата|(?:минимальный )?срок аренды|' +
    'коммунальные услуги|(?:эксплуатационные|операционные) расходы|арендные каникулы|субаренда|прямая аренда|' +
    'свободная продажа|возможна ипотека|переуступка)((?:[^,;]|,\\d)*)',
  'g',
);

/** Each term beside a sum in folded text, whole. */
export function termsIn(text: string): string[] {
  return [...text.matchAll(TERMS)].map(([, name = '', rest = '']) => name + rest);
}

const BILLS = word(
  'к[/.]?у|ком(?:м|мунал…)?\\.?(?: ?(?:услуг|плат|расход)…)?|эксплуатаци…(?: расход…)?|opex|электр…|э/э|свет|вода|счетчики',
).source;

/** Only the words go, so a sum or a unit that follows them still counts. */
const EXTRAS = new RegExp(`(?:\\+|плюс|включая|вкл\\.?) ?${BILLS}(?: и ${BILLS})?|все включено`, 'g');

const IN_WORDS = /(?<=\d )\((?=[^)]*(?:тысяч|миллион))(?!в |тысяч|миллион)[а-я ]+\)/;

/** Folded text without the terms and the bills that are written beside a sum, or the same sum in words. */
export function withoutAsides(text: string): string {
  return text.replace(TERMS, '').replace(EXTRAS, ';').replace(IN_WORDS, ';');
}
