import type { Criteria } from './conditions.ts';
import { narrow } from './scans/select.ts';
import * as selection from './shards/selection.ts';
import type { Shard } from './shards/shard.ts';

const KEPT = 8;

/** A slot that came or left. A dead slot keeps its facts, so it can still be tested. */
export interface SlotChange {
  shard: Shard;
  slot: number;
}

/** The last few changes to an index, by which a scan that they overtook can tell whether it still holds. */
export class RecentChanges {
  /** Of all changes so far. */
  count = 0;
  readonly #last: (SlotChange | undefined)[] = [];

  /** Without a slot, it is a change that may touch any search. */
  add(slotChange?: SlotChange): void {
    this.#last[this.count++ % KEPT] = slotChange;
  }

  /** Lets go of shards that have been replaced. */
  forget(): void {
    this.#last.fill(undefined);
  }

  mayTouch(criteria: Criteria, since: number): boolean {
    if (this.count - since > KEPT) return true;
    for (let change = since; change < this.count; change++) {
      const slotChange = this.#last[change % KEPT];
      if (!slotChange) return true;
      selection.startWithOne(slotChange.slot, slotChange.shard.alive);
      narrow(slotChange.shard, criteria);
      if (selection.count() > 0) return true;
    }
    return false;
  }
}
