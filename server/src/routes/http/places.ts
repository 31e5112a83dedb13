import type { FastifyInstance } from 'fastify';
import { placesApi } from '#shared/places/places-api';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function placesRoutes(app: FastifyInstance, _services: Services): void {
  serve(app, placesApi, {} as never);
}
