import type { Box, Point } from '#shared/search/geometry';
import type { Ball, Vector } from './vectors.ts';

export type Overlap = 'whole' | 'part' | 'none';

/** What encloses each group of consecutive slots. Compaction puts neighbours in one group. */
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

  /** How much of a group lies in a ball. It gives no distances, which V8 would box as they left the call. */
  overlapBall(group: number, { centre, inner, outer }: Ball): Overlap {
    const cubes = this.#cubes;
    const at = group * 6;
    const halfX = ((cubes[at + 3] ?? 0) - (cubes[at] ?? 0)) / 2;
    const halfY = ((cubes[at + 4] ?? 0) - (cubes[at + 1] ?? 0)) / 2;
    const halfZ = ((cubes[at + 5] ?? 0) - (cubes[at + 2] ?? 0)) / 2;
    const x = Math.abs(centre.x - (cubes[at] ?? 0) - halfX);
    const y = Math.abs(centre.y - (cubes[at + 1] ?? 0) - halfY);
    const z = Math.abs(centre.z - (cubes[at + 2] ?? 0) - halfZ);
    if (square(aboveZero(x - halfX)) + square(aboveZero(y - halfY)) + square(aboveZero(z - halfZ)) > outer)
      return 'none';
    return square(x + halfX) + square(y + halfY) + square(z + halfZ) < inner ? 'whole' : 'part';
  }

  /** The squared chord to the middle of a group. */
  chordTo(group: number, from: Vector): number {
    const middle = (axis: number): number =>
      ((this.#cubes[group * 6 + axis] ?? 0) + (this.#cubes[group * 6 + axis + 3] ?? 0)) / 2;
    return square(middle(0) - from.x) + square(middle(1) - from.y) + square(middle(2) - from.z);
  }
}

function square(value: number): number {
  return value * value;
}

/** The greater of the value and zero, without a branch. */
function aboveZero(value: number): number {
  return (value + Math.abs(value)) / 2;
}

function stretch(bounds: Float32Array | Float64Array, at: number, gap: number, value: number, isFirst: boolean): void {
  if (isFirst || value < (bounds[at] ?? 0)) bounds[at] = value;
  if (isFirst || value > (bounds[at + gap] ?? 0)) bounds[at + gap] = value;
}
