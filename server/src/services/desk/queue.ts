import { sql, type SelectQueryBuilder } from 'kysely';
import type { QueueItem } from '#shared/desk/review';
import type { Page, PageQuery } from '#shared/http/page';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { oldestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import { judgedBy } from '../access/ownership.ts';
import { withTakers } from './claims.ts';

export function waitingListings(db: Database): SelectQueryBuilder<Tables, 'listings', object> {
  return db.selectFrom('listings').where('status', '=', sql.lit('in_review' as const));
}

export const QUEUE_COLUMNS = ['id', 'listings.revision', 'title', 'type', 'dealKind', 'areaM2', 'city'] as const;

const IS_RESUBMITTED = sql<boolean>`(
  select count(decision) > 0 from listing_revisions where listing_id = listings.id)`;

export async function listQueue(
  needs: Pick<Core, 'db' | 'clock'>,
  actor: Actor,
  query: PageQuery,
): Promise<Page<QueueItem>> {
  const page = await readPage(
    query,
    TimeCursor,
    (after, limit) =>
      waitingListings(needs.db)
        .select([...QUEUE_COLUMNS, 'submittedAt'])
        .select(IS_RESUBMITTED.as('isResubmitted'))
        .$narrowType<{ submittedAt: string }>()
        .where(judgedBy(actor))
        .$call(oldestFirst('submittedAt', 'id', after))
        .limit(limit)
        .execute(),
    (row) => [row.submittedAt, row.id],
  );
  return withTakers(needs, page);
}
