import type { ScenarioInputs } from './scenario-inputs.ts';

export const grown = (amount: number, percent: number, years: number): number => amount * (1 + percent / 100) ** years;

/** How many of a year's months lie within the first so many after the purchase. */
const monthsWithin = (months: number, year: number): number => Math.min(Math.max(months - 12 * (year - 1), 0), 12);

/**
 * A year's rent before vacancy: the present lease's months, then the empty ones, then the next lease's. The next rent
 * grows on its own anniversaries, which may fall inside a year.
 */
export function rentOfYear(inputs: ScenarioInputs, year: number): number {
  const { monthlyRent, rentGrowthPct, leaseMonthsLeft, emptyMonths, nextRent } = inputs;
  const present = grown(monthlyRent, rentGrowthPct, year - 1);
  const untilRelet = leaseMonthsLeft + emptyMonths;
  const presentMonths = monthsWithin(leaseMonthsLeft, year);
  if (!nextRent) return present * (presentMonths + 12 - monthsWithin(untilRelet, year));

  const age = year - 1 - Math.floor(untilRelet / 12);
  const beforeAnniversary = untilRelet % 12;
  const nextAt = (years: number): number => (years < 0 ? 0 : grown(nextRent, rentGrowthPct, years));
  return present * presentMonths + nextAt(age - 1) * beforeAnniversary + nextAt(age) * (12 - beforeAnniversary);
}
