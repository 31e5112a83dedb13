import { RADIANS, type Box } from '#shared/search/geometry';

export type Tile = readonly [z: number, x: number, y: number];

const column = (lon: number, z: number): number => ((lon + 180) / 360) * 2 ** z;
const row = (lat: number, z: number): number => ((1 - Math.asinh(Math.tan(lat * RADIANS)) / Math.PI) / 2) * 2 ** z;

/** The Web Mercator tiles that a box touches, with a margin given in tiles. */
export function* tilesIn([west, south, east, north]: Box, z: number, margin = 0): Generator<Tile> {
  const inWorld = (position: number): number => Math.max(0, Math.min(2 ** z - 1, Math.floor(position)));
  const [lastX, lastY] = [inWorld(column(east, z) + margin), inWorld(row(south, z) + margin)];
  for (let x = inWorld(column(west, z) - margin); x <= lastX; x++) {
    for (let y = inWorld(row(north, z) - margin); y <= lastY; y++) yield [z, x, y];
  }
}

export function boxOfTile([z, x, y]: Tile): Box {
  const lon = (at: number): number => (at / 2 ** z) * 360 - 180;
  const lat = (at: number): number => Math.atan(Math.sinh(Math.PI * (1 - (2 * at) / 2 ** z))) / RADIANS;
  return [lon(x), lat(y + 1), lon(x + 1), lat(y)];
}

export function overlapOf(one: Box, other: Box): Box | undefined {
  const [west, south] = [Math.max(one[0], other[0]), Math.max(one[1], other[1])];
  const [east, north] = [Math.min(one[2], other[2]), Math.min(one[3], other[3])];
  return west <= east && south <= north ? [west, south, east, north] : undefined;
}
