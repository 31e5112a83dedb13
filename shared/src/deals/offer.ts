import * as z from 'zod';
import { CompleteFacts, ListingFacts } from '../listings/listing-facts.ts';
import { CalendarDay, Id, Instant, text } from '../validation/fields.ts';
import { ProposalStatus } from './appointment.ts';
import { SIDES } from './deal-workflow.ts';

const LeaseTerms = z.object({
  termMonths: ListingFacts.shape.minTermMonths,
  startDate: CalendarDay.nullable(),
  deposit: ListingFacts.shape.deposit,
  rentFreeMonths: ListingFacts.shape.rentFreeMonths,
});
export const LEASE_TERMS = LeaseTerms.keyof().options;

/** A purchase has only a price; its other terms are null. */
export const Terms = z.object({ price: ListingFacts.shape.price.unwrap(), ...LeaseTerms.shape });
export type Terms = z.output<typeof Terms>;

export const NewOffer = z
  .object({ price: CompleteFacts.shape.price, ...LeaseTerms.partial().shape, comment: text(500).nullish() })
  .describe('A term left out stays as in the offer being countered, or else as it stands');
export type NewOffer = z.output<typeof NewOffer>;

export const Offer = Terms.extend({
  id: Id,
  dealId: Id,
  proposedBy: Id,
  proposedAs: z.enum(SIDES),
  comment: z.string().nullable(),
  status: ProposalStatus,
  createdAt: Instant,
});
export type Offer = z.output<typeof Offer>;

export function advertisedTerms(listing: CompleteFacts): Terms {
  const lease = listing.dealKind === 'rent' ? listing : undefined;
  return {
    price: listing.price,
    termMonths: lease?.minTermMonths ?? null,
    startDate: null,
    deposit: lease?.deposit ?? null,
    rentFreeMonths: lease?.rentFreeMonths ?? null,
  };
}
