import * as z from 'zod';

/** Where premises are, in a listing's own fields. */
export const Place = z.object({
  address: z.string(),
  city: z.string(),
  lat: z.number(),
  lon: z.number(),
  pointSource: z.enum(['address', 'town']).describe('`town` is approximate: the owner should refine it'),
});
export type Place = z.output<typeof Place>;

export const AddressSuggestion = z.object({
  label: z.string(),
  detail: z.string(),
  isApproximate: z.boolean().optional().describe('A street, where the house was not typed or is not known'),
  ref: z.string().describe('Confirm it to get a place that may be stored'),
});
export type AddressSuggestion = z.output<typeof AddressSuggestion>;

export const AddressSuggestions = z.object({
  source: z.enum(['mapbox', 'dadata', 'towns', 'osm']).describe('`osm` is the loaded cities, with the bundled towns'),
  items: z.array(AddressSuggestion).describe('Empty too when the provider refused or did not answer'),
});
export type AddressSuggestions = z.output<typeof AddressSuggestions>;

export const DistantTowns = z
  .object({ address: z.string().optional(), city: z.string().optional() })
  .describe('The town that each of these names, if it is far from the point');
export type DistantTowns = z.output<typeof DistantTowns>;
