import * as z from 'zod';

export const NearStation = z.object({
  name: z.string(),
  minutes: z.int().describe('On foot from the nearest entrance, estimated from the straight line'),
});
export type NearStation = z.output<typeof NearStation>;

/** What the server works out from a listing's point. It is not the owner's word, and no part of a revision. */
export const Whereabouts = z.object({
  region: z.string().nullable(),
  district: z.string().nullable(),
  stations: z.array(NearStation).describe('Up to three within half an hour, the nearest first'),
});
export type Whereabouts = z.output<typeof Whereabouts>;
