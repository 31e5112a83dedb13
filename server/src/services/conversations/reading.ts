import { sql } from 'kysely';
import type { Conversation } from '#shared/conversations/conversation';
import { ASKED_FACTS } from '#shared/conversations/fact-questions';
import { appointmentActions, type Appointment } from '#shared/deals/appointment';
import type { Party } from '#shared/deals/deal-workflow';
import { found } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { ConversationRow } from '../../shared/database/tables/conversations.ts';
import type { AppointmentRow } from '../../shared/database/tables/deals.ts';
import { timeZoneAt } from '../places/time-zone.ts';
import { liveViewing } from '../viewings/proposals.ts';
import { premisesOf } from './conversation-room.ts';
import { closureOf, conversationsSeenBy, seatAt } from './conversation-rows.ts';

export type ListedConversation = ConversationRow & Pick<Conversation, 'seeker' | 'owner' | 'unreadCount'>;

const person = (column: string): string =>
  `(select json_build_object('name', name) from users where users.id = conversations.${column})`;

/** Those of these conversations that the actor may see, with their people and what the actor has not read. */
export function findConversations(db: Database, actor: Actor, ids: string[]): Promise<ListedConversation[]> {
  const read = sql`(select message_count from conversation_reads
    where conversation_id = conversations.id and user_id = ${actor.id})`;
  return conversationsSeenBy(db, actor)
    .select([
      sql.raw<Conversation['seeker']>(person('seeker_id')).as('seeker'),
      sql.raw<Conversation['owner']>(person('owner_id')).as('owner'),
      sql<number>`conversations.message_count - coalesce(${read}, 0)`.as('unreadCount'),
    ])
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
}

export function presentViewing(viewing: AppointmentRow, party: Party, now: Date): Appointment {
  return { ...viewing, actions: party === 'curator' ? [] : appointmentActions(viewing, party, now) };
}

export async function readConversation(db: Database, actor: Actor, id: string, now: Date): Promise<Conversation> {
  const row = found((await findConversations(db, actor, [id]))[0]);
  const { party } = seatAt(row, actor).me;
  const live = await db.selectFrom('listings').selectAll().where('id', '=', row.listingId).executeTakeFirstOrThrow();
  const viewing = await liveViewing(db, { conversationId: id });
  const block = await db
    .selectFrom('dealBlocks')
    .select('userId')
    .where((each) => each.and({ userId: actor.id, blockedId: party === 'seeker' ? row.ownerId : row.seekerId }))
    .executeTakeFirst();
  const open = party === 'owner' ? ASKED_FACTS.filter((name) => name in row.questions && live[name] === null) : [];
  const listing = premisesOf(row, live);
  return {
    ...row,
    party,
    listing,
    closedBecause: await closureOf(db, live, row.seekerId),
    isListingPublished: live.status === 'published',
    hasBlocked: party !== 'curator' && block !== undefined,
    timeZone: timeZoneAt(listing),
    viewing: viewing ? presentViewing(viewing, party, now) : null,
    questions: Object.fromEntries(open.map((name) => [name, row.questions[name]])),
  };
}
