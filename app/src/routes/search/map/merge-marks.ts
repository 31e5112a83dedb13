import { distanceKm, RADIANS, type Point } from '#shared/search/geometry';
import type { MapCluster, MapPin, MapView } from '#shared/search/search-results';
import { boxAround } from '../../../shared/map/camera';

export type Mark = MapPin | MapCluster;

const WORLD_PX_AT_ZOOM_0 = 512;
const MARK_PX = { cluster: 46, pin: 104, height: 44 };
/** Marks this far apart are different cities, which keep their own marks for as long as there is room beside each other. */
const OTHER_CITY_KM = 400;
const FARTHEST_NUDGE = 1.6;

export const isPin = (mark: Mark): mark is MapPin => 'id' in mark;

export function cornersOf(mark: Mark): Point[] {
  if (isPin(mark)) return [mark];
  const [west, south, east, north] = mark.bbox;
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}

export const pxPerDegree = (zoom: number): number => (WORLD_PX_AT_ZOOM_0 * 2 ** zoom) / 360;
export const countOf = (mark: Mark): number => (isPin(mark) ? 1 : mark.count);
const widthOf = (mark: Mark): number => (isPin(mark) ? MARK_PX.pin : MARK_PX.cluster);

/** The distance between two marks as a share of the room that they need: below 1, they overlap. */
function closeness(one: Mark, other: Mark, zoom: number): number {
  const scale = pxPerDegree(zoom);
  const across = (Math.abs(one.lon - other.lon) * scale) / ((widthOf(one) + widthOf(other)) / 2);
  const along = (Math.abs(one.lat - other.lat) * scale) / Math.cos(one.lat * RADIANS) / MARK_PX.height;
  return isPin(one) || isPin(other) ? Math.max(across, along) : Math.hypot(across, along);
}

/** The mark moved straight away from `placed` until it is clear of it, unless that would take it too far from its place. */
function nudged(mark: Mark, placed: Mark, zoom: number): Mark | undefined {
  if (distanceKm(mark, placed) < OTHER_CITY_KM) return undefined;
  const stretch = 1.01 / closeness(placed, mark, zoom);
  if (stretch > FARTHEST_NUDGE) return undefined;
  return {
    ...mark,
    lat: placed.lat + (mark.lat - placed.lat) * stretch,
    lon: placed.lon + (mark.lon - placed.lon) * stretch,
  };
}

/** The server clusters by cell, so marks on two sides of a cell's edge may cover each other. The larger takes the smaller in. */
export function mergeMarks({ pins, clusters }: MapView, zoom: number): Mark[] {
  const merged: Mark[] = [];
  const coveredBy = (mark: Mark): number => merged.findIndex((placed) => closeness(placed, mark, zoom) < 1);
  for (const mark of [...clusters.toSorted((a, b) => b.count - a.count), ...pins]) {
    const at = coveredBy(mark);
    const placed = merged[at];
    const aside = placed && nudged(mark, placed, zoom);
    if (!placed) merged.push(mark);
    else if (aside && coveredBy(aside) < 0) merged.push(aside);
    else {
      const bbox = boxAround([placed, mark].flatMap(cornersOf));
      merged[at] = {
        lat: placed.lat,
        lon: placed.lon,
        count: countOf(placed) + countOf(mark),
        bbox,
        isOnePoint: false,
      };
    }
  }
  return merged;
}
