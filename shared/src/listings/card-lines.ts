import { translate, type Language } from '../language/language.ts';
import { formatMoney, formatNumber, formatPercent } from '../language/numbers.ts';
import { countEn } from '../language/plural.ts';
import type { SearchCard, UnitRange } from '../search/search-results.ts';
import { FOUND } from '../site/first-screen.ts';
import { screens } from '../site/screens.ts';
import { cardFacts, freeLater } from './card-facts.ts';
import {
  dealKindNames,
  formatAllIn,
  formatAreaRange,
  formatLeastPrice,
  formatPrice,
  formatPricePerM2,
  FROM,
  listingSummary,
  offererNames,
} from './listing-texts.ts';
import type { ListingCard } from './listing.ts';
import { isDivisible } from './parts.ts';

const kmDigits = (km: number): number => (km < 10 ? 1 : 0);

const texts = {
  sample: { en: 'Sample', ru: 'Пример' },
  allIn: { en: 'All in:', ru: 'Всё включено:' },
  whole: { en: 'The whole:', ru: 'Целиком:' },
  plusCosts: { en: '+ costs', ru: '+ расходы' },
  upTo: { en: 'to', ru: 'до' },
  units: { en: (count: number): string => countEn(count, 'unit'), ru: FOUND.ru },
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
  /** It stands for several units of a building. */
  isBuilding: boolean;
  link: string;
  title: string;
  checks: ListingCard['checks'];
  price: string;
  perM2: string;
  summary: string;
  facts: string;
  /** Follows the facts, since the street fills its own line. */
  metro: string;
  place: string;
  distance: string;
  note: { tone: 'waiting' | 'action'; text: string } | null;
  /** Empty unless the listing says. */
  offerer: string;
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
    const line = [...leading, freeLater(card, language), ...cardFacts(card, language)]
      .filter(Boolean)
      .slice(0, 2)
      .join(' · ');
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

/** The price is the smallest part's, and the note gives the whole's, by which the list is sorted. */
function partLines(card: ListingCard, language: Language): Pick<CardLines, 'price' | 'note'> {
  const { price, allInPrice, dealKind } = card;
  const whole = `${texts.whole[language]} ${formatPrice(price, dealKind, language)}`;
  return {
    price: formatLeastPrice(card, price, language),
    note:
      allInPrice === price
        ? { tone: 'action', text: whole }
        : { tone: 'waiting', text: `${whole} ${texts.plusCosts[language]}` },
  };
}

function standsForBuilding(card: SearchCard): card is SearchCard & UnitRange {
  return (card.unitCount ?? 0) > 1;
}

/** Only what holds for the whole building. One unit's facts and verified documents say nothing of the others. */
function buildingLines(card: SearchCard & UnitRange, language: Language): Partial<CardLines> {
  const t = translate(texts, language);
  const { priceFrom, priceTo, dealKind, type, buildingClass } = card;
  const least = formatPrice(priceFrom, dealKind, language);
  return {
    isBuilding: true,
    link: screens.building(card.buildingId ?? ''),
    title: t.units(card.unitCount),
    checks: undefined,
    price: priceFrom < priceTo ? `${FROM[language]} ${least}` : least,
    perM2: priceFrom < priceTo ? `${t.upTo} ${formatMoney(priceTo)}` : '',
    summary: `${card.buildingName ?? ''} · ${formatAreaRange(card.areaFrom, card.areaTo, language)}`,
    facts: [dealKindNames[dealKind][language], ...cardFacts({ type, buildingClass }, language)].join(' · '),
    note: { tone: 'action', text: t.units(card.unitCount) },
  };
}

/** Both the app's card and the first paint of Search show these, so that nothing moves between them. */
export function cardLines(card: SearchCard, language: Language): CardLines {
  const t = translate(texts, language);
  return {
    isBuilding: false,
    link: screens.listing(card.id),
    title: card.title,
    checks: card.checks,
    price: formatPrice(card.price, card.dealKind, language),
    perM2: formatPricePerM2(card.pricePerM2, language),
    summary: listingSummary(card, language),
    metro: card.metroStation ? t.metro(card.metroStation) : '',
    place: placeOf(card),
    distance: card.distanceKm === undefined ? '' : t.distance(card.distanceKm),
    offerer: card.offeredBy ? offererNames[card.offeredBy][language] : '',
    ...noteAndFacts(card, language),
    sample: card.isSample ? t.sample : '',
    ...(isDivisible(card) && partLines(card, language)),
    ...(standsForBuilding(card) && buildingLines(card, language)),
  };
}
