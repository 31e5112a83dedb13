import type { Point } from '#shared/search/geometry';
import { DEFAULT_SORT, defaultOrder, positionOf, type SearchFilter } from '#shared/search/search-filter';
import type { Criteria } from '../conditions.ts';
import { sortFieldOf, type RankedField } from '../fields.ts';
import * as selection from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { DistanceCollector } from './distance-collector.ts';
import { TopK, type Hit, type Position } from './top-k.ts';
import { NumberCollector } from './number-collector.ts';
import { narrowRoughly, refine } from './select.ts';

/** A listing's key is its number, or its distance from the point, times the sign. */
interface Ordering {
  by: RankedField | Point;
  sign: 1 | -1;
}

export function orderingOf(filter: SearchFilter): Ordering {
  const { sort = DEFAULT_SORT, order = defaultOrder(sort) } = filter;
  const by = sort === 'distance' ? (positionOf(filter) ?? 'publishedAt') : sortFieldOf(sort, order);
  return { by, sign: order === 'asc' ? 1 : -1 };
}

/** Copies are used again, since a new one costs more than the test that it is kept for. */
const spare: selection.Saved[] = [];
const MAX_SPARE = 64;

interface PageScan {
  top: readonly Hit[];
  /** Does the rest of the work, which the caller can leave until it has asked for the top hits' cards. */
  countMatches: () => number;
}

/** Finds the first `wanted` matches after a position. Once it has that many, it skips the exact tests for listings that rank below them. */
export function scanPage(
  shards: readonly Shard[],
  criteria: Criteria,
  { by, sign }: Ordering,
  wanted: number,
  after: Position | undefined,
): PageScan {
  const top = new TopK(wanted, after);
  const collector =
    typeof by === 'string'
      ? new NumberCollector(top, criteria, by, sign)
      : new DistanceCollector(top, criteria, by, sign);
  const uncounted: { shard: Shard; rough: selection.Saved }[] = [];
  let counted = 0;
  for (const shard of collector.bestFirst(shards)) {
    selection.start(shard.alive);
    narrowRoughly(shard, criteria);
    if (selection.isEmpty()) continue;
    if (top.isFull) uncounted.push({ shard, rough: (spare.pop() ?? new selection.Saved()).save() });
    else {
      refine(shard, criteria);
      counted += selection.count();
    }
    collector.enter(shard);
  }
  const countMatches = (): number => {
    for (const { shard, rough } of uncounted.splice(0)) {
      rough.restore();
      if (spare.length < MAX_SPARE) spare.push(rough);
      refine(shard, criteria);
      counted += selection.count();
    }
    return counted;
  };
  return { top: top.found, countMatches };
}
