import { createHash } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';

/*
 * A photo's look hash is a 32-bit key in hex, then a 12 × 12 colour thumbnail in base64.
 * Each bit of the key is the sign of a fixed random sum of the thumbnail's edges (SimHash), so an index finds the few
 * photos that may be the same however many there are. Their thumbnails then settle it.
 */
const SIDE = 12;
const CHANNELS = 3;
const KEY_BITS = 32;
const KEY_LENGTH = KEY_BITS / 4;
const EDGE_COUNT = 2 * SIDE * (SIDE - 1);
const WEIGHTS = createHash('shake256', { outputLength: KEY_BITS * EDGE_COUNT })
  .update('photo look')
  .digest();

/** Resizing or recompressing can flip only the bits whose sums lie nearest zero. */
const DOUBTFUL_BITS = 6;
const SAME_EDGES = 0.99;
/** How far tints may drift: this many levels, or this share of a vivid picture's own. */
const TINT_DRIFT = { levels: 4, share: 0.2 };
/** In grey levels. Below it a picture is a blank or a plain gradient, which says nothing of where it came from. */
const LEAST_DETAIL = 2;

/** Brightness and two tints of each cell. Compression spoils tints most, so they make no part of the key. */
function planesOf(cells: Buffer): { grey: number[]; tints: number[] } {
  const grey: number[] = [];
  const tints: number[] = [];
  for (let at = 0; at < cells.length; at += CHANNELS) {
    const [red = 0, green = 0, blue = 0] = cells.subarray(at, at + CHANNELS);
    const brightness = 0.299 * red + 0.587 * green + 0.114 * blue;
    grey.push(brightness);
    tints.push(red - brightness, blue - brightness);
  }
  return { grey, tints };
}

/** Steps to the next cell across and down, each less their mean, so that an even gradient has none. */
function edgesOf(grey: number[]): number[] {
  const stepsOver = (span: number): number[] => grey.slice(span).map((next, at) => next - (grey[at] as number));
  const across = stepsOver(1).filter((_, at) => at % SIDE !== SIDE - 1);
  return [across, stepsOver(SIDE)].flatMap((steps) => {
    const mean = steps.reduce((sum, step) => sum + step) / steps.length;
    return steps.map((step) => step - mean);
  });
}

const typicalSize = (values: number[]): number => Math.hypot(...values) / Math.sqrt(values.length);

function sumsOf(edges: number[]): number[] {
  return Array.from({ length: KEY_BITS }, (_, bit) =>
    edges.reduce((sum, edge, index) => sum + edge * ((WEIGHTS[bit * EDGE_COUNT + index] as number) - 127.5), 0),
  );
}

const keyOf = (sums: number[]): number => sums.reduce((key, sum, bit) => key | (Number(sum > 0) << bit), 0);
const inHex = (key: number): string => (key >>> 0).toString(16).padStart(KEY_LENGTH, '0');
const hashOf = (cells: Buffer): string =>
  inHex(keyOf(sumsOf(edgesOf(planesOf(cells).grey)))) + cells.toString('base64');
const cellsIn = (lookHash: string): Buffer => Buffer.from(lookHash.slice(KEY_LENGTH), 'base64');

/** Shrinking a long way in one step shifts the picture by a part of a cell that depends on its size, so there are two. */
async function cellsOf(photo: Sharp): Promise<Buffer> {
  const side = SIDE * 16;
  const pixels = await photo.resize(side, side, { fit: 'fill' }).toColourspace('srgb').raw().toBuffer();
  return sharp(pixels, { raw: { width: side, height: side, channels: CHANNELS } })
    .resize(SIDE, SIDE)
    .raw()
    .toBuffer();
}

/** Null for a picture too plain to recognise. */
export async function lookHashOf(photo: Sharp): Promise<string | null> {
  const cells = await cellsOf(photo);
  return typicalSize(edgesOf(planesOf(cells).grey)) < LEAST_DETAIL ? null : hashOf(cells);
}

/** The look of the same photo flipped left to right, which is the cheapest way to disguise a copy. */
export function mirrored(lookHash: string): string {
  const cells = cellsIn(lookHash);
  const flipped = Array.from({ length: SIDE * SIDE }, (_, cell) => {
    const opposite = cell + SIDE - 1 - 2 * (cell % SIDE);
    return cells.subarray(opposite * CHANNELS, (opposite + 1) * CHANNELS);
  });
  return hashOf(Buffer.concat(flipped));
}

/** The keys that a copy of this photo may have. */
export function nearbyKeys(lookHash: string): string[] {
  const sums = sumsOf(edgesOf(planesOf(cellsIn(lookHash)).grey));
  const doubtful = [...sums.entries()].sort(([, a], [, b]) => Math.abs(a) - Math.abs(b)).slice(0, DOUBTFUL_BITS);
  return doubtful.reduce((keys, [bit]) => keys.flatMap((key) => [key, key ^ (1 << bit)]), [keyOf(sums)]).map(inHex);
}

export function looksSame(oneHash: string, otherHash: string): boolean {
  const [one, other] = [planesOf(cellsIn(oneHash)), planesOf(cellsIn(otherHash))];
  const drift = typicalSize(one.tints.map((tint, at) => tint - (other.tints[at] as number)));
  if (drift > Math.max(TINT_DRIFT.levels, TINT_DRIFT.share * typicalSize(one.tints))) return false;
  const [a, b] = [edgesOf(one.grey), edgesOf(other.grey)];
  const product = a.reduce((sum, edge, at) => sum + edge * (b[at] as number), 0);
  return product / (Math.hypot(...a) * Math.hypot(...b)) >= SAME_EDGES;
}
