import { partyIn, type Party } from '#shared/deals/deal-workflow';
import { found } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { DealRow } from '../../shared/database/tables/deals.ts';
import type { Work } from '../../shared/work.ts';

export interface Participant {
  id: string;
  party: Party;
}

export interface Seat {
  deal: DealRow;
  me: Participant;
}

export function seatAt(deal: DealRow, actor: Actor): Seat {
  return { deal, me: { id: actor.id, party: found(partyIn(deal, actor)) } };
}

/** To a stranger the deal does not exist. */
export async function findSeat(db: Database, actor: Actor, id: string): Promise<Seat> {
  return seatAt(found(await db.selectFrom('deals').selectAll().where('id', '=', id).executeTakeFirst()), actor);
}

export async function lockDeal({ tx }: Work, id: string): Promise<DealRow> {
  return found(await tx.selectFrom('deals').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst());
}
