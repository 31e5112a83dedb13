import { FILTER_GROUPS, groupsInUse, type FilterGroup, type SearchFilter } from '#shared/search/search-filter';
import type { SearchPage } from '#shared/search/search-results';
import { criteriaOf, type Criteria } from '../criteria.ts';
import { Selection } from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { narrow, select } from './select.ts';

/** The slots that meet the groups so far. */
const passing = new Selection();
const trial = new Selection();

function together(parts: Criteria[]): Criteria {
  return {
    terms: parts.flatMap(({ terms }) => terms),
    ranges: parts.flatMap(({ ranges }) => ranges),
    regions: parts.flatMap(({ regions }) => regions),
  };
}

/** These leave few blocks, so everything after them is cheap. */
const NARROWEST: FilterGroup[] = ['street', 'metroStation', 'city', 'distance', 'bbox', 'q'];

/** The one filter whose removal finds the most, if any finds something. */
export function bestRelaxation(shards: readonly Shard[], filter: SearchFilter, now: Date): SearchPage['relaxation'] {
  const inUse = groupsInUse(filter);
  const groups = [...new Set([...NARROWEST.filter((group) => inUse.includes(group)), ...inUse])];
  const parts = groups.map((group) => {
    const own = Object.fromEntries(FILTER_GROUPS[group].map((name) => [name, filter[name]]));
    return criteriaOf({ lat: filter.lat, lon: filter.lon, ...own }, now);
  });
  const steps = parts.map((own, index) => ({ own, later: together(parts.slice(index + 1)), total: 0 }));

  for (const shard of shards) {
    for (const [index, step] of steps.entries()) {
      const without = index === 0 ? select(shard, step.later) : narrow(shard, trial.copy(passing), step.later);
      step.total += without.count();
      if (index === 0) passing.copy(select(shard, step.own));
      else narrow(shard, passing, step.own);
      if (passing.length === 0) break;
    }
  }
  const options = groups.map((drop, index) => ({ drop, total: steps[index]?.total ?? 0 }));
  return options.filter(({ total }) => total > 0).sort((a, b) => b.total - a.total)[0];
}
