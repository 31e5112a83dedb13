import type { Page, PageQuery } from '#shared/http/page';
import type { StatusEvent } from '#shared/workflow/status-event';
import type { Database } from '../../shared/database/database.ts';
import { readPage, SeqCursor } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';

type NewEvent = Omit<StatusEvent, 'id' | 'at' | 'note'> & { note?: string | null };

export async function recordStatusEvent({ tx, now }: Work, event: NewEvent): Promise<void> {
  await tx
    .insertInto('statusEvents')
    .values({ ...event, at: now })
    .execute();
}

/** Newest first. The caller settles who may see them. */
export function listStatusEvents(db: Database, entityId: string, query: PageQuery): Promise<Page<StatusEvent>> {
  return readPage(
    query,
    SeqCursor,
    (after = Number.MAX_SAFE_INTEGER, limit) =>
      db
        .selectFrom('statusEvents')
        .selectAll()
        .where('entityId', '=', entityId)
        .where('seq', '<', after)
        .orderBy('seq', 'desc')
        .limit(limit)
        .execute(),
    (row) => row.seq,
  );
}
