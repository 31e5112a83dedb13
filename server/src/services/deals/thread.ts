import type { DealEvent, DealMessage } from '#shared/deals/deal-message';
import type { Page, PageQuery } from '#shared/http/page';
import { found } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import { readLog } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { markRead as markNotificationsRead } from '../notifications/inbox.ts';
import { announceDeal, tell } from './turns/deal-notices.ts';
import { findSeat, type Participant } from './deal-rows.ts';
import { selectLines } from './deal-state.ts';
import { takeTurn, type Turn } from './turns/turn.ts';

/** A reader's place only moves forward. Tells whether it moved. */
async function readUpTo({ tx }: Work, dealId: string, userId: string, messageCount: number): Promise<boolean> {
  const moved = await tx
    .insertInto('dealReads')
    .values({ dealId, userId, messageCount })
    .onConflict((conflict) =>
      conflict
        .columns(['dealId', 'userId'])
        .doUpdateSet({ messageCount })
        .where('dealReads.messageCount', '<', messageCount),
    )
    .returning('dealId')
    .executeTakeFirst();
  return moved !== undefined;
}

/** Adds words or an attachment. Whoever writes has read what came before. */
export async function post(turn: Turn<Participant>, text: string, attachment?: DealEvent): Promise<DealMessage> {
  await turn.update({ messageCount: turn.deal.messageCount + 1 });
  await readUpTo(turn.work, turn.deal.id, turn.by.id, turn.deal.messageCount);
  return turn.write('message', text, attachment);
}

export async function sendMessage(work: Work, actor: Actor, id: string, text: string): Promise<DealMessage> {
  const turn = await takeTurn(work, actor, id, 'message');
  const message = await post(turn, text);
  await tell(turn, 'deal_message', { note: text });
  await turn.finish();
  return message;
}

/** The turn is not finished, so that the sides see no trace of a note: no event, and no new `updatedAt`. */
export async function addNote(work: Work, curator: Actor, id: string, text: string): Promise<DealMessage> {
  const turn = await takeTurn(work, curator, id, 'note');
  await announceDeal(work, turn.deal, { userIds: [curator.id, turn.deal.curatorId ?? curator.id] });
  return turn.write('note', text);
}

export async function markRead(work: Work, actor: Actor, id: string, messageId?: string): Promise<void> {
  const { deal } = await findSeat(work.tx, actor, id);
  const upTo = messageId
    ? await work.tx
        .selectFrom('dealMessages')
        .select('messageCount')
        .where((row) => row.and({ id: messageId, dealId: id }))
        .executeTakeFirst()
    : deal;
  const { messageCount } = found(upTo);
  if (await readUpTo(work, id, actor.id, messageCount)) await announceDeal(work, deal, { userIds: [actor.id] });
  // What was read in the room need not wait in the inbox, nor go out by mail.
  if (messageCount === deal.messageCount) await markNotificationsRead(work, actor, { dealId: id });
}

export async function listMessages(
  db: Database,
  actor: Actor,
  id: string,
  query: PageQuery,
): Promise<Page<DealMessage>> {
  const { me } = await findSeat(db, actor, id);
  const lines = selectLines(db, id);
  return readLog(me.party === 'curator' ? lines : lines.where('kind', '<>', 'note'), query);
}
