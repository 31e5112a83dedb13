import type { Point } from '#shared/search/geometry';
import { DEFAULT_SORT, defaultOrder, positionOf, type SearchFilter } from '#shared/search/search-filter';
import type { SearchPage, UnitRange } from '#shared/search/search-results';
import type { Criteria } from '../conditions.ts';
import { sortFieldOf, type RankedField } from '../fields.ts';
import * as selection from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { DistanceCollector } from './distance-collector.ts';
import { TopK, type Collector, type Hit, type Position } from './top-k.ts';
import { NumberCollector } from './number-collector.ts';
import { narrowRoughly, refine } from './select.ts';

/** A listing's key is its number, or its distance from the point, times the sign. */
export interface Ordering {
  by: RankedField | Point;
  sign: 1 | -1;
}

export function orderingOf(filter: SearchFilter): Ordering {
  const { sort = DEFAULT_SORT, order = defaultOrder(sort) } = filter;
  const by = sort === 'distance' ? (positionOf(filter) ?? 'publishedAt') : sortFieldOf(sort, order);
  return { by, sign: order === 'asc' ? 1 : -1 };
}

export function collectorFor(top: TopK, criteria: Criteria, { by, sign }: Ordering): Collector {
  return typeof by === 'string'
    ? new NumberCollector(top, criteria, by, sign)
    : new DistanceCollector(top, criteria, by, sign);
}

export interface PageScan {
  top: readonly Hit[];
  /** Does the rest of the work, which the caller can leave until it has asked for the top hits' cards. */
  countMatches: () => Pick<SearchPage, 'total' | 'listingCount'>;
  /** For the hit that stands for a building. */
  unitsOf?: (hit: Hit) => UnitRange | undefined;
}

/** Finds the first `wanted` matches after a position. Once it has that many, it skips the exact tests for listings that rank below them. */
export function scanPage(
  shards: readonly Shard[],
  criteria: Criteria,
  ordering: Ordering,
  wanted: number,
  after: Position | undefined,
): PageScan {
  const top = new TopK(wanted, after);
  const collector = collectorFor(top, criteria, ordering);
  const uncounted: { shard: Shard; rough: selection.Saved }[] = [];
  let counted = 0;
  for (const shard of collector.bestFirst(shards)) {
    selection.start(shard.alive);
    narrowRoughly(shard, criteria);
    if (selection.isEmpty()) continue;
    if (top.isFull) uncounted.push({ shard, rough: selection.borrowCopy() });
    else {
      refine(shard, criteria);
      counted += selection.count();
    }
    collector.enter(shard);
  }
  const countMatches: PageScan['countMatches'] = () => {
    for (const { shard, rough } of uncounted.splice(0)) {
      rough.restore();
      selection.giveBack(rough);
      refine(shard, criteria);
      counted += selection.count();
    }
    return { total: counted };
  };
  return { top: top.found, countMatches };
}
