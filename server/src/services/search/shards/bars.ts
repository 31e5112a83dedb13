import { intervalOf } from '../../../utils/sorted.ts';

const STEPS = [10, 15, 25, 40, 65];

/** Where the bars of a histogram begin: 0, 10, 15, 25, 40, 65, 100, 150 … past the highest price allowed. */
export const BAR_EDGES = Float64Array.from([
  0,
  ...Array.from({ length: 12 }, (_, power) => STEPS.map((step) => step * 10 ** power)).flat(),
]);

export const HISTOGRAM_FIELDS = ['price', 'areaM2'] as const;
export type HistogramField = (typeof HISTOGRAM_FIELDS)[number];

export function barOf(value: number): number {
  return intervalOf(BAR_EDGES, value);
}
