import type { Language } from '#shared/language/language';
import { lazily } from '#shared/language/lazily';
import { DAY, HOUR, MINUTE } from '#shared/time/durations';

const TIME = { hour: '2-digit', minute: '2-digit' } as const;
const STYLES = {
  day: { day: 'numeric', month: 'short' },
  dayYear: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  time: TIME,
  dayTime: { day: 'numeric', month: 'long', ...TIME },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof STYLES;

/** British English puts the day first and counts 24 hours, as Russian does. */
const LOCALES: Record<Language, string> = { ru: 'ru', en: 'en-GB' };

const formats = new Map<string, Intl.DateTimeFormat>();

/** In the viewer's time zone unless another is given. The year is added when it is not this one. */
export function formatDate(iso: string, language: Language, style: DateStyle, zone?: string): string {
  const date = new Date(iso);
  // A calendar day is the same day everywhere.
  const timeZone = iso.includes('T') ? zone : 'UTC';
  const needsYear = 'month' in STYLES[style] && date.getFullYear() !== new Date().getFullYear();
  const key = [language, style, timeZone, needsYear].join();
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], { ...STYLES[style], ...(needsYear && { year: 'numeric' }), timeZone });
  formats.set(key, format);
  return format.format(date).replace(/\sг\./, '');
}

const JUST_NOW = { en: 'just now', ru: 'только что' };
const relative = lazily(() => ({ en: new Intl.RelativeTimeFormat('en'), ru: new Intl.RelativeTimeFormat('ru') }));

/** «5 минут назад», or the date after a week. */
export function formatAgo(iso: string, language: Language, now = Date.now()): string {
  const ahead = Date.parse(iso) - now;
  const distance = Math.abs(ahead);
  if (distance < MINUTE) return JUST_NOW[language];
  if (distance < HOUR) return relative()[language].format(Math.trunc(ahead / MINUTE), 'minute');
  if (distance < DAY) return relative()[language].format(Math.trunc(ahead / HOUR), 'hour');
  if (distance < 7 * DAY) return relative()[language].format(Math.trunc(ahead / DAY), 'day');
  return formatDate(iso, language, 'day');
}
