import type { Position } from 'geojson';
import { distanceKm, type Point } from '#shared/search/geometry';
import { degreesIn } from '../../../utils/point-index.ts';
import type { OsmFeature, Tags } from './osmium.ts';

/** A feature with what most of its readers need. */
export interface Shape extends Point {
  tags: Tags;
  geometry: OsmFeature['geometry'];
  /** Zero for a point or a line. */
  areaM2: number;
}

/** To a tenth of a metre. */
const pointAt = ([lon = 0, lat = 0]: Position = []): Point => ({
  lat: Math.round(lat * 1e6) / 1e6,
  lon: Math.round(lon * 1e6) / 1e6,
});

/** The shoelace formula, in degrees. Outlines run anticlockwise and holes clockwise, so a hole subtracts itself. */
function measure(rings: Position[][]): { centre: Position; area: number } {
  const [x0 = 0, y0 = 0] = rings[0]?.[0] ?? [];
  let [twiceArea, sumX, sumY] = [0, 0, 0];
  for (const ring of rings) {
    for (let at = 1; at < ring.length; at++) {
      const [x1, y1] = ring[at - 1] as [number, number];
      const [x2, y2] = ring[at] as [number, number];
      const cross = (x1 - x0) * (y2 - y0) - (x2 - x0) * (y1 - y0);
      twiceArea += cross;
      sumX += (x1 + x2 - 2 * x0) * cross;
      sumY += (y1 + y2 - 2 * y0) * cross;
    }
  }
  const weight = 3 * twiceArea || Infinity;
  return { centre: [x0 + sumX / weight, y0 + sumY / weight], area: Math.abs(twiceArea) / 2 };
}

export function shapeOf({ geometry, properties: tags }: OsmFeature): Shape {
  if (geometry.type === 'MultiPolygon') {
    const { centre, area } = measure(geometry.coordinates.flat());
    const point = pointAt(centre);
    const metre = degreesIn(1, point);
    return { tags, geometry, ...point, areaM2: area / metre.lat / metre.lon };
  }
  const { coordinates } = geometry;
  const middle = geometry.type === 'Point' ? geometry.coordinates : geometry.coordinates[coordinates.length >> 1];
  return { tags, geometry, ...pointAt(middle), areaM2: 0 };
}

export const metresBetween = (one: Point, other: Point): number => distanceKm(one, other) * 1000;

/** The one of some points that lies nearest to their mean. */
export function middleOf<Item extends Point>(items: readonly Item[]): Item {
  const mean = (axis: keyof Point): number => items.reduce((sum, item) => sum + item[axis], 0) / items.length;
  const centre = { lat: mean('lat'), lon: mean('lon') };
  return items.reduce((best, item) => (distanceKm(item, centre) < distanceKm(best, centre) ? item : best));
}

export function append<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  if (!lists.get(key)?.push(item)) lists.set(key, [item]);
}

/** Turns `{ park: 'leisure=park,garden landuse=village_green' }` into a reader of a feature's kind. The first match wins. */
export function classifier<Kind extends string>(table: Record<Kind, string>): (tags: Tags) => Kind | undefined {
  const rules = (Object.entries(table) as [Kind, string][]).flatMap(([kind, conditions]) =>
    conditions.split(' ').map((condition) => {
      const [key = '', values] = condition.split('=');
      return { kind, key, values: values?.split(',') };
    }),
  );
  return (tags) =>
    rules.find(({ key, values }) => {
      const value = tags[key];
      return value !== undefined && (values ? values.includes(value) : value !== 'no');
    })?.kind;
}
