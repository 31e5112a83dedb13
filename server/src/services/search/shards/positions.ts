import type { Point } from '#shared/search/geometry';
import { Bounds } from './bounds.ts';
import { vectorOf } from './vectors.ts';

export const RUN_BLOCKS = 16;
/** Four million listings to a shard. Room that is never written takes no memory. */
export const MAX_BLOCKS = 2 ** 17;

export function runOf(block: number): number {
  return (block / RUN_BLOCKS) | 0;
}

/** Where each listing is, with the bounds of each block of 32 slots and of each run. */
export class Positions {
  readonly lats: Float64Array;
  readonly lons: Float64Array;
  readonly blocks: Bounds;
  readonly runs: Bounds;
  readonly vectors: Float32Array;

  constructor(lats: Float64Array, lons: Float64Array) {
    this.lats = lats;
    this.lons = lons;
    this.blocks = new Bounds(lats.length, 32);
    this.runs = new Bounds(lats.length, 32 * RUN_BLOCKS);
    this.vectors = new Float32Array(lats.length * 3);
  }

  at(slot: number): Point {
    return { lat: this.lats[slot] ?? 0, lon: this.lons[slot] ?? 0 };
  }

  /** Slots must come in order. */
  set(slot: number, point: Point): void {
    const vector = vectorOf(point);
    this.lats[slot] = point.lat;
    this.lons[slot] = point.lon;
    this.vectors[slot * 3] = vector.x;
    this.vectors[slot * 3 + 1] = vector.y;
    this.vectors[slot * 3 + 2] = vector.z;
    this.blocks.add(slot, point, vector);
    this.runs.add(slot, point, vector);
  }
}
