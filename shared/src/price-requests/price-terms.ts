import type * as z from 'zod';
import { FACT_GROUPS } from '../listings/fact-groups.ts';
import { changedFacts, CompleteFacts, ListingFacts } from '../listings/listing-facts.ts';
import type { ListingStatus } from '../listings/listing-workflow.ts';
import { withoutIdleVatRate } from '../listings/prices.ts';

/** The money terms. They hold no free text, and no tick rests on them, so a curator can judge them from a table. */
export const TERM_NAMES = ['price', ...FACT_GROUPS.costs] as const;
export type TermName = (typeof TERM_NAMES)[number];

const asMask = Object.fromEntries(TERM_NAMES.map((name) => [name, true])) as Record<TermName, true>;

export const PriceTerms = ListingFacts.pick(asMask).extend({ price: CompleteFacts.shape.price }).partial();
export type PriceTerms = z.output<typeof PriceTerms>;

export function termsOf(facts: Partial<ListingFacts>, names: readonly TermName[] = TERM_NAMES): PriceTerms {
  return Object.fromEntries(names.filter((name) => name in facts).map((name) => [name, facts[name]]));
}

export function namesIn(terms: PriceTerms): TermName[] {
  return TERM_NAMES.filter((name) => terms[name] !== undefined);
}

/** Those of the wanted terms that differ from the listing's. */
export function changedTerms(listing: ListingFacts, wanted: PriceTerms): PriceTerms {
  const after = withoutIdleVatRate({ ...listing, ...termsOf(wanted, namesIn(wanted)) });
  const changed = TERM_NAMES.filter((name) => after[name] !== listing[name]);
  return termsOf(after, changed);
}

/** Whether a price request can bring the listing to these facts: it is published, and nothing else differs. */
export function differsOnlyInTerms(
  listing: Partial<ListingFacts> & { status: ListingStatus },
  facts: Partial<ListingFacts>,
): boolean {
  const changed = changedFacts(listing, { ...listing, ...facts });
  return listing.status === 'published' && changed.every((name) => name in asMask);
}
