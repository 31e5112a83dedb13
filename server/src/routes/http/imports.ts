import type { FastifyInstance } from 'fastify';
import { importsApi } from '#shared/imports/imports-api';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function importsRoutes(app: FastifyInstance, _services: Services): void {
  serve(app, importsApi, {} as never);
}
