import type { FastifyInstance } from 'fastify';
import { measuresApi } from '#shared/measures/measures-api';
import { readMeasures } from '../../services/measures/measures.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function measuresRoutes(app: FastifyInstance, services: Services): void {
  serve(app, measuresApi, { get: () => readMeasures(services) });
}
