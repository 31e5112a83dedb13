import { nameKey } from '../language/words.ts';
import type { SearchFilter } from './search-filter.ts';

/** The filter's list for each kind of place. */
const LISTS = {
  region: 'regions',
  city: 'cities',
  district: 'districts',
  metro: 'metroStations',
  street: 'streets',
} as const;
export type PlaceKind = keyof typeof LISTS;
export const PLACE_KINDS = Object.keys(LISTS) as PlaceKind[];

export interface Place {
  kind: PlaceKind;
  name: string;
  /** Tells a district, station or street from its namesakes in other cities. */
  city?: string;
}

export function isPartOfCity(kind: PlaceKind): boolean {
  return kind !== 'city' && kind !== 'region';
}

/** A comma parts a list and a slash follows a city. Names match by their words, so neither is missed. */
const plain = (name: string): string => name.replace(/\s*[,/]\s*/g, ' ').trim();

function read(kind: PlaceKind, written: string): Place {
  const slash = isPartOfCity(kind) ? written.indexOf('/') : -1;
  return slash < 0 ? { kind, name: written } : { kind, name: written.slice(slash + 1), city: written.slice(0, slash) };
}

function listsOf(places: readonly Place[]): SearchFilter {
  const filter: SearchFilter = {};
  for (const { kind, name, city } of places)
    (filter[LISTS[kind]] ??= []).push(city && isPartOfCity(kind) ? `${plain(city)}/${plain(name)}` : plain(name));
  return filter;
}

/** The places in a filter's lists, any of which will do. */
export function listedPlaces(filter: SearchFilter): Place[] {
  return PLACE_KINDS.flatMap((kind) => filter[LISTS[kind]]?.map((written) => read(kind, written)) ?? []);
}

/** The places in the lists and under the single names. */
export function placesIn(filter: SearchFilter): Place[] {
  const { city, metroStation, street } = filter;
  const singles: Place[] = [
    { kind: 'city', name: city ?? '' },
    { kind: 'metro', name: metroStation ?? '' },
    { kind: 'street', name: street ?? '' },
  ];
  return [...singles.filter(({ name }) => name), ...listedPlaces(filter)].map((place) =>
    city && isPartOfCity(place.kind) ? { city, ...place } : place,
  );
}

const cityOf = ({ kind, name, city }: Place): string => (kind === 'city' ? name : (isPartOfCity(kind) && city) || '');
const keyOf = (place: Place): string => [place.kind, nameKey(place.name), nameKey(cityOf(place))].join();

/** Finds what lies in any of the places. A city that is named with some of its parts stands for those parts. */
export function filterOfPlaces(places: readonly Place[]): SearchFilter {
  const all = [...new Map(places.map((place) => [keyOf(place), place])).values()];
  const parts = all.filter(({ kind }) => isPartOfCity(kind));
  const [city, ...otherCities] = new Map(
    all.filter(cityOf).map((each) => [nameKey(cityOf(each)), cityOf(each)]),
  ).values();
  if (otherCities.length > 0 || all.some(({ kind }) => kind === 'region')) {
    const narrowed = new Set(parts.map((part) => nameKey(cityOf(part))));
    return listsOf(all.filter(({ kind, name }) => kind !== 'city' || !narrowed.has(nameKey(name))));
  }

  const within = city ? { city } : {};
  const only = parts.length === 1 ? parts[0] : undefined;
  if (only?.kind === 'metro') return { ...within, metroStation: only.name };
  if (only?.kind === 'street') return { ...within, street: only.name };
  return { ...within, ...listsOf(parts.map(({ kind, name }) => ({ kind, name }))) };
}

const WHERE = new Set<string>(['city', 'metroStation', 'street', 'bbox', 'polygon', 'circle', ...Object.values(LISTS)]);

/** The same search with no named place, map view or drawn area. */
export function anywhere(filter: SearchFilter): SearchFilter {
  return Object.fromEntries(Object.entries(filter).filter(([name]) => !WHERE.has(name)));
}

/** Adds places to those already chosen. A map view or a drawn area would hide them, so it goes. */
export function withPlaces(filter: SearchFilter, places: readonly Place[]): SearchFilter {
  return places.length > 0 ? { ...anywhere(filter), ...filterOfPlaces([...placesIn(filter), ...places]) } : filter;
}

/** Takes one place out of the lists. */
export function withoutPlace(filter: SearchFilter, place: Place): SearchFilter {
  const list = LISTS[place.kind];
  const left = filter[list]?.filter((written) => keyOf(read(place.kind, written)) !== keyOf(place));
  return { ...filter, [list]: left?.length ? left : undefined };
}
