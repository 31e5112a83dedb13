import * as z from 'zod';
import type { BasicInputs } from './scenario-inputs.ts';

/** Less than this is rounding, and dividing by it would give nonsense. */
export const HALF_KOPECK = 0.005;

export const BasicResult = z.object({
  grossIncome: z.number(),
  netIncome: z.number(),
  grossYieldPct: z.number(),
  netYieldPct: z.number(),
  paybackYears: z.number().nullable().describe('Null when it does not pay back'),
  profit: z.number().describe('Over the horizon, leaving out the purchase price'),
});
export type BasicResult = z.output<typeof BasicResult>;

export function basicResult({
  price,
  monthlyRent,
  monthlyCosts,
  oneTimeCosts,
  vacancyPct,
  years,
}: BasicInputs): BasicResult {
  const grossIncome = monthlyRent * 12 * (1 - vacancyPct / 100);
  const netIncome = grossIncome - monthlyCosts * 12;
  const invested = price + oneTimeCosts;
  return {
    grossIncome,
    netIncome,
    grossYieldPct: (grossIncome / invested) * 100,
    netYieldPct: (netIncome / invested) * 100,
    paybackYears: netIncome >= HALF_KOPECK ? invested / netIncome : null,
    profit: netIncome * years - oneTimeCosts,
  };
}
