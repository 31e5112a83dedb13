import type { FastifyInstance } from 'fastify';
import { dealsApi } from '#shared/deals/deals-api';
import { takeOverDeal } from '../../services/deals/stages/advancing.ts';
import { listAgenda } from '../../services/deals/appointments/agenda.ts';
import {
  answerAppointment,
  listAppointments,
  proposeAppointment,
} from '../../services/deals/appointments/appointments.ts';
import { downloadCalendar } from '../../services/deals/appointments/calendar.ts';
import { reportOtherSide, setBlocked } from '../../services/deals/complaints.ts';
import { confirmAppointment } from '../../services/deals/appointments/confirming.ts';
import { listCuratedDeals, listMyDeals } from '../../services/deals/deal-lists.ts';
import {
  addDocument,
  downloadDocument,
  listDocuments,
  reviewDocument,
  storeDocument,
} from '../../services/deals/documents/documents.ts';
import { downloadDossier } from '../../services/deals/documents/dossier.ts';
import { answerOffer, listOffers, makeOffer, withdrawOffer } from '../../services/deals/offers.ts';
import { dealTimeline, readDeal } from '../../services/deals/reading.ts';
import { acceptRequest, cancelDeal, sendRequest } from '../../services/deals/stages/requests.ts';
import { addNote, listMessages, markRead, sendMessage } from '../../services/deals/thread.ts';
import { advanceAndOpenLease } from '../../services/leases/from-deals.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function dealsRoutes(app: FastifyInstance, services: Services): void {
  const { db, clock } = services;
  serve(app, dealsApi, {
    start: ({ actor, body, transact }) => transact((work) => sendRequest(work, actor, body)),
    mine: ({ actor, query }) => listMyDeals(db, actor, query),
    curated: ({ actor, query }) => listCuratedDeals(services, actor, query),
    agenda: ({ actor, query }) => listAgenda(services, actor, query),

    get: ({ actor, params }) => readDeal(db, actor, params.id, clock.now()),
    timeline: ({ actor, params, query }) => dealTimeline(db, actor, params.id, query),
    accept: ({ actor, params, body, transact }) => transact((work) => acceptRequest(work, actor, params.id, body)),
    decline: ({ actor, params, body, transact }) =>
      transact((work) => cancelDeal(work, actor, params.id, 'decline', body)),
    cancel: ({ actor, params, body, transact }) =>
      transact((work) => cancelDeal(work, actor, params.id, 'cancel', body)),
    advance: ({ actor, params, body, transact }) =>
      transact((work) => advanceAndOpenLease(work, actor, params.id, body)),
    takeOver: ({ actor, params, body, transact }) => transact((work) => takeOverDeal(work, actor, params.id, body)),
    block: ({ actor, params, transact }) => transact((work) => setBlocked(work, actor, params.id, true)),
    unblock: ({ actor, params, transact }) => transact((work) => setBlocked(work, actor, params.id, false)),
    report: ({ actor, params, body, transact }) => transact((work) => reportOtherSide(work, actor, params.id, body)),
    calendar: ({ actor, params, visitor }) => downloadCalendar(services, actor, params.id, visitor.language),
    dossier: ({ actor, params, visitor }) => downloadDossier(services, actor, params.id, visitor.language),

    messages: ({ actor, params, query }) => listMessages(db, actor, params.id, query),
    sendMessage: ({ actor, params, body, transact }) =>
      transact((work) => sendMessage(work, actor, params.id, body.text)),
    addNote: ({ actor, params, body, transact }) => transact((work) => addNote(work, actor, params.id, body.text)),
    markRead: ({ actor, params, body, transact }) =>
      transact((work) => markRead(work, actor, params.id, body.messageId)),

    appointments: ({ actor, params, query }) => listAppointments(services, actor, params.id, 'signing', query),
    proposeAppointment: ({ actor, params, body, transact }) =>
      transact((work) => proposeAppointment(work, actor, params.id, 'signing', body)),
    acceptAppointment: ({ actor, params, body, transact }) =>
      transact((work) => answerAppointment(work, actor, params, 'signing', 'accept', body)),
    declineAppointment: ({ actor, params, body, transact }) =>
      transact((work) => answerAppointment(work, actor, params, 'signing', 'decline', body)),
    confirmAppointment: ({ actor, params, body, transact }) =>
      transact((work) => confirmAppointment(work, actor, params, body)),

    viewings: ({ actor, params, query }) => listAppointments(services, actor, params.id, 'viewing', query),
    proposeViewing: ({ actor, params, body, transact }) =>
      transact((work) => proposeAppointment(work, actor, params.id, 'viewing', body)),
    acceptViewing: ({ actor, params, body, transact }) =>
      transact((work) => answerAppointment(work, actor, params, 'viewing', 'accept', body)),
    declineViewing: ({ actor, params, body, transact }) =>
      transact((work) => answerAppointment(work, actor, params, 'viewing', 'decline', body)),

    offers: ({ actor, params, query }) => listOffers(db, actor, params.id, query),
    makeOffer: ({ actor, params, body, transact }) => transact((work) => makeOffer(work, actor, params.id, body)),
    acceptOffer: ({ actor, params, body, transact }) =>
      transact((work) => answerOffer(work, actor, params, 'accepted', body)),
    declineOffer: ({ actor, params, body, transact }) =>
      transact((work) => answerOffer(work, actor, params, 'declined', body)),
    withdrawOffer: ({ actor, params, body, transact }) => transact((work) => withdrawOffer(work, actor, params, body)),

    documents: ({ actor, params, query }) => listDocuments(db, actor, params.id, query),
    async uploadDocument({ actor, params, query, file, transact }) {
      const stored = await storeDocument(services, actor, params.id, file, query.item);
      return transact((work) => addDocument(work, actor, params.id, stored, query));
    },
    document: ({ actor, params }) => downloadDocument(services, actor, params),
    acceptDocument: ({ actor, params, transact }) => transact((work) => reviewDocument(work, actor, params)),
    returnDocument: ({ actor, params, body, transact }) =>
      transact((work) => reviewDocument(work, actor, params, body.reason)),
  });
}
