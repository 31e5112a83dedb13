import type { NearStation, Whereabouts } from '#shared/city/whereabouts';
import type { ListingFacts } from '#shared/listings/listing-facts';
import type { Point } from '#shared/search/geometry';
import type { Place } from '#shared/search/places';
import { nearestFirst } from '../../utils/point-index.ts';
import { regionAround, regionNamed } from '../places/regions.ts';
import type { Atlas, City } from './atlas.ts';
import type { Boundary } from './records.ts';

export const LOCATING_FACTS = ['lat', 'lon', 'pointSource', 'city'] as const;
export type Located = Pick<ListingFacts, (typeof LOCATING_FACTS)[number]>;

/** 4.8 km/h, along streets that are about a third longer than the straight line. */
const STRAIGHT_METRES_A_MINUTE = 80 / 1.3;
const MAX_WALK_MINUTES = 30;
const MAX_STATIONS = 3;

const NOWHERE: Whereabouts = { region: null, district: null, stations: [] };

/** A listing's point, unless it is only a town's or a street's middle. */
export function exactPointOf({ lat, lon, pointSource }: Located): Point | undefined {
  return lat === null || lon === null || pointSource === 'town' ? undefined : { lat, lon };
}

/** Each station within a walk, by its nearest entrance; the nearest first. */
export function stationsNear(atlas: Atlas, point: Point, maxMinutes: number): NearStation[] {
  const near = atlas.flatMap(({ entrances }) => entrances.within(point, maxMinutes * STRAIGHT_METRES_A_MINUTE));
  return [...Map.groupBy(near.sort(nearestFirst), ({ item }) => item.station)].map(([name, [nearest]]) => ({
    name,
    minutes: Math.max(1, Math.round((nearest?.metres ?? 0) / STRAIGHT_METRES_A_MINUTE)),
  }));
}

/** What people call a district is level 8 in Moscow, 5 in St Petersburg and 9 in other cities. */
function districtAmong(boundaries: Boundary[]): string | undefined {
  const at = (wanted: number): string | undefined => boundaries.find(({ level }) => level === wanted)?.name;
  return at(9) ?? [8, 5, 6].map(at).find((name) => name && /район/i.test(name)) ?? at(5);
}

/** Its stations and districts. Moscow's okrugs are left out, since a listing there has a district within one. */
export function placesOfCity({ stationNames, boundaries }: City): Place[] {
  const districts = boundaries.flatMap((boundary) => districtAmong([boundary]) ?? []);
  return [
    ...[...stationNames].map((name): Place => ({ kind: 'metro', name })),
    ...districts
      .filter((name) => !name.endsWith('административный округ'))
      .map((name): Place => ({ kind: 'district', name })),
  ];
}

const boundariesAt = (atlas: Atlas, point: Point): Boundary[] => atlas.flatMap((city) => city.boundariesAt(point));

export const districtAt = (atlas: Atlas, point: Point): string | undefined => districtAmong(boundariesAt(atlas, point));

export function whereaboutsOf(atlas: Atlas, listing: Located): Whereabouts {
  const { lat, lon, city } = listing;
  if (lat === null || lon === null) return NOWHERE;
  const boundaries = boundariesAt(atlas, { lat, lon });
  const mapped = boundaries.find(({ level }) => level === 4)?.name;
  const region = mapped ? regionNamed(mapped) : regionAround({ lat, lon }, city);
  const point = exactPointOf(listing);
  if (!point) return { ...NOWHERE, region };
  const stations = stationsNear(atlas, point, MAX_WALK_MINUTES).slice(0, MAX_STATIONS);
  return { region, district: districtAmong(boundaries) ?? null, stations };
}
