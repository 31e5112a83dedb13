import { DAY, shifted } from './durations.ts';

/** Days are written as `2027-03-01`, and belong to no time zone. */
export function addDays(day: string, days: number): string {
  return shifted(day, days * DAY).slice(0, 10);
}

/** Both days count. */
export function countDays(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY + 1;
}

/**
 * The last day of so many months that begin on `firstDay`: the eve of the same date, or the month's last day where it
 * has no such date (Civil Code, article 192). A month from 31 January ends with February.
 */
export function lastDayOfMonths(firstDay: string, months: number): string {
  const first = new Date(firstDay);
  const [year, month] = [first.getUTCFullYear(), first.getUTCMonth() + months];
  const [eve, monthEnd] = [Date.UTC(year, month, first.getUTCDate() - 1), Date.UTC(year, month + 1, 0)];
  return new Date(Math.min(eve, monthEnd)).toISOString().slice(0, 10);
}
