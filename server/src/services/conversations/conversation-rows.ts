import { sql, type SelectQueryBuilder } from 'kysely';
import type { Closure } from '#shared/conversations/conversation';
import { SIDES } from '#shared/deals/deal-workflow';
import { found } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { ConversationRow } from '../../shared/database/tables/conversations.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { isReportedTo, partyIn, takesSide } from '../access/deal-access.ts';
import { isOwnerOf } from '../access/ownership.ts';
import type { Participant } from '../threads/thread.ts';

export interface Seat {
  conversation: ConversationRow;
  me: Participant;
}

/** To a stranger a conversation does not exist, nor to a curator until it is reported. */
export function conversationsSeenBy(
  db: Database,
  actor: Actor,
): SelectQueryBuilder<Tables, 'conversations', ConversationRow> {
  const isSeen = sql<boolean>`(${takesSide(actor, SIDES)} or ${isReportedTo(actor)})`;
  return db.selectFrom('conversations').selectAll('conversations').where(isSeen);
}

export function seatAt(conversation: ConversationRow, actor: Actor): Seat {
  return { conversation, me: { id: actor.id, party: found(partyIn(conversation, actor)) } };
}

export async function findSeat(db: Database, actor: Actor, id: string): Promise<Seat> {
  return seatAt(found(await conversationsSeenBy(db, actor).where('id', '=', id).executeTakeFirst()), actor);
}

/** Why these two cannot write to each other about this listing now, if they cannot. A block silences both sides. */
export async function closureOf(db: Database, listing: ListingRow, seekerId: string): Promise<Closure | null> {
  if (listing.status === 'archived') return 'listing_archived';
  const { rows } = await sql<{ closure: Closure | null }>`select case
    when exists (select from users where id in (${seekerId}, ${listing.ownerId})
      and (suspended_reason is not null or deleted_at is not null)) then 'account_closed'
    when exists (select from deal_blocks where (blocked_id = ${seekerId} and ${isOwnerOf(listing, 'userId', 'admin')})
      or (user_id = ${seekerId} and ${isOwnerOf(listing, 'blockedId', 'admin')})) then 'blocked'
    end as closure`.execute(db);
  return rows[0]?.closure ?? null;
}
