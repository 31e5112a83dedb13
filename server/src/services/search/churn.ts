import { SHARD_NUMBERS } from './partitions.ts';

export function roomFor(size: number): number {
  return 64 + Math.ceil(size / 32);
}

/** A shard is compacted again when it has changed by this much. More would slow a start, which replays the changes. */
export function churnLimit(size: number): number {
  return roomFor(size) / 3;
}

/** How much has changed since each shard was loaded or stored. */
export class Churn {
  readonly #own = SHARD_NUMBERS.map(() => 0);
  readonly #totalWhenStored = SHARD_NUMBERS.map(() => 0);
  #total = 0;

  add(number: number, churn: number): void {
    this.#own[number] = (this.#own[number] ?? 0) + churn;
    this.#total += churn;
  }

  reset(number: number): void {
    this.#own[number] = 0;
    this.#totalWhenStored[number] = this.#total;
  }

  /** A start replays all that changed after its oldest shard was stored, so a quiet shard is stored again too. */
  needsCompaction(number: number, sizes: readonly number[]): boolean {
    const behind = this.#total - (this.#totalWhenStored[number] ?? 0);
    const limitOfAll = sizes.reduce((sum, size) => sum + churnLimit(size), 0);
    return (this.#own[number] ?? 0) > churnLimit(sizes[number] ?? 0) || behind > limitOfAll;
  }
}
