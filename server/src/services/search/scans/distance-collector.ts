import { distanceKm, type Point } from '#shared/search/geometry';
import { lowestBit } from '../../../utils/bits.ts';
import type { Criteria } from '../conditions.ts';
import type { Bounds } from '../shards/bounds.ts';
import { runOf, type Positions } from '../shards/positions.ts';
import type { Region } from '../shards/regions.ts';
import * as selection from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { dropIf, listedSlots, listSlots } from '../shards/slot-list.ts';
import { squaredChord, surelyBeyond, surelyWithin, vectorOf, type Ball } from '../shards/vectors.ts';
import type { Collector, TopK } from './top-k.ts';
import { narrowToRegion, narrowToRuns } from './narrow-to-region.ts';
import { refine } from './select.ts';

const { words, blocks } = selection.arrays;
const slots = listedSlots;

/** Only listings in a ring around the point can enter the top k, and the ring tightens as they do. */
export class DistanceCollector implements Collector, Omit<Region, 'holds'> {
  readonly #top: TopK;
  readonly #criteria: Criteria;
  readonly #from: Point;
  readonly #ring: Ball;
  readonly #sign: 1 | -1;

  constructor(top: TopK, criteria: Criteria, from: Point, sign: 1 | -1) {
    this.#top = top;
    this.#criteria = criteria;
    this.#from = from;
    this.#ring = { centre: vectorOf(from), inner: 0, outer: Infinity };
    this.#sign = sign;
    this.#tightenRing();
  }

  bestFirst(shards: readonly Shard[]): readonly Shard[] {
    // A shard is a strip of longitude, so one of its listings tells roughly how far off it lies.
    const gap = ({ positions }: Shard): number => Math.abs((positions.lons[0] ?? 0) - this.#from.lon) * this.#sign;
    return shards.toSorted((a, b) => gap(a) - gap(b));
  }

  enter(shard: Shard): void {
    if (this.#top.isFull) {
      narrowToRuns(shard.positions, this);
      narrowToRegion(shard.positions, this);
      refine(shard, this.#criteria);
    }
    this.#offerAll(shard);
  }

  /** Visits the most promising runs first, so that the top hits are good early and most blocks are passed over. */
  #offerAll(shard: Shard): void {
    const { runs } = shard.positions;
    const listed = selection.listBlocks();
    const { centre } = this.#ring;
    const visits: { run: number; start: number; promise: number }[] = [];
    for (let start = 0; start < listed; start++) {
      const block = blocks[start] ?? 0;
      const run = runOf(block);
      if (run === visits.at(-1)?.run) continue;
      const promise = -runs.chordTo(run, centre) * this.#sign;
      visits.push({ run, start, promise });
    }
    for (const { run, start } of visits.sort((a, b) => b.promise - a.promise)) {
      if (this.overlap(runs, run) === 'none') continue;
      for (let at = start; at < listed && runOf(blocks[at] ?? 0) === run; at++)
        this.#offerBlock(shard, blocks[at] ?? 0);
    }
  }

  overlap(bounds: Bounds, group: number): 'part' | 'none' {
    return bounds.overlapBall(group, this.#ring) === 'part' ? 'part' : 'none';
  }

  dropOutside({ vectors }: Positions, count: number): void {
    const { centre, inner, outer } = this.#ring;
    for (let at = 0; at < count; at++) {
      const slot = slots[at] ?? 0;
      const chord = squaredChord(vectors, slot, centre);
      dropIf(slot, +(chord < inner) | +(chord > outer));
    }
  }

  #offerBlock(shard: Shard, block: number): void {
    const { positions } = shard;
    if (this.overlap(positions.blocks, block) === 'none') return;
    this.dropOutside(positions, listSlots(block, words[block] ?? 0, 0));
    for (let rest = words[block] ?? 0; rest !== 0; rest &= rest - 1) {
      const slot = block * 32 + lowestBit(rest);
      const key = distanceKm(this.#from, positions.at(slot)) * this.#sign;
      if (this.#top.admits(key, shard, slot)) this.#top.add(key, shard, slot);
    }
    this.#tightenRing();
  }

  #tightenRing(): void {
    const { lowestKey, highestKey } = this.#top;
    this.#ring.inner = surelyWithin(this.#sign > 0 ? lowestKey : -highestKey);
    this.#ring.outer = surelyBeyond(this.#sign > 0 ? highestKey : -lowestKey);
  }
}
