import type { Generated, Selectable, Updateable } from 'kysely';
import type { Premises } from '#shared/conversations/conversation';
import type { Answers } from '#shared/conversations/fact-questions';
import type { Side } from '#shared/deals/deal-workflow';
import type { Span } from '#shared/viewings/viewing-hours';
import type { Json, OptionalJson, Time } from '../columns.ts';

/** Its lines and viewings are in the deals' tables, so that starting a deal only changes whose they are. */
interface ConversationsTable {
  id: Generated<string>;
  listingId: string;
  seekerId: string;
  ownerId: string;
  companyId: string | null;
  /** The deal that took it in, until somebody writes again after that deal has closed. */
  dealId: string | null;
  listing: Json<Premises>;
  questions: OptionalJson<Answers>;
  messageCount: Generated<number>;
  lastWriter: Side | null;
  createdAt: Time;
  updatedAt: Time;
}

export interface ConversationsTables {
  conversations: ConversationsTable;
  conversationReads: { conversationId: string; userId: string; messageCount: number };
  viewingHours: { listingId: string; hours: Json<Span[]> };
}

export type ConversationRow = Selectable<ConversationsTable>;
export type ConversationUpdate = Updateable<ConversationsTable>;
