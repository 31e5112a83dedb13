import { runOf, type Positions } from '../shards/positions.ts';
import type { Region } from '../shards/regions.ts';
import type { Selection } from '../shards/selection.ts';

/** Drops the runs that lie wholly outside the region. */
export function narrowToRuns({ runs }: Positions, selection: Selection, region: Region): void {
  const { blocks, words, length } = selection;
  let kept = 0;
  let run = -1;
  let isOutside = false;
  for (let at = 0; at < length; at++) {
    const block = blocks[at] ?? 0;
    if (runOf(block) !== run) isOutside = region.overlap(runs, (run = runOf(block))) === 'none';
    if (isOutside) continue;
    blocks[kept] = block;
    words[kept++] = words[at] ?? 0;
  }
  selection.length = kept;
}

export function narrowToRegion(positions: Positions, selection: Selection, region: Region): void {
  const { blocks, words, length } = selection;
  let run = -1;
  let isInside = false;
  for (let at = 0; at < length; at++) {
    const block = blocks[at] ?? 0;
    if (runOf(block) !== run) isInside = region.overlap(positions.runs, (run = runOf(block))) === 'whole';
    const overlap = isInside ? 'whole' : region.overlap(positions.blocks, block);
    if (overlap !== 'whole') words[at] = overlap === 'none' ? 0 : region.within(positions, block, words[at] ?? 0);
  }
  selection.dropEmpty();
}
