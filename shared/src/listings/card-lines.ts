import { translate, type Language } from '../language/language.ts';
import { formatNumber, formatPercent } from '../language/numbers.ts';
import { cardFacts } from './card-facts.ts';
import { formatAllIn, formatPrice, formatPricePerM2, listingSummary } from './listing-texts.ts';
import type { ListingCard } from './listing.ts';

const kmDigits = (km: number): number => (km < 10 ? 1 : 0);

const texts = {
  sample: { en: 'Sample', ru: 'Пример' },
  allIn: { en: 'All in:', ru: 'Всё включено:' },
  tenanted: { en: 'Let, yield', ru: 'С арендатором, доходность' },
  yield: { en: 'Yield', ru: 'Доходность' },
  metro: { en: (station: string): string => `${station} metro`, ru: (station: string): string => `м.\u00a0${station}` },
  distance: {
    en: (km: number): string => `${formatNumber(km, 'en', kmDigits(km))}\u00a0km`,
    ru: (km: number): string => `${formatNumber(km, 'ru', kmDigits(km))}\u00a0км`,
  },
};

/** What a card says. What it lacks is empty. */
export interface CardLines {
  price: string;
  perM2: string;
  summary: string;
  facts: string;
  /** Follows the facts, since the street fills its own line. */
  metro: string;
  place: string;
  distance: string;
  note: { tone: 'waiting' | 'action'; text: string } | null;
  sample: string;
}

/** What an address may name around its street, besides the city. */
const WIDER_PLACE = /^(Россия|\d{6}|Респ(ублика|\.)? .+|.+ (область|обл\.?|край|Республика|район|р-н)|(район|р-н) .+)$/;

function placeOf({ city, address }: ListingCard): string {
  const isCity = (part: string): boolean => part.replace(/^г\.? /, '') === city;
  const street = address.split(/,\s*/).filter((part) => !isCity(part) && !WIDER_PLACE.test(part));
  return [city, ...street].join(', ');
}

/** There is room for one note. An all-in price takes it, and the yield then leads the facts. */
function noteAndFacts(card: ListingCard, language: Language): Pick<CardLines, 'note' | 'facts'> {
  const t = translate(texts, language);
  const { price, allInPrice, yieldPct } = card;
  const percent = yieldPct === null ? '' : formatPercent(yieldPct, language);
  const firstTwo = (...leading: string[]): string => {
    const line = [...leading, ...cardFacts(card, language)].filter(Boolean).slice(0, 2).join(' · ');
    return line.charAt(0).toUpperCase() + line.slice(1);
  };
  if (allInPrice === price) {
    return { note: percent ? { tone: 'action', text: `${t.tenanted} ${percent}` } : null, facts: firstTwo() };
  }
  return {
    note: { tone: 'waiting', text: `${t.allIn} ${formatAllIn(allInPrice, card, language)}` },
    facts: firstTwo(percent && `${t.yield} ${percent}`),
  };
}

/** Both the app's card and the first paint of Search show these, so that nothing moves between them. */
export function cardLines(card: ListingCard, language: Language): CardLines {
  const t = translate(texts, language);
  return {
    price: formatPrice(card.price, card.dealKind, language),
    perM2: formatPricePerM2(card.pricePerM2, language),
    summary: listingSummary(card, language),
    metro: card.metroStation ? t.metro(card.metroStation) : '',
    place: placeOf(card),
    distance: card.distanceKm === undefined ? '' : t.distance(card.distanceKm),
    ...noteAndFacts(card, language),
    sample: card.isSample ? t.sample : '',
  };
}
