import * as z from 'zod';
import { PriceOutlier } from '../desk/flags.ts';
import { Supplier } from '../desk/supplier.ts';
import { ListingCard } from '../listings/listing.ts';
import { Id, Instant } from '../validation/fields.ts';
import { PriceTerms } from './price-terms.ts';

export const PriceRequest = z.object({
  id: Id,
  listingId: Id,
  revision: z.int().describe('Of the listing, when the request was made'),
  status: z
    .enum(['waiting', 'approved', 'refused', 'withdrawn', 'lapsed'])
    .describe('A request lapses when its listing is edited or archived before a decision'),
  terms: PriceTerms.describe('Only those that change'),
  earlierTerms: PriceTerms.describe('The same terms as they were published'),
  reason: z.string().nullable().describe('Of a refusal'),
  createdAt: Instant,
  decidedAt: Instant.nullable(),
});
export type PriceRequest = z.output<typeof PriceRequest>;

export const LARGE_CHANGE_PCT = 20;

/** Advice for a curator. A flag never decides anything. */
export const PriceFlag = z.discriminatedUnion('kind', [
  PriceOutlier,
  z.object({
    kind: z.literal('large_change'),
    of: z.enum(['price', 'all_in', 'move_in']).describe('The first of these that moves this much'),
    changePct: z.number(),
  }),
  z.object({ kind: z.literal('reserved') }),
  z.object({ kind: z.literal('open_reports') }),
]);
export type PriceFlag = z.output<typeof PriceFlag>;

/** A row of the curator's table. */
export const WaitingPrice = PriceRequest.pick({
  id: true,
  listingId: true,
  terms: true,
  earlierTerms: true,
  createdAt: true,
}).extend({
  listing: ListingCard.pick({ title: true, address: true, dealKind: true, areaM2: true, price: true }),
  supplier: Supplier,
  flags: z.array(PriceFlag),
});
export type WaitingPrice = z.output<typeof WaitingPrice>;
