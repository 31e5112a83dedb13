import type { FastifyInstance } from 'fastify';
import { notificationsApi } from '#shared/notifications/notifications-api';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function notificationsRoutes(app: FastifyInstance, _services: Services): void {
  serve(app, notificationsApi, {} as never);
}
