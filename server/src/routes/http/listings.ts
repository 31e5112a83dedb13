import type { FastifyInstance } from 'fastify';
import { listingsApi } from '#shared/listings/listings-api';
import { archiveListing } from '../../services/archiving/archiving.ts';
import { changeListing, createListing, deleteDraft } from '../../services/listings/editing.ts';
import { approveListing, returnListing } from '../../services/desk/decisions.ts';
import { listingTimeline, viewListing } from '../../services/listings/reading.ts';
import { backToDraft, submitListing } from '../../services/listings/submissions.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function listingsRoutes(app: FastifyInstance, services: Services): void {
  serve(app, listingsApi, {
    create: ({ actor, body: { companyId, ...facts }, transact }) =>
      transact((work) => createListing(work, actor, facts, { companyId })),
    get: ({ actor, visitor, params }) => viewListing(services, actor, visitor.installId, params.id),
    change: ({ actor, params, body, transact }) => transact((work) => changeListing(work, actor, params.id, body)),
    delete: ({ actor, params, transact }) => transact((work) => deleteDraft(work, actor, params.id)),
    submit: ({ actor, params, transact }) => transact((work) => submitListing(work, actor, params.id)),
    withdraw: ({ actor, params, transact }) => transact((work) => backToDraft(work, actor, params.id, 'withdraw')),
    relist: ({ actor, params, transact }) => transact((work) => backToDraft(work, actor, params.id, 'relist')),
    archive: ({ actor, params, body, transact }) => transact((work) => archiveListing(work, actor, params.id, body)),
    approve: ({ actor, params, body, transact }) => transact((work) => approveListing(work, actor, params.id, body)),
    return: ({ actor, params, body, transact }) => transact((work) => returnListing(work, actor, params.id, body)),
    timeline: ({ actor, params, query }) => listingTimeline(services, actor, params.id, query),
  });
}
