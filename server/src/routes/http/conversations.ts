import type { FastifyInstance } from 'fastify';
import { conversationsApi } from '#shared/conversations/conversations-api';
import { blockConversation, reportConversation } from '../../services/conversations/complaints.ts';
import { readConversation } from '../../services/conversations/reading.ts';
import { answerInConversation, proposeInConversation } from '../../services/conversations/viewings.ts';
import { listCorrespondence } from '../../services/correspondence/list.ts';
import { ask, listThread, readThread, writeToThread } from '../../services/correspondence/routing.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function conversationsRoutes(app: FastifyInstance, services: Services): void {
  const { db, clock } = services;
  serve(app, conversationsApi, {
    ask: ({ actor, params, body, transact }) => transact((work) => ask(work, actor, params.id, body)),
    list: ({ actor, query }) => listCorrespondence(services, actor, query),
    get: ({ actor, params }) => readConversation(db, actor, params.id, clock.now()),
    messages: ({ actor, params, query }) => listThread(db, actor, params.id, query),
    sendMessage: ({ actor, params, body, transact }) => transact((work) => writeToThread(work, actor, params.id, body)),
    markRead: ({ actor, params, body, transact }) =>
      transact((work) => readThread(work, actor, params.id, body.messageId)),
    block: ({ actor, params, transact }) => transact((work) => blockConversation(work, actor, params.id, true)),
    unblock: ({ actor, params, transact }) => transact((work) => blockConversation(work, actor, params.id, false)),
    report: ({ actor, params, body, transact }) => transact((work) => reportConversation(work, actor, params.id, body)),
    proposeViewing: ({ actor, params, body, transact }) =>
      transact((work) => proposeInConversation(work, actor, params.id, body)),
    acceptViewing: ({ actor, params, transact }) =>
      transact((work) => answerInConversation(work, actor, params, 'accept')),
    declineViewing: ({ actor, params, transact }) =>
      transact((work) => answerInConversation(work, actor, params, 'decline')),
  });
}
