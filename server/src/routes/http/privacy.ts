import type { FastifyInstance } from 'fastify';
import { privacyApi } from '#shared/privacy/privacy-api';
import { exportAccount } from '../../services/privacy/export.ts';
import { deleteAccount } from '../../services/privacy/deletion.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function privacyRoutes(app: FastifyInstance, services: Services): void {
  serve(app, privacyApi, {
    export: ({ actor }) => exportAccount(services, actor),
    deleteMe: ({ actor }) => deleteAccount(services, actor),
  });
}
