import type { Point } from '#shared/search/geometry';

export type Pixel = [x: number, y: number];

/** Enough to follow a hand, and few enough for a short link. */
const MOST_CORNERS = 60;
/** A tap or a straight stroke encloses less, in square pixels. */
const LEAST_AREA = 400;

/** The corners of a drawn line, or nothing if it encloses no area. */
export function outlineOf(line: readonly Pixel[]): Pixel[] | undefined {
  const step = Math.ceil(line.length / MOST_CORNERS);
  const corners = line.filter((_, at) => at % step === 0);
  const [startX = 0, startY = 0] = corners[0] ?? [];
  // Each triangle counts whole, or the two loops of a figure of eight would cancel out.
  const area = corners.reduce((sum, [x, y], at) => {
    const [nextX, nextY] = corners[at + 1] ?? [x, y];
    return sum + Math.abs((x - startX) * (nextY - startY) - (nextX - startX) * (y - startY)) / 2;
  }, 0);
  return area < LEAST_AREA ? undefined : corners;
}

export function pointsOf(polygon: readonly number[]): Point[] {
  return polygon.flatMap((lon, at) => (at % 2 === 0 ? { lon, lat: polygon[at + 1] ?? 0 } : []));
}
