import { expect, it } from 'vitest';
import { MAX_CORNERS } from '#shared/search/search-filter';
import { outlineOf, type Pixel } from './outline';

const traced = (count: number, at: (turn: number) => Pixel) =>
  Array.from({ length: count }, (_, step) => at((2 * Math.PI * step) / count));

it('keeps a long line within the corners that search takes', () => {
  const corners = outlineOf(traced(5000, (turn) => [100 * Math.cos(turn), 100 * Math.sin(turn)]));
  expect(corners?.length).toBeGreaterThan(50);
  expect(corners?.length).toBeLessThanOrEqual(MAX_CORNERS);
});

it('takes a figure of eight, but not a tap or a straight stroke', () => {
  expect(outlineOf(traced(40, (turn) => [100 * Math.sin(turn), 50 * Math.sin(2 * turn)]))).toHaveLength(40);
  expect(outlineOf([[5, 5]])).toBeUndefined();
  expect(outlineOf(traced(40, (turn) => [30 * turn, 20 * turn]))).toBeUndefined();
});
