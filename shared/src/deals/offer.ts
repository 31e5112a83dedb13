import * as z from 'zod';
import { LeaseCost } from '../leases/rent-schedule.ts';
import { CompleteFacts, ListingFacts } from '../listings/listing-facts.ts';
import { CalendarDay, Id, Instant, text } from '../validation/fields.ts';
import { ProposalStatus } from './appointment.ts';
import { SIDES } from './deal-workflow.ts';

const LeaseTerms = z.object({
  termMonths: ListingFacts.shape.minTermMonths,
  startDate: CalendarDay.nullable(),
  deposit: ListingFacts.shape.deposit,
  rentFreeMonths: ListingFacts.shape.rentFreeMonths,
  indexationPct: ListingFacts.shape.indexationPct.describe('The rent rises by this much on each anniversary'),
  noticeMonths: z.int().min(0).max(36).nullable().describe('The notice that either side gives to end the lease'),
  runningCostsPaidBy: z.enum(['tenant', 'owner']).nullable(),
});
export const LEASE_TERMS = LeaseTerms.keyof().options;

const Part = ListingFacts.shape.areaM2.describe('The part that the deal is for. Null is the whole');

/** A purchase has only a price and an area; its other terms are null. */
export const Terms = z.object({ price: ListingFacts.shape.price.unwrap(), areaM2: Part, ...LeaseTerms.shape });
export type Terms = z.output<typeof Terms>;

export const NewOffer = z
  .object({
    price: CompleteFacts.shape.price,
    areaM2: Part.optional(),
    ...LeaseTerms.partial().shape,
    comment: text(500).nullish(),
  })
  .describe('A term left out stays as in the offer being countered, or else as it stands. A deposit follows the area');
export type NewOffer = z.output<typeof NewOffer>;

export const Offer = Terms.extend({
  id: Id,
  dealId: Id,
  proposedBy: Id,
  proposedAs: z.enum(SIDES),
  comment: z.string().nullable(),
  status: z.enum([...ProposalStatus.options, 'withdrawn']),
  cost: LeaseCost.nullish().describe('For a lease that has a term'),
  createdAt: Instant,
});
export type Offer = z.output<typeof Offer>;

/** Only the terms, out of anything that holds them. A copy kept on a device may be older than a term, and lack it. */
export function termsIn(holder: Partial<Terms> & Pick<Terms, 'price'>): Terms {
  return Object.fromEntries(Terms.keyof().options.map((name) => [name, holder[name] ?? null])) as Terms;
}

/** A listing states the running costs that come on top of its rent, so none means that the owner bears them. */
function advertisedPayer(runningCosts: number | null): Terms['runningCostsPaidBy'] {
  if (runningCosts === null) return null;
  return runningCosts > 0 ? 'tenant' : 'owner';
}

export function advertisedTerms(listing: CompleteFacts): Terms {
  if (listing.dealKind !== 'rent') return termsIn({ price: listing.price });
  const { price, minTermMonths: termMonths, deposit, rentFreeMonths, indexationPct, runningCosts } = listing;
  const runningCostsPaidBy = advertisedPayer(runningCosts);
  return termsIn({ price, termMonths, deposit, rentFreeMonths, indexationPct, runningCostsPaidBy });
}
