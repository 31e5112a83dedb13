import type { Conversation } from '#shared/conversations/conversation';
import { Refusal } from '#shared/http/refusal';
import type { NewReport, Report } from '#shared/trust/report';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { saveBlock } from '../threads/blocks.ts';
import type { Participant } from '../threads/thread.ts';
import { fileReport } from '../trust/reports.ts';
import { callOffViewingsBetween } from './closing.ts';
import { announceConversation, enterConversation, type ConversationRoom } from './conversation-room.ts';
import { readConversation } from './reading.ts';

const otherSideIn = ({ by, conversation }: ConversationRoom<Participant>): string =>
  by.party === 'seeker' ? conversation.ownerId : conversation.seekerId;

export async function reportConversation(work: Work, actor: Actor, id: string, report: NewReport): Promise<Report> {
  const room = await enterConversation(work, actor, id);
  if (room.conversation.dealId) throw new Refusal('conversation_moved');
  return fileReport(work, actor, { ...report, subjectUserId: otherSideIn(room), conversationId: id });
}

export async function blockConversation(
  work: Work,
  actor: Actor,
  id: string,
  isBlocked: boolean,
): Promise<Conversation> {
  const room = await enterConversation(work, actor, id);
  const { seekerId, ownerId } = room.conversation;
  await saveBlock(work, actor.id, otherSideIn(room), isBlocked);
  if (isBlocked) await callOffViewingsBetween(work, seekerId, ownerId);
  await announceConversation(work, room.conversation);
  return readConversation(work.tx, actor, id, work.now);
}
