import { translate, type Language } from '../language/language.ts';
import { formatMoney } from '../language/numbers.ts';
import { cashToMoveIn } from '../trust/move-in.ts';
import { formatFact } from './fact-format.ts';
import { FACT_GROUPS, factsToShow, suitsListing } from './fact-groups.ts';
import { factLabels } from './fact-texts.ts';
import type { FactName, ListingFacts } from './listing-facts.ts';
import { isAllInLowerBound, priceBreakdown, vatPercent } from './prices.ts';

const texts = {
  price: { en: 'Price', ru: 'Цена' },
  monthlyRent: { en: 'Monthly rent', ru: 'Аренда в месяц' },
  vatOnTop: {
    en: (percent: number) => `VAT, ${percent}% on top`,
    ru: (percent: number) => `НДС ${percent}\u00a0% сверху`,
  },
  allInMonthly: { en: 'All-in, a month', ru: 'Всего в месяц' },
  cashToMoveIn: { en: 'Cash to move in', ru: 'Нужно для въезда' },
  cashToBuy: { en: 'Cash to buy', ru: 'Всего за покупку' },
  cashParts: { en: 'first month, deposit, commission', ru: 'первый месяц, обеспечительный платёж и комиссия' },
  from: { en: 'from', ru: 'от' },
};

const VAT: FactName[] = ['vat', 'vatPct'];
const PAID_AT_ONCE: FactName[] = ['deposit', 'commission'];

export interface FactLine {
  label: string;
  value: string;
  isTotal?: boolean;
  hint?: string;
}

/** A line for each of these facts that is stated. */
export function factLines(names: readonly FactName[], facts: ListingFacts, language: Language): FactLine[] {
  return names
    .filter((name) => facts[name] !== null)
    .map((name) => ({ label: factLabels[name][language], value: formatFact(name, facts, language) }));
}

/** The price, what comes on top of it, the sums, and then the other money terms. */
export function costLines(facts: ListingFacts, language: Language): FactLine[] {
  const t = translate(texts, language);
  const priced = { ...facts, price: facts.price ?? 0 };
  const { addedVat, allInPrice } = priceBreakdown(priced);
  const cash = cashToMoveIn(priced);
  const isRent = facts.dealKind === 'rent';
  const monthly: FactName[] = isRent ? ['runningCosts'] : [];
  const summed = [...VAT, ...monthly, ...PAID_AT_ONCE];
  const stated = (names: FactName[]): FactLine[] => factLines(names, facts, language);
  const total = (label: string, roubles: number, isLowerBound: boolean, hint?: string): FactLine => ({
    label,
    value: (isLowerBound ? `${t.from} ` : '') + formatMoney(roubles),
    isTotal: true,
    hint,
  });
  return [
    { label: isRent ? t.monthlyRent : t.price, value: formatMoney(priced.price) },
    ...stated(monthly),
    ...(facts.vat === 'added'
      ? [{ label: t.vatOnTop(vatPercent(facts)), value: formatMoney(addedVat) }]
      : stated(factsToShow('costs', facts).filter((name) => VAT.includes(name)))),
    ...(isRent ? [total(t.allInMonthly, allInPrice, isAllInLowerBound(facts))] : []),
    ...stated(PAID_AT_ONCE.filter((name) => suitsListing(name, facts))),
    total(isRent ? t.cashToMoveIn : t.cashToBuy, cash.roubles, cash.isLowerBound, isRent ? t.cashParts : undefined),
    ...stated(FACT_GROUPS.costs.filter((name) => !summed.includes(name) && suitsListing(name, facts))),
  ];
}
