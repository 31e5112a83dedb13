import { groupsInUse, withoutGroup, type SearchFilter } from '#shared/search/search-filter';
import type { SearchPage } from '#shared/search/search-results';
import { criteriaOf } from '../criteria.ts';
import type { Shard } from '../shards/shard.ts';
import { countMatches } from './select.ts';

/** The one filter whose removal finds the most, if any finds something. */
export function bestRelaxation(shards: readonly Shard[], filter: SearchFilter, now: Date): SearchPage['relaxation'] {
  let best: SearchPage['relaxation'];
  for (const drop of groupsInUse(filter)) {
    const total = countMatches(shards, criteriaOf(withoutGroup(filter, drop), now));
    if (total > (best?.total ?? 0)) best = { drop, total };
  }
  return best;
}
