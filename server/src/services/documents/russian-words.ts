import numberToWords from 'number-to-words-ru';
import { formatNumber, roundHalfUp } from '#shared/language/numbers';
import { countRu } from '#shared/language/plural';

const KOPECKS = new Intl.NumberFormat('ru', { minimumFractionDigits: 2, maximumFractionDigits: 2 });
const LONG_DAY = new Intl.DateTimeFormat('ru', { dateStyle: 'long', timeZone: 'UTC' });

/** «321 000,00» */
export function sumInFigures(roubles: number): string {
  return KOPECKS.format(roundHalfUp(roubles, 2));
}

/** «321 000,00 руб. (триста двадцать одна тысяча рублей 00 копеек)» */
export function sumInWords(roubles: number): string {
  const words = numberToWords.convert(roundHalfUp(roubles, 2).toFixed(2)).toLowerCase();
  return `${sumInFigures(roubles)}\u00a0руб. (${words})`;
}

/** «24 (двадцать четыре) месяца» */
export function monthsInWords(months: number): string {
  const words = numberToWords.convert(months, {
    showNumberParts: { integer: true, fractional: false },
    showCurrency: { integer: false, fractional: false },
  });
  return countRu(months, 'месяц', 'месяца', 'месяцев').replace('\u00a0', `\u00a0(${words.toLowerCase()}) `);
}

/** «1 марта 2027 г.» */
export function dayInWords(day: string): string {
  return LONG_DAY.format(new Date(day)).replace(/\s/g, '\u00a0');
}

export function percentInWords(percent: number): string {
  return `${formatNumber(percent, 'ru', 6)}\u00a0%`;
}
