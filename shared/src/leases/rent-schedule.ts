import * as z from 'zod';
import { roundHalfUp } from '../language/numbers.ts';
import { addDays, countDays, lastDayOfMonths } from '../time/calendar-days.ts';

interface RentTerms {
  /** Roubles a month, in the first year. */
  price: number;
  termMonths: number;
  startDate: string;
  rentFreeMonths: number | null;
  indexationPct: number | null;
}

/** One month of a lease. Both days belong to it. */
interface RentPeriod {
  from: string;
  to: string;
  amount: number;
}

export const LeaseCost = z.object({
  total: z.number().describe('The rent over the whole term, without VAT on top or running costs'),
  effectiveMonthly: z.number().describe('The total divided by the months of the term'),
  endDate: z.string().meta({ format: 'date' }).nullable().describe('The last day, once there is a start date'),
});
export type LeaseCost = z.output<typeof LeaseCost>;

/** Sums are whole kopecks, and percentages whole millionths, so nothing is lost before the one rounding. */
const PERCENT = 1_000_000;
const kopecksOf = (roubles: number): bigint => BigInt(roundHalfUp(roubles * 100));
const roublesOf = (kopecks: bigint): number => Number(kopecks) / 100;

function share(kopecks: bigint, part: number, whole: number): bigint {
  return (2n * kopecks * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole));
}

/** The free months come first. Each anniversary raises the rent that was then in force, rounded to the kopeck. */
function monthlyKopecks({ price, termMonths, rentFreeMonths, indexationPct }: Omit<RentTerms, 'startDate'>): bigint[] {
  const indexed = roundHalfUp((100 + (indexationPct ?? 0)) * PERCENT);
  let rent = kopecksOf(price);
  return Array.from({ length: termMonths }, (_, month) => {
    if (month > 0 && month % 12 === 0) rent = share(rent, indexed, 100 * PERCENT);
    return month < (rentFreeMonths ?? 0) ? 0n : rent;
  });
}

const firstDayOf = (month: number, { startDate }: RentTerms): string => addDays(lastDayOfMonths(startDate, month), 1);

/** The day on which each year of a lease begins, and its full monthly rent, even if that month is free. */
export function rentByYear(terms: RentTerms): Omit<RentPeriod, 'to'>[] {
  return monthlyKopecks({ ...terms, rentFreeMonths: null })
    .filter((_, month) => month % 12 === 0)
    .map((rent, year) => ({ from: firstDayOf(12 * year, terms), amount: roublesOf(rent) }));
}

/**
 * What is due for each month of a lease, counted from its start date. If it ends early, on `lastDay`, that month is
 * paid for by the day.
 */
export function rentSchedule(terms: RentTerms, lastDay?: string): RentPeriod[] {
  return monthlyKopecks(terms).flatMap((rent, month) => {
    const from = firstDayOf(month, terms);
    const monthEnd = lastDayOfMonths(terms.startDate, month + 1);
    const to = lastDay && lastDay < monthEnd ? lastDay : monthEnd;
    return to < from
      ? []
      : { from, to, amount: roublesOf(share(rent, countDays(from, to), countDays(from, monthEnd))) };
  });
}

/** What makes offers comparable. It needs a term, but no start date. */
export function leaseCost(
  terms: Omit<RentTerms, 'termMonths' | 'startDate'> & { termMonths: number | null; startDate: string | null },
): LeaseCost | null {
  const { termMonths, startDate } = terms;
  if (!termMonths) return null;
  const total = monthlyKopecks({ ...terms, termMonths }).reduce((sum, rent) => sum + rent);
  return {
    total: roublesOf(total),
    effectiveMonthly: roublesOf(share(total, 1, termMonths)),
    endDate: startDate && lastDayOfMonths(startDate, termMonths),
  };
}
