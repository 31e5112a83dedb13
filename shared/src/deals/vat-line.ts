import type { Language } from '../language/language.ts';
import { formatFact } from '../listings/fact-format.ts';
import type { ListingFacts } from '../listings/listing-facts.ts';
import { formatPrice } from '../listings/listing-texts.ts';
import { priceBreakdown, vatPercent } from '../listings/prices.ts';

const WITH_VAT = {
  en: (rate: string) => `With ${rate} VAT on top`,
  ru: (rate: string) => `С НДС ${rate} сверху`,
};

/** An offer's price is on the listing's footing, so where VAT goes on top of that, it goes on top of the offer. */
export function vatLine(listing: ListingFacts, price: number | null, language: Language): string {
  if (listing.vat !== 'added' || !price) return '';
  const rate = formatFact('vatPct', { vatPct: vatPercent(listing) }, language);
  const { allInPrice } = priceBreakdown({ ...listing, price, runningCosts: null });
  return `${WITH_VAT[language](rate)}: ${formatPrice(allInPrice, listing.dealKind, language)}`;
}
