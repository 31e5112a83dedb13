import * as z from 'zod';
import { MAX_DOCUMENT_BYTES } from '../files/files-api.ts';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { NewDealReport, Report } from '../trust/report.ts';
import { ById, Id, text } from '../validation/fields.ts';
import { StatusEvent } from '../workflow/status-event.ts';
import { Appointment, AppointmentProposal } from './appointment.ts';
import { CHECKLIST_ITEMS, DealDocument } from './checklist.ts';
import { DealMessage, NewMessage } from './deal-message.ts';
import { DEAL_STAGES, SIDES } from './deal-workflow.ts';
import { AgendaEntry, Deal, DealSummary } from './deal.ts';
import { NewOffer, Offer } from './offer.ts';
import { Seen } from './seen.ts';

const MAX_REASON = 2000;
const Reason = z.object({ reason: text(MAX_REASON).min(1) });
const Note = Seen.extend({ note: text(MAX_REASON).optional() });

const Start = z.object({
  listingId: Id,
  price: z.number().optional().describe('The listing’s price as the caller saw it. Another price gives 409'),
  offer: NewOffer.optional().describe('Made together with the request: both are sent, or neither'),
});
export type Start = z.output<typeof Start>;

const Filing = z.object({
  item: z.enum(CHECKLIST_ITEMS).optional(),
  add: z.stringbool().optional().describe('Join the item’s latest version, and not replace it'),
  again: z.stringbool().optional().describe('Take the file even if it repeats the last upload'),
});
export type Filing = z.output<typeof Filing>;

const Advance = Note.extend({ to: z.enum(DEAL_STAGES) });
export type Advance = z.output<typeof Advance>;

const MyDealsQuery = PageQuery.extend({
  side: z.enum(SIDES).optional().describe('The caller’s side: `owner` gives incoming requests'),
  listingId: Id.optional(),
  open: z.stringbool().optional(),
});
export type MyDealsQuery = z.output<typeof MyDealsQuery>;

export const CURATOR_VIEWS = ['all', 'waiting', 'mine', 'unassigned', 'overdue'] as const;
export type CuratorView = (typeof CURATOR_VIEWS)[number];

const CuratorDealsQuery = PageQuery.extend({
  view: z.enum([...CURATOR_VIEWS, 'closed']).optional(),
  q: text(200).optional().describe('Words from the title, address, people or id. It looks in every view'),
});
export type CuratorDealsQuery = z.output<typeof CuratorDealsQuery>;

const CuratorDeals = pageOf(DealSummary).extend({ counts: z.record(z.enum(CURATOR_VIEWS), z.int()) });
export type CuratorDeals = z.output<typeof CuratorDeals>;

const get = { method: 'GET', access: 'user', params: ById } as const;
const list = { ...get, query: PageQuery } as const;
const post = { method: 'POST', access: 'user', params: ById } as const;
const step = { ...post, response: Deal } as const;
const decide = { ...post, body: Seen } as const;
const create = { ...post, creates: true } as const;
const propose = { ...create, body: AppointmentProposal.extend(Seen.shape), response: Appointment } as const;
const onAppointment = { ...decide, params: ById.extend({ appointmentId: Id }), response: Appointment } as const;
const onOffer = { ...decide, params: ById.extend({ offerId: Id }), response: Offer } as const;
const onDocument = { ...post, params: ById.extend({ documentId: Id }), response: DealDocument } as const;

export const dealsApi = {
  start: {
    method: 'POST',
    path: '/deals',
    access: 'user',
    summary: 'Start a deal, or get the caller’s open one on this listing',
    body: Start,
    creates: true,
    response: Deal,
  },
  mine: {
    method: 'GET',
    path: '/deals',
    access: 'user',
    summary: 'The deals in which the caller is a side, last changed first',
    query: MyDealsQuery,
    response: pageOf(DealSummary),
  },
  curated: {
    method: 'GET',
    path: '/curator/deals',
    access: 'curator',
    summary: 'Open deals, the longest waiting first. Closed or found ones come last changed first',
    query: CuratorDealsQuery,
    response: CuratorDeals,
  },
  agenda: {
    method: 'GET',
    path: '/curator/agenda',
    access: 'curator',
    summary: 'The agreed signings and viewings of the caller’s deals, soonest first',
    query: PageQuery,
    response: pageOf(AgendaEntry),
  },

  get: { ...get, path: '/deals/:id', summary: 'Read a deal', response: Deal },
  timeline: {
    ...list,
    path: '/deals/:id/timeline',
    summary: 'Stage changes, newest first',
    response: pageOf(StatusEvent),
  },
  accept: { ...step, path: '/deals/:id/accept', summary: 'As the owner, accept the request', body: Seen },
  decline: {
    ...step,
    path: '/deals/:id/decline',
    summary: 'As the owner, decline the request',
    body: Reason.extend(Seen.shape),
  },
  cancel: { ...step, path: '/deals/:id/cancel', summary: 'Cancel before signing', body: Reason.extend(Seen.shape) },
  advance: {
    ...step,
    access: 'curator',
    path: '/deals/:id/advance',
    body: Advance,
    summary: 'Move to the next stage. Signing early, or passing open checklist items, needs a note',
  },
  takeOver: {
    ...step,
    access: 'curator',
    path: '/deals/:id/take-over',
    summary: 'Become the deal’s curator',
    body: Seen,
  },
  block: { ...step, method: 'PUT', path: '/deals/:id/block', summary: 'Refuse new requests from the other side' },
  unblock: { ...step, method: 'DELETE', path: '/deals/:id/block', summary: 'Take requests from the other side again' },
  report: {
    ...post,
    path: '/deals/:id/report',
    summary: 'Report the other side to the curators',
    body: NewDealReport,
    response: Report,
  },
  calendar: {
    ...get,
    path: '/deals/:id/calendar',
    summary: 'The last confirmed signing as an iCalendar file',
    response: 'file',
  },
  dossier: {
    ...get,
    path: '/deals/:id/dossier',
    summary: 'A ZIP of a printable summary and every document',
    response: 'file',
  },

  messages: {
    ...list,
    path: '/deals/:id/messages',
    summary: 'The thread, newest first',
    response: pageOf(DealMessage),
  },
  sendMessage: {
    ...create,
    path: '/deals/:id/messages',
    summary: 'Write to the thread',
    body: NewMessage,
    response: DealMessage,
  },
  addNote: {
    ...create,
    access: 'curator',
    path: '/deals/:id/notes',
    summary: 'Add a note that only curators see',
    body: NewMessage,
    response: DealMessage,
  },
  markRead: {
    ...post,
    path: '/deals/:id/read',
    summary: 'Mark the thread read up to a message, or all of it',
    body: z.object({ messageId: Id.optional() }),
    response: 'nothing',
  },

  appointments: {
    ...list,
    path: '/deals/:id/appointments',
    summary: 'Signing proposals, newest first',
    response: pageOf(Appointment),
  },
  proposeAppointment: {
    ...propose,
    path: '/deals/:id/appointments',
    summary: 'Propose a signing, superseding the last one',
  },
  acceptAppointment: {
    ...onAppointment,
    path: '/deals/:id/appointments/:appointmentId/accept',
    summary: 'Agree to a signing',
  },
  declineAppointment: {
    ...onAppointment,
    path: '/deals/:id/appointments/:appointmentId/decline',
    summary: 'Decline a signing',
  },
  confirmAppointment: {
    ...onAppointment,
    access: 'curator',
    path: '/deals/:id/appointments/:appointmentId/confirm',
    body: Note,
    summary: 'Confirm an accepted signing, which reserves the listing or the deal’s part',
  },

  viewings: {
    ...list,
    path: '/deals/:id/viewings',
    summary: 'Viewing proposals, newest first',
    response: pageOf(Appointment),
  },
  proposeViewing: { ...propose, path: '/deals/:id/viewings', summary: 'Propose a viewing at any time ahead' },
  acceptViewing: { ...onAppointment, path: '/deals/:id/viewings/:appointmentId/accept', summary: 'Agree to a viewing' },
  declineViewing: {
    ...onAppointment,
    path: '/deals/:id/viewings/:appointmentId/decline',
    summary: 'Decline or call off a viewing',
  },

  offers: { ...list, path: '/deals/:id/offers', summary: 'Offers, newest first', response: pageOf(Offer) },
  makeOffer: {
    ...create,
    path: '/deals/:id/offers',
    summary: 'Offer terms, superseding an unanswered offer',
    body: NewOffer.extend(Seen.shape),
    response: Offer,
  },
  acceptOffer: {
    ...onOffer,
    path: '/deals/:id/offers/:offerId/accept',
    summary: 'Make the other side’s offer the deal’s terms',
  },
  declineOffer: { ...onOffer, path: '/deals/:id/offers/:offerId/decline', summary: 'Decline the other side’s offer' },
  withdrawOffer: { ...onOffer, path: '/deals/:id/offers/:offerId/withdraw', summary: 'Take back an unanswered offer' },

  documents: {
    ...get,
    path: '/deals/:id/documents',
    summary: 'Every version of the documents, and attachments, newest first',
    query: PageQuery.extend({ item: z.enum(CHECKLIST_ITEMS).optional() }),
    response: pageOf(DealDocument),
  },
  uploadDocument: {
    ...create,
    path: '/deals/:id/documents',
    summary: 'Upload a PDF, image, DOCX or XLSX for a checklist item, or without one as an attachment to the thread',
    query: Filing,
    upload: { maxBytes: MAX_DOCUMENT_BYTES },
    response: DealDocument.extend({
      isRepeat: z.boolean().optional().describe('Nothing was added: this is the earlier upload'),
    }),
  },
  document: {
    ...onDocument,
    method: 'GET',
    path: '/deals/:id/documents/:documentId',
    summary: 'Download a document',
    response: 'file',
  },
  acceptDocument: {
    ...onDocument,
    access: 'curator',
    path: '/deals/:id/documents/:documentId/accept',
    summary: 'Accept a document, with the earlier files of its version',
  },
  returnDocument: {
    ...onDocument,
    access: 'curator',
    path: '/deals/:id/documents/:documentId/return',
    summary: 'Return a document with a reason',
    body: Reason,
  },
} as const satisfies Endpoints;
