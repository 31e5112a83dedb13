import { sql, type RawBuilder } from 'kysely';
import type { Premises } from '#shared/conversations/conversation';
import type { DealEvent } from '#shared/deals/deal-message';
import type { Party } from '#shared/deals/deal-workflow';
import type { Language } from '#shared/language/language';
import type { NotificationKind } from '#shared/notifications/notification-kinds';
import type { Work } from '../../shared/work.ts';
import type { Notice } from '../notifications/notify.ts';

/** Says whose a line, an appointment or a notification is. */
export type ThreadKey = { dealId: string; conversationId?: never } | { conversationId: string; dealId?: never };

export function isIn({ dealId, conversationId }: ThreadKey): RawBuilder<boolean> {
  return dealId ? sql`deal_id = ${dealId}` : sql`conversation_id = ${conversationId}`;
}

export interface Participant {
  id: string;
  party: Party;
}

export type Details = Omit<Notice, 'kind' | 'to' | 'by'>;

/** A locked deal or conversation, for what happens alike in both. `by` is null for the service itself. */
export interface Room<By extends Participant | null = Participant | null> {
  work: Work;
  by: By;
  key: ThreadKey;
  listingId: string;
  listing: Premises;
  record: (event: DealEvent) => Promise<unknown>;
  /** Notifies everybody in the room but `by`. */
  tell: (kind: NotificationKind, details: (language: Language) => Details) => Promise<void>;
}
