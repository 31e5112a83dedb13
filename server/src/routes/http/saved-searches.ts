import type { FastifyInstance } from 'fastify';
import { savedSearchesApi } from '#shared/saved-searches/saved-searches-api';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function savedSearchesRoutes(app: FastifyInstance, _services: Services): void {
  serve(app, savedSearchesApi, {} as never);
}
