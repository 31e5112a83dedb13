import type { FastifyInstance } from 'fastify';
import { viewingsApi } from '#shared/viewings/viewings-api';
import { bookSlot } from '../../services/correspondence/routing.ts';
import type { Services } from '../../services/services.ts';
import { downloadAgenda, downloadViewing, findClashes, listEngagements } from '../../services/viewings/agenda.ts';
import { readHours, setHours } from '../../services/viewings/hours.ts';
import { serve } from './serving/serve.ts';

export function viewingsRoutes(app: FastifyInstance, services: Services): void {
  const { db, clock } = services;
  serve(app, viewingsApi, {
    hours: ({ actor, params }) => readHours(db, actor, params.id, clock.now()),
    setHours: ({ actor, params, body, transact }) => transact((work) => setHours(work, actor, params.id, body.hours)),
    book: ({ actor, params, body, transact }) => transact((work) => bookSlot(work, actor, params.id, body.startsAt)),
    agenda: async ({ actor, query }) => ({ items: await listEngagements(services, actor, query) }),
    clashes: async ({ actor, query }) => ({ items: await findClashes(services, actor, query) }),
    agendaCalendar: ({ actor, query, visitor }) => downloadAgenda(services, actor, query, visitor.language),
    calendar: ({ actor, params, visitor }) => downloadViewing(services, actor, params.id, visitor.language),
  });
}
