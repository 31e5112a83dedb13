import type { FastifyInstance } from 'fastify';
import { contractsApi } from '#shared/contracts/contracts-api';
import { enterDetails } from '../../services/contracts/details.ts';
import { downloadDraft, fileDraft, storeDraft } from '../../services/contracts/drafts.ts';
import { loadTemplates } from '../../services/contracts/load-templates.ts';
import { contractStatus } from '../../services/contracts/status.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function contractsRoutes(app: FastifyInstance, services: Services): void {
  app.addHook('onReady', () => loadTemplates(services.settings));
  serve(app, contractsApi, {
    draft: ({ actor, params }) => downloadDraft(services, actor, params.id),
    async file({ actor, params, body, transact }) {
      const draft = await storeDraft(services, actor, params.id);
      return transact((work) => fileDraft(work, actor, params.id, draft, body));
    },
    status: ({ actor, params }) => contractStatus(services.db, actor, params.id),
    enterDetails: ({ actor, params, body, transact }) =>
      transact(async (work) => {
        await enterDetails(work, actor, params.id, body);
        return contractStatus(work.tx, actor, params.id);
      }),
  });
}
