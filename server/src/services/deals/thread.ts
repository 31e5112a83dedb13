import type { DealEvent, DealMessage } from '#shared/deals/deal-message';
import type { Page, PageQuery } from '#shared/http/page';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import { readLog } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { markThreadRead, readUpTo } from '../threads/reading.ts';
import { announceDeal, tell } from './turns/deal-notices.ts';
import { findSeat, type Participant } from './deal-rows.ts';
import { selectLines } from './deal-state.ts';
import { takeTurn, type Turn } from './turns/turn.ts';

/** Adds words or an attachment. Whoever writes has read what came before. */
export async function post(turn: Turn<Participant>, text: string, attachment?: DealEvent): Promise<DealMessage> {
  await turn.update({ messageCount: turn.deal.messageCount + 1 });
  await readUpTo(turn.work, { dealId: turn.deal.id }, turn.by.id, turn.deal.messageCount);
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
  const hasMoved = await markThreadRead(work, actor, { dealId: id }, deal.messageCount, messageId);
  if (hasMoved) await announceDeal(work, deal, { userIds: [actor.id] });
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
