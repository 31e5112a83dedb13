import type { Point } from '#shared/search/geometry';
import { DEFAULT_SORT, defaultOrder, type SearchFilter, type Sort } from '#shared/search/search-filter';
import { positionOf, type Criteria } from '../criteria.ts';
import type { RankedField } from '../entry.ts';
import { Selection } from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { DistanceContest } from './distance-contest.ts';
import { Leaders, type Leader, type Position } from './leaders.ts';
import { NumberContest } from './number-contest.ts';
import { selectRoughly, settle } from './select.ts';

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
    typeof by === 'string' ? new NumberContest(leaders, by, sign) : new DistanceContest(leaders, by, sign);
  const uncounted: { shard: Shard; rough: Selection }[] = [];
  let counted = 0;
  for (const shard of shards) {
    const selection = selectRoughly(shard, criteria);
    if (selection.length === 0) continue;
    if (leaders.isFull) {
      uncounted.push({ shard, rough: new Selection().copy(selection) });
      contest.keepContenders(shard, selection);
      settle(shard, selection, criteria);
    } else {
      counted += settle(shard, selection, criteria).count();
      contest.keepContenders(shard, selection);
    }
    contest.offer(shard, selection);
  }
  const countMatches = (): number =>
    uncounted.reduce((count, { shard, rough }) => count + settle(shard, rough, criteria).count(), counted);
  return { leaders: leaders.found, countMatches };
}
