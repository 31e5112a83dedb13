import type { Language } from '../language/language.ts';
import { HOUR, shifted } from './durations.ts';

export const MOSCOW_ZONE = 'Europe/Moscow';

/** Moscow keeps UTC+3 all year. */
export const MOSCOW_OFFSET = 3 * HOUR;

/** The calendar day in Moscow, as `2027-01-05`. */
export function moscowDay(moment: Date | string): string {
  return shifted(moment, MOSCOW_OFFSET).slice(0, 10);
}

export function formatMoscowTime(instant: string | Date, language: Language): string {
  const style = { dateStyle: 'medium', timeStyle: 'short', timeZone: MOSCOW_ZONE } as const;
  return new Date(instant).toLocaleString(language === 'en' ? 'en-GB' : language, style);
}

export function formatDay(day: string): string {
  return day.split('-').toReversed().join('.');
}
