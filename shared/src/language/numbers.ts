import type { Language } from './language.ts';

const formats = new Map<string, Intl.NumberFormat>();

/** Making an `Intl.NumberFormat` costs far more than using one, and a list formats hundreds of numbers. */
function format(value: number, language: Language, fewestDigits: number, mostDigits: number): string {
  const key = `${language} ${fewestDigits} ${mostDigits}`;
  let known = formats.get(key);
  if (!known) {
    known = new Intl.NumberFormat(language, {
      minimumFractionDigits: fewestDigits,
      maximumFractionDigits: mostDigits,
      signDisplay: 'negative',
    });
    formats.set(key, known);
  }
  return known.format(value).replace('-', '−');
}

export function formatNumber(value: number, language: Language, mostDigits = 2): string {
  return format(value, language, 0, mostDigits);
}

/** Money is Russian-formatted in every language. Kopecks show only when there are any. */
export function formatMoney(roubles: number): string {
  const digits = Math.round(roubles * 100) % 100 === 0 ? 0 : 2;
  return `${format(roubles, 'ru', digits, digits)}\u00a0₽`;
}

export function formatPercent(percent: number, language: Language, digits = 1): string {
  return format(percent, language, digits, digits) + (language === 'ru' ? '\u00a0%' : '%');
}

export function formatArea(areaM2: number, language: Language): string {
  return `${formatNumber(areaM2, language)}\u00a0${language === 'ru' ? 'м²' : 'm²'}`;
}

/** Rounds as on paper: 5.5 / 2.2 is 2.5 and goes up, although its nearest double lies just below. */
export function roundHalfUp(value: number, digits = 0): number {
  const scale = 10 ** digits;
  return Math.round(Number((value * scale).toPrecision(15))) / scale;
}
