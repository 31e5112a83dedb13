import * as z from 'zod';
import { MAX_ROUBLES, Roubles } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';

export const TAX_REGIMES = ['none', 'usn_income', 'usn_profit', 'company', 'personal'] as const;
export type TaxRegime = (typeof TAX_REGIMES)[number];

export const MAX_YEARS = 50;

const Percent = z.number().min(0).max(100);
const Months = z
  .int()
  .min(0)
  .max(12 * MAX_YEARS);
const Growth = z.number().min(-50).max(50).describe('A year');

export const BasicInputs = z.object({
  price: z.number().min(1).max(MAX_ROUBLES),
  monthlyRent: Roubles,
  monthlyCosts: Roubles,
  oneTimeCosts: Roubles,
  vacancyPct: Percent,
  years: z.int().min(1).max(MAX_YEARS),
});
export type BasicInputs = z.output<typeof BasicInputs>;

const Extras = z.object({
  rentGrowthPct: Growth,
  costGrowthPct: Growth,
  marketValue: BasicInputs.shape.price.nullish().describe('What the resale grows from. Left empty, it is the price'),
  valueGrowthPct: Growth,
  cadastralValue: Roubles,
  propertyTaxPct: Percent,
  taxRegime: z.enum(TAX_REGIMES),
  loanAmount: Roubles,
  loanRatePct: Percent,
  loanYears: z.int().min(0).max(MAX_YEARS),
  depositRatePct: Percent,
  leaseMonthsLeft: Months.describe('From the purchase to the end of the present lease'),
  emptyMonths: Months.describe('Without a tenant after that'),
  nextRent: BasicInputs.shape.price
    .nullish()
    .describe('The next lease’s first monthly rent. Left empty, the present rent goes on'),
});

export const NO_RELETTING = { leaseMonthsLeft: 0, emptyMonths: 0, nextRent: null };

/** With these the full model gives the basic calculator's answers. */
export const NO_EXTRAS: z.output<typeof Extras> = {
  rentGrowthPct: 0,
  costGrowthPct: 0,
  marketValue: null,
  valueGrowthPct: 0,
  cadastralValue: 0,
  propertyTaxPct: 0,
  taxRegime: 'none',
  loanAmount: 0,
  loanRatePct: 0,
  loanYears: 0,
  depositRatePct: 0,
  ...NO_RELETTING,
};

export const ScenarioFields = BasicInputs.extend(Extras.shape);

/** What a request gives: the extras may be left out. */
export const GivenInputs = BasicInputs.extend(Extras.partial().shape);

export const ScenarioInputs = ScenarioFields.refine(
  ({ loanAmount, loanYears }) => loanAmount === 0 || loanYears > 0,
  says({ en: 'Enter the term of the loan', ru: 'Укажите срок кредита' }, ['loanYears']),
).refine(
  ({ loanAmount, price, oneTimeCosts }) => loanAmount <= price + oneTimeCosts,
  says({ en: 'The loan is larger than the whole purchase', ru: 'Кредит больше стоимости всей покупки' }, [
    'loanAmount',
  ]),
);
export type ScenarioInputs = z.output<typeof ScenarioInputs>;

export function hasExtras(inputs: ScenarioInputs): boolean {
  return Extras.keyof().options.some((name) => (inputs[name] ?? NO_EXTRAS[name]) !== NO_EXTRAS[name]);
}
