import { distanceKm, type Point } from '#shared/search/geometry';
import { remembered } from '../../utils/remembered.ts';
import { allRegions, nearestTown, regionWordsOf, townsNamed } from './towns.ts';

/** No town reaches this far from its centre. */
const TOWN_REACH_KM = 60;

const namesakes = remembered(townsNamed);

/** The region of the town that an owner named, if the point can be in it, or else of the nearest town. */
export function regionAround(point: Point, city: string): string {
  return (namesakes(city).find((town) => distanceKm(town, point) < TOWN_REACH_KM) ?? nearestTown(point)).region;
}

/** «Чувашия» and «Чувашская» share their start; «Москва» and «Московская» do not. */
export const regionKey = (region: string): string => regionWordsOf(region)[0]?.replace(/(ия|ня|(ен)?ская)$/, '') ?? '';

/** The bundled spelling of a region, so that it has one name with a city loaded or without. */
export const regionNamed = remembered(
  (name) => allRegions().find((region) => regionKey(region) === regionKey(name)) ?? name,
);
