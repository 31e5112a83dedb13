import type { Text } from '../language/language.ts';
import type { Year } from './cash-flows.ts';
import type { ScenarioInputs } from './scenario-inputs.ts';
import type { ScenarioResult } from './scenario-result.ts';

export const inputNames: Record<keyof ScenarioInputs, Text> = {
  price: { en: 'Price', ru: 'Цена' },
  monthlyRent: { en: 'Expected monthly rent', ru: 'Аренда в месяц' },
  monthlyCosts: { en: 'Monthly expenses', ru: 'Расходы в месяц' },
  oneTimeCosts: { en: 'One-time costs', ru: 'Разовые затраты' },
  vacancyPct: { en: 'Vacancy', ru: 'Простой' },
  years: { en: 'Horizon, years', ru: 'Горизонт, лет' },
  rentGrowthPct: { en: 'Rent growth', ru: 'Рост аренды' },
  costGrowthPct: { en: 'Expense growth', ru: 'Рост расходов' },
  marketValue: { en: 'Market value today', ru: 'Рыночная стоимость сегодня' },
  valueGrowthPct: { en: 'Value growth', ru: 'Рост стоимости' },
  cadastralValue: { en: 'Cadastral value', ru: 'Кадастровая стоимость' },
  propertyTaxPct: { en: 'Property tax rate', ru: 'Налог на имущество' },
  taxRegime: { en: 'Tax regime', ru: 'Налоговый режим' },
  loanAmount: { en: 'Loan', ru: 'Сумма кредита' },
  loanRatePct: { en: 'Loan rate', ru: 'Ставка кредита' },
  loanYears: { en: 'Loan term, years', ru: 'Срок кредита, лет' },
  depositRatePct: { en: 'Deposit rate', ru: 'Ставка по вкладу' },
  leaseMonthsLeft: { en: 'Lease ends in, months', ru: 'До конца договора, мес.' },
  emptyMonths: { en: 'Then empty, months', ru: 'Затем пустует, мес.' },
  nextRent: { en: 'Next tenant’s rent', ru: 'Плата нового арендатора' },
};

export type Figure = Exclude<keyof ScenarioResult, 'irrProblem' | 'grossIncome'>;

export const figureNames: Record<Figure, Text> = {
  netIncome: { en: 'Annual net income', ru: 'Чистый доход в год' },
  grossYieldPct: { en: 'Gross yield', ru: 'Валовая доходность' },
  netYieldPct: { en: 'Net yield', ru: 'Чистая доходность' },
  paybackYears: { en: 'Payback', ru: 'Окупаемость' },
  profit: { en: 'Total profit', ru: 'Прибыль за срок' },
  irrPct: { en: 'IRR', ru: 'IRR' },
  npv: { en: 'NPV at the deposit rate', ru: 'NPV по ставке вклада' },
  walkAwayPrice: { en: 'Walk-away price', ru: 'Предельная цена' },
  afterTaxYieldPct: { en: 'Yield after tax', ru: 'Доходность после налогов' },
  cashOnCashPct: { en: 'Cash on cash', ru: 'Доходность своих денег' },
  debtCover: { en: 'Debt cover', ru: 'Покрытие кредита' },
  breakEvenRent: { en: 'Break-even rent', ru: 'Безубыточная аренда' },
  ownPaybackYears: { en: 'Own money back in', ru: 'Возврат своих денег' },
};

export const yearColumnNames: Record<keyof Year | 'resale', Text> = {
  year: { en: 'Year', ru: 'Год' },
  income: { en: 'Income', ru: 'Доход' },
  costs: { en: 'Expenses', ru: 'Расходы' },
  propertyTax: { en: 'Property tax', ru: 'Налог на имущество' },
  loanPayments: { en: 'Loan payments', ru: 'Платежи по кредиту' },
  interest: { en: 'Of which interest', ru: 'В том числе проценты' },
  loanBalance: { en: 'Loan left', ru: 'Остаток кредита' },
  tax: { en: 'Tax', ru: 'Налог с дохода' },
  resale: { en: 'Resale, net', ru: 'Выручка от продажи' },
  cashFlow: { en: 'Cash flow', ru: 'Денежный поток' },
};

export const irrProblems: Record<'none' | 'several', Text> = {
  none: {
    en: 'There is no IRR: at no rate do these flows break even.',
    ru: 'IRR не существует: ни при какой ставке эти потоки не выходят в ноль.',
  },
  several: {
    en: 'There is more than one IRR, because the flows change sign more than once. Go by NPV.',
    ru: 'Значений IRR несколько: потоки не раз меняют знак. Ориентируйтесь на NPV.',
  },
};

export const LEFT_OUT: Text = {
  en: 'Left out: VAT on the rent and the resale, depreciation, and deducting the purchase from taxable income. This is an estimate, not tax advice.',
  ru: 'Не учтены: НДС с аренды и продажи, амортизация и вычет стоимости покупки из налоговой базы. Это оценка, а не налоговая консультация.',
};

export const NO_LONGER_ON_SALE: Text = { en: 'The listing is no longer available', ru: 'Объявление больше недоступно' };
