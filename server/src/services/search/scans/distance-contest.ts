import { distanceKm, type Point } from '#shared/search/geometry';
import { lowestBit } from '../../../utils/bits.ts';
import type { Bounds } from '../shards/bounds.ts';
import { runOf, type Positions } from '../shards/positions.ts';
import type { Region } from '../shards/regions.ts';
import type { Selection } from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { surelyBeyond, surelyWithin, vectorOf, type Vector } from '../shards/vectors.ts';
import type { Contest, Leaders } from './leaders.ts';
import { narrowToRegion, narrowToRuns } from './narrow-to-region.ts';

/** Only listings in a ring around the point can lead, and the ring tightens with every new leader. */
export class DistanceContest implements Contest, Region {
  readonly #leaders: Leaders;
  readonly #from: Point;
  readonly #centre: Vector;
  readonly #sign: 1 | -1;
  #inner = 0;
  #outer = Infinity;

  constructor(leaders: Leaders, from: Point, sign: 1 | -1) {
    this.#leaders = leaders;
    this.#from = from;
    this.#centre = vectorOf(from);
    this.#sign = sign;
    this.#tightenRing();
  }

  keepContenders({ positions }: Shard, selection: Selection): void {
    if (!this.#leaders.isFull) return;
    narrowToRuns(positions, selection, this);
    narrowToRegion(positions, selection, this);
  }

  /** Visits the most promising runs first, so that the leaders are good early and most blocks are passed over. */
  offer(shard: Shard, { blocks, words, length }: Selection): void {
    const { runs } = shard.positions;
    const visits: { run: number; start: number; promise: number }[] = [];
    for (let start = 0; start < length; start++) {
      const run = runOf(blocks[start] ?? 0);
      if (run === visits.at(-1)?.run) continue;
      const promise = this.#sign > 0 ? -runs.nearestIn(run, this.#centre) : runs.farthestIn(run, this.#centre);
      visits.push({ run, start, promise });
    }
    for (const { run, start } of visits.sort((a, b) => b.promise - a.promise)) {
      if (this.overlap(runs, run) === 'none') continue;
      for (let at = start; at < length && runOf(blocks[at] ?? 0) === run; at++)
        this.#offerBlock(shard, blocks[at] ?? 0, words[at] ?? 0);
    }
  }

  overlap(bounds: Bounds, group: number): 'part' | 'none' {
    const centre = this.#centre;
    return bounds.nearestIn(group, centre) > this.#outer || bounds.farthestIn(group, centre) < this.#inner
      ? 'none'
      : 'part';
  }

  within(positions: Positions, block: number, word: number): number {
    let kept = 0;
    for (let rest = word; rest !== 0; rest &= rest - 1) {
      const slot = block * 32 + lowestBit(rest);
      const chord = positions.squaredChord(slot, this.#centre);
      kept |= (+(chord >= this.#inner) & +(chord <= this.#outer)) << slot;
    }
    return kept;
  }

  #offerBlock(shard: Shard, block: number, word: number): void {
    const { positions } = shard;
    if (this.overlap(positions.blocks, block) === 'none') return;
    for (let rest = this.within(positions, block, word); rest !== 0; rest &= rest - 1) {
      const slot = block * 32 + lowestBit(rest);
      this.#leaders.offer(distanceKm(this.#from, positions.at(slot)) * this.#sign, shard, slot);
    }
    this.#tightenRing();
  }

  #tightenRing(): void {
    const { lowestKey, highestKey } = this.#leaders;
    this.#inner = surelyWithin(this.#sign > 0 ? lowestKey : -highestKey);
    this.#outer = surelyBeyond(this.#sign > 0 ? highestKey : -lowestKey);
  }
}
