import * as z from 'zod';
import type { Endpoint } from '../http/endpoint.ts';
import { SimilarListings } from '../search/similar-listings.ts';
import { ById } from '../validation/fields.ts';

export const Market = z.object({
  similar: SimilarListings.nullable().describe('Asking prices nearby. Null with fewer than five'),
  rents: SimilarListings.nullable().describe('For a sale: asking rents of similar premises'),
  signed: z
    .object({ pricePerM2: z.number(), radiusKm: z.number(), ownersAtLeast: z.int() })
    .optional()
    .describe('The rounded median of similar deals signed in two years. It needs five different owners'),
});
export type Market = z.output<typeof Market>;

/** Apart from its table, so that a listing's page does not load the calculator. */
export const readMarket = {
  method: 'GET',
  path: '/listings/:id/market',
  access: 'anyone',
  summary: 'Asking and signed prices of similar premises nearby',
  params: ById,
  response: Market,
} as const satisfies Endpoint;
