import type { Text } from './language.ts';

export type TypedNumber = { value: number | null; problem?: undefined } | { value?: undefined; problem: Text };

const NOT_A_NUMBER: Text = {
  en: 'Enter a number, such as 1 200 000 or 75,5',
  ru: 'Введите число, например 1 200 000 или 75,5',
};
const AMBIGUOUS: Text = {
  en: 'This can be read two ways. Write thousands with a space (1 200) and fractions with up to two digits (1,2)',
  ru: 'Это можно прочитать двояко. Тысячи отделяйте пробелом (1 200), в дроби оставьте до двух цифр (1,2)',
};

/** Powers of ten. A lone «м» is left out: it is metres. */
const SCALES: [words: RegExp, power: number][] = [
  [/(тыс\.?|тысяч[аи]?|к|k|thousand)$/, 3],
  [/(млн\.?|миллион(а|ов)?|mln|million)$/, 6],
  [/(млрд\.?|миллиард(а|ов)?|bn|billion)$/, 9],
];
const ROUBLES = /(?<=.)(₽|руб\.?|рубл(ь|я|ей)|р\.?|rub)$/;

/** Reads a number as people type it, «400 тыс» too. Empty text is `null`. `1,200` could be 1200 or 1.2, so it is a problem. */
export function readTypedNumber(typed: string): TypedNumber {
  const amount = typed.trim().toLowerCase().replace(/^[−–]/, '-').replace(ROUBLES, '').trim();
  if (amount === '') return { value: null };
  const [words, power] = SCALES.find(([scale]) => scale.test(amount)) ?? ['', 0];
  const text = amount.replace(words, '').trim();
  if (/^-?[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    // Nobody writes «1,250 млн» for more than a billion.
    return power >= 6 ? { value: Number(`${text.replace(',', '.')}e${power}`) } : { problem: AMBIGUOUS };
  }

  const [, whole, thousandsMark, decimalMark, fraction] =
    /^(-?(?:[1-9]\d{0,2}(?:([.,'’])\d{3}(?:\2\d{3})*)|\d+(?:\s+\d+)*))(?:([.,])(\d*))?$/.exec(text) ?? [];
  if (whole === undefined || (decimalMark && decimalMark === thousandsMark)) return { problem: NOT_A_NUMBER };

  const value = Number(`${whole.replace(/[^\d-]/g, '')}.${fraction ?? ''}e${power}`);
  return Number.isFinite(value) ? { value } : { problem: NOT_A_NUMBER };
}
