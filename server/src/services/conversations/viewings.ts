import { appointmentObstacle, type Appointment, type AppointmentProposal } from '#shared/deals/appointment';
import { found, Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { AppointmentRow } from '../../shared/database/tables/deals.ts';
import type { Work } from '../../shared/work.ts';
import type { Participant } from '../threads/thread.ts';
import { answerViewing, proposeViewing } from '../viewings/viewing-steps.ts';
import { enterConversation, type ConversationRoom } from './conversation-room.ts';
import { presentViewing } from './reading.ts';

async function enterOwnThread(work: Work, actor: Actor, id: string): Promise<ConversationRoom<Participant>> {
  const room = await enterConversation(work, actor, id);
  if (room.conversation.dealId) throw new Refusal('conversation_moved');
  return room;
}

/** An owner who has dealt with a viewing has answered. */
async function finishWith(room: ConversationRoom<Participant>, viewing: AppointmentRow): Promise<Appointment> {
  if (room.by.party === 'owner') await room.update({ lastWriter: 'owner' });
  await room.finish();
  return presentViewing(viewing, room.by.party, room.work.now);
}

export async function proposeInConversation(
  work: Work,
  actor: Actor,
  id: string,
  proposal: AppointmentProposal,
): Promise<Appointment> {
  const room = await enterOwnThread(work, actor, id);
  await room.requireOpen();
  return finishWith(room, await proposeViewing(room, proposal));
}

export async function answerInConversation(
  work: Work,
  actor: Actor,
  { id, appointmentId }: { id: string; appointmentId: string },
  answer: 'accept' | 'decline',
): Promise<Appointment> {
  const room = await enterOwnThread(work, actor, id);
  const viewing = found(
    await work.tx
      .selectFrom('appointments')
      .selectAll()
      .where((row) => row.and({ id: appointmentId, conversationId: id }))
      .executeTakeFirst(),
  );
  const obstacle = appointmentObstacle(answer, viewing, room.by.party, work.now);
  if (obstacle) throw new Refusal(obstacle);
  if (answer === 'accept') await room.requireOpen();
  return finishWith(room, await answerViewing(room, viewing, answer));
}
