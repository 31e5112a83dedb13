import { sql } from 'kysely';
import type { ContractStatus } from '#shared/contracts/contracts-api';
import { dealActions } from '#shared/deals/deal-actions';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import { findSeat } from '../deals/deal-rows.ts';
import { MATTERS } from '../deals/turns/as-seen.ts';
import { detailsSeenFrom, lastEnteredDetails } from './details.ts';

/** Read from the thread, so it holds for a lawyer's uploaded draft as well as for ours. */
async function changedSinceDraft(db: Database, dealId: string): Promise<ContractStatus['changedSinceDraft']> {
  const { rows } = await sql<{ type: string }>`
    select distinct event ->> 'type' as type from deal_messages
    where deal_id = ${dealId} and kind = 'event' and seq > (
      select max(seq) from deal_messages
      where deal_id = ${dealId} and event ->> 'type' = 'document_uploaded' and event ->> 'item' = 'draft_contract')
  `.execute(db);
  const types = new Set(rows.map(({ type }) => type));
  return (['terms', 'details'] as const).filter((matter) => MATTERS[matter].some((type) => types.has(type)));
}

export async function contractStatus(db: Database, actor: Actor, id: string): Promise<ContractStatus> {
  const seat = await findSeat(db, actor, id);
  const { deal, me } = seat;
  const details = await detailsSeenFrom(db, seat);
  const isFirstEntry = dealActions(deal, me).includes('enterDetails') && me.party !== 'curator' && !details[me.party];
  return {
    seeker: details.seeker ?? null,
    owner: details.owner ?? null,
    earlier: (isFirstEntry ? await lastEnteredDetails(db, actor) : undefined) ?? null,
    changedSinceDraft: await changedSinceDraft(db, id),
  };
}
