import { FACT_GROUPS, hasSittingTenant } from '#shared/listings/fact-groups';
import { FEATURES, type PropertyType } from '#shared/listings/listing-facts';
import { FILTER_BOUNDS, type BoundedField } from '#shared/search/search-filter';
import type { SearchSuggestion } from '#shared/search/search-results';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { streetKey, streetOf } from './words/streets.ts';
import { nameKey, wordsOf } from './words/words.ts';

/** The numbers that searches bound or sort by. */
export type RankedField = BoundedField | 'publishedAt';
export const RANKED_FIELDS = [...Object.keys(FILTER_BOUNDS), 'publishedAt'] as RankedField[];

export type NumberField = RankedField | 'lat' | 'lon';
export const NUMBER_FIELDS: NumberField[] = [...RANKED_FIELDS, 'lat', 'lon'];

const TEXT_FIELDS = ['title', 'description', 'address', 'city', 'metroStation'] as const;

export const ENTRY_COLUMNS = [
  'id',
  'type',
  'dealKind',
  ...FACT_GROUPS.tenant,
  ...NUMBER_FIELDS,
  ...TEXT_FIELDS,
  ...FEATURES,
] as const;
export type EntryRow = Pick<ListingRow, (typeof ENTRY_COLUMNS)[number]>;

export interface PlaceName extends Pick<SearchSuggestion, 'kind' | 'name' | 'city'> {
  nameKey: string;
  cityKey: string;
}

/** All that search knows of a published listing. */
export interface Entry {
  id: string;
  /** `NaN` where not stated. */
  numbers: Record<NumberField, number>;
  /** Its words and its tags. */
  terms: Set<string>;
  places: PlaceName[];
}

const TYPE_WORDS: Record<PropertyType, string> = {
  office: 'офис офисное помещение office',
  warehouse: 'склад складское помещение warehouse',
  retail: 'торговое помещение retail',
  free_use: 'помещение свободного назначения псн free use',
  other: '',
};

/** A fact as a term. No word can be mistaken for one, since words have no punctuation. */
export function tag(name: PlaceName['kind'] | 'type' | 'deal' | 'has' | 'tenanted', value: string | boolean): string {
  return `#${name}:${String(value)}`;
}

function placesOf({ city, metroStation, address }: EntryRow): PlaceName[] {
  const cityKey = nameKey(city);
  const street = streetOf(address, city) ?? '';
  const metro = metroStation ?? '';
  const places: PlaceName[] = [
    { kind: 'city', name: city, nameKey: cityKey, city, cityKey },
    { kind: 'metro', name: metro, nameKey: nameKey(metro), city, cityKey },
    { kind: 'street', name: street, nameKey: streetKey(street), city, cityKey },
  ];
  return places.filter((place) => place.nameKey !== '');
}

export function entryOf(row: EntryRow): Entry {
  const numbers = {} as Entry['numbers'];
  for (const field of NUMBER_FIELDS) {
    const value = row[field] ?? NaN;
    numbers[field] = typeof value === 'string' ? Date.parse(value) : value;
  }
  const places = placesOf(row);
  const texts = [...TEXT_FIELDS.map((field) => row[field]), row.type && TYPE_WORDS[row.type]];
  const terms = new Set([
    ...wordsOf(texts.join(' ')),
    // The street's key spells out «ул.» and «пр-т».
    ...places.flatMap(({ kind, nameKey }) =>
      kind === 'street' ? nameKey.split(' ') : kind === 'metro' ? 'метро' : [],
    ),
    ...places.map((place) => tag(place.kind, place.nameKey)),
    ...FEATURES.filter((feature) => row[feature]).map((feature) => tag('has', feature)),
    tag('type', row.type ?? ''),
    tag('deal', row.dealKind ?? ''),
    tag('tenanted', hasSittingTenant(row)),
  ]);
  return { id: row.id, numbers, terms, places };
}
