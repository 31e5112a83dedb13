import * as z from 'zod';
import type { Text } from '../language/language.ts';
import { DEAL_KINDS, FEATURES, PROPERTY_TYPES } from '../listings/listing-facts.ts';
import { text } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';
import { fromUrlOrJson } from './url-values.ts';

export const SORTS = ['distance', 'popularity', 'area', 'price', 'pricePerM2', 'allInPrice', 'newest'] as const;
export type Sort = (typeof SORTS)[number];
export type Order = 'asc' | 'desc';

export const DEFAULT_SORT: Sort = 'newest';

/** Nearest, most popular, newest, smallest and cheapest first. */
export function defaultOrder(sort: Sort): Order {
  return sort === 'popularity' || sort === 'newest' ? 'desc' : 'asc';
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

const FILTER_FIELDS = {
  q: text(200).describe('Words, all of which must occur; the last may be half typed'),
  city: text(100),
  metroStation: text(100),
  street: text(300).describe('As a suggestion names it'),
  maxMetroMinutes: Bound,
  dealKind: z.enum(DEAL_KINDS),
  types: z.array(z.enum(PROPERTY_TYPES)).max(20).describe('Any of these'),
  areaFrom: Bound,
  areaTo: Bound,
  priceFrom: Bound,
  priceTo: Bound,
  pricePerM2From: Bound,
  pricePerM2To: Bound,
  allInPriceFrom: Bound,
  allInPriceTo: Bound,
  lat: Lat,
  lon: Lon,
  maxDistanceKm: Bound,
  bbox: BoxField,
  addedWithinDays: z.int().min(1).max(36_500),
  minPopularity: Bound,
  minPowerKw: Bound,
  minCeilingM: Bound,
  minYieldPct: Bound,
  features: z.array(z.enum(FEATURES)).max(20).describe('All of these'),
  tenanted: z.boolean().describe('For sale with a sitting tenant, or not'),
  sort: z.enum(SORTS),
  order: z.enum(['asc', 'desc']),
};

/** A filter as replies carry it. */
export const FilterReply = z.object(FILTER_FIELDS).partial();
export type SearchFilter = z.output<typeof FilterReply>;
export type FilterName = keyof SearchFilter;

type BoundName = { [Name in FilterName]-?: SearchFilter[Name] extends number | undefined ? Name : never }[FilterName];

const BOUNDS = {
  areaM2: { from: 'areaFrom', to: 'areaTo' },
  price: { from: 'priceFrom', to: 'priceTo' },
  pricePerM2: { from: 'pricePerM2From', to: 'pricePerM2To' },
  allInPrice: { from: 'allInPriceFrom', to: 'allInPriceTo' },
  popularity: { from: 'minPopularity' },
  powerKw: { from: 'minPowerKw' },
  ceilingM: { from: 'minCeilingM' },
  yieldPct: { from: 'minYieldPct' },
  metroMinutes: { to: 'maxMetroMinutes' },
} as const;
export type BoundedField = keyof typeof BOUNDS;

/** Which filters bound which number of a listing, inclusively. A number that is not stated is within no bounds. */
export const FILTER_BOUNDS: Readonly<Record<BoundedField, { from?: BoundName; to?: BoundName }>> = BOUNDS;

const FROM_ABOVE_TO: Text = { en: '“From” must not be above “To”', ru: '«От» не может быть больше, чем «до»' };
const NEEDS_POSITION: Text = { en: 'Distance needs a position: lat and lon', ru: 'Для расстояния нужны lat и lon' };
const HALF_A_POSITION: Text = { en: 'Give both lat and lon', ru: 'Укажите и lat, и lon' };

function checkTogether(filter: SearchFilter, context: z.RefinementCtx): void {
  const refuse = (field: FilterName, problem: Text): void =>
    context.addIssue({ code: 'custom', ...says(problem, [field]) });

  for (const { from, to } of Object.values(FILTER_BOUNDS)) {
    if (from && to && (filter[from] ?? 0) > (filter[to] ?? Infinity)) refuse(from, FROM_ABOVE_TO);
  }
  if (filter.lat === undefined && filter.lon === undefined) {
    if (filter.maxDistanceKm !== undefined) refuse('maxDistanceKm', NEEDS_POSITION);
    if (filter.sort === 'distance') refuse('sort', NEEDS_POSITION);
  } else if (filter.lat === undefined) refuse('lat', HALF_A_POSITION);
  else if (filter.lon === undefined) refuse('lon', HALF_A_POSITION);
}

/** Reads a URL's query or a saved search's JSON. */
export const SearchFilter = z.object(fromUrlOrJson(FILTER_FIELDS)).superRefine(checkTogether);

/** The filters that a seeker thinks of as one, and would drop together. */
export const FILTER_GROUPS = {
  q: ['q'],
  city: ['city'],
  metroStation: ['metroStation'],
  street: ['street'],
  metroMinutes: ['maxMetroMinutes'],
  dealKind: ['dealKind'],
  types: ['types'],
  area: ['areaFrom', 'areaTo'],
  price: ['priceFrom', 'priceTo'],
  pricePerM2: ['pricePerM2From', 'pricePerM2To'],
  allInPrice: ['allInPriceFrom', 'allInPriceTo'],
  distance: ['maxDistanceKm'],
  bbox: ['bbox'],
  added: ['addedWithinDays'],
  popularity: ['minPopularity'],
  power: ['minPowerKw'],
  ceiling: ['minCeilingM'],
  yield: ['minYieldPct'],
  features: ['features'],
  tenanted: ['tenanted'],
} as const satisfies Record<string, readonly FilterName[]>;
export type FilterGroup = keyof typeof FILTER_GROUPS;
export const FILTER_GROUP_NAMES = Object.keys(FILTER_GROUPS) as FilterGroup[];

export function groupsInUse(filter: SearchFilter): FilterGroup[] {
  const isSet = (name: FilterName): boolean => String(filter[name] ?? '') !== '';
  return FILTER_GROUP_NAMES.filter((group) => FILTER_GROUPS[group].some(isSet));
}

export function withoutGroup<Filter extends SearchFilter>(filter: Filter, group: FilterGroup): Filter {
  const dropped: readonly string[] = FILTER_GROUPS[group];
  return Object.fromEntries(Object.entries(filter).filter(([name]) => !dropped.includes(name))) as Filter;
}
