import { distanceKm, isInBox, type Box, type Point } from '#shared/search/geometry';
import type { Bounds, Overlap } from './bounds.ts';
import type { Positions } from './positions.ts';
import { dropIf, listedSlots } from './slot-list.ts';
import { squaredChord, surelyBeyond, surelyWithin, vectorOf, type Ball } from './vectors.ts';

export type Circle = Point & { radiusKm: number };

const slots = listedSlots;

/** A part of the map that listings must lie in. */
export interface Region {
  overlap(bounds: Bounds, group: number): Overlap;
  holds(point: Point): boolean;
  /** Takes out of the selection those of the listed slots that lie outside. */
  dropOutside(positions: Positions, count: number): void;
}

export class BoxRegion implements Region {
  readonly #box: Box;

  constructor(box: Box) {
    this.#box = box;
  }

  overlap(bounds: Bounds, group: number): Overlap {
    return bounds.overlap(group, this.#box);
  }

  holds(point: Point): boolean {
    return isInBox(point, this.#box);
  }

  dropOutside(positions: Positions, count: number): void {
    for (let at = 0; at < count; at++) {
      const slot = slots[at] ?? 0;
      dropIf(slot, +!this.holds(positions.at(slot)));
    }
  }
}

export class CircleRegion implements Region {
  readonly circle: Circle;
  readonly #ball: Ball;

  constructor(circle: Circle) {
    const { radiusKm } = circle;
    this.circle = circle;
    this.#ball = { centre: vectorOf(circle), inner: surelyWithin(radiusKm), outer: surelyBeyond(radiusKm) };
  }

  overlap(bounds: Bounds, group: number): Overlap {
    return bounds.overlapBall(group, this.#ball);
  }

  holds(point: Point): boolean {
    return distanceKm(this.circle, point) <= this.circle.radiusKm;
  }

  dropOutside(positions: Positions, count: number): void {
    const { vectors } = positions;
    const { centre, inner, outer } = this.#ball;
    let atEdge = 0;
    for (let at = 0; at < count; at++) {
      const slot = slots[at] ?? 0;
      const chord = squaredChord(vectors, slot, centre);
      dropIf(slot, +(chord > outer));
      slots[atEdge] = slot;
      atEdge += +(chord >= inner) & +(chord <= outer);
    }
    for (let at = 0; at < atEdge; at++) {
      const slot = slots[at] ?? 0;
      dropIf(slot, +!this.holds(positions.at(slot)));
    }
  }
}
