/** The first index below `length` that is not before what is sought, or `length`. */
export function bisect(length: number, isBefore: (index: number) => boolean): number {
  let low = 0;
  for (let high = length; low < high;) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The index of the last edge that the value reaches. The first edge stands for everything below the second. */
export function intervalOf(edges: Float64Array, value: number): number {
  let low = 0;
  for (let high = edges.length - 1; low < high;) {
    const middle = (low + high + 1) >>> 1;
    if ((edges[middle] ?? 0) <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The greatest number below this one, which turns "less than" into "at most". Infinities stay as they are. */
export function justBelow(value: number): number {
  // The step is from 0.6 to 1.2 of the gap between neighbours, so it rounds to one gap.
  return Number.isFinite(value) ? value - Math.max(Math.abs(value) * Number.EPSILON * 0.6, Number.MIN_VALUE) : value;
}

/** Interpolates between the two nearest of the sorted values, as PostgreSQL's `percentile_cont` does. */
export function quantile(sorted: ArrayLike<number>, share: number): number {
  const position = (sorted.length - 1) * share;
  const below = sorted[Math.floor(position)] ?? NaN;
  return below + ((sorted[Math.ceil(position)] ?? NaN) - below) * (position % 1);
}
