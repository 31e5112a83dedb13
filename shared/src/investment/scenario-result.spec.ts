import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { project, yearOf } from './cash-flows.ts';
import { loanYear } from './loan.ts';
import { irr, npv } from './returns.ts';
import { NO_EXTRAS, NO_RELETTING, ScenarioInputs, TAX_REGIMES } from './scenario-inputs.ts';
import { ScenarioResult, scenarioResult, shownResult } from './scenario-result.ts';

const CHECK_8 = {
  ...NO_EXTRAS,
  price: 10_000_000,
  monthlyRent: 120_000,
  monthlyCosts: 20_000,
  oneTimeCosts: 0,
  vacancyPct: 0,
  years: 10,
};

describe('published answers', () => {
  it('IRR, from Excel’s documentation', () => {
    const flows = [-70_000, 12_000, 15_000, 18_000, 21_000, 26_000];
    expect(irr(flows).irrPct).toBeCloseTo(8.7, 1);
    expect(irr(flows.slice(0, 5)).irrPct).toBeCloseTo(-2.1, 1);
  });

  it('NPV, from numpy-financial', () => {
    expect(npv(8, [-40_000, 5000, 8000, 12_000, 30_000])).toBeCloseTo(3065.22, 2);
  });

  it('the second year of a loan, from Excel’s documentation', () => {
    const { payments, interest } = loanYear({ loanAmount: 125_000, loanRatePct: 9, loanYears: 30 }, 2);
    expect(interest).toBeCloseTo(11_135.23, 2);
    expect(payments - interest).toBeCloseTo(934.11, 2);
  });
});

describe('a lease that ends', () => {
  it('earns nothing while empty, and then the next rent', () => {
    const inputs = { ...CHECK_8, rentGrowthPct: 10, leaseMonthsLeft: 15, emptyMonths: 4, nextRent: 100_000 };
    const incomes = [1, 2, 3].map((year) => Math.round(yearOf(inputs, year).income));
    expect(incomes).toEqual([12 * 120_000, 3 * 132_000 + 5 * 100_000, 7 * 100_000 + 5 * 110_000]);
  });

  it('agrees with a count of month after month', () => {
    const lease = fc.record({
      leaseMonthsLeft: fc.nat(60),
      emptyMonths: fc.nat(30),
      nextRent: fc.constantFrom(null, 90_000),
      rentGrowthPct: fc.integer({ min: -50, max: 50 }),
    });
    const agrees = fc.property(lease, fc.integer({ min: 1, max: 10 }), (given, year) => {
      const [growth, relet] = [1 + given.rentGrowthPct / 100, given.leaseMonthsLeft + given.emptyMonths];
      let income = 0;
      for (let month = 12 * (year - 1); month < 12 * year; month++) {
        if (month >= relet && given.nextRent) income += given.nextRent * growth ** Math.floor((month - relet) / 12);
        else if (month < given.leaseMonthsLeft || month >= relet) income += 120_000 * growth ** (year - 1);
      }
      expect(yearOf({ ...CHECK_8, ...given }, year).income).toBeCloseTo(income, 2);
    });
    fc.assert(agrees, { seed: 1 });
  });
});

describe('personal income tax', () => {
  const personal = { ...CHECK_8, taxRegime: 'personal' } as const;

  it.each([
    [2_400_000, 312_000],
    [5_000_000, 702_000],
    [20_000_000, 3_402_000],
    [60_000_000, 11_602_000],
  ])('on a rent of %i a year is %i, whatever the costs', (income, tax) => {
    expect(yearOf({ ...personal, monthlyRent: income / 12 }, 1).tax).toBeCloseTo(tax, 2);
  });

  it.each([
    [9_000_000, 0],
    [11_000_000, 130_000],
    [20_000_000, 312_000 + 1_140_000],
  ])('on a resale at %i is %i', (marketValue, tax) => {
    expect(project({ ...personal, marketValue }).resale.tax).toBeCloseTo(tax, 2);
  });
});

it('gives the specification’s example an IRR of 12%', () => {
  const result = scenarioResult(CHECK_8);
  expect(result).toMatchObject({ netIncome: 1_200_000, profit: 12_000_000, irrProblem: null });
  expect(
    [result.grossYieldPct, result.netYieldPct, result.paybackYears, result.irrPct].map((figure) => figure?.toFixed(1)),
  ).toEqual(['14.4', '12.0', '8.3', '12.0']);
  expect(scenarioResult({ ...CHECK_8, monthlyCosts: 120_000 })).toMatchObject({ paybackYears: null, irrPct: 0 });
});

it.each([
  [[-100, -10], 'none'],
  [[0, 10, 10], 'none'],
  [[-100, 100, -100], 'none'],
  [[-100, 230, -132], 'several'],
  [[-10_000, 22_001, -12_101.1], 'several'],
  [[-100, 60, -10, 80], null],
])('finds that the IRR of %j has the problem %j', (flows, problem) => {
  expect(irr(flows).irrProblem).toBe(problem);
});

// Worked by hand: income 1,440,000; profit 1,440,000 − 240,000 − 100,000; resale 11,000,000.
it.each([
  ['none', 0, 0],
  ['usn_income', 86_400, 660_000],
  ['usn_profit', 165_000, 150_000],
  ['company', 275_000, 250_000],
] as const)('taxes %s', (taxRegime, tax, resaleTax) => {
  const { flows } = project({
    ...CHECK_8,
    years: 1,
    taxRegime,
    cadastralValue: 5_000_000,
    propertyTaxPct: 2,
    valueGrowthPct: 10,
  });
  expect(flows[1]).toBeCloseTo(1_100_000 - tax + 11_000_000 - resaleTax, 2);
});

it('takes the minimum of 1% in a year of loss, and nothing from a company', () => {
  const loss = { ...CHECK_8, monthlyCosts: 200_000 };
  expect(yearOf({ ...loss, taxRegime: 'usn_profit' }, 1).tax).toBe(14_400);
  expect(yearOf({ ...loss, taxRegime: 'company' }, 1).tax).toBe(0);
});

// Worked by hand: income 1,440,000, and a resale at cost or 10% above it.
it.each([
  ['usn_profit', { monthlyCosts: 100_000 }, 114_400],
  ['usn_profit', { monthlyCosts: 20_000 }, 180_000],
  ['usn_profit', { monthlyCosts: 130_000, valueGrowthPct: 10 }, 132_000],
  ['company', { monthlyCosts: 130_000, valueGrowthPct: 10 }, 220_000],
] as const)('taxes the year of a resale as one under %s with %j', (taxRegime, given, tax) => {
  const { years, resale } = project({ ...CHECK_8, years: 1, taxRegime, ...given });
  expect(years[0].tax + resale.tax).toBeCloseTo(tax, 2);
});

it('shows a yield after tax only once a regime is chosen', () => {
  const shown = (inputs: ScenarioInputs) => shownResult(inputs, scenarioResult(inputs)).afterTaxYieldPct;
  expect(shown(CHECK_8)).toBeNull();
  expect(shown({ ...CHECK_8, taxRegime: 'company' })).toBe(9);
});

it('repays the rest of a loan at resale, and pays nothing after its term', () => {
  const loan = { ...CHECK_8, years: 3, loanAmount: 6_000_000 };
  expect(project({ ...loan, loanYears: 6 }).flows.map(Math.round)).toEqual([-4_000_000, 200_000, 200_000, 7_200_000]);
  expect(project({ ...loan, loanYears: 2 }, { emptyYear: 2 }).flows.map(Math.round)).toEqual([
    -4_000_000, -1_800_000, -3_240_000, 11_200_000,
  ]);
});

describe('for any inputs', () => {
  const runs = { seed: 7, numRuns: 500 };
  const between = (min: number, max: number) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
  const anywhere = (min: number, max: number) => fc.double({ min, max, noNaN: true });

  const inputsOf = (number: typeof between, roubles: number, growth: number) =>
    fc
      .record({
        price: number(1, roubles),
        monthlyRent: number(0, roubles / 50),
        monthlyCosts: number(0, roubles / 200),
        oneTimeCosts: number(0, roubles / 10),
        vacancyPct: number(0, 100),
        years: fc.integer({ min: 1, max: 50 }),
        rentGrowthPct: number(-growth, growth),
        costGrowthPct: number(-growth, growth),
        valueGrowthPct: number(-growth, growth),
        cadastralValue: number(0, roubles),
        propertyTaxPct: number(0, growth / 5),
        taxRegime: fc.constantFrom(...TAX_REGIMES),
        loanAmount: number(0, 1),
        loanRatePct: number(0, growth * 2),
        loanYears: fc.integer({ min: 1, max: 50 }),
        depositRatePct: number(0, growth * 2),
        leaseMonthsLeft: fc.nat(120),
        emptyMonths: fc.nat(12),
        nextRent: fc.oneof(fc.constant(null), number(1, roubles / 50)),
      })
      .map((inputs) => ScenarioInputs.parse({ ...inputs, loanAmount: inputs.loanAmount * inputs.price }));
  const plausible = inputsOf(between, 20_000_000, 15);

  it('the full mode without extras agrees with the basic one', async () => {
    const agrees = (given: ScenarioInputs) => {
      const result = scenarioResult({ ...given, ...NO_EXTRAS });
      expect(result.afterTaxYieldPct).toBeCloseTo(result.netYieldPct, 6);
      expect(result.npv).toBeCloseTo(result.profit, 2);
      if (result.paybackYears !== null && result.paybackYears < 100)
        expect(result.ownPaybackYears).toBeCloseTo(result.paybackYears, 6);
    };
    await fc.assert(fc.property(plausible, agrees), runs);
  });

  it('NPV is zero at the walk-away price and at the IRR, and the first year breaks even at the break-even rent', async () => {
    const balances = (inputs: ScenarioInputs) => {
      const { walkAwayPrice, irrPct, breakEvenRent } = scenarioResult(inputs);
      const npvAt = (pricePaid: number) => npv(inputs.depositRatePct, project(inputs, { pricePaid }).flows);
      if (walkAwayPrice === null) expect(npvAt(0)).toBeLessThanOrEqual(0);
      else expect(Math.abs(npvAt(walkAwayPrice))).toBeLessThan(1);
      if (irrPct !== null && irrPct > 0) expect(Math.abs(npv(irrPct, project(inputs).flows))).toBeLessThan(1);
      if (breakEvenRent !== null)
        expect(Math.abs(yearOf({ ...inputs, ...NO_RELETTING, monthlyRent: breakEvenRent }, 1).cashFlow)).toBeLessThan(
          1,
        );
    };
    await fc.assert(fc.property(plausible, balances), runs);
  });

  it('paying the walk-away price for premises of the same market value leaves it as it was, and NPV at zero', async () => {
    const stays = (given: ScenarioInputs) => {
      const inputs = { ...given, marketValue: given.price };
      const { walkAwayPrice } = scenarioResult(inputs);
      if (walkAwayPrice === null) return;
      const paid = scenarioResult({ ...inputs, price: walkAwayPrice });
      expect(Math.abs(paid.npv)).toBeLessThan(1);
      expect(Math.abs((paid.walkAwayPrice ?? 0) - walkAwayPrice)).toBeLessThan(1);
    };
    await fc.assert(fc.property(plausible, stays), runs);
  });

  it('no figure is NaN or infinite, even at the limits', async () => {
    const isFinite = (inputs: ScenarioInputs) => ScenarioResult.safeParse(scenarioResult(inputs)).success;
    await fc.assert(fc.property(fc.oneof(plausible, inputsOf(anywhere, 1e12, 50)), isFinite), {
      ...runs,
      numRuns: 2000,
    });
  });
});
