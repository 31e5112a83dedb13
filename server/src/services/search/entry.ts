import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { tag, type TagName } from './conditions.ts';
import { NUMBERS, PLACES, TAGS, WORDS, type RankedField } from './fields.ts';
import type { PlaceName } from './gazetteer.ts';

export const RANKED_FIELDS = Object.keys(NUMBERS) as RankedField[];

export type NumberField = RankedField | 'lat' | 'lon';
export const NUMBER_FIELDS: NumberField[] = [...RANKED_FIELDS, 'lat', 'lon'];

const FIELDS = [...Object.values(NUMBERS), ...Object.values(TAGS), PLACES, WORDS];

export const ENTRY_COLUMNS = [
  ...new Set(['id', 'lat', 'lon', 'buildingId', ...FIELDS.flatMap((each) => [...each.columns])] as const),
];
export type EntryRow = Pick<ListingRow, (typeof ENTRY_COLUMNS)[number]>;

/** All that search knows of a published listing. */
export interface Entry {
  id: string;
  buildingId: string | null;
  /** `NaN` where not stated. */
  numbers: Record<NumberField, number>;
  /** Its words and its tags. */
  terms: Set<string>;
  places: PlaceName[];
}

export function entryOf(row: EntryRow): Entry {
  const numbers = { lat: row.lat ?? NaN, lon: row.lon ?? NaN } as Entry['numbers'];
  for (const field of RANKED_FIELDS) {
    const value = NUMBERS[field].of(row) ?? NaN;
    numbers[field] = typeof value === 'string' ? Date.parse(value) : value;
  }
  const terms = new Set(WORDS.of(row));
  for (const [name, { of }] of Object.entries(TAGS)) {
    for (const value of [of(row) ?? []].flat()) terms.add(tag(name as TagName, value));
  }
  const places = PLACES.of(row);
  for (const { kind, nameKey } of places) {
    terms.add(tag(kind, nameKey));
    if (kind === 'metro') terms.add('метро');
    // The street's key spells out «ул.» and «пр-т».
    if (kind === 'street') for (const word of nameKey.split(' ')) terms.add(word);
  }
  return { id: row.id, buildingId: row.buildingId, numbers, terms, places };
}
