import * as z from 'zod';
import { FilterReply } from './search-filter.ts';

/** Published listings of the same deal kind and type, of half to double the area, near a point. */
export const SimilarListings = z.object({
  count: z.int(),
  radiusKm: z.number(),
  pricePerM2: z.object({ lower: z.number(), median: z.number(), upper: z.number() }).describe('Quartiles'),
  filter: FilterReply.describe('Finds them in search'),
});
export type SimilarListings = z.output<typeof SimilarListings>;
