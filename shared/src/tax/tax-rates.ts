/** Russian tax rates in percent, each with the day from which it applies. */
export const TAX_RATES = {
  vat: { percent: 22, since: '2026-01-01' },
  /** What a payer of the simplified tax may charge instead. */
  reducedVat: { percents: [5, 7], since: '2025-01-01' },
  usnIncome: { percent: 6, since: '2003-01-01' },
  usnProfit: { percent: 15, since: '2003-01-01' },
  usnProfitMinimum: { percent: 1, since: '2003-01-01' },
  companyProfit: { percent: 25, since: '2025-01-01' },
  /** A resident's income in a year, rent included. */
  personalIncome: {
    scale: [
      { above: 0, percent: 13 },
      { above: 2_400_000, percent: 15 },
      { above: 5_000_000, percent: 18 },
      { above: 20_000_000, percent: 20 },
      { above: 50_000_000, percent: 22 },
    ],
    since: '2025-01-01',
  },
  /** A gain on property is taxed apart from other income. */
  personalGain: {
    scale: [
      { above: 0, percent: 13 },
      { above: 2_400_000, percent: 15 },
    ],
    since: '2025-01-01',
  },
} as const;
