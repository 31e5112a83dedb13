import { expect, it } from 'vitest';
import { gathered } from './gathered.ts';

it('loads the keys of one turn together, a few at a time', async () => {
  const loads: number[][] = [];
  const doubled = gathered((keys: number[]) => (loads.push(keys), Promise.resolve(keys.map((key) => key * 2))), 3);
  expect(await Promise.all([1, 2, 3, 4].map(doubled))).toEqual([2, 4, 6, 8]);
  expect(loads).toEqual([[1, 2, 3], [4]]);
});

it('never joins a load that has begun, and outlives one that fails', async () => {
  const [begun, first] = [Promise.withResolvers<undefined>(), Promise.withResolvers<string[]>()];
  const load = gathered((keys: string[]) => {
    begun.resolve(undefined);
    return keys.includes('early') ? first.promise : Promise.resolve(keys);
  }, 10);
  const early = load('early');
  await begun.promise;
  expect(await load('late')).toBe('late');
  first.reject(new Error('down'));
  await expect(early).rejects.toThrow('down');
  expect(await load('next')).toBe('next');
});
