import { nameKey, wordsOf } from '#shared/language/words';
import { streetKey } from '#shared/places/streets';
import type { Place, PlaceKind } from '#shared/search/places';
import { regionKey } from '../places/regions.ts';
import { tag, type Condition, type TermPattern } from './conditions.ts';

const DISTRICT_WORDS = new Set(['район', 'р', 'н', 'муниципальный', 'административный', 'округ']);
const NAMES_A_DISTRICT = /^(?:р-н|район)\s|\s(?:р-н|район)$/i;

/** One spelling for each kind of place: «р-н Басманный» and «Басманный район» have the same. */
export const PLACE_KEYS: Record<PlaceKind, (name: string) => string> = {
  region: regionKey,
  city: nameKey,
  district: (name) =>
    wordsOf(name)
      .filter((word) => !DISTRICT_WORDS.has(word))
      .join(' '),
  metro: nameKey,
  street: streetKey,
};

/** The part of an address that calls itself a district. Feeds write one, and it serves where no city is loaded. */
export function districtOf(address: string): string | undefined {
  const parts = address.split(',').map((part) => part.trim());
  return parts.findLast((part) => NAMES_A_DISTRICT.test(part));
}

/** One test for all the places: their posting lists are united, and those of one city meet that city's only once. */
export function inAnyPlace(places: readonly Place[]): Condition {
  const byCity = Map.groupBy(places, ({ city }) => nameKey(city ?? ''));
  const patterns = [...byCity].flatMap(([city, own]): TermPattern[] => {
    const tags = own.map(({ kind, name }) => tag(kind, PLACE_KEYS[kind](name)));
    return city ? [{ within: tag('city', city), anyOf: tags }] : tags;
  });
  return patterns.length > 0 ? { terms: [patterns] } : undefined;
}
