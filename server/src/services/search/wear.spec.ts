import { expect, it } from 'vitest';
import { SHARD_NUMBERS } from './territories.ts';
import { Wear, wearLimit } from './wear.ts';

it('has a quiet shard stored again once the others have changed as much as a start may replay', () => {
  const wear = new Wear();
  const sizes = SHARD_NUMBERS.map(() => 3200);
  const wearBusyShard = () => {
    wear.add(0, wearLimit(3200) + 1);
    expect(wear.isWorn(0, sizes)).toBe(true);
    wear.reset(0);
  };
  for (let round = 1; round < SHARD_NUMBERS.length; round++) wearBusyShard();
  expect(wear.isWorn(1, sizes)).toBe(false);
  wearBusyShard();
  expect([wear.isWorn(0, sizes), wear.isWorn(1, sizes)]).toEqual([false, true]);
});
