import type { FastifyInstance } from 'fastify';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function cabinetRoutes(app: FastifyInstance, _services: Services): void {
  serve(app, cabinetApi, {} as never);
}
