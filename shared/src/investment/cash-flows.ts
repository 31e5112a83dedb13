import { basicResult } from './basic-result.ts';
import { loanYear } from './loan.ts';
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

const grown = (amount: number, percent: number, years: number): number => amount * (1 + percent / 100) ** years;

const profitOf = (year: Pick<Year, 'income' | 'costs' | 'propertyTax' | 'interest'>): number =>
  year.income - year.costs - year.propertyTax - year.interest;

export function yearOf(inputs: ScenarioInputs, year: number): Year {
  const income = grown(basicResult(inputs).grossIncome, inputs.rentGrowthPct, year - 1);
  const costs = grown(inputs.monthlyCosts * 12, inputs.costGrowthPct, year - 1);
  const propertyTax = (inputs.cadastralValue * inputs.propertyTaxPct) / 100;
  const { payments, interest, balance } = loanYear(inputs, year);
  const { incomeTaxPct, profitTaxPct } = regimeRates[inputs.taxRegime];
  const tax = Math.max(income * incomeTaxPct, profitOf({ income, costs, propertyTax, interest }) * profitTaxPct) / 100;
  const cashFlow = income - costs - propertyTax - tax - payments;
  return { year, income, costs, propertyTax, loanPayments: payments, interest, loanBalance: balance, tax, cashFlow };
}

/** The tax of the year of the resale is the larger of the two. */
interface LastTax {
  /** What is due however small the gain. */
  least: number;
  /** The tax on the year's profit and the whole resale, before the price paid is deducted. */
  onAll: number;
}

function lastTaxOf({ taxRegime }: ScenarioInputs, last: Year, value: number): LastTax {
  const { incomeTaxPct, profitTaxPct, resaleTaxPct } = regimeRates[taxRegime];
  return {
    least: Math.max(last.income * incomeTaxPct + value * resaleTaxPct, profitOf(last) * profitTaxPct) / 100,
    onAll: ((profitOf(last) + value) * profitTaxPct) / 100,
  };
}

export interface Projection {
  ownMoney: number;
  years: Year[];
  lastTax: LastTax;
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
  const yearAt = (year: number): Year => yearOf(year === emptyYear ? { ...inputs, monthlyRent: 0 } : inputs, year);
  const years = Array.from({ length: inputs.years }, (_, index) => yearAt(index + 1));
  const last = yearAt(inputs.years);
  const value = grown(inputs.marketValue ?? inputs.price, inputs.valueGrowthPct, inputs.years);
  const lastTax = lastTaxOf(inputs, last, value);
  const deduction = (pricePaid * regimeRates[inputs.taxRegime].profitTaxPct) / 100;
  const tax = Math.max(lastTax.least, lastTax.onAll - deduction) - last.tax;
  const { loanBalance } = last;
  const proceeds = value - tax - loanBalance;

  const ownMoney = pricePaid + inputs.oneTimeCosts - inputs.loanAmount;
  const flows = [-ownMoney, ...years.map(({ year, cashFlow }) => cashFlow + (year === inputs.years ? proceeds : 0))];
  return { ownMoney, years, lastTax, resale: { value, tax, loanBalance, proceeds }, flows };
}

export function cumulative(flows: readonly number[]): number[] {
  let total = 0;
  return flows.map((flow) => (total += flow));
}
