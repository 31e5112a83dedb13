import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { text } from '../validation/fields.ts';
import { AddressSuggestions, DistantTowns, Place } from './place.ts';

export const placesApi = {
  suggest: {
    method: 'GET',
    path: '/places/suggestions',
    access: 'user',
    summary: 'Suggest addresses for what an owner has typed',
    query: z.object({ q: text(300).min(1) }),
    response: AddressSuggestions,
  },
  confirm: {
    method: 'POST',
    path: '/places/confirm',
    access: 'user',
    summary: 'Turn the picked suggestion into an address and a point',
    body: z.object({ ref: text(600).min(1) }),
    response: Place,
  },
  town: {
    method: 'GET',
    path: '/places/town',
    access: 'user',
    summary: 'The centre of a town',
    query: z.object({ name: text(100).min(1) }),
    response: z.object({ town: Place.pick({ city: true, lat: true, lon: true }).nullable() }),
  },
  describe: {
    method: 'GET',
    path: '/places/point',
    access: 'user',
    summary: 'The town that a point lies in or near, whether it is in the service area, and whether an address agrees',
    query: z.object({
      lat: z.coerce.number().min(-90).max(90),
      lon: z.coerce.number().min(-180).max(180),
      address: text(300).optional(),
      city: text(100).optional(),
    }),
    response: z.object({
      city: z.string(),
      address: z.string().optional().describe('Of the house there, in a loaded city'),
      isInServiceArea: z.boolean(),
      distant: DistantTowns,
    }),
  },
} as const satisfies Endpoints;
