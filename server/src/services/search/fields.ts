// What search reads of a listing, and what each filter asks of that. The entry, the triggers' columns and the stored
// format's version all follow from these tables, so a new field needs no migration of search's own.
import { roundHalfUp } from '#shared/language/numbers';
import { nameKey, wordsOf } from '#shared/language/words';
import { CHECK_KINDS } from '#shared/listings/checks';
import { FACT_GROUPS, hasSittingTenant } from '#shared/listings/fact-groups';
import { FEATURES, type PropertyType } from '#shared/listings/listing-facts';
import { isDivisible } from '#shared/listings/parts';
import { streetKey } from '#shared/places/streets';
import { neededFrom } from '#shared/search/needed-from';
import { listedPlaces } from '#shared/search/places';
import { positionOf, type FilterGroup, type Order, type SearchFilter, type Sort } from '#shared/search/search-filter';
import { DAY } from '#shared/time/durations';
import { BUSINESS_PROFILES, BUSINESSES } from '#shared/trust/business-profiles';
import { NEEDED_FACTS, verdictOn } from '#shared/trust/suitability';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { allOf, anyOf, between, inside, partBetween, type Condition } from './conditions.ts';
import { placesOf } from './gazetteer.ts';
import { inAnyPlace } from './place-filters.ts';
import { packId } from './shards/id-column.ts';
import { PolygonRegion } from './shards/polygon-region.ts';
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

/** As the listing's page shows it. */
const YEARLY_RATE = field(['dealKind', 'price', 'areaM2'], ({ dealKind, price, areaM2 }) =>
  dealKind === 'rent' && price && areaM2 ? roundHalfUp((price * 12) / areaM2) : null,
);

/** Yields of over 3,000% are slips of the pen, and tie. So the last place fits the narrow array. */
const RISING_YIELD = field(['yieldPct'], ({ yieldPct }) => (yieldPct === null ? 3001 : Math.min(yieldPct, 3000)));

/** Stated only where less than the whole is on offer, so the listings that state it are the divisible ones. */
const SMALLEST_PART = field(['minAreaM2', 'areaM2'], (row) => (isDivisible(row) ? row.minAreaM2 : null));

const dayNumber = (day: string): number => Date.parse(day) / DAY;

/** What names no day has always been free. */
const FREE_FROM = field(['availableFrom'], ({ availableFrom }) => (availableFrom ? dayNumber(availableFrom) : 0));

/** `cafe` when the premises fit one, and `cafe?` unless they are known not to. */
const SUITS = field(NEEDED_FACTS, (row) =>
  BUSINESSES.flatMap(
    (business) =>
      ({ fits: [business, `${business}?`], unknown: [`${business}?`], does_not_fit: [] })[verdictOn(business, row)],
  ),
);

/**
 * The numbers and dates that searches bound or sort by. Each has the narrowest array that nearly all its values fit,
 * and the parts of a unit that they are whole in. Other values are still kept exactly.
 */
export const NUMBERS = {
  areaM2: { ...column('areaM2'), array: Int32Array, scale: 100 },
  price: { ...column('price'), array: Int32Array, scale: 1 },
  pricePerM2: { ...column('pricePerM2'), array: Int32Array, scale: 1 },
  yearlyRate: { ...YEARLY_RATE, array: Int32Array, scale: 1 },
  allInPrice: { ...column('allInPrice'), array: Int32Array, scale: 1 },
  popularity: { ...column('popularity'), array: Int16Array, scale: 1 },
  powerKw: { ...column('powerKw'), array: Int16Array, scale: 10 },
  ceilingM: { ...column('ceilingM'), array: Int16Array, scale: 100 },
  floor: { ...column('floor'), array: Int16Array, scale: 1 },
  // A listing with no yield comes last in either order. Here it is also below any minimum.
  yieldPct: { ...field(['yieldPct'], ({ yieldPct }) => yieldPct ?? -1), array: Int16Array, scale: 10 },
  risingYieldPct: { ...RISING_YIELD, array: Int16Array, scale: 10 },
  metroMinutes: { ...WALK_TO_METRO, array: Int16Array, scale: 1 },
  minAreaM2: { ...SMALLEST_PART, array: Int32Array, scale: 100 },
  availableFrom: { ...FREE_FROM, array: Int16Array, scale: 1 },
  publishedAt: { ...column('publishedAt'), array: Float64Array, scale: 1 },
};
export type RankedField = keyof typeof NUMBERS;

/** The facts that are matched whole. Each gives one value, several or `null`. */
export const TAGS = {
  type: column('type'),
  deal: column('dealKind'),
  has: field(FEATURES, (row) => FEATURES.filter((feature) => row[feature])),
  class: column('buildingClass'),
  condition: column('condition'),
  checked: field(['checks'], ({ checks }) => CHECK_KINDS.filter((kind) => checks[kind])),
  // With the profiles here, stored shards are made again when one changes.
  suits: { ...SUITS, profiles: BUSINESS_PROFILES },
  tenanted: field(['dealKind', ...FACT_GROUPS.tenant], hasSittingTenant),
  offeredBy: field(['offeredBy'], ({ offeredBy }) => offeredBy ?? 'owner'),
  // The owner's own station is among `PLACES`. Without one, each of the worked-out stations finds the listing.
  metro: field(['metroStation', 'stations'], (row) =>
    row.metroStation ? [] : row.stations.map(({ name }) => nameKey(name)),
  ),
};

/** These are tags too, and are suggested. */
export const PLACES = field(['region', 'city', 'district', 'metroStation', 'stations', 'address'], placesOf);

const TYPE_WORDS: Record<PropertyType, string> = {
  office: 'офис офисное помещение office',
  warehouse: 'склад складское помещение warehouse',
  retail: 'торговое помещение retail',
  free_use: 'помещение свободного назначения псн free use',
  other: '',
};
const TEXTS = ['title', 'description', 'address', 'city', 'metroStation', 'buildingName'] as const;

export const WORDS = field([...TEXTS, 'type'], (row) =>
  wordsOf([...TEXTS.map((name) => row[name]), row.type && TYPE_WORDS[row.type]].join(' ')),
);

/** A scan tests tags in this order, so those that leave the fewest listings come first. */
export const FILTERS: Record<FilterGroup, (filter: SearchFilter, now: Date) => Condition> = {
  street: ({ street }) => anyOf('street', street, streetKey),
  metroStation: ({ metroStation }) => anyOf('metro', metroStation, nameKey),
  city: ({ city }) => anyOf('city', city, nameKey),
  places: (filter) => inAnyPlace(listedPlaces(filter)),
  types: ({ types }) => anyOf('type', types),
  dealKind: ({ dealKind }) => anyOf('deal', dealKind),
  tenanted: ({ tenanted }) => anyOf('tenanted', tenanted),
  suits: ({ suits, suitsUnknown }) => anyOf('suits', suits && (suitsUnknown ? `${suits}?` : suits)),
  buildingClass: ({ buildingClasses }) => anyOf('class', buildingClasses),
  condition: ({ conditions }) => anyOf('condition', conditions),
  checks: ({ checks }) => allOf('checked', checks),
  features: ({ features }) => allOf('has', features),
  offeredBy: ({ offeredBy }) => anyOf('offeredBy', offeredBy),
  q: ({ q }) => (q ? { terms: wordGroups(q) } : undefined),
  area: ({ areaFrom, areaTo }) => partBetween('areaM2', areaFrom, areaTo),
  price: ({ priceFrom, priceTo }) => partBetween('price', priceFrom, priceTo),
  pricePerM2: ({ pricePerM2From, pricePerM2To }) => between('pricePerM2', pricePerM2From, pricePerM2To),
  yearlyRate: ({ yearlyRateFrom, yearlyRateTo }) => between('yearlyRate', yearlyRateFrom, yearlyRateTo),
  floor: ({ floorFrom, floorTo }) => between('floor', floorFrom, floorTo),
  allInPrice: ({ allInPriceFrom, allInPriceTo }) => partBetween('allInPrice', allInPriceFrom, allInPriceTo),
  popularity: ({ minPopularity }) => between('popularity', minPopularity),
  power: ({ minPowerKw }) => between('powerKw', minPowerKw),
  ceiling: ({ minCeilingM }) => between('ceilingM', minCeilingM),
  yield: ({ minYieldPct }) => between('yieldPct', minYieldPct),
  metroMinutes: ({ maxMetroMinutes }) => between('metroMinutes', undefined, maxMetroMinutes),
  added: ({ addedWithinDays: days }, now) => between('publishedAt', days && now.getTime() - days * DAY),
  available: ({ availableFrom: day }, now) =>
    day ? between('availableFrom', undefined, dayNumber(neededFrom(day, now))) : undefined,
  distance: (filter) => {
    const [position, radiusKm] = [positionOf(filter), filter.maxDistanceKm];
    return inside(position && radiusKm !== undefined ? new CircleRegion({ ...position, radiusKm }) : undefined);
  },
  bbox: ({ bbox }) => inside(bbox && new BoxRegion(bbox)),
  polygon: ({ polygon }) => inside(polygon && new PolygonRegion(polygon)),
  circle: ({ circle }) => inside(circle && new CircleRegion({ lon: circle[0], lat: circle[1], radiusKm: circle[2] })),
  except: ({ exceptId }) => (exceptId ? { exceptIds: [packId(exceptId)] } : undefined),
};

/** Every listing must state a number that is sorted by. */
const SORT_FIELDS: Record<Exclude<Sort, 'distance'>, RankedField> = {
  popularity: 'popularity',
  area: 'areaM2',
  price: 'price',
  pricePerM2: 'pricePerM2',
  allInPrice: 'allInPrice',
  yield: 'yieldPct',
  newest: 'publishedAt',
};

export function sortFieldOf(sort: keyof typeof SORT_FIELDS, order: Order): RankedField {
  return sort === 'yield' && order === 'asc' ? 'risingYieldPct' : SORT_FIELDS[sort];
}
