import { roundHalfUp } from '../language/numbers.ts';
import type { FactName, ListingFacts } from '../listings/listing-facts.ts';
import { priceBreakdown } from '../listings/prices.ts';

const PARTS: Record<'rent' | 'sale', FactName[]> = {
  rent: ['vat', 'runningCosts', 'deposit', 'commission'],
  sale: ['vat', 'commission'],
};

/**
 * What is paid before the keys change hands: the all-in price (for rent, one month), the deposit and the commission.
 * With any part not stated, the sum is only a lower bound.
 */
export function cashToMoveIn(facts: ListingFacts & { price: number }): { roubles: number; isLowerBound: boolean } {
  const isRent = facts.dealKind === 'rent';
  const once = (isRent ? (facts.deposit ?? 0) : 0) + (facts.commission ?? 0);
  return {
    roubles: roundHalfUp(priceBreakdown(facts).allInPrice + once, 2),
    isLowerBound: PARTS[isRent ? 'rent' : 'sale'].some((name) => facts[name] === null),
  };
}
