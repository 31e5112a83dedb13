import type { SelectQueryBuilder } from 'kysely';
import { found } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { DealRow } from '../../shared/database/tables/deals.ts';
import type { Work } from '../../shared/work.ts';
import { isNoRival, partyIn } from '../access/deal-access.ts';
import type { Participant } from '../threads/thread.ts';

export type { Participant };

export interface Seat {
  deal: DealRow;
  me: Participant;
}

export function seatAt(deal: DealRow, actor: Actor): Seat {
  return { deal, me: { id: actor.id, party: found(partyIn(deal, actor)) } };
}

function selectDeal(db: Database, id: string): SelectQueryBuilder<Tables, 'deals', DealRow> {
  return db.selectFrom('deals').selectAll().where('id', '=', id);
}

/** To a stranger the deal does not exist. */
export async function findSeat(db: Database, actor: Actor, id: string): Promise<Seat> {
  return seatAt(found(await selectDeal(db, id).where(isNoRival(actor.id)).executeTakeFirst()), actor);
}

export async function lockSeat({ tx }: Work, actor: Actor, id: string): Promise<Seat> {
  return seatAt(found(await selectDeal(tx, id).where(isNoRival(actor.id)).forNoKeyUpdate().executeTakeFirst()), actor);
}

/** For what the service does itself. */
export async function lockDeal({ tx }: Work, id: string): Promise<DealRow> {
  return found(await selectDeal(tx, id).forNoKeyUpdate().executeTakeFirst());
}
