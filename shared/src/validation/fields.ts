import * as z from 'zod';
import { says } from './rule.ts';

export const Id = z.guid().toLowerCase();
export const ById = z.object({ id: Id });

/** A time in a reply: ISO 8601 in UTC. */
export const Instant = z.string().meta({ format: 'date-time' });

const inOurEra = [
  (time: string): boolean => time >= '1970' && time < '2200',
  says({ en: 'The year must be from 1970 to 2199', ru: 'Год должен быть от 1970 до 2199' }),
] as const;

/** A time in a request, with any offset up to PostgreSQL's limit of 15:59. */
export const GivenInstant = z.iso
  .datetime({ offset: true })
  .refine(...inOurEra)
  .refine((time) => !/[+-](1[6-9]|2\d):\d\d$/.test(time));
export const CalendarDay = z.iso.date().refine(...inOurEra);

export const MAX_ROUBLES = 1e12;
export const Roubles = z.number().min(0).max(MAX_ROUBLES);

/** Trimmed text that PostgreSQL can store: no NUL and no half of a surrogate pair. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (value) => !/[\0\p{Surrogate}]/u.test(value),
      says({ en: 'Remove the unreadable characters', ru: 'Удалите нечитаемые символы' }),
    );
}
