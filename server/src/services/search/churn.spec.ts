import { expect, it } from 'vitest';
import { SHARD_NUMBERS } from './partitions.ts';
import { Churn, churnLimit } from './churn.ts';

it('has a quiet shard stored again once the others have changed as much as a start may replay', () => {
  const churn = new Churn();
  const sizes = SHARD_NUMBERS.map(() => 3200);
  const churnBusyShard = () => {
    churn.add(0, churnLimit(3200) + 1);
    expect(churn.needsCompaction(0, sizes)).toBe(true);
    churn.reset(0);
  };
  for (let round = 1; round < SHARD_NUMBERS.length; round++) churnBusyShard();
  expect(churn.needsCompaction(1, sizes)).toBe(false);
  churnBusyShard();
  expect([churn.needsCompaction(0, sizes), churn.needsCompaction(1, sizes)]).toEqual([false, true]);
});
