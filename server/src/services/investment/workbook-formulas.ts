import type { Year } from '#shared/investment/cash-flows';
import type { Figure } from '#shared/investment/investment-texts';
import { MAX_YEARS } from '#shared/investment/scenario-inputs';
import { TAX_RATES } from '#shared/tax/tax-rates';
import { linesOf } from '#shared/tax/tax-scale';

// The model of `#shared/investment` as a spreadsheet. Each input is a named cell, called as in the API.

/** The Years sheet from column A. Row 2 is year 0, and rows go on to the longest horizon, which is an input too. */
export const YEAR_COLUMNS = [
  'year',
  'income',
  'costs',
  'propertyTax',
  'loanPayments',
  'loanBalance',
  'interest',
  'tax',
  'resale',
  'cashFlow',
] as const satisfies (keyof Year | 'resale')[];

const RESALE = '(IF(marketValue>0,marketValue,price)*(1+valueGrowthPct/100)^years)';
const LOAN_RATE = 'loanRatePct/1200';
const MONTHLY_PAYMENT = `PMT(${LOAN_RATE},loanYears*12,-loanAmount)`;

export const OWN_MONEY = '(price+oneTimeCosts-loanAmount)';

const INCOME_LINES = linesOf(TAX_RATES.personalIncome.scale);
const GAIN_LINES = linesOf(TAX_RATES.personalGain.scale);

const byScale = (lines: typeof INCOME_LINES, sum: string): string =>
  `MAX(0,${lines.map(({ percent, less }) => `${sum}*${percent}/100-${less}`).join()})`;

const byRegime = (personal: string, flat: string): string => `IF(isPersonal=1,${personal},${flat})`;

/** As `rentOfYear`, for the year in this cell. */
function rentFormula(year: string): string {
  const untilRelet = '(leaseMonthsLeft+emptyMonths)';
  const within = (months: string): string => `MIN(MAX(${months}-12*(${year}-1),0),12)`;
  const present = `monthlyRent*(1+rentGrowthPct/100)^(${year}-1)`;
  const age = `${year}-1-INT(${untilRelet}/12)`;
  const nextAt = (years: string): string => `IF(${years}<0,0,nextRent*(1+rentGrowthPct/100)^(${years}))`;
  const next = `${nextAt(`${age}-1`)}*MOD(${untilRelet},12)+${nextAt(age)}*(12-MOD(${untilRelet},12))`;
  return `(${present}*${within('leaseMonthsLeft')}+IF(nextRent>0,${next},${present}*(12-${within(untilRelet)})))`;
}

/** `at` gives the last year's cell in a column. The tax of that year with its resale is the larger of the two. */
function lastTax(at: (column: string) => string): { least: string; onAll: string } {
  const profit = `(${['B', 'C', 'D', 'G'].map(at).join('-')})`;
  return {
    least: `(MAX(${at('B')}*incomeTaxPct+${RESALE}*resaleTaxPct,${profit}*profitTaxPct)/100)`,
    onAll: `((${profit}+${RESALE})*profitTaxPct/100)`,
  };
}

const taxDue = ({ least, onAll }: ReturnType<typeof lastTax>): string =>
  `MAX(${least},${onAll}-price*profitTaxPct/100)`;

export function yearFormulas(year: number): Record<Exclude<(typeof YEAR_COLUMNS)[number], 'year'>, string> {
  const row = year + 2;
  const held = (formula: string): string => `IF(A${row}>years,0,${formula})`;
  const owed = (formula: string): string => held(`IF(A${row}>loanYears,0,${formula})`);
  const beforeTax = `B${row}-C${row}-D${row}`;
  const resaleTax = byRegime(
    byScale(GAIN_LINES, `(${RESALE}-price)`),
    `${taxDue(lastTax((column) => column + String(row)))}-H${row}`,
  );
  return {
    income: held(`${rentFormula(`A${row}`)}*(1-vacancyPct/100)`),
    costs: held(`monthlyCosts*12*(1+costGrowthPct/100)^(A${row}-1)`),
    propertyTax: held('cadastralValue*propertyTaxPct/100'),
    loanPayments: owed(`12*${MONTHLY_PAYMENT}`),
    loanBalance: owed(`PV(${LOAN_RATE},(loanYears-A${row})*12,-${MONTHLY_PAYMENT})`),
    interest: owed(`E${row}-(F${row - 1}-F${row})`),
    tax: byRegime(
      byScale(INCOME_LINES, `B${row}`),
      `MAX(B${row}*incomeTaxPct,(${beforeTax}-G${row})*profitTaxPct)/100`,
    ),
    resale: `IF(A${row}=years,${RESALE}-${resaleTax}-F${row},0)`,
    cashFlow: `${beforeTax}-H${row}-E${row}+I${row}`,
  };
}

const INVESTED = '(price+oneTimeCosts)';
const DISCOUNT = '(1+depositRatePct/100)^(-years)';

function walkAwayFormula(yearsSheet: string): string {
  const last = (column: string): string => `INDEX(${yearsSheet}!${column}3:${column}${MAX_YEARS + 2},years)`;
  const { least, onAll } = lastTax(last);
  // What the purchase is worth today if its resale bore no tax.
  const untaxed = `(npv_+price+${DISCOUNT}*(${RESALE}-${last('I')}-${last('F')}))`;
  const priceAt = (added: string, percent: number | string): string =>
    `(${untaxed}-${DISCOUNT}*(${added}))/(1-${DISCOUNT}*${percent}/100)`;
  const personal = GAIN_LINES.map(({ percent, less }) => priceAt(`${RESALE}*${percent}/100-${less}`, percent));
  return byRegime(
    `MIN(${untaxed},${personal.join()})`,
    `MIN(${priceAt(`${least}-${last('H')}`, 0)},${priceAt(`${onAll}-${last('H')}`, 'profitTaxPct')})`,
  );
}

export const NO_FIGURE = '—';

const orNothing = (condition: string, formula: string): string => `IF(${condition},${formula},"${NO_FIGURE}")`;

/** A result's cell is named with a trailing underscore, since `npv` is also a function. */
export function figureFormulas(
  yearsSheet: string,
  irr: {
    guessPct: number;
    isAmbiguous: boolean;
  },
): Record<Exclude<Figure, 'ownPaybackYears'>, string> {
  const first = (column: string): string => `${yearsSheet}!${column}3`;
  const flowsFrom = (row: number): string => `${yearsSheet}!J${row}:J${MAX_YEARS + 2}`;
  const outgoings = `(${first('C')}+${first('D')}+${first('E')})`;
  const deducted = `(${first('C')}+${first('D')}+${first('G')})`;
  const walkAway = walkAwayFormula(yearsSheet);
  const rate = `IFERROR(IRR(${flowsFrom(2)},${irr.guessPct / 100})*100,"${NO_FIGURE}")`;
  const turnsNegative = `SUMPRODUCT((${yearsSheet}!J2:J${MAX_YEARS + 1}>0)*(${flowsFrom(3)}<0))`;
  const gross = 'monthlyRent*12*(1-vacancyPct/100)';
  const operating = `${first('B')}-${first('C')}-${first('D')}`;
  const breakEven = byRegime(
    `MAX(${INCOME_LINES.map(({ percent, less }) => `(${outgoings}-${less})/(1-${percent}/100)`).join()})`,
    `MAX(${outgoings}/(1-incomeTaxPct/100),(${outgoings}-${deducted}*profitTaxPct/100)/(1-profitTaxPct/100))`,
  );
  return {
    netIncome: `${gross}-monthlyCosts*12`,
    grossYieldPct: `${gross}/${INVESTED}*100`,
    netYieldPct: `netIncome_/${INVESTED}*100`,
    paybackYears: orNothing('netIncome_>0', `${INVESTED}/netIncome_`),
    profit: 'netIncome_*years-oneTimeCosts',
    irrPct: irr.isAmbiguous ? orNothing(`${turnsNegative}=0`, rate) : rate,
    npv: orNothing('depositRatePct>0', `NPV(depositRatePct/100,${flowsFrom(3)})-${OWN_MONEY}`),
    walkAwayPrice: orNothing('depositRatePct>0', orNothing(`${walkAway}>0`, walkAway)),
    afterTaxYieldPct: orNothing(
      'incomeTaxPct+profitTaxPct+isPersonal>0',
      `(${operating}-${first('H')})/${INVESTED}*100`,
    ),
    cashOnCashPct: orNothing(`${OWN_MONEY}>0`, `(${first('J')}-${first('I')})/${OWN_MONEY}*100`),
    debtCover: orNothing(`${first('E')}>0`, `(${operating})/${first('E')}`),
    breakEvenRent: orNothing('vacancyPct<100', `${breakEven}/12/(1-vacancyPct/100)`),
  };
}
