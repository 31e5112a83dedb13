import type { Criteria } from './criteria.ts';
import { narrow } from './scans/select.ts';
import * as selection from './shards/selection.ts';
import type { Shard } from './shards/shard.ts';

const KEPT = 8;

/** A slot that came or left. A dead slot keeps its facts, so it can still be tested. */
interface Turnover {
  shard: Shard;
  slot: number;
}

/** The last few changes to a catalogue, by which a scan that they overtook can tell whether it still holds. */
export class RecentChanges {
  /** Of all changes so far. */
  count = 0;
  readonly #last: (Turnover | undefined)[] = [];

  /** Without a slot, it is a change that may touch any search. */
  add(turnover?: Turnover): void {
    this.#last[this.count++ % KEPT] = turnover;
  }

  /** Lets go of shards that have been replaced. */
  forget(): void {
    this.#last.fill(undefined);
  }

  mayTouch(criteria: Criteria, since: number): boolean {
    if (this.count - since > KEPT) return true;
    for (let change = since; change < this.count; change++) {
      const turnover = this.#last[change % KEPT];
      if (!turnover) return true;
      selection.startWithOne(turnover.slot, turnover.shard.alive);
      narrow(turnover.shard, criteria);
      if (selection.count() > 0) return true;
    }
    return false;
  }
}
