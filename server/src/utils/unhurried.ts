import { giveWay } from './give-way.ts';

const TURN_MS = 2;

/** `items.map(each)`, giving way to requests every few milliseconds. */
export async function unhurried<Item, Result>(
  items: readonly Item[],
  each: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let turnStart = performance.now();
  for (const [index, item] of items.entries()) {
    results.push(each(item, index));
    if (performance.now() - turnStart < TURN_MS) continue;
    await giveWay();
    turnStart = performance.now();
  }
  return results;
}
