import type { MapOptions, PaddingOptions } from 'maplibre-gl';
import { EARTH_RADIUS_KM, RADIANS, type Box, type Point } from '#shared/search/geometry';

/** A box to fit, with a margin in pixels, or a centre. */
export type Camera = { box: Box; padding: number | PaddingOptions; maxZoom?: number } | { centre: Point; zoom: number };

export const WHOLE_COUNTRY: Camera = { box: [28, 43, 135, 62], padding: 20 };

const wrapped = (lon: number): number => lon - 360 * Math.round(lon / 360);
const rounded = (degrees: number): number => Number(degrees.toFixed(5));

export const samePoint = (one: Point | null, other: Point | null): boolean =>
  one?.lat === other?.lat && one?.lon === other?.lon;

/** Map libraries let longitude run past 180°; the API does not. */
export function pointOf({ lat, lng }: { lat: number; lng: number }): Point {
  return { lat: rounded(lat), lon: rounded(wrapped(lng)) };
}

export function boxOf([[west, south], [east, north]]: [[number, number], [number, number]]): Box {
  const [from, to] = east - west >= 360 ? [-180, 180] : [wrapped(west), wrapped(east)];
  return [rounded(from), rounded(south), rounded(to), rounded(north)];
}

export function boxAroundCircle({ lat, lon }: Point, radiusKm: number): Box {
  const up = radiusKm / EARTH_RADIUS_KM / RADIANS;
  const across = up / Math.cos(lat * RADIANS);
  return boxOf([
    [lon - across, lat - up],
    [lon + across, lat + up],
  ]);
}

export function boundsOf([west, south, east, north]: Box): Box {
  return [west, south, east < west ? east + 360 : east, north];
}

export function startingAt(camera: Camera): Partial<MapOptions> {
  if ('centre' in camera) return { center: camera.centre, zoom: camera.zoom };
  return { bounds: boundsOf(camera.box), fitBoundsOptions: { padding: camera.padding, maxZoom: camera.maxZoom ?? 19 } };
}

/** Counts the western hemisphere as lying east of 180°, as Chukotka does. */
export const eastward = (lon: number): number => (lon < -90 ? lon + 360 : lon);

export function boxAround(points: readonly Point[]): Box {
  const lons = points.map(({ lon }) => eastward(lon));
  const lats = points.map(({ lat }) => lat);
  return [wrapped(Math.min(...lons)), Math.min(...lats), wrapped(Math.max(...lons)), Math.max(...lats)];
}
