const STEPS = 120;

/** Where a function that has different signs at the two ends crosses zero. */
export function bisect(valueAt: (x: number) => number, from: number, to: number): number {
  const signAtLow = Math.sign(valueAt(from));
  let [low, high] = [from, to];
  for (let step = 0; step < STEPS; step++) {
    const middle = (low + high) / 2;
    if (middle === low || middle === high) break;
    if (Math.sign(valueAt(middle)) === signAtLow) low = middle;
    else high = middle;
  }
  return high;
}
