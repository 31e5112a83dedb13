import { setImmediate } from 'node:timers/promises';

/**
 * Turns the calls made in one turn of the event loop into one call of `loadAll`, which answers its keys in order.
 * It starts after the last of them, so no caller is given what was read before it asked.
 */
export function gathered<Key, Value>(
  loadAll: (keys: Key[]) => Promise<Value[]>,
  most: number,
): (key: Key) => Promise<Value> {
  let open: { keys: Key[]; values: Promise<Value[]> } | undefined;

  async function loadLater(keys: Key[]): Promise<Value[]> {
    await setImmediate();
    if (open?.keys === keys) open = undefined;
    return loadAll(keys);
  }

  return async (key) => {
    if (!open || open.keys.length === most) {
      const keys: Key[] = [];
      open = { keys, values: loadLater(keys) };
    }
    const place = open.keys.push(key) - 1;
    return (await open.values)[place] as Value;
  };
}
