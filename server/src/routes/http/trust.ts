import type { FastifyInstance } from 'fastify';
import { trustApi } from '#shared/trust/trust-api';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function trustRoutes(app: FastifyInstance, _services: Services): void {
  serve(app, trustApi, {} as never);
}
