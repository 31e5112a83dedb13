import { setImmediate } from 'node:timers/promises';

/** The items, `size` at a time, letting the event loop serve others between batches. */
export async function* inBatches<Item>(items: readonly Item[], size: number): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
    await setImmediate();
  }
}
