import Flatbush from 'flatbush';
import type { LatLon } from './point-index.ts';
import { indexPolygon } from './polygon-index.ts';

type Box = [west: number, south: number, east: number, north: number];
export type Rings = number[][][];

export function boxOfPositions(positions: Iterable<readonly number[]>): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon = 0, lat = 0] of positions) {
    box[0] = Math.min(box[0], lon);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lon);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}

/** Finds the areas that hold a point. An area's rings are all its outlines and holes, as `[lon, lat]`. */
export function indexAreas<Area extends { rings: Rings }>(areas: readonly Area[]): (point: LatLon) => Area[] {
  if (areas.length === 0) return () => [];
  const tree = new Flatbush(areas.length);
  for (const { rings } of areas) tree.add(...boxOfPositions(rings.flat()));
  tree.finish();
  const tests = new Map<Area, ReturnType<typeof indexPolygon>>();

  function holds(area: Area, { lat, lon }: LatLon): boolean {
    const test = tests.get(area) ?? indexPolygon(area.rings);
    tests.set(area, test);
    return test(lon, lat);
  }

  return (point) =>
    tree
      .search(point.lon, point.lat, point.lon, point.lat)
      .map((index) => areas[index] as Area)
      .filter((area) => holds(area, point));
}
