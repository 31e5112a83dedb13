import writeXlsxFile from 'write-excel-file/node';
import { project } from '#shared/investment/cash-flows';
import type { NamedInputs } from '#shared/investment/investment-api';
import { figureNames, inputNames, LEFT_OUT, yearColumnNames } from '#shared/investment/investment-texts';
import { MAX_YEARS, type ScenarioInputs } from '#shared/investment/scenario-inputs';
import { scenarioResult, shownResult } from '#shared/investment/scenario-result';
import { regimeNames, regimeRates } from '#shared/investment/tax-regimes';
import type { Language, Text } from '#shared/language/language';
import type { Download } from '../../shared/download.ts';
import { XLSX_TYPE } from '../../utils/xlsx-type.ts';
import { completeInputs } from './scenarios.ts';
import { namesAndResults, type Figure, type FigureRow } from './workbook-feature.ts';
import { figureFormulas, NO_FIGURE, OWN_MONEY, YEAR_COLUMNS, yearFormulas } from './workbook-formulas.ts';

const SUMMARY_SHEET: Text = { en: 'Scenario', ru: 'Расчёт' };
const YEARS_SHEET: Text = { en: 'Years', ru: 'По годам' };
const MONEY = '#,##0';

const labels: Record<string, Text> = {
  ...inputNames,
  ...figureNames,
  marketValue: { en: 'Market value today (0 for the price)', ru: 'Рыночная стоимость сегодня (0 — равна цене)' },
  incomeTaxPct: { en: 'Tax on income, at least', ru: 'Налог с дохода, не меньше' },
  profitTaxPct: { en: 'Tax on profit and on a gain', ru: 'Налог с прибыли и прироста стоимости' },
  resaleTaxPct: { en: 'Tax on the whole resale, at least', ru: 'Налог со всей суммы продажи, не меньше' },
  nextRent: { en: 'Next tenant’s rent (0 for the present one)', ru: 'Плата нового арендатора (0 — как у нынешнего)' },
  isPersonal: { en: 'Personal income tax instead (1 or 0)', ru: 'Вместо этих ставок — шкала НДФЛ (1 или 0)' },
  title: { en: 'Investment scenario', ru: 'Расчёт инвестиции' },
  inputs: { en: 'INPUTS: change any, and the rest follows', ru: 'ИСХОДНЫЕ ДАННЫЕ: измените любое, и расчёт обновится' },
  results: { en: 'RESULTS', ru: 'РЕЗУЛЬТАТЫ' },
};

function cell(value: number | null, format: string, formula?: string): Figure {
  const result = value ?? NO_FIGURE;
  return formula ? { type: 'Formula', value: formula, format, result } : { value: result, format };
}

interface Line {
  /** The name by which formulas use the value. */
  name?: string;
  cells: FigureRow;
}

function summaryLines(title: string, inputs: ScenarioInputs, language: Language): Line[] {
  const label = (key: string): string => `${labels[key]?.[language] ?? key}${key.endsWith('Pct') ? ', %' : ''}`;
  const formatOf = (key: string): string => (/Pct$|^paybackYears$|^debtCover$/.test(key) ? '0.00' : MONEY);
  const inputLines = (values: object): Line[] =>
    Object.entries(values as Record<string, number>).map(([name, value]) => ({
      name,
      cells: [label(name), cell(value, formatOf(name))],
    }));

  const { taxRegime, ...numbers } = inputs;
  const result = shownResult(inputs, scenarioResult(inputs));
  const formulas = figureFormulas(`'${YEARS_SHEET[language]}'`, {
    guessPct: result.irrPct ?? 10,
    isAmbiguous: result.irrProblem === 'several',
  });
  const figures = (Object.keys(formulas) as (keyof typeof formulas)[]).map((key) => ({
    name: `${key}_`,
    cells: [label(key), cell(result[key], formatOf(key), formulas[key])],
  }));
  return [
    { cells: [title] },
    { cells: [] },
    { cells: [label('inputs')] },
    ...inputLines({ ...numbers, marketValue: numbers.marketValue ?? 0, nextRent: numbers.nextRent ?? 0 }),
    { cells: [`${label('taxRegime')}: ${regimeNames[taxRegime][language]}`] },
    ...inputLines({ ...regimeRates[taxRegime], isPersonal: Number(taxRegime === 'personal') }),
    { cells: [] },
    { cells: [label('results')] },
    ...figures,
    { cells: [] },
    { cells: [LEFT_OUT[language]] },
  ];
}

function yearRows(inputs: ScenarioInputs, language: Language): FigureRow[] {
  const { years, flows, resale, ownMoney } = project(inputs);
  const [, ...columns] = YEAR_COLUMNS;
  const start: Partial<Record<string, Figure>> = {
    loanBalance: cell(inputs.loanAmount, MONEY, 'loanAmount'),
    cashFlow: cell(-ownMoney, MONEY, `-${OWN_MONEY}`),
  };
  const rows = Array.from({ length: MAX_YEARS }, (_, index) => {
    const year = index + 1;
    const values = { ...years[index], resale: year === inputs.years ? resale.proceeds : 0, cashFlow: flows[year] };
    return [
      year,
      ...columns.map((column) => cell(values[column] ?? 0, `${MONEY};-${MONEY};`, yearFormulas(year)[column])),
    ];
  });
  return [
    YEAR_COLUMNS.map((column) => yearColumnNames[column][language]),
    [0, ...columns.map((column) => start[column] ?? null)],
    ...rows,
  ];
}

export async function scenarioWorkbook({ name, ...given }: NamedInputs, language: Language): Promise<Download> {
  const inputs = completeInputs(given);
  const lines = summaryLines([labels.title?.[language], name].filter(Boolean).join(': '), inputs, language);
  const [summary, years] = [lines.map(({ cells }) => cells), yearRows(inputs, language)];
  const sheets = [
    { sheet: SUMMARY_SHEET[language], data: summary, columns: [{ width: 56 }, { width: 20 }] },
    { sheet: YEARS_SHEET[language], data: years, columns: YEAR_COLUMNS.map((_, index) => ({ width: index ? 21 : 6 })) },
  ];
  const names = lines.flatMap((line, row) =>
    line.name ? { name: line.name, cell: `'${SUMMARY_SHEET[language]}'!$B$${row + 1}` } : [],
  );
  const body = await writeXlsxFile(sheets, { features: [namesAndResults(names, [summary, years])] }).toBuffer();
  return { body, type: XLSX_TYPE, name: 'kvadrat-scenario.xlsx' };
}
