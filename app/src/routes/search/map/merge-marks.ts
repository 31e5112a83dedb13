import { RADIANS, type Point } from '#shared/search/geometry';
import type { MapCluster, MapPin, MapView } from '#shared/search/search-results';
import { boxAround } from '../../../shared/map/camera';

export type Mark = MapPin | MapCluster;

const WORLD_PX_AT_ZOOM_0 = 512;
const MARK_PX = { cluster: 46, pin: 104, height: 44 };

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

function overlap(one: Mark, other: Mark, zoom: number): boolean {
  const scale = pxPerDegree(zoom);
  return (
    Math.abs(one.lon - other.lon) * scale < (widthOf(one) + widthOf(other)) / 2 &&
    (Math.abs(one.lat - other.lat) * scale) / Math.cos(one.lat * RADIANS) < MARK_PX.height
  );
}

/** The server clusters by cell, so marks on two sides of a cell's edge may cover each other. The larger takes the smaller in. */
export function mergeMarks({ pins, clusters }: MapView, zoom: number): Mark[] {
  const merged: Mark[] = [];
  for (const mark of [...clusters.toSorted((a, b) => b.count - a.count), ...pins]) {
    const at = merged.findIndex((placed) => overlap(placed, mark, zoom));
    const placed = merged[at];
    if (!placed) merged.push(mark);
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
