import type { FastifyInstance } from 'fastify';
import { dealsApi } from '#shared/deals/deals-api';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function dealsRoutes(app: FastifyInstance, _services: Services): void {
  serve(app, dealsApi, {} as never);
}
