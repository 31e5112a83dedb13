import { runOf, type Positions } from '../shards/positions.ts';
import type { Region } from '../shards/regions.ts';
import * as selection from '../shards/selection.ts';
import { listSlots } from '../shards/slot-list.ts';

const { words, blocks } = selection.arrays;

/** Drops the runs that lie wholly outside the region. */
export function narrowToRuns({ runs }: Positions, region: Omit<Region, 'holds'>): void {
  selection.keepRuns((run) => region.overlap(runs, run) !== 'none');
}

export function narrowToRegion(positions: Positions, region: Omit<Region, 'holds'>): void {
  let run = -1;
  let isInside = false;
  let doubtful = 0;
  for (let at = 0, listed = selection.listBlocks(); at < listed; at++) {
    const block = blocks[at] ?? 0;
    if (runOf(block) !== run) isInside = region.overlap(positions.runs, (run = runOf(block))) === 'whole';
    const overlap = isInside ? 'whole' : region.overlap(positions.blocks, block);
    if (overlap === 'none') words[block] = 0;
    if (overlap === 'part') doubtful = listSlots(block, words[block] ?? 0, doubtful);
  }
  region.dropOutside(positions, doubtful);
}
