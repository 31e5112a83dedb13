import type { FastifyInstance } from 'fastify';
import { investmentApi } from '#shared/investment/investment-api';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function investmentRoutes(app: FastifyInstance, _services: Services): void {
  serve(app, investmentApi, {} as never);
}
