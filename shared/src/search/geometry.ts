export interface Point {
  lat: number;
  lon: number;
}

/** West lies east of east when the box crosses 180°. Its edges belong to it. */
export type Box = [west: number, south: number, east: number, north: number];

export const EARTH_RADIUS_KM = 6371;
export const RADIANS = Math.PI / 180;

/** The straight-line distance, by the haversine formula. */
export function distanceKm(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const haversine = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function isInBox({ lat, lon }: Point, box: Box): boolean {
  // Search runs this for thousands of points, where branches and destructuring an array would cost the most.
  const sides = +(lon >= box[0]) + +(lon <= box[2]) + +(box[0] > box[2]);
  return (+(lat >= box[1]) & +(lat <= box[3]) & +(sides >= 2)) === 1;
}
