import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { justBelow } from './sorted.ts';

it('finds the number just below, with none between', async () => {
  const bitsOf = (value: number) => new BigInt64Array(Float64Array.of(value).buffer)[0]!;
  const size = fc.oneof(
    fc.double({ min: 1e-200, max: 1e200, noNaN: true }),
    fc.nat(60).map((power) => 2 ** power),
  );
  const neighbours = fc.property(size, (value) => {
    expect(bitsOf(justBelow(value))).toBe(bitsOf(value) - 1n);
    expect(bitsOf(justBelow(-value))).toBe(bitsOf(-value) + 1n);
  });
  await fc.assert(neighbours, { seed: 1, numRuns: 2000 });
  expect([0, Infinity, -Infinity].map(justBelow)).toEqual([-Number.MIN_VALUE, Infinity, -Infinity]);
});
