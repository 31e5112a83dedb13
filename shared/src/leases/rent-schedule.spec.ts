import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { leaseCost, rentSchedule } from './rent-schedule.ts';

const PLAIN = { price: 100, rentFreeMonths: null, indexationPct: null };

it('totals two years with two free months and 7% a year', () => {
  const terms = { price: 300_000, startDate: '2027-03-01', termMonths: 24, rentFreeMonths: 2, indexationPct: 7 };
  expect(leaseCost(terms)).toEqual({ total: 6_852_000, effectiveMonthly: 285_500, endDate: '2029-02-28' });
  expect(leaseCost({ ...terms, startDate: null })).toMatchObject({ total: 6_852_000, endDate: null });
  expect(leaseCost({ ...terms, termMonths: null })).toBeNull();
  expect(rentSchedule(terms).slice(11, 13)).toEqual([
    { from: '2028-02-01', to: '2028-02-29', amount: 300_000 },
    { from: '2028-03-01', to: '2028-03-31', amount: 321_000 },
  ]);
});

it('ends a month that has no such date on its last day, and does not drift after it', () => {
  const periods = rentSchedule({ ...PLAIN, startDate: '2027-01-31', termMonths: 4 });
  expect(periods.map(({ from, to }) => `${from} ${to}`)).toEqual([
    '2027-01-31 2027-02-28',
    '2027-03-01 2027-03-30',
    '2027-03-31 2027-04-30',
    '2027-05-01 2027-05-30',
  ]);
  expect(leaseCost({ ...PLAIN, startDate: '2028-02-29', termMonths: 12 })?.endDate).toBe('2029-02-28');
});

/** The reference has its own calendar, and uses no `Date`. */
type Day = [year: number, month: number, date: number];

function daysIn(year: number, month: number) {
  const isLeap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return [31, isLeap ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1]!;
}

function tomorrow([year, month, date]: Day): Day {
  if (date < daysIn(year, month)) return [year, month, date + 1];
  return month < 12 ? [year, month + 1, 1] : [year + 1, 1, 1];
}

const written = (day: Day) => day.map((part) => String(part).padStart(2, '0')).join('-');
const nearest = (top: number, bottom: number) => Math.floor(top / bottom) + Number((top % bottom) * 2 >= bottom);

const Lease = fc.record({
  start: fc
    .tuple(
      fc.constantFrom(2027, 2028, 2031, 2099),
      fc.integer({ min: 1, max: 12 }),
      fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 })),
    )
    .map(([year, month, date]): Day => [year, month, Math.min(date, daysIn(year, month))]),
  kopecks: fc.integer({ min: 100, max: 2e9 }),
  termMonths: fc.integer({ min: 1, max: 84 }),
  rentFreeMonths: fc.integer({ min: 0, max: 14 }),
  basisPoints: fc.integer({ min: 0, max: 2500 }),
  daysLived: fc.option(fc.integer({ min: 1, max: 900 }), { freq: 2 }),
});

/** Walks through the lease a day at a time, and gives each month's days and rent in kopecks. */
function liveThrough(lease: typeof Lease extends fc.Arbitrary<infer Value> ? Value : never) {
  const months: { days: string[]; rent: number }[] = [];
  let [rent, wasDateMissing] = [lease.kopecks, false];
  for (let day = lease.start; ; day = tomorrow(day)) {
    if (day[2] === lease.start[2] || wasDateMissing) {
      if (months.length === lease.termMonths) return months;
      const yearsPassed = months.length / 12;
      if (yearsPassed >= 1 && Number.isInteger(yearsPassed)) rent += nearest(rent * lease.basisPoints, 10_000);
      months.push({ days: [], rent: months.length < lease.rentFreeMonths ? 0 : rent });
    }
    months.at(-1)!.days.push(written(day));
    wasDateMissing = tomorrow(day)[2] === 1 && day[2] < lease.start[2];
  }
}

it('agrees to the kopeck with a reference that lives through every day', () => {
  const property = fc.property(Lease, (lease) => {
    const months = liveThrough(lease);
    const everyDay = months.flatMap(({ days }) => days);
    const lastDay = lease.daysLived === null ? undefined : everyDay[lease.daysLived - 1];
    const expected = months.flatMap(({ days, rent }) => {
      const lived = days.filter((day) => !lastDay || day <= lastDay);
      const amount = nearest(rent * lived.length, days.length) / 100;
      return lived.length > 0 ? { from: lived[0], to: lived.at(-1), amount } : [];
    });
    const total = months.reduce((sum, { rent }) => sum + rent, 0);

    const stated = { price: lease.kopecks / 100, indexationPct: lease.basisPoints / 100 };
    const terms = { ...lease, ...stated, startDate: written(lease.start) };
    expect(rentSchedule(terms, lastDay)).toEqual(expected);
    expect(leaseCost(terms)).toEqual({
      total: total / 100,
      effectiveMonthly: nearest(total, lease.termMonths) / 100,
      endDate: everyDay.at(-1),
    });
  });
  fc.assert(property, { seed: 20270301, numRuns: 500 });
});
