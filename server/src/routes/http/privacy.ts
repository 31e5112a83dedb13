import type { FastifyInstance } from 'fastify';
import { privacyApi } from '#shared/privacy/privacy-api';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function privacyRoutes(app: FastifyInstance, _services: Services): void {
  serve(app, privacyApi, {} as never);
}
