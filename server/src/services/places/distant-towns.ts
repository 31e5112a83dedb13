import type { DistantTowns } from '#shared/places/place';
import { distanceKm, type Point } from '#shared/search/geometry';
import { townsInAddress } from './town-addresses.ts';
import { townRadiusKm, type Town } from './town.ts';
import { townsNamed } from './towns.ts';

/** Warehouses well out of town are still advertised under its name. */
const OUTSKIRTS_KM = 30;
const OUTSKIRTS_IN_RADII = 3;
/** Smaller places share their names with streets and districts. */
const UNMISTAKABLE_POPULATION = 20_000;

/** The town that the address names, and the one that the city does, where the point is nowhere near it. */
export function distantTowns({
  address = '',
  city = '',
  ...point
}: Point & { address?: string; city?: string }): DistantTowns {
  const isNear = (town: Town): boolean =>
    distanceKm(point, town) <= OUTSKIRTS_KM + OUTSKIRTS_IN_RADII * townRadiusKm(town);
  const distant = (named: Town[]): string | undefined =>
    named.some(isNear) ? undefined : named.find(({ population }) => population >= UNMISTAKABLE_POPULATION)?.name;
  return { address: distant(townsInAddress(address)), city: distant(townsNamed(city)) };
}
