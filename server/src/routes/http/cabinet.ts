import type { FastifyInstance } from 'fastify';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { listMyListings } from '../../services/cabinet/my-listings.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function cabinetRoutes(app: FastifyInstance, services: Services): void {
  serve(app, cabinetApi, {
    listings: ({ actor, query }) => listMyListings(services, actor, query),
  });
}
