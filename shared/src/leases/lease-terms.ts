import * as z from 'zod';
import { Terms } from '../deals/offer.ts';
import { addDays, lastDayOfMonths } from '../time/calendar-days.ts';
import { CalendarDay, Roubles } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';
import { renewalNoticeMonths } from './renewal-notice.ts';

const LONGEST_TERM_YEARS = 50;

/** One term of a lease. A renewal adds another, which starts on the next day. */
export const LeaseTerms = z.object({
  price: Roubles.describe('Roubles a month, in the term’s first year'),
  startDate: CalendarDay,
  endDate: CalendarDay.describe('The last day'),
  ...Terms.pick({
    deposit: true,
    rentFreeMonths: true,
    indexationPct: true,
    noticeMonths: true,
    runningCostsPaidBy: true,
  }).shape,
});
export type LeaseTerms = z.output<typeof LeaseTerms>;

export const LEASE_TERM_NAMES = LeaseTerms.keyof().options;

const isDay = (day: string): boolean => CalendarDay.safeParse(day).success;

/** What people may enter. */
export const SoundLeaseTerms = LeaseTerms.extend({ price: Roubles.positive() })
  .refine(
    ({ startDate, endDate }) => endDate >= startDate,
    says({ en: 'The last day comes before the first', ru: 'Последний день раньше первого' }, ['endDate']),
  )
  .refine(
    ({ startDate, endDate }) => !isDay(startDate) || endDate <= lastDayOfMonths(startDate, LONGEST_TERM_YEARS * 12),
    says(
      {
        en: `A term is at most ${LONGEST_TERM_YEARS} years`,
        ru: `Срок не может быть больше ${LONGEST_TERM_YEARS} лет`,
      },
      ['endDate'],
    ),
  );

export function leaseTermsIn(holder: Partial<LeaseTerms>): LeaseTerms {
  return Object.fromEntries(LEASE_TERM_NAMES.map((name) => [name, holder[name] ?? null])) as LeaseTerms;
}

/** A month that has begun counts. */
export function monthsOf({ startDate, endDate }: Pick<LeaseTerms, 'startDate' | 'endDate'>): number {
  const [first, last] = [new Date(startDate), new Date(endDate)];
  const months = (last.getUTCFullYear() - first.getUTCFullYear()) * 12 + last.getUTCMonth() - first.getUTCMonth();
  return lastDayOfMonths(startDate, months) >= endDate ? months : months + 1;
}

/** The last day to say whether the lease goes on. A term that is shorter than its notice has none. */
export function noticeDeadline({ startDate, endDate, noticeMonths }: LeaseTerms): string | undefined {
  const deadline = lastDayOfMonths(addDays(endDate, 1), -renewalNoticeMonths(noticeMonths));
  return deadline > startDate ? deadline : undefined;
}
