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

export function yearOf(inputs: ScenarioInputs, year: number): Year {
  const income = grown(basicResult(inputs).grossIncome, inputs.rentGrowthPct, year - 1);
  const costs = grown(inputs.monthlyCosts * 12, inputs.costGrowthPct, year - 1);
  const propertyTax = (inputs.cadastralValue * inputs.propertyTaxPct) / 100;
  const { payments, interest, balance } = loanYear(inputs, year);
  const { incomeTaxPct, profitTaxPct } = regimeRates[inputs.taxRegime];
  const tax = Math.max(income * incomeTaxPct, (income - costs - propertyTax - interest) * profitTaxPct) / 100;
  const cashFlow = income - costs - propertyTax - tax - payments;
  return { year, income, costs, propertyTax, loanPayments: payments, interest, loanBalance: balance, tax, cashFlow };
}

export interface Projection {
  ownMoney: number;
  years: Year[];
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
  const years = Array.from({ length: inputs.years }, (_, index) =>
    yearOf(index + 1 === emptyYear ? { ...inputs, monthlyRent: 0 } : inputs, index + 1),
  );
  const { resaleTaxPct, profitTaxPct } = regimeRates[inputs.taxRegime];
  const value = grown(inputs.price, inputs.valueGrowthPct, inputs.years);
  const tax = (value * resaleTaxPct + Math.max(value - pricePaid, 0) * profitTaxPct) / 100;
  const loanBalance = loanYear(inputs, inputs.years).balance;
  const proceeds = value - tax - loanBalance;

  const ownMoney = pricePaid + inputs.oneTimeCosts - inputs.loanAmount;
  const flows = [-ownMoney, ...years.map(({ year, cashFlow }) => cashFlow + (year === inputs.years ? proceeds : 0))];
  return { ownMoney, years, resale: { value, tax, loanBalance, proceeds }, flows };
}

export function cumulative(flows: readonly number[]): number[] {
  let total = 0;
  return flows.map((flow) => (total += flow));
}
