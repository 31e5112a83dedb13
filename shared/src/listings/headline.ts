import { translate, type Language } from '../language/language.ts';
import { roundHalfUp } from '../language/numbers.ts';
import { freeLater } from './card-facts.ts';
import { formatFact } from './fact-format.ts';
import type { ListingFacts } from './listing-facts.ts';
import { formatAllIn, formatLeastPrice, formatPrice, formatPricePerM2, formatSpace } from './listing-texts.ts';
import { isDivisible } from './parts.ts';
import type { DerivedPrices } from './prices.ts';

const texts = {
  perYear: { en: 'a year', ru: 'в год' },
  perMonth: { en: 'a month', ru: 'в месяц' },
  allIn: { en: 'All-in', ru: 'Всё включено' },
  areaM2: { en: 'area', ru: 'площадь' },
  floor: { en: 'floor', ru: 'этаж' },
  whole: { en: 'For the whole, or a part', ru: 'За всю площадь, часть —' },
  floorOf: { en: 'of', ru: 'из' },
  powerKw: { en: 'power', ru: 'мощность' },
  ceilingM: { en: 'ceiling', ru: 'потолки' },
};

const KEY_FACTS = ['areaM2', 'floor', 'powerKw', 'ceilingM'] as const;

/** A found address names its city, and a typed one often does not. */
export function fullAddress({ address, city }: Pick<ListingFacts, 'address' | 'city'>): string {
  return address.includes(city) ? address : [city, address].filter(Boolean).join(', ');
}

/** The first lines about a listing. What it lacks is empty. */
export interface Headline {
  price: string;
  perM2: string;
  allIn: string;
  title: string;
  address: string;
  keyFacts: { label: string; value: string }[];
}

/** Both the details screen and a shared link's first paint show these, so that nothing moves between them. */
export function listingHeadline(listing: ListingFacts & DerivedPrices, language: Language): Headline {
  const t = translate(texts, language);
  const { price, pricePerM2, allInPrice, areaM2, dealKind, floorsTotal } = listing;
  // Rents are quoted per m² a year as often as per month.
  const yearly =
    dealKind === 'rent' && price && areaM2
      ? ` ${t.perMonth} · ${formatPricePerM2(roundHalfUp((price * 12) / areaM2), language)} ${t.perYear}`
      : '';
  const whole = price && isDivisible(listing) ? `${t.whole} ${formatLeastPrice(listing, price, language)} · ` : '';
  const ofTotal = floorsTotal === null ? '' : ` ${t.floorOf} ${floorsTotal}`;
  return {
    price: price === null ? '' : formatPrice(price, dealKind, language),
    perM2: pricePerM2 === null ? '' : whole + formatPricePerM2(pricePerM2, language) + yearly,
    allIn:
      allInPrice === null || allInPrice === price ? '' : `${t.allIn}: ${formatAllIn(allInPrice, listing, language)}`,
    title: listing.title,
    address: [fullAddress(listing), freeLater(listing, language)].filter(Boolean).join(' · '),
    keyFacts: KEY_FACTS.filter((name) => listing[name] !== null).map((name) => ({
      label: t[name],
      value:
        name === 'areaM2'
          ? formatSpace(listing, language)
          : formatFact(name, listing, language) + (name === 'floor' ? ofTotal : ''),
    })),
  };
}
