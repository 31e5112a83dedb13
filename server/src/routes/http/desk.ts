import type { FastifyInstance } from 'fastify';
import { deskApi } from '#shared/desk/desk-api';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function deskRoutes(app: FastifyInstance, _services: Services): void {
  serve(app, deskApi, {} as never);
}
