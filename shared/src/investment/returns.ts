import { HALF_KOPECK } from './basic-result.ts';
import { bisect } from './bisect.ts';

type Polynomial = readonly number[];

const valueAt = (polynomial: Polynomial, x: number): number =>
  polynomial.reduceRight((sum, coefficient) => sum * x + coefficient, 0);

/** The first flow is now, and each next one a year later. */
export function npv(ratePct: number, flows: readonly number[]): number {
  return valueAt(flows, 1 / (1 + ratePct / 100));
}

function signChanges(polynomial: Polynomial): number {
  const signs = polynomial.map(Math.sign).filter(Boolean);
  return signs.filter((sign, index) => index > 0 && sign !== signs[index - 1]).length;
}

/** Every root above 0 and below 1. Between two turning points there is at most one, so none can be missed. */
function rootsBelowOne(coefficients: Polynomial): number[] {
  const changes = signChanges(coefficients);
  if (changes === 0) return [];
  const polynomial = coefficients.slice(coefficients.findIndex(Boolean));
  const at = (x: number): number => valueAt(polynomial, x);
  const turns =
    changes === 1 ? [] : rootsBelowOne(polynomial.slice(1).map((coefficient, power) => coefficient * (power + 1)));
  const ends = [0, ...turns, 1];
  return ends.flatMap((from, index) => {
    const to = ends[index + 1];
    return to !== undefined && Math.sign(at(from)) * Math.sign(at(to)) < 0 ? [bisect(at, from, to)] : [];
  });
}

export interface Irr {
  irrPct: number | null;
  /** Why there is no figure. */
  irrProblem: 'none' | 'several' | null;
}

/** Libraries return whichever rate their guess leads to. An investor must be told when there are several, so all are found. */
export function irr(exactFlows: readonly number[]): Irr {
  const flows = exactFlows.map((flow) => (Math.abs(flow) < HALF_KOPECK ? 0 : flow));
  const gains = rootsBelowOne(flows).map((discount) => 1 / discount - 1);
  const losses = rootsBelowOne(flows.toReversed()).map((growth) => growth - 1);
  const even = signChanges(flows) > 0 && Math.abs(valueAt(flows, 1)) < HALF_KOPECK ? [0] : [];
  // Rounding can find a rate of zero from both sides.
  const rates = new Set([...gains, ...losses, ...even].map((rate) => (Math.abs(rate) < 1e-9 ? 0 : rate)));
  const [rate] = rates;
  if (rate === undefined || rates.size > 1)
    return { irrPct: null, irrProblem: rate === undefined ? 'none' : 'several' };
  return { irrPct: rate * 100, irrProblem: null };
}
