import type { FastifyInstance } from 'fastify';
import { searchApi } from '#shared/search/search-api';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function searchRoutes(app: FastifyInstance, _services: Services): void {
  serve(app, searchApi, {} as never);
}
