import type { Language, Text } from '../language/language.ts';
import { formatFact } from '../listings/fact-format.ts';
import { factLabels } from '../listings/fact-texts.ts';
import type { FactName } from '../listings/listing-facts.ts';
import { formatPrice } from '../listings/listing-texts.ts';
import type { Deal } from './deal.ts';
import { LEASE_TERMS, type Terms } from './offer.ts';

export type TermName = keyof Terms;

export const termNames: Record<TermName, Text> = {
  price: { en: 'Price', ru: 'Цена' },
  termMonths: { en: 'Term', ru: 'Срок' },
  startDate: { en: 'Start date', ru: 'Начало аренды' },
  deposit: factLabels.deposit,
  rentFreeMonths: { en: 'Rent-free period', ru: 'Арендные каникулы' },
};

/** Each lease term reads like one of a listing's facts. */
const READS_AS: Record<Exclude<TermName, 'price'>, FactName> = {
  termMonths: 'minTermMonths',
  startDate: 'tenantLeaseEnd',
  deposit: 'deposit',
  rentFreeMonths: 'rentFreeMonths',
};

export function formatTerm(name: TermName, terms: Terms, kind: Deal['kind'], language: Language): string {
  if (name === 'price') return formatPrice(terms.price, kind === 'rent' ? 'rent' : 'sale', language);
  return formatFact(READS_AS[name], { [READS_AS[name]]: terms[name] }, language);
}

function statedLeaseTerms(terms: Terms): TermName[] {
  return LEASE_TERMS.filter((name) => terms[name] !== null);
}

/** «300 000 ₽/мес, срок 24 месяца». */
export function formatTerms(terms: Terms, kind: Deal['kind'], language: Language): string {
  const lease = statedLeaseTerms(terms).map(
    (name) => `${termNames[name][language].toLowerCase()} ${formatTerm(name, terms, kind, language)}`,
  );
  return [formatTerm('price', terms, kind, language), ...lease].join(', ');
}
