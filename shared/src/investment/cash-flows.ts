import { TAX_RATES } from '../tax/tax-rates.ts';
import { linesOf, taxByScale } from '../tax/tax-scale.ts';
import { loanYear } from './loan.ts';
import { grown, rentOfYear } from './rent-of-year.ts';
import type { ScenarioInputs } from './scenario-inputs.ts';
import { regimeRates } from './tax-regimes.ts';

export interface Year {
  year: number;
  income: number;
  costs: number;
  propertyTax: number;
  loanPayments: number;
  interest: number;
  loanBalance: number;
  tax: number;
  /** What the year leaves, without a resale. */
  cashFlow: number;
}

const profitOf = (year: Pick<Year, 'income' | 'costs' | 'propertyTax' | 'interest'>): number =>
  year.income - year.costs - year.propertyTax - year.interest;

export function yearOf(inputs: ScenarioInputs, year: number): Year {
  const income = rentOfYear(inputs, year) * (1 - inputs.vacancyPct / 100);
  const costs = grown(inputs.monthlyCosts * 12, inputs.costGrowthPct, year - 1);
  const propertyTax = (inputs.cadastralValue * inputs.propertyTaxPct) / 100;
  const { payments, interest, balance } = loanYear(inputs, year);
  const { incomeTaxPct, profitTaxPct } = regimeRates[inputs.taxRegime];
  const tax =
    inputs.taxRegime === 'personal'
      ? taxByScale(TAX_RATES.personalIncome.scale, income)
      : Math.max(income * incomeTaxPct, profitOf({ income, costs, propertyTax, interest }) * profitTaxPct) / 100;
  const cashFlow = income - costs - propertyTax - tax - payments;
  return { year, income, costs, propertyTax, loanPayments: payments, interest, loanBalance: balance, tax, cashFlow };
}

/** One way to work out the tax of the year of the resale. The largest of them is due. */
interface LastTax {
  /** Before the price paid is deducted. */
  onAll: number;
  /** What each rouble paid takes off it. */
  relief: number;
}

function lastTaxesOf({ taxRegime }: ScenarioInputs, last: Year, value: number): LastTax[] {
  if (taxRegime === 'personal') {
    const onGain = linesOf(TAX_RATES.personalGain.scale).map(({ percent, less }) => ({
      onAll: last.tax + (value * percent) / 100 - less,
      relief: percent / 100,
    }));
    return [{ onAll: last.tax, relief: 0 }, ...onGain];
  }
  const { incomeTaxPct, profitTaxPct, resaleTaxPct } = regimeRates[taxRegime];
  const least = Math.max(last.income * incomeTaxPct + value * resaleTaxPct, profitOf(last) * profitTaxPct) / 100;
  return [
    { onAll: least, relief: 0 },
    { onAll: ((profitOf(last) + value) * profitTaxPct) / 100, relief: profitTaxPct / 100 },
  ];
}

export interface Projection {
  ownMoney: number;
  years: Year[];
  lastTaxes: LastTax[];
  /** Its `tax` is what it adds to the last year's. */
  resale: { value: number; tax: number; loanBalance: number; proceeds: number };
  /** From year 0. The last includes the resale. */
  flows: number[];
}

interface Variation {
  /** A year without a tenant. */
  emptyYear?: number;
  /** Another price paid, with the resale value and the loan as they are. */
  pricePaid?: number;
}

export function project(inputs: ScenarioInputs, { emptyYear, pricePaid = inputs.price }: Variation = {}): Projection {
  const yearAt = (year: number): Year =>
    yearOf(year === emptyYear ? { ...inputs, monthlyRent: 0, nextRent: null } : inputs, year);
  const years = Array.from({ length: inputs.years }, (_, index) => yearAt(index + 1));
  const last = yearAt(inputs.years);
  const value = grown(inputs.marketValue ?? inputs.price, inputs.valueGrowthPct, inputs.years);
  const lastTaxes = lastTaxesOf(inputs, last, value);
  const tax = Math.max(...lastTaxes.map(({ onAll, relief }) => onAll - pricePaid * relief)) - last.tax;
  const { loanBalance } = last;
  const proceeds = value - tax - loanBalance;

  const ownMoney = pricePaid + inputs.oneTimeCosts - inputs.loanAmount;
  const flows = [-ownMoney, ...years.map(({ year, cashFlow }) => cashFlow + (year === inputs.years ? proceeds : 0))];
  return { ownMoney, years, lastTaxes, resale: { value, tax, loanBalance, proceeds }, flows };
}

export function cumulative(flows: readonly number[]): number[] {
  let total = 0;
  return flows.map((flow) => (total += flow));
}
