import type { FastifyInstance } from 'fastify';
import { trustApi } from '#shared/trust/trust-api';
import type { Services } from '../../services/services.ts';
import { confirmListing } from '../../services/trust/confirmation.ts';
import {
  attachEvidence,
  deleteEvidence,
  downloadEvidence,
  listEvidence,
  storeEvidence,
} from '../../services/trust/evidence.ts';
import { reportListing } from '../../services/trust/reports.ts';
import { serve } from './serving/serve.ts';

export function trustRoutes(app: FastifyInstance, services: Services): void {
  serve(app, trustApi, {
    async addEvidence({ actor, params, query, file, transact }) {
      const stored = await storeEvidence(services, actor, params.id, file);
      return transact((work) => attachEvidence(work, actor, params.id, stored, query.kind));
    },
    listEvidence: async ({ actor, params }) => ({
      items: await listEvidence(services.db, actor, params.id),
      nextCursor: null,
    }),
    downloadEvidence: ({ actor, params }) => downloadEvidence(services, actor, params.id, params.evidenceId),
    deleteEvidence: ({ actor, params, transact }) =>
      transact((work) => deleteEvidence(work, actor, params.id, params.evidenceId)),
    confirm: ({ actor, params, transact }) => transact((work) => confirmListing(work, actor, params.id)),
    reportListing: ({ actor, params, body, transact }) =>
      transact((work) => reportListing(work, actor, params.id, body)),
  });
}
