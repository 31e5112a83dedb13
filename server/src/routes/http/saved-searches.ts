import type { FastifyInstance } from 'fastify';
import { savedSearchesApi } from '#shared/saved-searches/saved-searches-api';
import {
  changeSavedSearch,
  deleteSavedSearch,
  findSavedSearch,
  listSavedSearches,
  markSeen,
  saveSearch,
} from '../../services/saved-searches/saved-searches.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function savedSearchesRoutes(app: FastifyInstance, { db }: Services): void {
  serve(app, savedSearchesApi, {
    list: ({ actor, query }) => listSavedSearches(db, actor, query),
    create: ({ actor, body, transact }) => transact((work) => saveSearch(work, actor, body)),
    get: ({ actor, params }) => findSavedSearch(db, actor, params.id),
    change: ({ actor, params, body, transact }) => transact((work) => changeSavedSearch(work, actor, params.id, body)),
    markSeen: ({ actor, params, transact }) => transact((work) => markSeen(work, actor, params.id)),
    delete: ({ actor, params, transact }) => transact((work) => deleteSavedSearch(work, actor, params.id)),
  });
}
