import { EARTH_RADIUS_KM, RADIANS, type Box, type Point } from '#shared/search/geometry';

/** A point on the unit sphere. The chord between two of them grows with their distance and needs no trigonometry. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** About 6 m: well above what single precision loses. Anything this near a limit is settled by the exact formula. */
const CHORD_ERROR = 1e-6;

export function vectorOf({ lat, lon }: Point): Vector {
  const across = Math.cos(lat * RADIANS);
  return { x: across * Math.cos(lon * RADIANS), y: across * Math.sin(lon * RADIANS), z: Math.sin(lat * RADIANS) };
}

function chordOf(km: number): number {
  return 2 * Math.sin(Math.max(0, Math.min(km / EARTH_RADIUS_KM, Math.PI)) / 2);
}

/** A squared chord below this is surely shorter than the distance. */
export function surelyWithin(km: number): number {
  return Math.max(0, chordOf(km) - CHORD_ERROR) ** 2;
}

/** A squared chord above this is surely longer than the distance. */
export function surelyBeyond(km: number): number {
  return (chordOf(km) + CHORD_ERROR) ** 2;
}

/** Where each listing is, and the bounds of each block of 32 slots. Packing puts neighbours in one block. */
export class Positions {
  /** West, south, east and north of each block. */
  readonly boxes: Float64Array;
  readonly #vectors: Float32Array;
  /** The least and the greatest x, y and z of each block. */
  readonly #cubes: Float32Array;

  constructor(capacity: number) {
    this.boxes = new Float64Array((capacity / 32) * 4);
    this.#vectors = new Float32Array(capacity * 3);
    this.#cubes = new Float32Array((capacity / 32) * 6);
  }

  /** Slots must come in order. */
  add(slot: number, point: Point): void {
    const { x, y, z } = vectorOf(point);
    const [block, isFirst] = [slot >>> 5, slot % 32 === 0];
    this.#vectors[slot * 3] = x;
    this.#vectors[slot * 3 + 1] = y;
    this.#vectors[slot * 3 + 2] = z;
    stretch(this.boxes, block * 4, 2, point.lon, isFirst);
    stretch(this.boxes, block * 4 + 1, 2, point.lat, isFirst);
    stretch(this.#cubes, block * 6, 3, x, isFirst);
    stretch(this.#cubes, block * 6 + 1, 3, y, isFirst);
    stretch(this.#cubes, block * 6 + 2, 3, z, isFirst);
  }

  /** How much of a block lies in a box. */
  overlap(block: number, box: Box): 'whole' | 'part' | 'none' {
    const { boxes } = this;
    const west = boxes[block * 4] ?? 0;
    const south = boxes[block * 4 + 1] ?? 0;
    const east = boxes[block * 4 + 2] ?? 0;
    const north = boxes[block * 4 + 3] ?? 0;
    const crosses = box[0] > box[2];
    if (north < box[1] || south > box[3]) return 'none';
    if (crosses ? east < box[0] && west > box[2] : east < box[0] || west > box[2]) return 'none';
    const isBetween = crosses ? west >= box[0] || east <= box[2] : west >= box[0] && east <= box[2];
    return isBetween && south >= box[1] && north <= box[3] ? 'whole' : 'part';
  }

  squaredChord(slot: number, from: Vector): number {
    const vectors = this.#vectors;
    const x = (vectors[slot * 3] ?? 0) - from.x;
    const y = (vectors[slot * 3 + 1] ?? 0) - from.y;
    const z = (vectors[slot * 3 + 2] ?? 0) - from.z;
    return x * x + y * y + z * z;
  }

  /** No slot of the block has a shorter squared chord. */
  nearestIn(block: number, from: Vector): number {
    const cubes = this.#cubes;
    const at = block * 6;
    const x = outside(from.x, cubes[at] ?? 0, cubes[at + 3] ?? 0);
    const y = outside(from.y, cubes[at + 1] ?? 0, cubes[at + 4] ?? 0);
    const z = outside(from.z, cubes[at + 2] ?? 0, cubes[at + 5] ?? 0);
    return x * x + y * y + z * z;
  }

  /** No slot of the block has a longer squared chord. */
  farthestIn(block: number, from: Vector): number {
    const cubes = this.#cubes;
    const at = block * 6;
    const x = across(from.x, cubes[at] ?? 0, cubes[at + 3] ?? 0);
    const y = across(from.y, cubes[at + 1] ?? 0, cubes[at + 4] ?? 0);
    const z = across(from.z, cubes[at + 2] ?? 0, cubes[at + 5] ?? 0);
    return x * x + y * y + z * z;
  }
}

function outside(value: number, least: number, greatest: number): number {
  return value < least ? least - value : value > greatest ? value - greatest : 0;
}

function across(value: number, least: number, greatest: number): number {
  return Math.abs(value - (least + greatest) / 2) + (greatest - least) / 2;
}

function stretch(bounds: Float32Array | Float64Array, at: number, gap: number, value: number, isFirst: boolean): void {
  if (isFirst || value < (bounds[at] ?? 0)) bounds[at] = value;
  if (isFirst || value > (bounds[at + gap] ?? 0)) bounds[at + gap] = value;
}
