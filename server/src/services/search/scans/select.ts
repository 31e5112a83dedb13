import type { Criteria } from '../criteria.ts';
import { RUN_BLOCKS, runOf } from '../shards/positions.ts';
import { Selection } from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import { narrowToRegion, narrowToRuns } from './narrow-to-region.ts';

/** The cheap tests, which leave a few slots too many. */
function narrowRoughly(shard: Shard, selection: Selection, criteria: Criteria, firstTerm: number): Selection {
  const { terms, ranges } = criteria;
  for (let at = firstTerm; at < terms.length && selection.length > 0; at++)
    selection.keepAny(...shard.postings.findInTwo(terms[at] ?? []));
  if (selection.length === 0) return selection;
  for (const { field, from, to } of ranges) shard.columns[field].narrowRoughly(selection, from, to);
  return selection;
}

/** Drops what the cheap tests let through wrongly. */
export function settle({ positions, columns }: Shard, selection: Selection, { regions, ranges }: Criteria): Selection {
  if (selection.length === 0) return selection;
  for (const region of regions) narrowToRegion(positions, selection, region);
  for (const { field, from, to } of ranges) columns[field].narrow(selection, from, to);
  return selection;
}

/** Keeps those of the slots that meet the criteria. */
export function narrow(shard: Shard, selection: Selection, criteria: Criteria): Selection {
  for (const region of criteria.regions) narrowToRuns(shard.positions, selection, region);
  return settle(shard, narrowRoughly(shard, selection, criteria, 0), criteria);
}

/** A scan never awaits, so all can use one. */
const matches = new Selection();

/** The slots that may match, to be settled. They hold until the next call. */
export function selectRoughly(shard: Shard, criteria: Criteria): Selection {
  const { alive, positions, postings } = shard;
  const [first] = criteria.terms;
  const [region] = criteria.regions;
  const [bits, other] = first ? postings.findInTwo(first) : [alive, alive];
  const step = region ? RUN_BLOCKS : alive.length;
  matches.clear(alive.length);
  for (let block = 0; block < alive.length; block += step) {
    if (region?.overlap(positions.runs, runOf(block)) === 'none') continue;
    matches.addAny(alive, bits, other, block, Math.min(block + step, alive.length));
  }
  return narrowRoughly(shard, matches, criteria, 1);
}

/** The slots that match. They hold until the next call. */
export function select(shard: Shard, criteria: Criteria): Selection {
  return settle(shard, selectRoughly(shard, criteria), criteria);
}

export function countMatches(shards: readonly Shard[], criteria: Criteria): number {
  return shards.reduce((count, shard) => count + select(shard, criteria).count(), 0);
}
