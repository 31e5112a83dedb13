import { sql } from 'kysely';
import type { DealRow } from '../../shared/database/tables/deals.ts';
import type { Work } from '../../shared/work.ts';
import { inNameOf } from '../access/ownership.ts';
import { endDeal } from '../deals/stages/cancelling.ts';
import { lockDeal } from '../deals/deal-rows.ts';
import { Turn } from '../deals/turns/turn.ts';

export const NO_PLACE = '—';

async function eraseDocuments({ tx }: Work, { id }: DealRow, userId: string): Promise<void> {
  await sql`
    with documents as (delete from deal_documents where deal_id = ${id} and uploaded_by = ${userId} returning id)
    delete from deal_messages where deal_id = ${id} and (event ->> 'documentId')::uuid in (select id from documents)
  `.execute(tx);
  await sql`
    delete from file_uses using files
    where holder_id = ${id} and files.id = file_id and ${inNameOf(userId)}`.execute(tx);
}

/** The drafts of the contract repeat them. */
async function eraseDetails({ tx }: Work, { id }: DealRow, userId: string): Promise<void> {
  await sql`
    with details as (delete from deal_details where deal_id = ${id} and entered_by = ${userId} returning side),
      drafts as (
        delete from deal_documents where deal_id = ${id} and item = 'draft_contract' and exists (select from details)
        returning id, file_id),
      uses as (delete from file_uses where holder_id = ${id} and file_id in (select file_id from drafts))
    delete from deal_messages where deal_id = ${id} and (event ->> 'documentId')::uuid in (select id from drafts)
  `.execute(tx);
}

/** Everything that the person typed in a deal, and the copies made of it. */
async function eraseWords({ tx }: Work, { id, listingId }: DealRow, userId: string): Promise<void> {
  const statements = [
    sql`delete from deal_messages where deal_id = ${id} and author_id = ${userId} and kind = 'message'`,
    sql`update deal_messages set text = '' where deal_id = ${id} and author_id = ${userId}`,
    sql`update deal_messages set event = event || jsonb_build_object('place', ${NO_PLACE}::text) where deal_id = ${id}
      and event ->> 'place' in (select place from appointments where deal_id = ${id} and proposed_by = ${userId})`,
    sql`update appointments set place = ${NO_PLACE} where deal_id = ${id} and proposed_by = ${userId}`,
    sql`update deal_offers set comment = null where deal_id = ${id} and proposed_by = ${userId}`,
    sql`update deals set cancel_reason = null where id = ${id} and cancel_cause is null
      and exists (select from status_events where entity_id = ${id} and "to" = 'cancelled' and by_user_id = ${userId})`,
    sql`update status_events set note = null where entity_id = ${id} and by_user_id = ${userId}`,
    // What came later is the news of this cancellation.
    sql`delete from notifications where listing_id = ${listingId} and deal_id = ${id}
      and created_at <= (select deleted_at from users where id = ${userId})`,
    sql`update deals set listing = listing || '{"description": "", "photos": [], "floorPlan": null}'
      where id = ${id} and ${inNameOf(userId)}`,
  ];
  for (const statement of statements) await statement.execute(tx);
}

/** A signed deal is left whole. Any other loses this side's words and files, and is cancelled. */
export async function eraseFromDeal(work: Work, id: string, userId: string): Promise<void> {
  const deal = await lockDeal(work, id);
  // The stored reply to Start deal names both sides.
  await sql`delete from idempotency_keys where user_id = ${deal.seekerId} and reply ->> 'id' = ${id}`.execute(work.tx);
  if (deal.stage === 'signed' || deal.stage === 'completed') return;

  await eraseDocuments(work, deal, userId);
  await eraseDetails(work, deal, userId);
  await eraseWords(work, deal, userId);
  if (deal.isOpen)
    await endDeal(new Turn(work, await lockDeal(work, id), null), { step: 'cancel', cause: 'account_closed' });
}

/** A curator's open deals go back among the unassigned, for another to take over. */
export async function leaveCuratedDeals({ tx }: Work, curatorId: string): Promise<void> {
  await sql`
    delete from idempotency_keys using deals
    where curator_id = ${curatorId} and user_id = seeker_id and reply ->> 'id' = deals.id::text`.execute(tx);
  await tx
    .updateTable('deals')
    .set({ curatorId: null })
    .where((row) => row.and({ curatorId, isOpen: true }))
    .execute();
}
