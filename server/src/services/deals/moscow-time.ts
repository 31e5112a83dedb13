import type { Language } from '#shared/language/language';
import { MOSCOW_ZONE } from '#shared/time/moscow';

export function formatMoscowTime(instant: string | Date, language: Language): string {
  const style = { dateStyle: 'medium', timeStyle: 'short', timeZone: MOSCOW_ZONE } as const;
  return new Date(instant).toLocaleString(language === 'en' ? 'en-GB' : language, style);
}
