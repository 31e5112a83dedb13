import type { SearchFilter } from '../../search/search-filter.ts';
import type { Bound, Measure } from '../sense.ts';
import { valueOf, type Amount } from './amounts.ts';

export interface Quantity {
  low: Amount;
  high?: Amount;
  bound?: Bound;
  subject?: Measure;
  perM2?: boolean;
  isAllIn?: boolean;
  months?: number;
}

/** «100 м²» means about that much. */
const NEAR = 0.2;
const WALK_METRES_A_MINUTE = 80;
/** Without a unit, a smaller number is an area or a house, and a larger one is roubles. */
const LEAST_BARE_PRICE = 10_000;
/** Fewer plain metres are a height, and more an area. */
export const LEAST_BARE_AREA = 10;
/** The trade quotes rates by the year, and no month's rate is this high. */
const LEAST_YEARLY_RATE = 8000;

const PLAUSIBLE: Record<Measure, [number, number]> = {
  area: [1, 1e7],
  price: [1, 1e13],
  rate: [1, 1e9],
  power: [0.1, 1e5],
  ceiling: [1, 50],
  yield: [0.1, 100],
  payback: [1, 100],
  floor: [-10, 200],
  walk: [1, 120],
};

export function measureOf({ low, high, bound, subject, perM2, months }: Quantity): Measure | undefined {
  const last = high ?? low;
  const unit = last.unit?.of;
  if (unit === 'foreign') return undefined;
  if (low.isOrdinal) return (unit ?? subject) === 'floor' ? 'floor' : undefined;
  if (unit === 'metres') {
    if (subject) return ['area', 'ceiling', 'walk'].includes(subject) ? subject : undefined;
    return valueOf(last) < LEAST_BARE_AREA ? 'ceiling' : 'area';
  }
  if (unit === 'payback') return subject === 'payback' ? unit : undefined;
  if (unit && unit !== 'price') return (subject ?? unit) === unit ? unit : undefined;
  if (subject && subject !== 'price' && subject !== 'rate') return unit || perM2 ? undefined : subject;
  if (perM2 || subject === 'rate') return 'rate';
  if (unit ?? subject ?? months ?? last.scale ?? valueOf(last) >= LEAST_BARE_PRICE) return 'price';
  return bound || high ? 'area' : undefined;
}

function inUnits(measure: Measure, amount: Amount): number {
  const value = valueOf(amount) * (amount.unit?.times ?? 1);
  if (measure === 'walk') return Math.ceil(amount.unit?.of === 'metres' ? value / WALK_METRES_A_MINUTE : value);
  return Math.round(value * 100) / 100;
}

export function isPlausible(measure: Measure, { low, high = low, bound }: Quantity): boolean {
  const [least, most] = PLAUSIBLE[measure];
  const values = [low, high].map((amount) => inUnits(measure, amount));
  if (measure === 'floor' && !values.every(Number.isInteger)) return false;
  return values.every((value, at) => (value >= least || (value === 0 && at === 0 && !!bound)) && value <= most);
}

type Ends = [from: number | undefined, to: number | undefined];

function endsOf(value: number, bound: Bound, step = 0): Ends {
  const ends: Record<Bound, Ends> = {
    from: [value, undefined],
    above: [value + step, undefined],
    to: [undefined, value],
    below: [undefined, value - step],
    exactly: [value, value],
    about: [Math.round(value * (1 - NEAR)), Math.round(value * (1 + NEAR))],
  };
  return ends[bound];
}

function between(
  name: 'area' | 'price' | 'allInPrice' | 'pricePerM2' | 'yearlyRate' | 'floor',
  [from, to]: Ends,
): SearchFilter {
  return { ...(from !== undefined && { [`${name}From`]: from }), ...(to !== undefined && { [`${name}To`]: to }) };
}

interface Part {
  part: SearchFilter;
  /** The filter has only a minimum, so the range's upper end is not in it. */
  isHighUnused?: boolean;
}

/** The filter for a quantity, unless none can say it, as with "power up to 50 kW". */
export function partOf(
  measure: Measure,
  quantity: Quantity,
  { isSale, isNegated }: { isSale: boolean; isNegated: boolean },
): Part | undefined {
  const { bound, subject } = quantity;
  const [low, high] = [inUnits(measure, quantity.low), quantity.high && inUnits(measure, quantity.high)];
  const ends = (usual: Bound, step?: number): Ends =>
    high === undefined ? endsOf(low, bound ?? usual, step) : [low, high];
  const [isCapped, isFloored] = [
    bound === 'to' || bound === 'below',
    high === undefined && (bound === 'from' || bound === 'above'),
  ];
  const atLeast = (part: SearchFilter): Part | undefined =>
    isCapped ? undefined : { part, isHighUnused: high !== undefined };

  if (isNegated) return measure === 'floor' && low === 1 && !bound && !high ? { part: { floorFrom: 2 } } : undefined;
  switch (measure) {
    case 'area':
      return { part: between('area', ends('about')) };
    case 'floor':
      return { part: between('floor', ends('exactly', 1)) };
    case 'power':
      return atLeast({ minPowerKw: low });
    case 'ceiling':
      return atLeast({ minCeilingM: low });
    case 'yield':
      return atLeast({ minYieldPct: low });
    case 'payback':
      return isFloored ? undefined : { part: { minYieldPct: Math.floor(1000 / (high ?? low)) / 10 } };
    case 'walk':
      return isFloored ? undefined : { part: { maxMetroMinutes: high ?? low } };
    case 'price':
    case 'rate': {
      const isYearlyRate =
        subject === 'rate' &&
        !quantity.perM2 &&
        !isSale &&
        (high ?? low) >= LEAST_YEARLY_RATE &&
        (high ?? low) < 100_000;
      const months = quantity.months ?? (isYearlyRate ? 12 : undefined);
      // A sum a month beside a sale is the tenant's rent, which has no filter.
      if (months && isSale) return undefined;
      if (measure === 'rate' && months === 12)
        return { part: { ...between('yearlyRate', ends('to')), dealKind: 'rent' } };
      const monthly = ends('to').map((value) => value && Math.round(value / (months ?? 1))) as Ends;
      return {
        part: {
          ...between(measure === 'rate' ? 'pricePerM2' : quantity.isAllIn ? 'allInPrice' : 'price', monthly),
          ...(months && { dealKind: 'rent' }),
        },
      };
    }
  }
}
