import { roundHalfUp } from '../language/numbers.ts';
import type { Lease } from './lease.ts';

interface Totals {
  count: number;
  areaM2: number;
  rent: number;
}

/** The leases that their reader lets and that have not ended, the first to end first. */
export function rentRollOf(leases: readonly Lease[]): Lease[] {
  return leases
    .filter(({ side, status }) => side === 'owner' && status !== 'ended')
    .toSorted((one, other) => one.endDate.localeCompare(other.endDate));
}

export function totalsOf(leases: readonly Lease[]): Totals {
  const sumOf = (name: 'areaM2' | 'rent'): number =>
    leases.reduce((sum, lease) => roundHalfUp(sum + (lease[name] ?? 0), 2), 0);
  return { count: leases.length, areaM2: sumOf('areaM2'), rent: sumOf('rent') };
}

export function expiriesByYear(roll: readonly Lease[]): (Totals & { year: number })[] {
  const years = new Set(roll.map(({ endDate }) => endDate.slice(0, 4)));
  return [...years].map((year) => ({
    year: Number(year),
    ...totalsOf(roll.filter(({ endDate }) => endDate.startsWith(year))),
  }));
}
