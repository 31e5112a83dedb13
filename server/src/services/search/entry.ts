import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { remembered } from '../../utils/remembered.ts';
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
  dealKind: EntryRow['dealKind'];
  buildingId: string | null;
  /** `NaN` where not stated. */
  numbers: Record<NumberField, number>;
  /** Its words and its tags. Some come twice. */
  terms: string[];
  places: PlaceName[];
}

/** The same few tags come with listing after listing, and a string that is reused keeps its hash. */
const TAGGERS = Object.entries(TAGS).map(([name, { of }]) => ({
  of,
  termOf: remembered((value) => tag(name as TagName, value)),
}));

export function entryOf(row: EntryRow): Entry {
  const numbers = { lat: row.lat ?? NaN, lon: row.lon ?? NaN } as Entry['numbers'];
  for (const field of RANKED_FIELDS) {
    const value = NUMBERS[field].of(row) ?? NaN;
    numbers[field] = typeof value === 'string' ? Date.parse(value) : value;
  }
  const terms = WORDS.of(row);
  for (const { of, termOf } of TAGGERS) {
    const values = of(row) ?? [];
    for (const value of Array.isArray(values) ? values : [values]) terms.push(termOf(String(value)));
  }
  const places = PLACES.of(row);
  for (const { kind, nameKey } of places) {
    terms.push(tag(kind, nameKey));
    if (kind === 'metro') terms.push('метро');
    // The street's key spells out «ул.» and «пр-т».
    if (kind === 'street') terms.push(...nameKey.split(' '));
  }
  return { id: row.id, dealKind: row.dealKind, buildingId: row.buildingId, numbers, terms, places };
}
