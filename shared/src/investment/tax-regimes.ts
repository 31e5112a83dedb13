import type { Text } from '../language/language.ts';
import { TAX_RATES } from '../tax/tax-rates.ts';
import type { TaxRegime } from './scenario-inputs.ts';

/** A year's tax is the larger of the first two. A resale adds the third, on its whole, to the first, and its gain to the profit. */
export interface RegimeRates {
  incomeTaxPct: number;
  profitTaxPct: number;
  resaleTaxPct: number;
}

const [income, profit, minimum, company] = [
  TAX_RATES.usnIncome.percent,
  TAX_RATES.usnProfit.percent,
  TAX_RATES.usnProfitMinimum.percent,
  TAX_RATES.companyProfit.percent,
];

export const regimeRates: Record<TaxRegime, RegimeRates> = {
  none: { incomeTaxPct: 0, profitTaxPct: 0, resaleTaxPct: 0 },
  usn_income: { incomeTaxPct: income, profitTaxPct: 0, resaleTaxPct: income },
  usn_profit: { incomeTaxPct: minimum, profitTaxPct: profit, resaleTaxPct: minimum },
  company: { incomeTaxPct: 0, profitTaxPct: company, resaleTaxPct: 0 },
  // Its scales are not flat rates.
  personal: { incomeTaxPct: 0, profitTaxPct: 0, resaleTaxPct: 0 },
};

const { scale } = TAX_RATES.personalIncome;
const personal = `${scale[0].percent}–${scale[4].percent}`;

export const regimeNames: Record<TaxRegime, Text> = {
  none: { en: 'No tax', ru: 'Без налога' },
  usn_income: { en: `Simplified, ${income}% of income`, ru: `УСН ${income}\u00a0%, доходы` },
  usn_profit: { en: `Simplified, ${profit}% of profit`, ru: `УСН ${profit}\u00a0%, доходы − расходы` },
  company: { en: `Company, ${company}% of profit`, ru: `Налог на прибыль, ${company} %` },
  personal: { en: `Personal income tax, ${personal}%`, ru: `НДФЛ, ${personal}\u00a0%` },
};
