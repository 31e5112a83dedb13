import { lowestBit } from '../../../utils/bits.ts';
import { justBelow } from '../../../utils/sorted.ts';
import type { RankedField } from '../entry.ts';
import type { RankedColumn } from '../shards/ranked-column.ts';
import type { Selection } from '../shards/selection.ts';
import type { Shard } from '../shards/shard.ts';
import type { Contest, Leaders } from './leaders.ts';

export class NumberContest implements Contest {
  readonly #leaders: Leaders;
  readonly #field: RankedField;
  readonly #sign: 1 | -1;

  constructor(leaders: Leaders, field: RankedField, sign: 1 | -1) {
    this.#leaders = leaders;
    this.#field = field;
    this.#sign = sign;
  }

  keepContenders(shard: Shard, selection: Selection): void {
    const column = shard.columns[this.#field];
    const { lowestKey, highestKey, isFull } = this.#leaders;
    // An equal key cannot win: shards come in the order of their ids.
    const lastKey = isFull ? justBelow(highestKey) : this.#sureKey(column, selection);
    if (this.#sign > 0) column.narrow(selection, lowestKey, lastKey);
    else column.narrow(selection, -lastKey, -lowestKey);
  }

  offer(shard: Shard, { blocks, words, length }: Selection): void {
    const column = shard.columns[this.#field];
    const leaders = this.#leaders;
    for (let at = 0; at < length; at++) {
      for (let word = words[at] ?? 0; word !== 0; word &= word - 1) {
        const slot = (blocks[at] ?? 0) * 32 + lowestBit(word);
        const key = column.at(slot) * this.#sign;
        if (key <= leaders.highestKey) leaders.offer(key, shard, slot);
      }
    }
  }

  /** A key that enough of the matches surely do not pass, judged by the bins that lie wholly after the page's start. */
  #sureKey(column: RankedColumn, matches: Selection): number {
    const { edges } = column;
    const { lowestKey, wanted } = this.#leaders;
    const sign = this.#sign;
    const startBin = column.binOf(sign > 0 ? lowestKey : justBelow(-lowestKey));
    let found = 0;
    for (let bin = startBin + (lowestKey > -Infinity ? sign : 0); bin >= 0 && bin < edges.length; bin += sign) {
      found += matches.countIn(column.atLeast(bin)) - matches.countIn(column.atLeast(bin + 1));
      if (found >= wanted) return sign > 0 ? (edges[bin + 1] ?? Infinity) : -(edges[bin] ?? -Infinity);
    }
    return Infinity;
  }
}
