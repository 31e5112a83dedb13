import { sql, type SelectQueryBuilder } from 'kysely';
import type { Purpose } from '#shared/deals/appointment';
import { checklistOf, type DealDocument } from '#shared/deals/checklist';
import type { DealMessage } from '#shared/deals/deal-message';
import type { DealState } from '#shared/deals/whose-move';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { AppointmentRow, DealRow } from '../../shared/database/tables/deals.ts';
import { LIVE_STATUSES } from '../viewings/proposals.ts';
import { roomFor } from './reservation.ts';

export interface LoadedState extends DealState {
  deal: DealRow;
  appointment: AppointmentRow | null;
  viewing: AppointmentRow | null;
  exceedsRest: boolean;
}

export type DocumentRow = DealDocument & { seq: number; fileId: string; part: number };

export function selectDocuments(
  db: Database,
  dealId: string,
): SelectQueryBuilder<Tables, 'dealDocuments' | 'files', DocumentRow> {
  return db
    .selectFrom('dealDocuments')
    .innerJoin('files', 'files.id', 'fileId')
    .selectAll('dealDocuments')
    .select(['name', 'type', 'bytes', 'sha256'])
    .where('dealId', '=', dealId);
}

/** What is open in a deal now. The cost does not depend on how long its history is. */
export async function loadState(db: Database, deal: DealRow): Promise<LoadedState> {
  const offer = await db
    .selectFrom('dealOffers')
    .selectAll()
    .where((row) => row.and({ dealId: deal.id, status: 'proposed' }))
    .executeTakeFirst();
  const appointments = await db
    .selectFrom('appointments')
    .selectAll()
    .where('dealId', '=', deal.id)
    .where('status', 'in', LIVE_STATUSES)
    .execute();
  const documents = await selectDocuments(db, deal.id)
    .where(
      sql<boolean>`(item, version) in (select item, max(version) from deal_documents where deal_id = ${deal.id} group by item)`,
    )
    .orderBy('seq')
    .execute();

  const live = (purpose: Purpose): AppointmentRow | null => appointments.find((row) => row.purpose === purpose) ?? null;
  return {
    deal,
    offer: offer ?? null,
    appointment: live('signing'),
    viewing: live('viewing'),
    checklist: checklistOf(deal, documents),
    ...(await roomFor(db, deal)),
  };
}

/** Several people may write for the curators or for a company, so their lines are signed. */
const AUTHORS_NAME = sql<string | null>`
  (select nullif(name, '') from users where users.id = author_id and (author_party = 'curator'
    or (author_party = 'owner' and exists (select from deals where deals.id = deal_id and company_id is not null))))`;

export function selectLines(
  db: Database,
  dealId: string,
): SelectQueryBuilder<Tables, 'dealMessages', DealMessage & { seq: number }> {
  return db.selectFrom('dealMessages').selectAll().select(AUTHORS_NAME.as('authorName')).where('dealId', '=', dealId);
}
