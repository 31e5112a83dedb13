/** In whole percent; negative below the median. */
export function percentAboveMedian(pricePerM2: number, median: number): number {
  return Math.round((pricePerM2 / Math.max(median, 1) - 1) * 100);
}
