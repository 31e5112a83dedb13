import {
  MAX_NEIGHBOURS_SHOWN,
  NEIGHBOUR_KINDS,
  REACH_M,
  type NeighbourKind,
  type Neighbours,
  type Reach,
  type Surroundings,
} from '#shared/city/surroundings';
import type { Whereabouts } from '#shared/city/whereabouts';
import type { Point } from '#shared/search/geometry';
import { degreesIn, nearestFirst, type Near } from '../../utils/point-index.ts';
import type { Atlas, City } from './atlas.ts';
import type { Block } from './records.ts';
import { exactPointOf, type Located } from './whereabouts.ts';

const WIDEST_M = REACH_M.within800;
/** Residents are estimated only where this share of the possible homes, by footprint, is described. */
const MIN_KNOWN_SHARE = 0.6;

const forEachReach = (count: (metres: number) => number | null): Record<Reach, number | null> => ({
  within300: count(REACH_M.within300),
  within800: count(REACH_M.within800),
});

/** How far the point is inside a city's box; negative outside. */
export function depthIn({ box: [west, south, east, north] }: City, point: Point): number {
  const metre = degreesIn(1, point);
  const { lat, lon } = point;
  return Math.min(Math.min(lat - south, north - lat) / metre.lat, Math.min(lon - west, east - lon) / metre.lon);
}

function neighboursOf(city: City, point: Point, coveredM: number): Neighbours[] {
  const byKind = Map.groupBy(city.neighbours.within(point, WIDEST_M).sort(nearestFirst), ({ item }) => item.kind);
  // Houses with not so much as a bus stop among them are a place where nobody has mapped more than houses.
  const isMapped = (kind: NeighbourKind): boolean => byKind.size > 0 && city.neighbourKinds.has(kind);
  return NEIGHBOUR_KINDS.map((kind) => {
    const near = byKind.get(kind) ?? [];
    const counts = forEachReach((reach) => {
      const count = near.findLastIndex(({ metres }) => metres <= reach) + 1;
      return count > 0 || (reach <= coveredM && isMapped(kind)) ? count : null;
    });
    const nearest = near
      .slice(0, MAX_NEIGHBOURS_SHOWN)
      .map(({ item: { name, lat, lon }, metres }) => ({ name, lat, lon, distanceM: Math.round(metres) }));
    return { kind, ...counts, nearest };
  });
}

function residentsIn(blocks: Near<Block>[], reach: number): number | null {
  let [residents, known, unknown] = [0, 0, 0];
  for (const { item, metres } of blocks) {
    if (metres > reach) continue;
    residents += item.residents;
    known += item.known;
    unknown += item.unknown;
  }
  return known > 0 && known / (known + unknown) >= MIN_KNOWN_SHARE ? Number(residents.toPrecision(2)) : null;
}

export function surroundingsOf(atlas: Atlas, listing: Located & Whereabouts): Surroundings {
  const { district, stations } = listing;
  const point = exactPointOf(listing);
  // A region's box holds much that its file does not, so a city counts only where it has a house.
  const covers = (city: City): boolean =>
    !!point && depthIn(city, point) >= 0 && city.addresses.hasHouseNear(point, WIDEST_M);
  const [city] = point ? atlas.filter(covers).sort((one, other) => depthIn(other, point) - depthIn(one, point)) : [];
  if (!point || !city) return { district, stations, places: null, residents: null, dataDate: null, coveredM: 0 };

  const coveredM = Math.min(WIDEST_M, Math.floor(depthIn(city, point)));
  const blocks = city.blocks.within(point, WIDEST_M);
  const residents = forEachReach((reach) => (reach <= coveredM ? residentsIn(blocks, reach) : null));
  return {
    district,
    stations,
    places: neighboursOf(city, point, coveredM),
    residents: (residents.within300 ?? residents.within800) === null ? null : residents,
    dataDate: city.dataDate,
    coveredM,
  };
}
