import type { Box, Point } from '#shared/search/geometry';
import type { Vector } from './vectors.ts';

export type Overlap = 'whole' | 'part' | 'none';

/** What encloses each group of consecutive slots. Packing puts neighbours in one group. */
export class Bounds {
  /** West, south, east and north of each group. */
  readonly boxes: Float64Array;
  /** The least and the greatest x, y and z of each group. */
  readonly #cubes: Float32Array;
  readonly #groupSize: number;

  constructor(capacity: number, groupSize: number) {
    const groups = Math.ceil(capacity / groupSize);
    this.boxes = new Float64Array(groups * 4);
    this.#cubes = new Float32Array(groups * 6);
    this.#groupSize = groupSize;
  }

  /** Slots must come in order. */
  add(slot: number, { lat, lon }: Point, { x, y, z }: Vector): void {
    const group = Math.floor(slot / this.#groupSize);
    const isFirst = slot === group * this.#groupSize;
    stretch(this.boxes, group * 4, 2, lon, isFirst);
    stretch(this.boxes, group * 4 + 1, 2, lat, isFirst);
    stretch(this.#cubes, group * 6, 3, x, isFirst);
    stretch(this.#cubes, group * 6 + 1, 3, y, isFirst);
    stretch(this.#cubes, group * 6 + 2, 3, z, isFirst);
  }

  /** How much of a group lies in a box. */
  overlap(group: number, box: Box): Overlap {
    const { boxes } = this;
    const west = boxes[group * 4] ?? 0;
    const south = boxes[group * 4 + 1] ?? 0;
    const east = boxes[group * 4 + 2] ?? 0;
    const north = boxes[group * 4 + 3] ?? 0;
    const crosses = box[0] > box[2];
    if (north < box[1] || south > box[3]) return 'none';
    if (crosses ? east < box[0] && west > box[2] : east < box[0] || west > box[2]) return 'none';
    const isBetween = crosses ? west >= box[0] || east <= box[2] : west >= box[0] && east <= box[2];
    return isBetween && south >= box[1] && north <= box[3] ? 'whole' : 'part';
  }

  /** No slot of the group has a shorter squared chord. */
  nearestIn(group: number, from: Vector): number {
    const cubes = this.#cubes;
    const at = group * 6;
    const x = outside(from.x, cubes[at] ?? 0, cubes[at + 3] ?? 0);
    const y = outside(from.y, cubes[at + 1] ?? 0, cubes[at + 4] ?? 0);
    const z = outside(from.z, cubes[at + 2] ?? 0, cubes[at + 5] ?? 0);
    return x * x + y * y + z * z;
  }

  /** No slot of the group has a longer squared chord. */
  farthestIn(group: number, from: Vector): number {
    const cubes = this.#cubes;
    const at = group * 6;
    const x = across(from.x, cubes[at] ?? 0, cubes[at + 3] ?? 0);
    const y = across(from.y, cubes[at + 1] ?? 0, cubes[at + 4] ?? 0);
    const z = across(from.z, cubes[at + 2] ?? 0, cubes[at + 5] ?? 0);
    return x * x + y * y + z * z;
  }
}

function outside(value: number, least: number, greatest: number): number {
  // The greater of the gap and zero, without a branch.
  const gap = Math.abs(value - (least + greatest) / 2) - (greatest - least) / 2;
  return (gap + Math.abs(gap)) / 2;
}

function across(value: number, least: number, greatest: number): number {
  return Math.abs(value - (least + greatest) / 2) + (greatest - least) / 2;
}

function stretch(bounds: Float32Array | Float64Array, at: number, gap: number, value: number, isFirst: boolean): void {
  if (isFirst || value < (bounds[at] ?? 0)) bounds[at] = value;
  if (isFirst || value > (bounds[at + gap] ?? 0)) bounds[at + gap] = value;
}
