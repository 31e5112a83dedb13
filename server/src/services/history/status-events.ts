import { sql } from 'kysely';
import type { Page, PageQuery } from '#shared/http/page';
import type { FieldRemarks } from '#shared/listings/listing';
import type { StatusEvent } from '#shared/workflow/status-event';
import type { Database } from '../../shared/database/database.ts';
import { readLog } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';

type NewEvent = Omit<StatusEvent, 'id' | 'at' | 'note' | 'fieldRemarks'> & { note?: string | null };

export async function recordStatusEvent({ tx, now }: Work, ...events: NewEvent[]): Promise<void> {
  await tx
    .insertInto('statusEvents')
    .values(events.map((event) => ({ ...event, at: now })))
    .execute();
}

/** A return's remarks on fields are kept with the revision that it decided. */
export const FIELD_REMARKS = sql<FieldRemarks | null>`(
  select field_remarks from listing_revisions
  where status_events."to" = 'returned' and listing_id = entity_id and decision = 'returned' and decided_at = at
  order by revision desc limit 1)`.as('fieldRemarks');

/** Newest first. The caller checks who may see them. */
export function listStatusEvents(db: Database, entityId: string, query: PageQuery): Promise<Page<StatusEvent>> {
  return readLog(
    db.selectFrom('statusEvents').selectAll().select(FIELD_REMARKS).where('entityId', '=', entityId),
    query,
  );
}
