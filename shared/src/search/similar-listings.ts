import * as z from 'zod';
import { FilterReply } from './search-filter.ts';

export const WIDEST_SIMILAR_KM = 50;
export const FEWEST_SIMILAR = 5;

export function similarAreas(areaM2: number): { areaFrom: number; areaTo: number } {
  return { areaFrom: Math.floor(areaM2 / 2), areaTo: Math.ceil(areaM2 * 2) };
}

/** Published listings of the same deal kind and type, of half to double the area, near a point. */
export const SimilarListings = z.object({
  count: z.int(),
  radiusKm: z.number(),
  pricePerM2: z.object({ lower: z.number(), median: z.number(), upper: z.number() }).describe('Quartiles'),
  filter: FilterReply.describe('Finds them in search'),
});
export type SimilarListings = z.output<typeof SimilarListings>;
