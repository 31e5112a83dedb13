import { sql } from 'kysely';
import type { Work } from '../../shared/work.ts';
import { callOffViewings } from '../conversations/closing.ts';
import { announceConversation, serviceRoom } from '../conversations/conversation-room.ts';
import { NO_PLACE } from './erase-deals.ts';

/** A conversation records no business, so it goes whole with either side. The other is told of a viewing that is off. */
export async function eraseConversation(work: Work, id: string): Promise<void> {
  const { tx } = work;
  const room = await serviceRoom(work, id);
  if (!room) return;
  await tx.updateTable('appointments').set({ place: NO_PLACE }).where('conversationId', '=', id).execute();
  await tx.deleteFrom('notifications').where('conversationId', '=', id).execute();
  await callOffViewings(work, sql`id = ${id}`);
  const news = tx.updateTable('notifications').where('conversationId', '=', id);
  await news.set({ conversationId: null, listingId: null }).execute();
  // The stored reply to a question names both sides.
  await sql`delete from idempotency_keys where user_id = ${room.conversation.seekerId} and reply ->> 'id' = ${id}`.execute(
    tx,
  );
  await tx.deleteFrom('conversations').where('id', '=', id).execute();
  await announceConversation(work, room.conversation);
}
