import * as z from 'zod';
import { Appointment, AppointmentProposal } from '../deals/appointment.ts';
import { DealMessage, NewMessage } from '../deals/deal-message.ts';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { NewDealReport, Report } from '../trust/report.ts';
import { ById, Id } from '../validation/fields.ts';
import { Conversation, ConversationSummary } from './conversation.ts';
import { Answers, ASKED_FACTS } from './fact-questions.ts';

const Question = NewMessage.extend({
  fact: z.enum(ASKED_FACTS).optional().describe('The fact that it asks about, which the listing leaves out'),
});
export type Question = z.output<typeof Question>;

const Reply = NewMessage.extend({ answers: Answers.optional().describe('From the owner: the facts that it gives') });
export type Reply = z.output<typeof Reply>;

const ConversationsQuery = PageQuery.extend({ listingId: Id.optional() });
export type ConversationsQuery = z.output<typeof ConversationsQuery>;

const get = { method: 'GET', access: 'user', params: ById } as const;
const post = { method: 'POST', access: 'user', params: ById } as const;
const create = { ...post, creates: true } as const;
const blocking = { ...post, path: '/conversations/:id/block', response: Conversation } as const;
const onViewing = { ...post, params: ById.extend({ appointmentId: Id }), response: Appointment } as const;

export const conversationsApi = {
  ask: {
    ...create,
    path: '/listings/:id/questions',
    summary: 'Open or continue the caller’s conversation about a listing. In an open deal, the words go there',
    body: Question,
    response: Conversation,
  },
  list: {
    method: 'GET',
    path: '/conversations',
    access: 'user',
    summary: 'The caller’s conversations and deals, last changed first',
    query: ConversationsQuery,
    response: pageOf(ConversationSummary),
  },
  get: { ...get, path: '/conversations/:id', summary: 'Read a conversation', response: Conversation },
  messages: {
    ...get,
    path: '/conversations/:id/messages',
    summary: 'The thread of a conversation, or of the deal that it has become, newest first',
    query: PageQuery,
    response: pageOf(DealMessage),
  },
  sendMessage: {
    ...create,
    path: '/conversations/:id/messages',
    summary: 'Write to a conversation, or to the deal that it has become',
    body: Reply,
    response: DealMessage,
  },
  markRead: {
    ...post,
    path: '/conversations/:id/read',
    summary: 'Mark the thread read up to a message, or all of it',
    body: z.object({ messageId: Id.optional() }),
    response: 'nothing',
  },
  block: { ...blocking, method: 'PUT', summary: 'Refuse messages and requests from the other side' },
  unblock: { ...blocking, method: 'DELETE', summary: 'Take messages and requests from the other side again' },
  report: {
    ...post,
    path: '/conversations/:id/report',
    summary: 'Report the other side, which lets curators read the conversation',
    body: NewDealReport,
    response: Report,
  },
  proposeViewing: {
    ...create,
    path: '/conversations/:id/viewings',
    summary: 'Propose a viewing, superseding the last one',
    body: AppointmentProposal,
    response: Appointment,
  },
  acceptViewing: {
    ...onViewing,
    path: '/conversations/:id/viewings/:appointmentId/accept',
    summary: 'Agree to a viewing',
  },
  declineViewing: {
    ...onViewing,
    path: '/conversations/:id/viewings/:appointmentId/decline',
    summary: 'Decline or call off a viewing',
  },
} as const satisfies Endpoints;
