import type { Point } from '#shared/search/geometry';
import { DEFAULT_SORT, defaultOrder, type SearchFilter, type Sort } from '#shared/search/search-filter';
import { positionOf, type Criteria } from '../criteria.ts';
import type { RankedField } from '../entry.ts';
import * as selection from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { DistanceContest } from './distance-contest.ts';
import { Leaders, type Leader, type Position } from './leaders.ts';
import { NumberContest } from './number-contest.ts';
import { narrowRoughly, settle } from './select.ts';

/** A listing's key is its number, or its distance from the point, times the sign. */
interface Ordering {
  by: RankedField | Point;
  sign: 1 | -1;
}

const SORT_FIELDS: Record<Exclude<Sort, 'distance'>, RankedField> = {
  popularity: 'popularity',
  area: 'areaM2',
  price: 'price',
  pricePerM2: 'pricePerM2',
  allInPrice: 'allInPrice',
  newest: 'publishedAt',
};

export function orderingOf(filter: SearchFilter): Ordering {
  const { sort = DEFAULT_SORT, order = defaultOrder(sort) } = filter;
  const by = sort === 'distance' ? (positionOf(filter) ?? SORT_FIELDS.newest) : SORT_FIELDS[sort];
  return { by, sign: order === 'asc' ? 1 : -1 };
}

/** Copies are used again, since a new one costs more than the test that it is kept for. */
const spare: selection.Saved[] = [];
const MAX_SPARE = 64;

interface PageScan {
  leaders: readonly Leader[];
  /** Does the rest of the work, which the caller can leave until it has asked for the leaders' cards. */
  countMatches: () => number;
}

/** Finds the first `wanted` matches after a position. Once it has that many, it tests exactly only those that can lead. */
export function scanPage(
  shards: readonly Shard[],
  criteria: Criteria,
  { by, sign }: Ordering,
  wanted: number,
  after: Position | undefined,
): PageScan {
  const leaders = new Leaders(wanted, after);
  const contest =
    typeof by === 'string'
      ? new NumberContest(leaders, criteria, by, sign)
      : new DistanceContest(leaders, criteria, by, sign);
  const uncounted: { shard: Shard; rough: selection.Saved }[] = [];
  let counted = 0;
  for (const shard of contest.bestFirst(shards)) {
    selection.start(shard.alive);
    narrowRoughly(shard, criteria);
    if (selection.isEmpty()) continue;
    if (leaders.isFull) uncounted.push({ shard, rough: (spare.pop() ?? new selection.Saved()).save() });
    else {
      settle(shard, criteria);
      counted += selection.count();
    }
    contest.enter(shard);
  }
  const countMatches = (): number => {
    for (const { shard, rough } of uncounted.splice(0)) {
      rough.restore();
      if (spare.length < MAX_SPARE) spare.push(rough);
      settle(shard, criteria);
      counted += selection.count();
    }
    return counted;
  };
  return { leaders: leaders.found, countMatches };
}
