import { roundHalfUp } from '../language/numbers.ts';
import { TAX_RATES } from '../tax/tax-rates.ts';
import type { ListingFacts } from './listing-facts.ts';

export const RENT_UNITS = ['month', 'm2_month', 'm2_year'] as const;
export type RentUnit = (typeof RENT_UNITS)[number];

/** Rent is stored by the month, however it was typed. */
export function monthlyRent(amount: number, unit: RentUnit, areaM2: number): number {
  return roundHalfUp(amount * { month: 1, m2_month: areaM2, m2_year: areaM2 / 12 }[unit], 2);
}

export type Costs = Pick<ListingFacts, 'dealKind' | 'vat' | 'runningCosts'>;

export function vatPercent({ vatPct }: Pick<ListingFacts, 'vatPct'>): number {
  return vatPct ?? TAX_RATES.vat.percent;
}

/** VAT that is not charged has no rate, whatever was stated before. */
export function withoutIdleVatRate(facts: ListingFacts): ListingFacts {
  return facts.vat === 'none' ? { ...facts, vatPct: null } : facts;
}

/** For rent, the price plus running costs; for a sale, the price; VAT on top when it is `added`. */
export function priceBreakdown(facts: Costs & Pick<ListingFacts, 'vatPct'> & { price: number }): {
  addedVat: number;
  allInPrice: number;
} {
  const { dealKind, price, vat, runningCosts } = facts;
  const beforeVat = price + (dealKind === 'rent' ? (runningCosts ?? 0) : 0);
  const addedVat = vat === 'added' ? roundHalfUp((beforeVat * vatPercent(facts)) / 100, 2) : 0;
  return { addedVat, allInPrice: roundHalfUp(beforeVat + addedVat, 2) };
}

/** A cost that is not stated is not counted, yet it may be charged. */
export function isAllInLowerBound({ dealKind, vat, runningCosts }: Costs): boolean {
  return vat === null || (dealKind === 'rent' && runningCosts === null);
}

export interface DerivedPrices {
  pricePerM2: number | null;
  allInPrice: number | null;
  /** A year of the sitting tenant's rent, as a percentage of the price. */
  yieldPct: number | null;
}

export function derivedPrices(facts: ListingFacts): DerivedPrices {
  const { price, areaM2, dealKind, tenantRent } = facts;
  if (price === null) return { pricePerM2: null, allInPrice: null, yieldPct: null };
  return {
    pricePerM2: areaM2 === null ? null : roundHalfUp(price / areaM2),
    allInPrice: priceBreakdown({ ...facts, price }).allInPrice,
    yieldPct: dealKind === 'sale' && tenantRent ? roundHalfUp((tenantRent * 1200) / Math.max(price, 1), 1) : null,
  };
}
