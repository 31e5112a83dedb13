import { roundHalfUp } from '../language/numbers.ts';
import type { ListingFacts } from '../listings/listing-facts.ts';
import { isAllInLowerBound, priceBreakdown } from '../listings/prices.ts';

/**
 * What is paid before the keys change hands: the all-in price (for rent, one month), the deposit and the commission.
 * With any part not stated, the sum is only a lower bound.
 */
export function cashToMoveIn(facts: ListingFacts & { price: number }): { roubles: number; isLowerBound: boolean } {
  const deposit = facts.dealKind === 'rent' ? facts.deposit : 0;
  const once = (deposit ?? 0) + (facts.commission ?? 0);
  return {
    roubles: roundHalfUp(priceBreakdown(facts).allInPrice + once, 2),
    isLowerBound: isAllInLowerBound(facts) || deposit === null || facts.commission === null,
  };
}
