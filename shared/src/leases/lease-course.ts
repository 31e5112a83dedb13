import { addDays, lastDayOfMonths } from '../time/calendar-days.ts';
import { monthsOf, noticeDeadline, type LeaseTerms } from './lease-terms.ts';
import type { Lease, Milestone } from './lease.ts';
import { rentByYear, rentSchedule } from './rent-schedule.ts';

/** All that decides a lease's dates and sums. */
export type Course = Pick<Lease, 'terms' | 'earlierTerms'> & { earlyEnd: { lastDay: string } | null };

type Months = ReturnType<typeof rentSchedule>;

const allTerms = ({ earlierTerms, terms }: Course): LeaseTerms[] => [...earlierTerms, terms];

export function firstDayOf({ earlierTerms, terms }: Course): string {
  return (earlierTerms[0] ?? terms).startDate;
}

export function lastDayOf({ earlyEnd, terms }: Course): string {
  return earlyEnd?.lastDay ?? terms.endDate;
}

export function statusOn(course: Course, day: string): Lease['status'] {
  if (day > lastDayOf(course)) return 'ended';
  return day < firstDayOf(course) ? 'upcoming' : 'active';
}

export function scheduleOf(course: Course): Months {
  const lastDay = lastDayOf(course);
  return allTerms(course).flatMap((terms) =>
    rentSchedule({ ...terms, termMonths: monthsOf(terms) }, terms.endDate < lastDay ? terms.endDate : lastDay),
  );
}

function yearsOf(terms: LeaseTerms): ReturnType<typeof rentByYear> {
  return rentByYear({ ...terms, termMonths: monthsOf(terms) });
}

/** The monthly rent in force: the first before the lease starts, and the last once it has ended. */
export function rentOn(course: Course, day: string): number {
  const years = allTerms(course).flatMap(yearsOf);
  const current = years.findLast(({ from }) => from <= day && from <= lastDayOf(course)) ?? years[0];
  return current?.amount ?? course.terms.price;
}

export function indexationsOf(course: Course): Required<Milestone>[] {
  return allTerms(course)
    .flatMap((terms) =>
      yearsOf(terms).flatMap(({ from: day, amount: price }, year, years) => {
        const earlierPrice = years[year - 1]?.amount ?? price;
        return price === earlierPrice ? [] : { kind: 'indexation' as const, day, price, earlierPrice };
      }),
    )
    .filter(({ day }) => day <= lastDayOf(course));
}

/** The days to prepare for, from `today` on, in order. */
export function milestonesOf(course: Course, today: string): Milestone[] {
  const deadline = course.earlyEnd ? undefined : noticeDeadline(course.terms);
  const all: Milestone[] = [
    ...indexationsOf(course),
    ...(deadline ? [{ kind: 'notice' as const, day: deadline }] : []),
    { kind: 'end', day: lastDayOf(course) },
  ];
  return all.filter(({ day }) => day >= today).toSorted((one, other) => one.day.localeCompare(other.day));
}

/** The present terms once more, for as long again, at the rent that they end on and with no free months. */
export function renewalOf(course: Course): LeaseTerms {
  const { terms } = course;
  const startDate = addDays(terms.endDate, 1);
  const endDate = lastDayOfMonths(startDate, monthsOf(terms));
  return { ...terms, startDate, endDate, price: rentOn(course, terms.endDate), rentFreeMonths: null };
}

/** How long after its last day a lease stays open, for the deposit, the return act or a late renewal. */
const WINDING_UP_DAYS = 90;

export function closesOn(course: Course): string {
  return addDays(lastDayOf(course), WINDING_UP_DAYS + 1);
}
