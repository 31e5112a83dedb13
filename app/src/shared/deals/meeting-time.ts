import type { Language } from '#shared/language/language';
import { MOSCOW_ZONE } from '#shared/time/moscow';
import { formatDate } from '../language/dates';

const IN_MOSCOW = { en: ' Moscow time', ru: '\u00a0мск' };

/** «12:00 мск», when that is not what the viewer's own clock shows. */
export function moscowTimeOf(instant: string, language: Language): string | undefined {
  const differs = (style: 'day' | 'time'): boolean =>
    formatDate(instant, language, style) !== formatDate(instant, language, style, MOSCOW_ZONE);
  if (!differs('time')) return undefined;
  return formatDate(instant, language, differs('day') ? 'dayTime' : 'time', MOSCOW_ZONE) + IN_MOSCOW[language];
}

/** In the viewer's zone, with Moscow time beside it when it differs. */
export function meetingTime(instant: string, language: Language): string {
  const inMoscow = moscowTimeOf(instant, language);
  return formatDate(instant, language, 'dayTime') + (inMoscow ? ` (${inMoscow})` : '');
}

export function weekdayOf(instant: string, language: Language, weekday: 'short' | 'long'): string {
  return new Date(instant).toLocaleDateString(language, { weekday });
}
