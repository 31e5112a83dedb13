import { distanceKm, isInBox, type Box, type Point } from '#shared/search/geometry';
import { lowestBit } from '../../../utils/bits.ts';
import type { Bounds, Overlap } from './bounds.ts';
import type { Positions } from './positions.ts';
import { surelyBeyond, surelyWithin, vectorOf, type Vector } from './vectors.ts';

export type Circle = Point & { radiusKm: number };

/** A part of the map that listings must lie in. */
export interface Region {
  overlap(bounds: Bounds, group: number): Overlap;
  /** Those of a block's slots that lie in it. */
  within(positions: Positions, block: number, word: number): number;
}

export class BoxRegion implements Region {
  readonly #box: Box;

  constructor(box: Box) {
    this.#box = box;
  }

  overlap(bounds: Bounds, group: number): Overlap {
    return bounds.overlap(group, this.#box);
  }

  within(positions: Positions, block: number, word: number): number {
    let kept = 0;
    for (let rest = word; rest !== 0; rest &= rest - 1) {
      const bit = lowestBit(rest);
      kept |= +isInBox(positions.at(block * 32 + bit), this.#box) << bit;
    }
    return kept;
  }
}

export class CircleRegion implements Region {
  readonly circle: Circle;
  readonly #centre: Vector;
  readonly #inner: number;
  readonly #outer: number;

  constructor(circle: Circle) {
    this.circle = circle;
    this.#centre = vectorOf(circle);
    this.#inner = surelyWithin(circle.radiusKm);
    this.#outer = surelyBeyond(circle.radiusKm);
  }

  overlap(bounds: Bounds, group: number): Overlap {
    if (bounds.nearestIn(group, this.#centre) > this.#outer) return 'none';
    return bounds.farthestIn(group, this.#centre) < this.#inner ? 'whole' : 'part';
  }

  within(positions: Positions, block: number, word: number): number {
    const circle = this.circle;
    let kept = 0;
    for (let rest = word; rest !== 0; rest &= rest - 1) {
      const slot = block * 32 + lowestBit(rest);
      const chord = positions.squaredChord(slot, this.#centre);
      // Without a branch, but for the rare slot at the very edge.
      const isAtEdge = +(chord >= this.#inner) & +(chord <= this.#outer);
      kept |= +(isAtEdge ? distanceKm(circle, positions.at(slot)) <= circle.radiusKm : chord < this.#inner) << slot;
    }
    return kept;
  }
}
