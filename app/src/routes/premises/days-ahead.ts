import type { Language } from '#shared/language/language';
import { countDays } from '#shared/time/calendar-days';
import { moscowDay } from '#shared/time/moscow';

const SOON_DAYS = 45;

/** «через 12 дней», or nothing for a day that is still far off. */
export function soonInWords(day: string, language: Language): string | undefined {
  const days = countDays(moscowDay(new Date()), day) - 1;
  return days > SOON_DAYS ? undefined : new Intl.RelativeTimeFormat(language, { numeric: 'auto' }).format(days, 'day');
}
