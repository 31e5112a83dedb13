import type { FastifyInstance } from 'fastify';
import { feedsApi } from '#shared/feeds/feeds-api';
import { listAttention, listFeeds, ownFeed, presentFeed } from '../../services/feeds/feed-records.ts';
import { answerQuestions, changeFeed, connectFeed, disconnectFeed, syncFeed } from '../../services/feeds/managing.ts';
import { listRuns } from '../../services/feeds/run-records.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function feedsRoutes(app: FastifyInstance, { db }: Services): void {
  serve(app, feedsApi, {
    list: ({ actor, query }) => listFeeds(db, actor, query),
    get: async ({ actor, params }) => presentFeed(db, await ownFeed(db, actor, params.id)),
    runs: async ({ actor, params, query }) => listRuns(db, (await ownFeed(db, actor, params.id)).id, query),
    attention: async ({ actor, params, query }) => listAttention(db, await ownFeed(db, actor, params.id), query),
    connect: ({ actor, body, transact }) => transact((work) => connectFeed(work, actor, body)),
    change: ({ actor, params, body, transact }) => transact((work) => changeFeed(work, actor, params.id, body)),
    disconnect: ({ actor, params, transact }) => transact((work) => disconnectFeed(work, actor, params.id)),
    sync: ({ actor, params, body, transact }) => transact((work) => syncFeed(work, actor, params.id, body.confirm)),
    answer: ({ actor, params, body, transact }) => transact((work) => answerQuestions(work, actor, params.id, body)),
  });
}
