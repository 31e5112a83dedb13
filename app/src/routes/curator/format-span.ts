import type { Language } from '#shared/language/language';
import { DAY, HOUR, MINUTE } from '#shared/time/durations';

const UNITS = {
  minute: { en: 'min', ru: 'мин' },
  hour: { en: 'h', ru: 'ч' },
  day: { en: 'd', ru: 'дн.' },
};

/** «40 мин», «5 ч», «3 дн.» */
export function formatSpan(milliseconds: number, language: Language): string {
  if (milliseconds >= 2 * DAY) return `${Math.floor(milliseconds / DAY)}\u00a0${UNITS.day[language]}`;
  if (milliseconds >= HOUR) return `${Math.floor(milliseconds / HOUR)}\u00a0${UNITS.hour[language]}`;
  return `${Math.max(1, Math.floor(milliseconds / MINUTE))}\u00a0${UNITS.minute[language]}`;
}
