/** Each rate applies to the part of a sum above its threshold. */
export type TaxScale = readonly { above: number; percent: number }[];

interface TaxLine {
  percent: number;
  less: number;
}

/** A rising scale is the largest of straight lines, one for each step: `sum × percent − less`. */
export function linesOf(scale: TaxScale): TaxLine[] {
  let less = 0;
  return scale.map(({ above, percent }, index) => {
    less += (above * (percent - (scale[index - 1]?.percent ?? 0))) / 100;
    return { percent, less };
  });
}

export function taxByScale(scale: TaxScale, sum: number): number {
  return Math.max(0, ...linesOf(scale).map(({ percent, less }) => (sum * percent) / 100 - less));
}
