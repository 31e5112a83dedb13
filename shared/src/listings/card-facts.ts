import type { Language, Text } from '../language/language.ts';
import { formatNumber } from '../language/numbers.ts';
import { formatDay, moscowDay } from '../time/moscow.ts';
import type { PropertyType } from './listing-facts.ts';
import type { ListingCard } from './listing.ts';

/** `#` stands for the value. A feature is named only when the premises have it. */
const WORDING = {
  floor: { en: 'floor #', ru: '#\u00a0этаж' },
  buildingClass: { en: 'class #', ru: 'класс\u00a0#' },
  ceilingM: { en: '#\u00a0m ceiling', ru: 'потолки #\u00a0м' },
  powerKw: { en: '#\u00a0kW', ru: '#\u00a0кВт' },
  separateEntrance: { en: 'own entrance', ru: 'отдельный вход' },
  loadingGate: { en: 'loading gate', ru: 'грузовые ворота' },
  parking: { en: 'parking', ru: 'парковка' },
} satisfies Partial<Record<keyof ListingCard, Text>>;

/** What a seeker of each type asks first. The later ones stand in for those that are not stated. */
const FIRST_ASKED: Record<PropertyType, (keyof typeof WORDING)[]> = {
  office: ['buildingClass', 'floor', 'parking', 'ceilingM'],
  warehouse: ['ceilingM', 'loadingGate', 'powerKw', 'floor'],
  retail: ['floor', 'separateEntrance', 'powerKw', 'ceilingM'],
  free_use: ['floor', 'powerKw', 'separateEntrance', 'ceilingM'],
  other: ['floor', 'powerKw', 'ceilingM', 'parking'],
};

/** The stated facts that matter for the card's type, the weightiest first. */
export function cardFacts(card: Pick<ListingCard, 'type'> & Partial<ListingCard>, language: Language): string[] {
  return FIRST_ASKED[card.type].flatMap((name) => {
    const value = card[name] ?? false;
    if (value === false) return [];
    return WORDING[name][language].replace('#', typeof value === 'number' ? formatNumber(value, language) : `${value}`);
  });
}

/** «Свободно с 01.03.2027», until that day comes. */
export function freeLater({ availableFrom }: Pick<ListingCard, 'availableFrom'>, language: Language): string {
  if (!availableFrom || availableFrom <= moscowDay(new Date())) return '';
  return `${language === 'ru' ? 'Свободно с' : 'Free from'}\u00a0${formatDay(availableFrom)}`;
}
