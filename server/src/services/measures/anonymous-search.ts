import type { AnonymousSearch } from '#shared/measures/measures-api';
import { listedPlaces } from '#shared/search/places';
import { groupsInUse, type FilterGroup, type FilterName, type SearchFilter } from '#shared/search/search-filter';
import { findTown } from '../places/towns.ts';

type Omission = AnonymousSearch['omitted'][number];

const MOST_TOWNS = 3;
const LARGEST_NUMBER = 1e12;

/** The fields that are kept of each group, or what is said in its place. A new group has to be given its line. */
const TREATMENT: Record<FilterGroup, FilterName[] | Omission> = {
  q: 'words',
  city: 'place',
  metroStation: 'place',
  street: 'place',
  places: 'place',
  polygon: 'place',
  circle: 'place',
  distance: 'place',
  bbox: 'place',
  metroMinutes: ['maxMetroMinutes'],
  dealKind: ['dealKind'],
  types: ['types'],
  area: ['areaFrom', 'areaTo'],
  price: ['priceFrom', 'priceTo'],
  pricePerM2: ['pricePerM2From', 'pricePerM2To'],
  yearlyRate: ['yearlyRateFrom', 'yearlyRateTo'],
  allInPrice: ['allInPriceFrom', 'allInPriceTo'],
  power: ['minPowerKw'],
  ceiling: ['minCeilingM'],
  yield: ['minYieldPct'],
  features: ['features'],
  floor: ['floorFrom', 'floorTo'],
  suits: ['suits', 'suitsUnknown'],
  buildingClass: ['buildingClasses'],
  condition: ['conditions'],
  checks: ['checks'],
  tenanted: ['tenanted'],
  offeredBy: ['offeredBy'],
  added: 'other',
  popularity: 'other',
  available: 'other',
  except: 'other',
};

const inOneOrder = <Item>(items: readonly Item[]): Item[] => [...new Set(items)].sort();

/** Two digits bring like searches together, and cannot hold a phone number. */
function coarse(name: FilterName, value: unknown): unknown {
  if (Array.isArray(value)) return inOneOrder(value);
  const isRounded = typeof value === 'number' && !name.startsWith('floor');
  return isRounded ? Number(Math.min(value, LARGEST_NUMBER).toPrecision(2)) : value;
}

/** Named as the list of towns names them, so that nothing typed is kept. */
function knownTowns(group: FilterGroup, filter: SearchFilter): SearchFilter | undefined {
  if (group === 'city') {
    const town = findTown(filter.city ?? '');
    return town && { city: town.name };
  }
  const { cities = [] } = filter;
  if (group !== 'places' || cities.length > MOST_TOWNS || listedPlaces(filter).length > cities.length) return undefined;
  const names = cities.flatMap((city) => findTown(city)?.name ?? []);
  return names.length === cities.length ? { cities: inOneOrder(names) } : undefined;
}

/** A search without anything that could tell who made it. Equal searches give equal JSON. */
export function anonymousSearch(asked: SearchFilter): AnonymousSearch {
  const filter: Record<string, unknown> = {};
  const omitted = new Set<Omission>();
  for (const group of groupsInUse(asked)) {
    const [treatment, towns] = [TREATMENT[group], knownTowns(group, asked)];
    if (towns) Object.assign(filter, towns);
    else if (typeof treatment === 'string') omitted.add(treatment);
    else for (const name of treatment) filter[name] = coarse(name, asked[name]);
  }
  return { filter, omitted: [...omitted] };
}
