import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { read, write, type WorkBook } from '@e965/xlsx';
import { expect, it, onTestFinished } from 'vitest';
import { project } from '#shared/investment/cash-flows';
import { scenarioResult, shownResult } from '#shared/investment/scenario-result';
import { completeInputs } from './scenarios.ts';
import { scenarioWorkbook } from './workbook.ts';

const BASIC = {
  price: 40_000_000,
  monthlyRent: 420_000,
  monthlyCosts: 20_000,
  oneTimeCosts: 900_000,
  vacancyPct: 5,
  years: 10,
};
const FULL = {
  ...BASIC,
  rentGrowthPct: 5,
  costGrowthPct: 7,
  valueGrowthPct: 4,
  cadastralValue: 25_000_000,
  propertyTaxPct: 2,
  depositRatePct: 12,
};
const LOAN = { loanAmount: 20_000_000, loanRatePct: 17, loanYears: 15 };

// Each workbook is exported with the first inputs, then has the second typed into it.
const CASES = [
  [BASIC, {}],
  [BASIC, { depositRatePct: 9 }],
  [{ ...FULL, taxRegime: 'usn_income' }, {}],
  [{ ...FULL, ...LOAN, taxRegime: 'usn_profit' }, {}],
  [{ ...FULL, ...LOAN, taxRegime: 'company', loanYears: 4, loanRatePct: 0, valueGrowthPct: -3 }, {}],
  [{ ...FULL, ...LOAN, taxRegime: 'usn_profit', years: 2, valueGrowthPct: 0 }, {}],
  [{ ...FULL, taxRegime: 'usn_profit', price: 31_000_000, marketValue: 40_000_000 }, {}],
  [{ ...FULL, ...LOAN, taxRegime: 'company', monthlyRent: 100_000, years: 3, marketValue: 45_000_000 }, {}],
  [
    { ...FULL, taxRegime: 'usn_profit', marketValue: 40_000_000 },
    { price: 33_000_000, years: 1 },
  ],
  [{ ...FULL, monthlyRent: 0, valueGrowthPct: -50 }, {}],
  [{ ...BASIC, monthlyRent: 900_000, monthlyCosts: 100_000, costGrowthPct: 18, years: 20, valueGrowthPct: -10 }, {}],
  [
    { ...FULL, taxRegime: 'company' },
    { ...LOAN, price: 35_000_000, monthlyRent: 500_000, years: 25 },
  ],
  [{ ...FULL, ...LOAN, taxRegime: 'personal', leaseMonthsLeft: 15, emptyMonths: 4, nextRent: 350_000 }, {}],
  [{ ...FULL, taxRegime: 'personal', leaseMonthsLeft: 5, emptyMonths: 9, years: 2, valueGrowthPct: 1 }, {}],
  [{ ...FULL, taxRegime: 'personal', monthlyRent: 5e6, monthlyCosts: 2e6, depositRatePct: 90 }, {}],
  [
    { ...FULL, taxRegime: 'usn_profit' },
    { leaseMonthsLeft: 2, emptyMonths: 3, nextRent: 500_000 },
  ],
] as const;

function named(book: WorkBook, name: string) {
  const [sheet, address] = book
    .Workbook!.Names!.find(({ Name }) => Name === name)!
    .Ref.replace(/[$']/g, '')
    .split('!');
  return book.Sheets[sheet][address];
}

it('LibreOffice, recalculating a workbook, gets the app’s figures', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'kvadrat-workbooks-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const [index, [inputs, typed]] of CASES.entries()) {
    const book = read((await scenarioWorkbook(inputs, 'ru')).body);
    const formulas = Object.values(book.Sheets)
      .flatMap(Object.values)
      .map((cell) => cell.f?.length ?? 0);
    expect(Math.max(...formulas), 'Excel’s longest formula').toBeLessThanOrEqual(8192);
    for (const [name, value] of Object.entries(typed)) named(book, name).v = value;
    // Without its stored value, a formula can only be right by being calculated.
    for (const cell of Object.values(book.Sheets).flatMap(Object.values))
      if (cell.f) Object.assign(cell, { t: 'n', v: undefined });
    await writeFile(join(folder, `${index}.xlsx`), write(book, { type: 'buffer' }));
  }
  const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile')).href}`;
  const files = CASES.map((_, index) => `${index}.xlsx`);
  await promisify(execFile)('soffice', [profile, '--headless', '--convert-to', 'xlsx', '--outdir', 'out', ...files], {
    cwd: folder,
  });

  for (const [index, [given, typed]] of CASES.entries()) {
    const book = read(await readFile(join(folder, 'out', files[index])));
    const inputs = completeInputs({ ...given, ...typed });
    const { grossIncome, irrProblem, ownPaybackYears, ...figures } = shownResult(inputs, scenarioResult(inputs));
    const calculated = Object.keys(figures).map((figure) => [figure, named(book, `${figure}_`).v]);
    const expected = Object.entries(figures).map(([figure, value]) => [
      figure,
      value === null ? '—' : expect.closeTo(value, 2),
    ]);
    expect(calculated, `case ${index}`).toEqual(expected);
    const { flows } = project(inputs);
    expect(flows.map((_, year) => book.Sheets['По годам'][`J${year + 2}`].v)).toEqual(
      flows.map((flow) => expect.closeTo(flow, 2)),
    );
  }
});
