import type { ScenarioInputs } from './scenario-inputs.ts';

type Loan = Pick<ScenarioInputs, 'loanAmount' | 'loanRatePct' | 'loanYears'>;

/** What a payment of one rouble a month, for so many months, is worth today. */
function annuityFactor(yearlyRatePct: number, months: number): number {
  const rate = yearlyRatePct / 1200;
  return rate < Number.EPSILON ? months : -Math.expm1(-months * Math.log1p(rate)) / rate;
}

/** Year `year`, counted from 1, of a loan repaid as a monthly annuity. */
export function loanYear(
  { loanAmount, loanRatePct, loanYears }: Loan,
  year: number,
): { payments: number; interest: number; balance: number } {
  if (year > loanYears) return { payments: 0, interest: 0, balance: 0 };
  const monthly = loanAmount / annuityFactor(loanRatePct, loanYears * 12);
  const balanceAfter = (years: number): number => monthly * annuityFactor(loanRatePct, (loanYears - years) * 12);
  const balance = balanceAfter(year);
  return { payments: monthly * 12, interest: monthly * 12 - (balanceAfter(year - 1) - balance), balance };
}
