import type { FastifyInstance } from 'fastify';
import { liveApi } from '#shared/live/live-api';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function liveRoutes(app: FastifyInstance, { live }: Services): void {
  serve(app, liveApi, { events: ({ actor, token }) => live.open(actor, token) });
}
