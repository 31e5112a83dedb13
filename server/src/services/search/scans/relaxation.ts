import { groupsInUse, type FilterGroup, type SearchFilter } from '#shared/search/search-filter';
import type { SearchPage } from '#shared/search/search-results';
import { together, type Criteria } from '../conditions.ts';
import { FILTERS } from '../fields.ts';
import * as selection from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { SHARD_NUMBERS, shardsFor } from '../partitions.ts';
import { narrow } from './select.ts';

/** Each shard's slots that meet the groups so far. */
const passing = SHARD_NUMBERS.map(() => new selection.Saved());

/** These leave few blocks, so everything after them is cheap. */
const NARROWEST: FilterGroup[] = [
  'street',
  'metroStation',
  'city',
  'places',
  'polygon',
  'circle',
  'distance',
  'bbox',
  'q',
];

/** The one filter whose removal finds the most, if any finds something. */
export function bestRelaxation(shards: readonly Shard[], filter: SearchFilter, now: Date): SearchPage['relaxation'] {
  const inUse = groupsInUse(filter);
  const groups = [...new Set([...NARROWEST.filter((group) => inUse.includes(group)), ...inUse])];
  const parts = groups.map((group) => together([FILTERS[group](filter, now)]));

  let best: SearchPage['relaxation'];
  const ofDealKind = shardsFor(shards, filter.dealKind);
  const emptied = new Set<Shard>();
  for (const [step, drop] of groups.entries()) {
    // One part must meet all its ranges, so those that earlier steps tested are tested again with the later ones.
    const earlier = { partRanges: parts.slice(0, step).flatMap(({ partRanges }) => partRanges) };
    const later = together([earlier, ...parts.slice(step + 1)]);
    let [total, left] = [0, 0];
    for (const [number, shard] of shards.entries()) {
      if (emptied.has(shard)) continue;
      const saved = passing[number] as selection.Saved;
      const countWith = (criteria: Criteria): number => {
        if (step === 0) selection.start(shard.alive);
        else saved.restore();
        narrow(shard, criteria);
        return selection.count();
      };
      if (drop === 'dealKind' || ofDealKind.includes(shard)) total += countWith(later);
      const leftHere = countWith(parts[step] as Criteria);
      left += leftHere;
      if (leftHere > 0) saved.save();
      else emptied.add(shard);
    }
    if (total > (best?.total ?? 0)) best = { drop, total };
    // Dropping a later group finds only some of what is left.
    if (left <= (best?.total ?? 0)) break;
  }
  return best;
}
