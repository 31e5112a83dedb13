import * as z from 'zod';
import { Listing } from '../listings/listing.ts';
import { SimilarListings } from '../search/similar-listings.ts';

export const DayOfInterest = z.object({ day: z.string(), views: z.int(), favourites: z.int(), requests: z.int() });
export type DayOfInterest = z.output<typeof DayOfInterest>;

/** What a broker hands to the person whose premises they offer. It names no seeker. */
export const OwnerReport = z.object({
  listing: Listing,
  days: z.array(DayOfInterest).describe('The last 30 Moscow days, oldest first'),
  viewingCount: z.int().describe('Agreed viewings whose time came in those days'),
  offerCount: z.int().describe('Offers that seekers made in those days'),
  bestOffer: z.number().nullable().describe('The highest price among them'),
  openDealCount: z.int(),
  similar: SimilarListings.pick({ count: true, radiusKm: true, pricePerM2: true }).nullable(),
  preparedBy: z.object({ name: z.string(), phone: z.string().nullable(), supplier: z.string() }),
});
export type OwnerReport = z.output<typeof OwnerReport>;
