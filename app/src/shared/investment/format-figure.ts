import type { Figure } from '#shared/investment/investment-texts';
import type { Language } from '#shared/language/language';
import { formatMoney, formatNumber, formatPercent } from '#shared/language/numbers';
import { countEn, countRu } from '#shared/language/plural';

const NEVER = { en: 'Does not pay back', ru: 'Не окупается' };

export function formatYears(years: number, language: Language): string {
  const rounded = Math.round(years * 10) / 10;
  return language === 'en' ? countEn(rounded, 'year') : countRu(rounded, 'год', 'года', 'лет');
}

/** Estimates are shown in whole roubles. */
export function formatRoubles(roubles: number): string {
  return formatMoney(Math.round(roubles));
}

export function formatFigure(figure: Figure, value: number | null, language: Language): string {
  if (figure.endsWith('Years')) return value === null ? NEVER[language] : formatYears(value, language);
  if (value === null) return '—';
  if (figure.endsWith('Pct')) return formatPercent(value, language);
  return figure === 'debtCover' ? `${formatNumber(value, language)}×` : formatRoubles(value);
}
