import * as z from 'zod';
import { QueueQuery } from '../desk/supplier.ts';
import { BulkResult } from '../http/bulk-result.ts';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf } from '../http/page.ts';
import { Remark, Revision } from '../listings/listings-api.ts';
import { ById, Id } from '../validation/fields.ts';
import { PriceRequest, WaitingPrice } from './price-request.ts';
import { PriceTerms } from './price-terms.ts';

const MAX_DECIDED_PRICES = 500;
const MAX_ASKED_PRICES = 100;

/** Any other fact is refused, since dropping it would look as if it had been asked for. */
export const NewPrice = z.strictObject({ ...PriceTerms.shape, revision: Revision.optional() });
export type NewPrice = z.output<typeof NewPrice>;

const WantedPrice = z.object({
  listingId: Id,
  terms: z.strictObject(PriceTerms.shape).describe('A term that is left out stays as it is published'),
  revision: Revision.optional(),
});
export type WantedPrice = z.output<typeof WantedPrice>;

const Chosen = z.object({ ids: z.array(Id).min(1).max(MAX_DECIDED_PRICES) });

const ofListing = { path: '/listings/:id/price-requests', access: 'user', params: ById } as const;
const decision = { method: 'POST', access: 'curator', response: BulkResult } as const;

export const priceRequestsApi = {
  create: {
    ...ofListing,
    method: 'POST',
    summary: 'Ask for new money terms while the listing stays published. It replaces a waiting request',
    body: NewPrice,
    creates: true,
    response: PriceRequest,
  },
  createMany: {
    method: 'POST',
    path: '/me/listings/price-requests',
    access: 'user',
    summary: 'Ask for new terms on several of my listings. Naming the published terms takes a waiting request back',
    body: z.object({ items: z.array(WantedPrice).min(1).max(MAX_ASKED_PRICES) }),
    response: BulkResult,
  },
  latest: {
    ...ofListing,
    method: 'GET',
    summary: 'A listing’s latest price request, for the owner and curators',
    response: z.object({ latest: PriceRequest.nullable() }),
  },
  withdraw: {
    method: 'POST',
    path: '/listings/:id/price-requests/:requestId/withdraw',
    access: 'user',
    summary: 'Take back a waiting price request',
    params: ById.extend({ requestId: Id }),
    response: PriceRequest,
  },
  waiting: {
    method: 'GET',
    path: '/curator/price-requests',
    access: 'curator',
    summary: 'Waiting price requests with their old and new terms and flags, oldest first, without the caller’s own',
    query: QueueQuery,
    response: pageOf(WaitingPrice),
  },
  approve: {
    ...decision,
    path: '/curator/price-requests/approve',
    summary: 'Publish the terms of these requests. One that no longer waits does not hold back the rest',
    body: Chosen,
  },
  refuse: {
    ...decision,
    path: '/curator/price-requests/refuse',
    summary: 'Refuse these requests with a reason. Their listings stay published as they are',
    body: Chosen.extend({ reason: Remark }),
  },
} as const satisfies Endpoints;
