import * as z from 'zod';
import { VIEWING_LENGTH } from '../deals/appointment.ts';
import { DAY, HOUR, shifted } from '../time/durations.ts';
import { clockAt, zoneOffset } from '../time/zones.ts';
import { Instant } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';

const HalfHour = z
  .string()
  .refine(
    (time) => /^(([01]\d|2[0-3]):[03]0|24:00)$/.test(time),
    says({ en: 'Give a whole or half hour, such as 09:30', ru: 'Укажите время с шагом в полчаса, например 09:30' }),
  );

const Span = z
  .object({ weekday: z.int().min(1).max(7).describe('Monday is 1'), from: HalfHour, to: HalfHour })
  .refine(
    ({ from, to }) => from < to,
    says({ en: 'The end must come after the start', ru: 'Конец должен быть позже начала' }, ['to']),
  );
export type Span = z.output<typeof Span>;

const MAX_SPANS = 28;
export const WeeklyHours = z.object({
  hours: z.array(Span).max(MAX_SPANS).describe('On the premises’ own clock. An empty list ends booking'),
});

export const ViewingHours = WeeklyHours.extend({
  timeZone: z.string().describe('The premises’ own, such as Asia/Yekaterinburg'),
  slots: z.array(Instant).describe('The times that can be booked now'),
});
export type ViewingHours = z.output<typeof ViewingHours>;

const NOTICE = 2 * HOUR;
const HORIZON = 14 * DAY;

/** Every start of a viewing within these hours, from two hours ahead to two weeks. Russia has no summer time. */
export function slotsWithin(hours: readonly Span[], timeZone: string, now: Date): string[] {
  const offset = zoneOffset(now, timeZone);
  const first = new Date(Math.ceil((now.getTime() + NOTICE) / VIEWING_LENGTH) * VIEWING_LENGTH);
  const starts = Array.from({ length: HORIZON / VIEWING_LENGTH }, (_, index) => shifted(first, index * VIEWING_LENGTH));
  return starts.filter((start) => {
    const { weekday, time } = clockAt(start, offset);
    return hours.some((span) => span.weekday === weekday && span.from <= time && time < span.to);
  });
}
