import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { Id } from '../validation/fields.ts';

/** Says only what changed. The reader then asks for it, so access is checked in one place. */
export const LiveEvent = z.object({
  topic: z.enum(['deal', 'conversation', 'lease', 'listing', 'notification', 'saved_search', 'company', 'shortlist']),
  dealId: Id.optional(),
  conversationId: Id.optional(),
  listingId: Id.optional(),
  buildingId: Id.optional(),
});
export type LiveEvent = z.output<typeof LiveEvent>;

export const liveApi = {
  events: {
    method: 'GET',
    path: '/events',
    access: 'user',
    summary:
      'Stream changes as server-sent events, each with JSON data { topic, dealId?, conversationId?, listingId? }',
    response: 'events',
  },
} as const satisfies Endpoints;
