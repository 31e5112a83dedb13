import * as z from 'zod';
import type { Text } from '../language/language.ts';
import { CHECK_KINDS } from '../listings/checks.ts';
import { DEAL_KINDS, FEATURES, ListingFacts, OFFERERS, PROPERTY_TYPES } from '../listings/listing-facts.ts';
import { BUSINESSES } from '../trust/business-profiles.ts';
import { CalendarDay, Id, text } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';
import type { Point } from './geometry.ts';
import { fromUrlOrJson } from './url-values.ts';

export const SORTS = [
  'distance',
  'popularity',
  'area',
  'price',
  'pricePerM2',
  'allInPrice',
  'yield',
  'newest',
] as const;
export type Sort = (typeof SORTS)[number];
export type Order = 'asc' | 'desc';

export const DEFAULT_SORT: Sort = 'newest';

/** Nearest, most popular, newest, highest yield, smallest and cheapest first. */
export function defaultOrder(sort: Sort): Order {
  return sort === 'popularity' || sort === 'newest' || sort === 'yield' ? 'desc' : 'asc';
}

const Bound = z.number().min(0);
const Lat = z.number().min(-90).max(90);
const Lon = z.number().min(-180).max(180);

export const BoxField = z
  .tuple([Lon, Lat, Lon, Lat])
  .refine(
    ([, south, , north]) => south <= north,
    says({ en: 'Write it as west,south,east,north', ru: 'Укажите в порядке: запад, юг, восток, север' }),
  )
  .describe('west,south,east,north; west lies east of east when the box crosses 180°');

export const MAX_CORNERS = 100;

const PolygonField = z
  .array(z.number())
  .refine(
    ({ length }) => length % 2 === 0 && length >= 6 && length <= MAX_CORNERS * 2,
    says({
      en: `Give 3 to ${MAX_CORNERS} corners as lon,lat,lon,lat…`,
      ru: `Укажите от 3 до ${MAX_CORNERS} вершин: долгота, широта, долгота, широта…`,
    }),
  )
  .refine(
    (numbers) => numbers.every((degrees, at) => Math.abs(degrees) <= (at % 2 === 0 ? 180 : 90)),
    says({ en: 'A corner lies off the map', ru: 'Вершина лежит за пределами карты' }),
  )
  .describe('The corners of an area, as lon,lat,lon,lat…');

export const MAX_PLACES = 50;

const placeList = (maxLength: number): z.ZodArray<z.ZodString> => z.array(text(maxLength).min(1)).max(MAX_PLACES);
const WITH_CITY = 'A name may begin with its city, as in Казань/Кремлёвская';

const Floor = ListingFacts.shape.floor.unwrap();
const BuildingClass = ListingFacts.shape.buildingClass.unwrap();
const Condition = ListingFacts.shape.condition.unwrap();
export const BUILDING_CLASSES = BuildingClass.options;
export const CONDITIONS = Condition.options;

/** The filters, in the groups that a seeker thinks of as one and would drop together. `…From` pairs with `…To`. */
const FILTER_GROUPS = {
  q: { q: text(200).describe('Words, all of which must occur; the last may be half typed') },
  city: { city: text(100) },
  metroStation: { metroStation: text(100) },
  street: { street: text(300).describe('As a suggestion names it') },
  places: {
    regions: placeList(100).describe('A listing may be in any of the regions, cities, districts, stations and streets'),
    cities: placeList(100),
    districts: placeList(300).describe(WITH_CITY),
    metroStations: placeList(201).describe(WITH_CITY),
    streets: placeList(401).describe(WITH_CITY),
  },
  polygon: { polygon: PolygonField },
  circle: { circle: z.tuple([Lon, Lat, Bound]).describe('lon,lat,km around a place that is not the seeker’s own') },
  metroMinutes: { maxMetroMinutes: Bound },
  dealKind: { dealKind: z.enum(DEAL_KINDS) },
  types: { types: z.array(z.enum(PROPERTY_TYPES)).max(20).describe('Any of these') },
  area: { areaFrom: Bound, areaTo: Bound },
  price: { priceFrom: Bound, priceTo: Bound },
  pricePerM2: { pricePerM2From: Bound, pricePerM2To: Bound },
  yearlyRate: { yearlyRateFrom: Bound.describe('Rent per m² a year'), yearlyRateTo: Bound },
  allInPrice: { allInPriceFrom: Bound, allInPriceTo: Bound },
  distance: { maxDistanceKm: Bound },
  bbox: { bbox: BoxField },
  added: { addedWithinDays: z.int().min(1).max(36_500) },
  popularity: { minPopularity: Bound },
  power: { minPowerKw: Bound },
  ceiling: { minCeilingM: Bound },
  yield: { minYieldPct: Bound },
  features: { features: z.array(z.enum(FEATURES)).max(20).describe('All of these') },
  floor: { floorFrom: Floor, floorTo: Floor },
  suits: {
    suits: z.enum(BUSINESSES).describe('Premises that meet every need of this business'),
    suitsUnknown: z.boolean().describe('Adds those that do not state a needed fact, and fail no need'),
  },
  buildingClass: { buildingClasses: z.array(BuildingClass).max(20).describe('Any of these') },
  condition: { conditions: z.array(Condition).max(20).describe('Any of these') },
  checks: { checks: z.array(z.enum(CHECK_KINDS)).max(20).describe('A curator verified all of these') },
  tenanted: { tenanted: z.boolean().describe('For sale with a sitting tenant, or not') },
  offeredBy: { offeredBy: z.enum(OFFERERS).describe('A listing that does not say is its owner’s') },
  available: {
    availableFrom: CalendarDay.describe(
      'The day that it is needed from. It must be free by then. A past day means today',
    ),
  },
  except: { exceptId: Id.describe('Leaves this listing out, as among those similar to it') },
};
export type FilterGroup = keyof typeof FILTER_GROUPS;
export const FILTER_GROUP_NAMES = Object.keys(FILTER_GROUPS) as FilterGroup[];

type Merged<Groups> = (Groups extends unknown ? (group: Groups) => void : never) extends (all: infer All) => void
  ? All
  : never;

const FILTER_FIELDS = {
  ...(Object.assign({}, ...Object.values(FILTER_GROUPS)) as Merged<(typeof FILTER_GROUPS)[FilterGroup]>),
  lat: Lat,
  lon: Lon,
  sort: z.enum(SORTS),
  order: z.enum(['asc', 'desc']),
};

/** A filter as replies carry it. */
export const FilterReply = z.object(FILTER_FIELDS).partial();
export type SearchFilter = z.output<typeof FilterReply>;
export type FilterName = keyof SearchFilter;

const RANGES = Object.keys(FILTER_FIELDS)
  .filter((name) => name.endsWith('From'))
  .map((from) => [from, from.replace(/From$/, 'To')] as [FilterName, FilterName]);

const FROM_ABOVE_TO: Text = { en: '“From” must not be above “To”', ru: '«От» не может быть больше, чем «до»' };
const NEEDS_POSITION: Text = { en: 'Distance needs a position: lat and lon', ru: 'Для расстояния нужны lat и lon' };
const NEEDS_BUSINESS: Text = { en: 'Choose a business in suits', ru: 'Выберите вид бизнеса в suits' };
const HALF_A_POSITION: Text = { en: 'Give both lat and lon', ru: 'Укажите и lat, и lon' };

function checkTogether(filter: SearchFilter, context: z.RefinementCtx): void {
  const refuse = (field: FilterName, problem: Text): void =>
    context.addIssue({ code: 'custom', ...says(problem, [field]) });

  for (const [from, to] of RANGES) {
    if (Number(filter[from]) > Number(filter[to])) refuse(from, FROM_ABOVE_TO);
  }
  if (filter.suitsUnknown !== undefined && !filter.suits) refuse('suitsUnknown', NEEDS_BUSINESS);
  if (filter.lat === undefined && filter.lon === undefined) {
    if (filter.maxDistanceKm !== undefined) refuse('maxDistanceKm', NEEDS_POSITION);
    if (filter.sort === 'distance') refuse('sort', NEEDS_POSITION);
  } else if (filter.lat === undefined) refuse('lat', HALF_A_POSITION);
  else if (filter.lon === undefined) refuse('lon', HALF_A_POSITION);
}

/** Reads a URL's query or a saved search's JSON. */
export const SearchFilter = z.object(fromUrlOrJson(FILTER_FIELDS)).superRefine(checkTogether);

export function positionOf({ lat, lon }: SearchFilter): Point | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

const NAMES_IN_GROUPS = FILTER_GROUP_NAMES.map((group) => Object.keys(FILTER_GROUPS[group]));

export function groupsInUse(filter: SearchFilter): FilterGroup[] {
  const isSet = (name: string): boolean => {
    const value = filter[name as FilterName] ?? '';
    return Array.isArray(value) ? value.length > 0 : value !== '';
  };
  return FILTER_GROUP_NAMES.filter((_, at) => NAMES_IN_GROUPS[at]?.some(isSet));
}

export function withoutGroup<Filter extends SearchFilter>(filter: Filter, group: FilterGroup): Filter {
  return Object.fromEntries(Object.entries(filter).filter(([name]) => !(name in FILTER_GROUPS[group]))) as Filter;
}
