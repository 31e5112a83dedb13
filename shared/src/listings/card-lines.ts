import { translate, type Language } from '../language/language.ts';
import { formatNumber, formatPercent } from '../language/numbers.ts';
import { formatAllIn, formatPrice, formatPricePerM2, listingSummary } from './listing-texts.ts';
import type { ListingCard } from './listing.ts';

const kmDigits = (km: number): number => (km < 10 ? 1 : 0);

const texts = {
  checked: { en: 'Checked', ru: 'Проверено' },
  sample: { en: 'Sample', ru: 'Пример' },
  allIn: { en: 'All in:', ru: 'Всё включено:' },
  yield: { en: 'Let, yield', ru: 'С арендатором, доходность' },
  floor: {
    en: (floor: number): string => `floor ${formatNumber(floor, 'en')}`,
    ru: (floor: number): string => `${formatNumber(floor, 'ru')}\u00a0этаж`,
  },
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
  place: string;
  distance: string;
  note: { tone: 'waiting' | 'action'; text: string } | null;
  checked: string;
  sample: string;
}

function noteOn(card: ListingCard, language: Language): CardLines['note'] {
  const { price, allInPrice, yieldPct } = card;
  if (allInPrice !== price) {
    return { tone: 'waiting', text: `${texts.allIn[language]} ${formatAllIn(allInPrice, card, language)}` };
  }
  if (yieldPct === null) return null;
  return { tone: 'action', text: `${texts.yield[language]} ${formatPercent(yieldPct, language)}` };
}

/** Both the app's card and the first paint of Search show these, so that nothing moves between them. */
export function cardLines(card: ListingCard, language: Language): CardLines {
  const t = translate(texts, language);
  const { city, address, metroStation, floor, distanceKm } = card;
  const street = address.split(/,\s*/).filter((part) => ![city, `г ${city}`, 'Россия'].includes(part));
  return {
    price: formatPrice(card.price, card.dealKind, language),
    perM2: formatPricePerM2(card.pricePerM2, language),
    summary: listingSummary(card, language) + (floor === null ? '' : ` · ${t.floor(floor)}`),
    place: [city, ...(metroStation ? [t.metro(metroStation)] : street)].join(', '),
    distance: distanceKm === undefined ? '' : t.distance(distanceKm),
    note: noteOn(card, language),
    checked: t.checked,
    sample: card.isSample ? t.sample : '',
  };
}
