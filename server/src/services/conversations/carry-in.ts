import { sql } from 'kysely';
import type { DealRow } from '../../shared/database/tables/deals.ts';
import type { Work } from '../../shared/work.ts';
import { announceConversation } from './conversation-room.ts';

const CARRIED = ['dealMessages', 'appointments', 'notifications', 'reports'] as const;

/**
 * Gives a new deal what its seeker's conversation holds, under the listing's lock. Tells how many messages that is, or
 * nothing if there was no conversation to carry.
 */
export async function carryIn(work: Work, { id: dealId, listingId, seekerId }: DealRow): Promise<number | undefined> {
  const { tx } = work;
  const conversation = await tx
    .selectFrom('conversations')
    .selectAll()
    .where((row) => row.and({ listingId, seekerId }))
    .executeTakeFirst();
  if (!conversation) return undefined;

  const { id, messageCount } = conversation;
  for (const table of CARRIED) {
    await tx.updateTable(table).set({ dealId, conversationId: null }).where('conversationId', '=', id).execute();
  }
  await sql`
    with places as (delete from conversation_reads where conversation_id = ${id} returning user_id, message_count)
    insert into deal_reads (deal_id, user_id, message_count) select ${dealId}, * from places`.execute(tx);
  await tx
    .updateTable('conversations')
    .set({ dealId, messageCount: 0, lastWriter: null })
    .where('id', '=', id)
    .execute();
  await announceConversation(work, conversation);
  return conversation.dealId ? undefined : messageCount;
}
