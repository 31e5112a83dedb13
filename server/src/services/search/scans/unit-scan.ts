import { hasBit } from '../../../utils/bits.ts';
import type { Criteria } from '../conditions.ts';
import type { SearchIndex } from '../search-index.ts';
import * as selection from '../shards/selection.ts';
import { select } from './select.ts';

/** The ids of one building's units that meet the criteria. */
export function scanUnits({ shards, buildings }: SearchIndex, buildingId: string, criteria: Criteria): Set<string> {
  const building = buildings.find(buildingId);
  const ids = new Set<string>();
  for (const shard of shards.filter(({ units }) => units.lastOf(building) >= 0)) {
    select(shard, criteria);
    for (let slot = shard.units.lastOf(building); slot >= 0; slot = shard.units.before(slot)) {
      if (selection.isInRuns(slot) && hasBit(selection.arrays.words, slot)) ids.add(shard.ids.at(slot));
    }
  }
  return ids;
}
