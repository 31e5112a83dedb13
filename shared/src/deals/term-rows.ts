import { translate, type Language } from '../language/language.ts';
import { formatArea, formatMoney } from '../language/numbers.ts';
import { leaseCost } from '../leases/rent-schedule.ts';
import { formatDay } from '../time/moscow.ts';
import type { ListingFacts } from '../listings/listing-facts.ts';
import { formatPrice } from '../listings/listing-texts.ts';
import { factsOfPart } from '../listings/part-facts.ts';
import { LEASE_TERMS, type Terms } from './offer.ts';
import { formatTerm, termNames } from './terms-texts.ts';

export interface TermRow {
  label: string;
  value: string;
  /** What the value replaces, if that was something else. */
  was?: string;
}

const texts = {
  endDate: { en: 'Last day', ru: 'Последний день' },
  total: { en: 'Total rent', ru: 'Аренда за весь срок' },
  effective: { en: 'Effective rent', ru: 'В среднем' },
  withCosts: { en: 'With running costs', ru: 'С эксплуатацией' },
};

function withEarlier(rows: TermRow[], earlier: TermRow[]): TermRow[] {
  return rows.map((row) => ({
    ...row,
    was: earlier.find(({ label, value }) => label === row.label && value !== row.value)?.value,
  }));
}

function costsOf(terms: Terms, listing: ListingFacts, language: Language): TermRow[] {
  const cost = leaseCost(terms);
  if (!cost) return [];
  const t = translate(texts, language);
  const { runningCosts } = terms.areaM2 ? factsOfPart(listing, terms.areaM2) : listing;
  const onTop = terms.runningCostsPaidBy === 'tenant' && runningCosts;
  const monthly = (roubles: number): string => formatPrice(roubles, 'rent', language);
  return [
    ...(cost.endDate ? [{ label: t.endDate, value: formatDay(cost.endDate) }] : []),
    { label: t.total, value: formatMoney(cost.total) },
    { label: t.effective, value: monthly(cost.effectiveMonthly) },
    ...(onTop ? [{ label: t.withCosts, value: monthly(cost.effectiveMonthly + onTop) }] : []),
  ];
}

/** What a lease comes to. Totals over different terms cannot be compared, so only the effective rent shows what it was. */
export function costRows(terms: Terms, listing: ListingFacts, language: Language, earlier = terms): TermRow[] {
  const replaced = costsOf(earlier, listing, language).filter(({ label }) => label === texts.effective[language]);
  return withEarlier(costsOf(terms, listing, language), replaced);
}

/** The terms beside the price that either version states. A purchase of the whole has none. */
export function termRows(terms: Terms, listing: ListingFacts, language: Language, earlier = terms): TermRow[] {
  const row = (name: (typeof LEASE_TERMS)[number], of: Terms): TermRow => ({
    label: termNames[name][language],
    value: formatTerm(name, of, 'rent', language),
  });
  const area = ({ areaM2 }: Terms): TermRow[] =>
    (terms.areaM2 ?? earlier.areaM2)
      ? [{ label: termNames.areaM2[language], value: formatArea(areaM2 ?? listing.areaM2 ?? 0, language) }]
      : [];
  const shown = LEASE_TERMS.filter((name) => (terms[name] ?? earlier[name]) != null);
  const replaced = shown.filter((name) => earlier[name] != null);
  return withEarlier(
    [...area(terms), ...shown.map((name) => row(name, terms))],
    [...area(earlier), ...replaced.map((name) => row(name, earlier))],
  );
}
