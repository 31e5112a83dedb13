import type { Language } from '#shared/language/language';
import { formatNumber } from '#shared/language/numbers';
import type { Clash } from '#shared/viewings/clashes';
import { formatDate } from '../language/dates';

export function describeClash(clash: Clash, language: Language): string {
  const { kind, title, isAgreed, distanceKm, travelMinutes } = clash;
  const [time, km] = [formatDate(clash.startsAt, language, 'time'), formatNumber(distanceKm ?? 0, language, 1)];
  const texts = {
    en: {
      other: `“${title}” at ${time}${isAgreed ? '' : ', which you proposed'}`,
      overlap: 'Overlaps',
      too_far: 'Too little time to travel between this and',
      way: `${km} km apart, about ${travelMinutes} min`,
    },
    ru: {
      other: `«${title}» в ${time}${isAgreed ? '' : ' (вы предложили это время)'}`,
      overlap: 'Пересекается со встречей',
      too_far: 'Можно не успеть: слишком близко по времени встреча',
      way: `Между ними ${km}\u00a0км, это около ${travelMinutes}\u00a0мин`,
    },
  }[language];
  return `${texts[kind]} ${texts.other}.${travelMinutes > 0 ? ` ${texts.way}.` : ''}`;
}
