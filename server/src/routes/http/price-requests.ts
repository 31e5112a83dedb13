import type { FastifyInstance } from 'fastify';
import { priceRequestsApi } from '#shared/price-requests/price-requests-api';
import { approvePrice, refusePrice } from '../../services/desk/price-decisions.ts';
import { listWaitingPrices } from '../../services/desk/price-table.ts';
import {
  readLatestRequest,
  requestManyPrices,
  requestPrice,
  withdrawRequest,
} from '../../services/price-requests/own-requests.ts';
import type { Services } from '../../services/services.ts';
import { inBulk } from '../../shared/bulk.ts';
import { serve } from './serving/serve.ts';

export function priceRequestsRoutes(app: FastifyInstance, services: Services): void {
  serve(app, priceRequestsApi, {
    create: ({ actor, params, body, transact }) => transact((work) => requestPrice(work, actor, params.id, body)),
    createMany: ({ actor, body, visitor, transact }) =>
      transact((work) => requestManyPrices(work, actor, body.items, visitor.language)),
    latest: async ({ actor, params }) => ({ latest: (await readLatestRequest(services.db, actor, params.id)) ?? null }),
    withdraw: ({ actor, params, transact }) =>
      transact((work) => withdrawRequest(work, actor, params.id, params.requestId)),
    waiting: ({ actor, query }) => listWaitingPrices(services, actor, query),
    approve: ({ actor, body, visitor }) =>
      inBulk(services, body.ids, visitor.language, (work, id) => approvePrice(work, actor, id)),
    refuse: ({ actor, body, visitor }) =>
      inBulk(services, body.ids, visitor.language, (work, id) => refusePrice(work, actor, id, body.reason)),
  });
}
