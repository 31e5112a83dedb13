import { SHARD_NUMBERS } from './territories.ts';

export function roomFor(size: number): number {
  return 64 + Math.ceil(size / 32);
}

/** A shard is packed again when it has changed by this much. More would slow a start, which replays the changes. */
export function wearLimit(size: number): number {
  return roomFor(size) / 3;
}

/** How much has changed since each shard was loaded or stored. */
export class Wear {
  readonly #own = SHARD_NUMBERS.map(() => 0);
  readonly #totalWhenStored = SHARD_NUMBERS.map(() => 0);
  #total = 0;

  add(number: number, wear: number): void {
    this.#own[number] = (this.#own[number] ?? 0) + wear;
    this.#total += wear;
  }

  reset(number: number): void {
    this.#own[number] = 0;
    this.#totalWhenStored[number] = this.#total;
  }

  /** A start replays all that changed after its oldest shard was stored, so a quiet shard is stored again too. */
  isWorn(number: number, sizes: readonly number[]): boolean {
    const behind = this.#total - (this.#totalWhenStored[number] ?? 0);
    const limitOfAll = sizes.reduce((sum, size) => sum + wearLimit(size), 0);
    return (this.#own[number] ?? 0) > wearLimit(sizes[number] ?? 0) || behind > limitOfAll;
  }
}
