import { sql } from 'kysely';
import { found } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { markRead as markNotificationsRead } from '../notifications/inbox.ts';
import { isIn, type ThreadKey } from './thread.ts';

/** A reader's place only moves forward. Tells whether it moved. */
export async function readUpTo({ tx }: Work, key: ThreadKey, userId: string, messageCount: number): Promise<boolean> {
  const holder = key.dealId ? 'deal' : 'conversation';
  const [table, column] = [sql.table(`${holder}_reads`), sql.ref(`${holder}_id`)];
  const { rows } = await sql`
    insert into ${table} as place (${column}, user_id, message_count)
    values (${key.dealId ?? key.conversationId}, ${userId}, ${messageCount})
    on conflict (${column}, user_id) do update set message_count = excluded.message_count
    where place.message_count < excluded.message_count returning user_id`.execute(tx);
  return rows.length > 0;
}

/** Marks a thread of `total` messages read up to a line, or all of it. Tells whether the reader's place moved. */
export async function markThreadRead(
  work: Work,
  actor: Actor,
  key: ThreadKey,
  total: number,
  messageId?: string,
): Promise<boolean> {
  const lines = work.tx.selectFrom('dealMessages').select('messageCount').where(isIn(key));
  const count = messageId ? found(await lines.where('id', '=', messageId).executeTakeFirst()).messageCount : total;
  const hasMoved = await readUpTo(work, key, actor.id, count);
  // What was read in the room need not wait in the inbox, nor go out by mail.
  if (count === total) await markNotificationsRead(work, actor, key);
  return hasMoved;
}
