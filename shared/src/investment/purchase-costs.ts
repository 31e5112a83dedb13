import { roundHalfUp } from '../language/numbers.ts';
import type { ListingFacts } from '../listings/listing-facts.ts';
import { priceBreakdown } from '../listings/prices.ts';

export interface PurchaseCost {
  name: 'vat' | 'commission';
  roubles: number;
}

/** What a listing says that its buyer pays beside the asking price. */
export function purchaseCosts(listing: ListingFacts): PurchaseCost[] {
  const costs: PurchaseCost[] = [
    { name: 'vat', roubles: priceBreakdown({ ...listing, price: listing.price ?? 0 }).addedVat },
    { name: 'commission', roubles: listing.commission ?? 0 },
  ];
  return costs.filter(({ roubles }) => roubles > 0);
}

export function totalOf(costs: readonly PurchaseCost[]): number {
  return roundHalfUp(
    costs.reduce((sum, { roubles }) => sum + roubles, 0),
    2,
  );
}
