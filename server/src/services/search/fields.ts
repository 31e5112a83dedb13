// What search reads of a listing, and what each filter asks of that. The entry, the triggers' columns and the stored
// format's version all follow from these tables, so a new field needs no migration of search's own.
import { nameKey, wordsOf } from '#shared/language/words';
import { FACT_GROUPS, hasSittingTenant } from '#shared/listings/fact-groups';
import { FEATURES, type PropertyType } from '#shared/listings/listing-facts';
import { streetKey } from '#shared/places/streets';
import { positionOf, type FilterGroup, type SearchFilter, type Sort } from '#shared/search/search-filter';
import { DAY } from '#shared/time/durations';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { allOf, anyOf, between, inside, type Condition } from './conditions.ts';
import { placesOf } from './gazetteer.ts';
import { packId } from './shards/id-column.ts';
import { BoxRegion, CircleRegion } from './shards/regions.ts';
import { wordGroups } from './words/word-patterns.ts';

interface Field<Column extends keyof ListingRow, Value> {
  columns: readonly Column[];
  of: (row: Pick<ListingRow, Column>) => Value;
}

/** `of` is given only the columns named, so it cannot read one whose changes search would miss. */
function field<const Column extends keyof ListingRow, Value>(
  columns: readonly Column[],
  of: Field<Column, Value>['of'],
): Field<Column, Value> {
  return { columns, of };
}

function column<const Column extends keyof ListingRow>(name: Column): Field<Column, ListingRow[Column]> {
  return field([name], (row) => row[name]);
}

/** The owner's word, or else the worked-out walk to the station that they named, or to the nearest. */
const WALK_TO_METRO = field(
  ['metroMinutes', 'metroStation', 'stations'],
  ({ metroMinutes, metroStation, stations }) => {
    const named = metroStation ? stations.find(({ name }) => nameKey(name) === nameKey(metroStation)) : undefined;
    return metroMinutes ?? (named ?? stations[0])?.minutes ?? null;
  },
);

/**
 * The numbers and dates that searches bound or sort by. Each has the narrowest array that nearly all its values fit,
 * and the parts of a unit that they are whole in. Other values are still kept exactly.
 */
export const NUMBERS = {
  areaM2: { ...column('areaM2'), array: Int32Array, scale: 100 },
  price: { ...column('price'), array: Int32Array, scale: 1 },
  pricePerM2: { ...column('pricePerM2'), array: Int32Array, scale: 1 },
  allInPrice: { ...column('allInPrice'), array: Int32Array, scale: 1 },
  popularity: { ...column('popularity'), array: Int16Array, scale: 1 },
  powerKw: { ...column('powerKw'), array: Int16Array, scale: 10 },
  ceilingM: { ...column('ceilingM'), array: Int16Array, scale: 100 },
  yieldPct: { ...column('yieldPct'), array: Int16Array, scale: 10 },
  metroMinutes: { ...WALK_TO_METRO, array: Int16Array, scale: 1 },
  publishedAt: { ...column('publishedAt'), array: Float64Array, scale: 1 },
};
export type RankedField = keyof typeof NUMBERS;

/** The facts that are matched whole. Each gives one value, several or `null`. */
export const TAGS = {
  type: column('type'),
  deal: column('dealKind'),
  has: field(FEATURES, (row) => FEATURES.filter((feature) => row[feature])),
  tenanted: field(['dealKind', ...FACT_GROUPS.tenant], hasSittingTenant),
  // The owner's own station is among `PLACES`. Without one, each of the worked-out stations finds the listing.
  metro: field(['metroStation', 'stations'], (row) =>
    row.metroStation ? [] : row.stations.map(({ name }) => nameKey(name)),
  ),
};

/** These are tags too, and are suggested. */
export const PLACES = field(['city', 'metroStation', 'stations', 'address'], placesOf);

const TYPE_WORDS: Record<PropertyType, string> = {
  office: 'офис офисное помещение office',
  warehouse: 'склад складское помещение warehouse',
  retail: 'торговое помещение retail',
  free_use: 'помещение свободного назначения псн free use',
  other: '',
};
const TEXTS = ['title', 'description', 'address', 'city', 'metroStation'] as const;

export const WORDS = field([...TEXTS, 'type'], (row) =>
  wordsOf([...TEXTS.map((name) => row[name]), row.type && TYPE_WORDS[row.type]].join(' ')),
);

/** A scan tests tags in this order, so those that leave the fewest listings come first. */
export const FILTERS: Record<FilterGroup, (filter: SearchFilter, now: Date) => Condition> = {
  street: ({ street }) => anyOf('street', street, streetKey),
  metroStation: ({ metroStation }) => anyOf('metro', metroStation, nameKey),
  city: ({ city }) => anyOf('city', city, nameKey),
  types: ({ types }) => anyOf('type', types),
  dealKind: ({ dealKind }) => anyOf('deal', dealKind),
  tenanted: ({ tenanted }) => anyOf('tenanted', tenanted),
  features: ({ features }) => allOf('has', features),
  q: ({ q }) => (q ? { terms: wordGroups(q) } : undefined),
  area: ({ areaFrom, areaTo }) => between('areaM2', areaFrom, areaTo),
  price: ({ priceFrom, priceTo }) => between('price', priceFrom, priceTo),
  pricePerM2: ({ pricePerM2From, pricePerM2To }) => between('pricePerM2', pricePerM2From, pricePerM2To),
  allInPrice: ({ allInPriceFrom, allInPriceTo }) => between('allInPrice', allInPriceFrom, allInPriceTo),
  popularity: ({ minPopularity }) => between('popularity', minPopularity),
  power: ({ minPowerKw }) => between('powerKw', minPowerKw),
  ceiling: ({ minCeilingM }) => between('ceilingM', minCeilingM),
  yield: ({ minYieldPct }) => between('yieldPct', minYieldPct),
  metroMinutes: ({ maxMetroMinutes }) => between('metroMinutes', undefined, maxMetroMinutes),
  added: ({ addedWithinDays: days }, now) => between('publishedAt', days && now.getTime() - days * DAY),
  distance: (filter) => {
    const [position, radiusKm] = [positionOf(filter), filter.maxDistanceKm];
    return inside(position && radiusKm !== undefined ? new CircleRegion({ ...position, radiusKm }) : undefined);
  },
  bbox: ({ bbox }) => inside(bbox && new BoxRegion(bbox)),
  except: ({ exceptId }) => (exceptId ? { exceptIds: [packId(exceptId)] } : undefined),
};

/** Every listing must state a number that is sorted by. */
export const SORT_FIELDS: Record<Exclude<Sort, 'distance'>, RankedField> = {
  popularity: 'popularity',
  area: 'areaM2',
  price: 'price',
  pricePerM2: 'pricePerM2',
  allInPrice: 'allInPrice',
  newest: 'publishedAt',
};
