import * as z from 'zod';
import { BasicResult, basicResult, HALF_KOPECK } from './basic-result.ts';
import { bisect } from './bisect.ts';
import { cumulative, project, yearOf } from './cash-flows.ts';
import { irr, npv } from './returns.ts';
import { NO_RELETTING, type ScenarioInputs } from './scenario-inputs.ts';

export const ScenarioResult = BasicResult.extend({
  irrPct: z.number().nullable(),
  irrProblem: z.enum(['none', 'several']).nullable().describe('Why irrPct is null'),
  npv: z.number().describe('At the deposit rate'),
  walkAwayPrice: z
    .number()
    .nullable()
    .describe('The price paid at which npv is zero. Null when no price is low enough'),
  afterTaxYieldPct: z.number().describe('In the first year, on the price and one-time costs, before loan payments'),
  cashOnCashPct: z.number().nullable().describe('The first year’s cash flow on own money. Null without own money'),
  debtCover: z.number().nullable().describe('The first year’s income less costs and property tax, over loan payments'),
  breakEvenRent: z
    .number()
    .nullable()
    .describe('The monthly rent at which a first year that is let throughout leaves nothing'),
  ownPaybackYears: z.number().nullable().describe('When own money is back without a resale. Null past 100 years'),
});
export type ScenarioResult = z.output<typeof ScenarioResult>;

const ratio = (amount: number, base: number): number | null => (base >= HALF_KOPECK ? amount / base : null);

/** NPV falls by a rouble for each rouble paid; below the resale value, part of that comes back as less tax on the gain. */
function walkAwayPrice(inputs: ScenarioInputs): number | null {
  const { flows, lastTaxes } = project(inputs, { pricePaid: 0 });
  const discount = (1 + inputs.depositRatePct / 100) ** -inputs.years;
  const untaxed = npv(inputs.depositRatePct, flows) + Math.max(...lastTaxes.map(({ onAll }) => onAll)) * discount;
  const price = Math.min(
    ...lastTaxes.map(({ onAll, relief }) => (untaxed - onAll * discount) / (1 - relief * discount)),
  );
  return price > 0 ? price : null;
}

function breakEvenRent(inputs: ScenarioInputs): number | null {
  const cashFlowAt = (monthlyRent: number): number => yearOf({ ...inputs, ...NO_RELETTING, monthlyRent }, 1).cashFlow;
  const outgoings = -cashFlowAt(0);
  if (outgoings < HALF_KOPECK) return 0;
  const occupiedMonths = 12 * (1 - inputs.vacancyPct / 100);
  // No regime takes half of the income, so twice the outgoings is enough.
  return occupiedMonths > 0 ? bisect(cashFlowAt, 0, (2 * outgoings) / occupiedMonths) : null;
}

const LONGEST_PAYBACK = 100;

function ownPaybackYears(inputs: ScenarioInputs, ownMoney: number): number | null {
  const flows = Array.from({ length: LONGEST_PAYBACK }, (_, index) => yearOf(inputs, index + 1).cashFlow);
  const totals = cumulative(flows);
  const index = totals.findIndex((total) => total >= Math.max(ownMoney, HALF_KOPECK));
  const [total, flow] = [totals[index], flows[index]];
  return total === undefined || flow === undefined ? null : index + 1 - (total - ownMoney) / flow;
}

export function scenarioResult(inputs: ScenarioInputs): ScenarioResult {
  const { ownMoney, flows } = project(inputs);
  const { income, costs, propertyTax, tax, loanPayments, cashFlow } = yearOf(inputs, 1);
  return {
    ...basicResult(inputs),
    ...irr(flows),
    npv: npv(inputs.depositRatePct, flows),
    walkAwayPrice: walkAwayPrice(inputs),
    afterTaxYieldPct: ((income - costs - propertyTax - tax) / (inputs.price + inputs.oneTimeCosts)) * 100,
    cashOnCashPct: ratio(cashFlow * 100, ownMoney),
    debtCover: ratio(income - costs - propertyTax, loanPayments),
    breakEvenRent: breakEvenRent(inputs),
    ownPaybackYears: ownPaybackYears(inputs, ownMoney),
  };
}

export type ShownResult = Omit<ScenarioResult, 'npv' | 'afterTaxYieldPct'> & {
  npv: number | null;
  afterTaxYieldPct: number | null;
};

/** Without a deposit rate or a tax regime, the figures that rest on them would flatter any purchase, so people are not shown them. */
export function shownResult({ depositRatePct, taxRegime }: ScenarioInputs, result: ScenarioResult): ShownResult {
  return {
    ...result,
    ...(depositRatePct === 0 && { npv: null, walkAwayPrice: null }),
    ...(taxRegime === 'none' && { afterTaxYieldPct: null }),
  };
}
