import { expect, it } from 'vitest';
import { inBatches } from './batches.ts';
import { sha256, sha256InTurns } from './hash.ts';

it('gets bulk work done on an event loop that is never idle, and serves others between its turns', async () => {
  let [served, isDone] = [0, false];
  const serve = () => {
    served++;
    if (!isDone) setImmediate(serve);
  };
  serve();
  const seen = await Array.fromAsync(inBatches([1, 2, 3, 4, 5], 2), (batch) => ({ batch, served }));
  isDone = true;
  expect(seen.map(({ batch }) => batch)).toEqual([[1, 2], [3, 4], [5]]);
  expect(new Set(seen.map((turn) => turn.served)).size).toBe(3);
});

it('hashes in turns as it does at once', async () => {
  const bytes = Buffer.alloc(2_500_000, 'a prime number of letters, 29');
  expect(await sha256InTurns(bytes)).toBe(sha256(bytes));
});
