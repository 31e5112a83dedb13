import { isDeepStrictEqual } from 'node:util';
import { statedDetails, type PartyDetails } from '#shared/contracts/party-details';
import { SIDES, type Side } from '#shared/deals/deal-workflow';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';
import { takesSide } from '../access/deal-access.ts';
import type { Seat } from '../deals/deal-rows.ts';
import { takeTurn } from '../deals/turns/turn.ts';

export type SidesDetails = Partial<Record<Side, PartyDetails>>;

/** The caller checks who may read them. */
export async function detailsOfDeal(db: Database, dealId: string): Promise<SidesDetails> {
  const rows = await db.selectFrom('dealDetails').select(['side', 'details']).where('dealId', '=', dealId).execute();
  return Object.fromEntries(rows.map(({ side, details }) => [side, details]));
}

/** Anybody can send a request, so the other side's details show only while the sides are really dealing. */
export async function detailsSeenFrom(db: Database, { deal, me }: Seat): Promise<SidesDetails> {
  const all = await detailsOfDeal(db, deal.id);
  const areDealing = deal.acceptedAt !== null && deal.stage !== 'cancelled';
  return me.party === 'curator' || areDealing ? all : { [me.party]: all[me.party] };
}

/** They are only offered: an agent acts for many owners, and nobody's passport goes to a new deal unasked. */
export async function lastEnteredDetails(db: Database, actor: Actor): Promise<PartyDetails | undefined> {
  const row = await db
    .selectFrom('dealDetails')
    .innerJoin('deals', 'deals.id', 'dealId')
    .select('details')
    .where('enteredBy', '=', actor.id)
    .where(takesSide(actor, SIDES))
    .orderBy('dealDetails.updatedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.details;
}

/** Each change is a line of the thread, so that nobody swaps an account unnoticed. */
export async function enterDetails(work: Work, actor: Actor, dealId: string, given: PartyDetails): Promise<void> {
  const turn = await takeTurn(work, actor, dealId, 'enterDetails');
  const [side, details] = [turn.by.party as Side, statedDetails(given)];
  const before = (await detailsOfDeal(work.tx, dealId))[side];
  if (isDeepStrictEqual(before, details)) return;

  const entry = { enteredBy: actor.id, details: JSON.stringify(details), updatedAt: work.now };
  await work.tx
    .insertInto('dealDetails')
    .values({ dealId, side, ...entry })
    .onConflict((conflict) => conflict.columns(['dealId', 'side']).doUpdateSet(entry))
    .execute();
  await turn.record({ type: before ? 'details_changed' : 'details_entered' });
  await turn.finish();
}
