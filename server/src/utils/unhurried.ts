import { setImmediate } from 'node:timers/promises';

const TURN_MS = 3;

/** `items.map(each)`, letting the event loop serve others every few milliseconds. */
export async function unhurried<Item, Result>(
  items: readonly Item[],
  each: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let turnStart = performance.now();
  for (const [index, item] of items.entries()) {
    results.push(each(item, index));
    if (performance.now() - turnStart < TURN_MS) continue;
    await setImmediate();
    turnStart = performance.now();
  }
  return results;
}
