import type { CompleteFacts } from '../listings/listing-facts.ts';
import { factsOfPart } from '../listings/part-facts.ts';
import { sumForPart } from '../listings/parts.ts';
import type { Deal } from './deal.ts';
import { advertisedTerms, type Terms } from './offer.ts';

interface Dealt {
  listing: { areaM2: number };
  terms: Pick<Terms, 'areaM2'>;
}

export function dealArea({ listing, terms }: Dealt): number {
  return terms.areaM2 ?? listing.areaM2;
}

/** The premises as advertised, cut down to the part that the terms name. */
export function dealPremises(deal: Dealt & { listing: CompleteFacts }): CompleteFacts {
  return factsOfPart(deal.listing, dealArea(deal));
}

/** What the listing asked for the deal's area. */
export function advertisedPart(deal: Deal): Terms {
  return { ...advertisedTerms(dealPremises(deal)), areaM2: deal.terms.areaM2 };
}

/** What may be offered for now, after approved edits and the parts that others have signed for. */
export function spaceNow({ listing, listingChanges }: Deal): Pick<CompleteFacts, 'areaM2' | 'minAreaM2'> {
  return { areaM2: listingChanges.areaM2 ?? listing.areaM2, minAreaM2: { ...listing, ...listingChanges }.minAreaM2 };
}

/** Whether signing would leave anything. */
export function isForPart(deal: Deal): boolean {
  return (deal.terms.areaM2 ?? Infinity) < spaceNow(deal).areaM2;
}

/** The terms at the same price per m² for another area, so that like is compared with like. */
export function termsForArea(deal: Dealt & { terms: Terms }, areaM2: number | null): Terms {
  const [from, to] = [dealArea(deal), dealArea({ ...deal, terms: { areaM2 } })];
  if (from === to) return { ...deal.terms, areaM2 };
  const { price, deposit } = deal.terms;
  return {
    ...deal.terms,
    areaM2,
    price: sumForPart(price, to, from),
    deposit: deposit && sumForPart(deposit, to, from),
  };
}
