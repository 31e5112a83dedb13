import type { Conversation } from '#shared/conversations/conversation';
import type { Question, Reply } from '#shared/conversations/conversations-api';
import type { Appointment } from '#shared/deals/appointment';
import { dealActions, type DealAction } from '#shared/deals/deal-actions';
import type { DealMessage } from '#shared/deals/deal-message';
import type { Page, PageQuery } from '#shared/http/page';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { ConversationRow } from '../../shared/database/tables/conversations.ts';
import type { Work } from '../../shared/work.ts';
import { enterConversation, openConversation, type ConversationRoom } from '../conversations/conversation-room.ts';
import { conversationsSeenBy } from '../conversations/conversation-rows.ts';
import { listLines, postMessage } from '../conversations/messages.ts';
import { presentViewing, readConversation } from '../conversations/reading.ts';
import { lockDeal } from '../deals/deal-rows.ts';
import { listMessages, markRead, sendMessage } from '../deals/thread.ts';
import { roomOf } from '../deals/turns/deal-room.ts';
import { takeTurn } from '../deals/turns/turn.ts';
import { announce } from '../live/announce.ts';
import { markThreadRead } from '../threads/reading.ts';
import type { Participant } from '../threads/thread.ts';
import { holdSlot } from '../viewings/hours.ts';
import { liveViewing } from '../viewings/proposals.ts';
import { bookViewing } from '../viewings/viewing-steps.ts';

/** The deal that holds a conversation for as long as it takes messages. After that, the conversation starts afresh. */
async function holdingDeal(
  room: ConversationRoom<Participant>,
  action: DealAction = 'message',
): Promise<string | undefined> {
  const { dealId } = room.conversation;
  if (!dealId) return undefined;
  if (dealActions(await lockDeal(room.work, dealId), room.by).includes(action)) return dealId;
  await room.update({ dealId: null });
  return undefined;
}

async function say(room: ConversationRoom<Participant>, actor: Actor, words: Question & Reply): Promise<DealMessage> {
  const dealId = await holdingDeal(room);
  return dealId ? sendMessage(room.work, actor, dealId, words.text) : postMessage(room, words);
}

export async function ask(work: Work, seeker: Actor, listingId: string, question: Question): Promise<Conversation> {
  const room = await openConversation(work, seeker, listingId);
  await say(room, seeker, question);
  return readConversation(work.tx, seeker, room.conversation.id, work.now);
}

/** Booking one's own slot again changes nothing. */
export async function bookSlot(work: Work, seeker: Actor, listingId: string, time: string): Promise<Appointment> {
  const conversation = await openConversation(work, seeker, listingId);
  // A lease keeps its deal open to messages, but not to viewings.
  const dealId = await holdingDeal(conversation, 'proposeViewing');
  const turn = dealId ? await takeTurn(work, seeker, dealId, 'proposeViewing') : undefined;
  if (!turn) await conversation.requireOpen();
  const room = turn ? roomOf(turn) : conversation;
  const [startsAt, standing] = [new Date(time).toISOString(), await liveViewing(work.tx, room.key)];
  if (standing?.status === 'accepted' && standing.startsAt === startsAt)
    return presentViewing(standing, 'seeker', work.now);

  await holdSlot(work, conversation.live, startsAt, standing?.id);
  const viewing = await bookViewing(room, startsAt);
  await (turn ?? conversation).finish();
  return presentViewing(viewing, 'seeker', work.now);
}

/** The list gives a deal that had no conversation under its own id, so the thread's calls take either. */
function findConversation(db: Database, actor: Actor, id: string): Promise<ConversationRow | undefined> {
  return conversationsSeenBy(db, actor).where('id', '=', id).executeTakeFirst();
}

export async function listThread(db: Database, actor: Actor, id: string, query: PageQuery): Promise<Page<DealMessage>> {
  const conversation = await findConversation(db, actor, id);
  if (conversation && !conversation.dealId) return listLines(db, conversation, query);
  return listMessages(db, actor, conversation?.dealId ?? id, query);
}

export async function writeToThread(work: Work, actor: Actor, id: string, reply: Reply): Promise<DealMessage> {
  if (!(await findConversation(work.tx, actor, id))) return sendMessage(work, actor, id, reply.text);
  return say(await enterConversation(work, actor, id), actor, reply);
}

export async function readThread(work: Work, actor: Actor, id: string, messageId?: string): Promise<void> {
  const conversation = await findConversation(work.tx, actor, id);
  if (!conversation || conversation.dealId) return markRead(work, actor, conversation?.dealId ?? id, messageId);
  const key = { conversationId: id };
  if (await markThreadRead(work, actor, key, conversation.messageCount, messageId)) {
    await announce(work.tx, { userIds: [actor.id] }, { topic: 'conversation', ...key });
  }
}
