import type { Flag } from '#shared/desk/flags';
import { nameKey } from '#shared/language/words';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { distanceKm, type Point } from '#shared/search/geometry';
import { locateAddress } from '../../city/addresses/find-address.ts';
import type { Atlas } from '../../city/atlas.ts';
import { depthIn } from '../../city/surroundings.ts';
import { exactPointOf, stationsNear } from '../../city/whereabouts.ts';

/** A house's point is its middle, and a shopping centre's door may be this far from that. */
const FAR_M = 250;
/** Our walk is an estimate, so only one half as long again, and longer by this many minutes, contradicts the owner. */
const WALK = { factor: 1.5, spareMinutes: 4 };
const METRES_A_MINUTE = 80;
const FURTHEST_STATION_MINUTES = 180;

function addressFlags(atlas: Atlas, { address, city }: ListingFacts, point: Point): Flag[] {
  const house = locateAddress(atlas, address, city);
  if (house?.pointSource !== 'address') return [];
  const distanceM = Math.round(distanceKm(house, point) * 1000);
  return distanceM > FAR_M ? [{ kind: 'far_from_address', house: house.address, distanceM }] : [];
}

/** A station may lie just outside the map, so an unnamed one is looked for only where the map holds all the stated walk. */
function walkFlags(atlas: Atlas, { metroStation, metroMinutes: statedMinutes }: ListingFacts, point: Point): Flag[] {
  if (statedMinutes === null) return [];
  const stated = nameKey(metroStation ?? '').replace(/^(ст |станция )?(м|метро) /, '');
  if (!stated && !atlas.some((city) => depthIn(city, point) >= statedMinutes * METRES_A_MINUTE)) return [];
  const station = stationsNear(atlas, point, FURTHEST_STATION_MINUTES).find(
    ({ name }) => !stated || nameKey(name) === stated,
  );
  if (!station || station.minutes < Math.max(statedMinutes * WALK.factor, statedMinutes + WALK.spareMinutes)) return [];
  return [{ kind: 'understated_walk', station: station.name, statedMinutes, minutes: station.minutes }];
}

/** Where the loaded cities disagree with what the owner said of the place. */
export function placeFlags(atlas: Atlas, listing: ListingFacts): Flag[] {
  const point = exactPointOf(listing);
  return point ? [...addressFlags(atlas, listing, point), ...walkFlags(atlas, listing, point)] : [];
}
