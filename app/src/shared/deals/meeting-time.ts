import type { Language } from '#shared/language/language';
import { MOSCOW_OFFSET, MOSCOW_ZONE } from '#shared/time/moscow';
import { zoneOffset } from '#shared/time/zones';
import { formatDate } from '../language/dates';

const IN_MOSCOW = { en: ' Moscow time', ru: '\u00a0мск' };
const ON_THE_SPOT = { en: ' local time', ru: ' по местному' };

/** «12:00 мск», or the time in another zone, when that is not what the viewer's own clock shows. */
export function otherClock(instant: string, language: Language, zone = MOSCOW_ZONE): string | undefined {
  const differs = (style: 'day' | 'time'): boolean =>
    formatDate(instant, language, style) !== formatDate(instant, language, style, zone);
  if (!differs('time')) return undefined;
  const name = zoneOffset(instant, zone) === MOSCOW_OFFSET ? IN_MOSCOW : ON_THE_SPOT;
  return formatDate(instant, language, differs('day') ? 'dayTime' : 'time', zone) + name[language];
}

/** In the viewer's zone, with the time in Moscow or at the premises beside it when that differs. */
export function meetingTime(instant: string, language: Language, zone?: string): string {
  const other = otherClock(instant, language, zone);
  return formatDate(instant, language, 'dayTime') + (other ? ` (${other})` : '');
}
