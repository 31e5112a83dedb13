import type { Scenario } from '#shared/investment/investment-api';
import { figureNames, inputNames, type Figure } from '#shared/investment/investment-texts';
import { shownResult } from '#shared/investment/scenario-result';
import { regimeNames } from '#shared/investment/tax-regimes';
import type { Language, Text } from '#shared/language/language';
import { formatPercent } from '#shared/language/numbers';
import { isAllInLowerBound } from '#shared/listings/prices';
import { formatFact } from '#shared/listings/fact-format';
import { factLabels, NOT_STATED } from '#shared/listings/fact-texts';
import type { Listing, ListingCard } from '#shared/listings/listing';
import { FEATURES, type FactName } from '#shared/listings/listing-facts';
import { formatAllIn, formatPrice, formatPricePerM2 } from '#shared/listings/listing-texts';
import { formatFigure, formatRoubles, formatYears } from '../../shared/investment/format-figure';

type Better = 'less' | 'more';

export interface ComparedRow {
  name: string;
  cells: { text: string; isBest: boolean }[];
}

/** A best value is marked only where at least two can be compared and they differ. */
function rowMaker<Item>(items: Item[], language: Language) {
  return <Value>(
    name: Text,
    valueOf: (item: Item) => Value | null,
    format: (value: Value, item: Item) => string,
    better?: Better,
    missing = NOT_STATED[language],
  ): ComparedRow[] => {
    const values = items.map(valueOf);
    if (values.every((value) => value === null)) return [];
    const cells = items.map((item, index) => {
      const value = values[index] ?? null;
      return { value, text: value === null ? missing : format(value, item) };
    });
    const known = cells.filter(({ value }) => value !== null).sort((a, b) => Number(a.value) - Number(b.value));
    const best = better && known[0]?.text !== known.at(-1)?.text ? known.at(better === 'less' ? 0 : -1) : undefined;
    return [{ name: name[language], cells: cells.map(({ text }) => ({ text, isBest: text === best?.text })) }];
  };
}

const ALL_IN = { en: 'All included', ru: 'Всё включено' };
const PER_M2 = { en: 'Price per m²', ru: 'Цена за м²' };
const YIELD = { en: 'Yield from the tenant', ru: 'Доходность от арендатора' };

export function listingRows(listings: (Listing | ListingCard)[], language: Language): ComparedRow[] {
  const row = rowMaker(listings, language);
  const fact = (name: FactName, better?: Better): ComparedRow[] =>
    row(
      factLabels[name],
      (listing: Partial<Listing>) => listing[name] ?? null,
      (_, listing) => formatFact(name, listing, language),
      better,
    );
  // A rent is not cheaper than a sale price.
  const cheaper = new Set(listings.map(({ dealKind }) => dealKind)).size === 1 ? 'less' : undefined;
  const price = (roubles: number, { dealKind }: Pick<Listing, 'dealKind'>): string =>
    formatPrice(roubles, dealKind, language);
  return [
    row(factLabels.price, (listing) => listing.price, price, cheaper),
    row(
      ALL_IN,
      (listing) => listing.allInPrice,
      (roubles, listing) => formatAllIn(roubles, listing, language),
      // A sum that leaves out an unstated cost may not be the least in the end.
      listings.some(isAllInLowerBound) ? undefined : cheaper,
    ),
    row(
      PER_M2,
      (listing) => listing.pricePerM2,
      (roubles) => formatPricePerM2(roubles, language),
      cheaper,
    ),
    row(
      YIELD,
      (listing) => listing.yieldPct,
      (percent) => formatPercent(percent, language),
      'more',
    ),
    ...(['vat', 'vatPct', 'runningCosts', 'type', 'areaM2', 'floor', 'address', 'metroStation'] as const).map((name) =>
      fact(name),
    ),
    fact('metroMinutes', 'less'),
    ...(['ceilingM', 'powerKw', ...FEATURES] as const).map((name) => fact(name, 'more')),
    fact('condition'),
  ].flat();
}

const LISTING = { en: 'Listing', ru: 'Объявление' };
const ON_SALE = { en: 'On sale', ru: 'В продаже' };
const GONE = { en: 'No longer available', ru: 'Больше недоступно' };

export function scenarioRows(scenarios: Scenario[], language: Language): ComparedRow[] {
  const row = rowMaker(scenarios, language);
  const figure = (name: Figure, better: Better): ComparedRow[] => {
    const valueOf = (scenario: Scenario): number | null => shownResult(scenario, scenario.result)[name];
    return row(
      figureNames[name],
      valueOf,
      (value) => formatFigure(name, value, language),
      better,
      formatFigure(name, null, language),
    );
  };
  return [
    row(
      LISTING,
      ({ isOnSale }) => (isOnSale === false ? GONE : null),
      (text) => text[language],
      undefined,
      ON_SALE[language],
    ),
    row(inputNames.price, ({ price }) => price, formatRoubles, 'less'),
    row(inputNames.monthlyRent, ({ monthlyRent }) => monthlyRent, formatRoubles, 'more'),
    row(
      inputNames.vacancyPct,
      ({ vacancyPct }) => vacancyPct,
      (percent) => formatPercent(percent, language),
    ),
    ...(['monthlyCosts', 'oneTimeCosts'] as const).map((name) =>
      row(inputNames[name], (scenario) => scenario[name], formatRoubles, 'less'),
    ),
    row(inputNames.marketValue, ({ marketValue }) => marketValue ?? null, formatRoubles, undefined, '—'),
    row(inputNames.emptyMonths, ({ emptyMonths }) => emptyMonths || null, String, undefined, '—'),
    row(inputNames.nextRent, ({ nextRent }) => nextRent ?? null, formatRoubles, undefined, '—'),
    row(inputNames.loanAmount, ({ loanAmount }) => loanAmount || null, formatRoubles, undefined, '—'),
    row(
      inputNames.years,
      ({ years }) => years,
      (years) => formatYears(years, language),
    ),
    row(
      inputNames.taxRegime,
      ({ taxRegime }) => taxRegime,
      (regime) => regimeNames[regime][language],
    ),
    row(
      inputNames.depositRatePct,
      ({ depositRatePct }) => depositRatePct || null,
      (percent) => formatPercent(percent, language),
      undefined,
      '—',
    ),
    ...(['netIncome', 'profit'] as const).map((name) => figure(name, 'more')),
    ...(
      ['irrPct', 'npv', 'walkAwayPrice', 'netYieldPct', 'afterTaxYieldPct', 'cashOnCashPct', 'debtCover'] as const
    ).map((name) => figure(name, 'more')),
    ...(['paybackYears', 'ownPaybackYears', 'breakEvenRent'] as const).map((name) => figure(name, 'less')),
  ].flat();
}
