import { sql, type SelectQueryBuilder } from 'kysely';
import type { QueueItem } from '#shared/desk/review';
import type { QueueFilter, QueueQuery, SupplierGroup } from '#shared/desk/supplier';
import type { Page } from '#shared/http/page';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { readByTime } from '../../shared/paging.ts';
import { nameOfSupplier, SUPPLIER, SUPPLIER_ID } from '../access/suppliers.ts';
import { withTakers } from './claims.ts';
import { askedFor } from './queue-filter.ts';

export function waitingListings(db: Database): SelectQueryBuilder<Tables, 'listings', object> {
  return db.selectFrom('listings').where('status', '=', sql.lit('in_review' as const));
}

export const QUEUE_COLUMNS = ['id', 'listings.revision', 'title', 'type', 'dealKind', 'areaM2', 'city'] as const;

const IS_RESUBMITTED = sql<boolean>`(
  select count(decision) > 0 from listing_revisions where listing_id = listings.id)`;

export const OLDEST_SUBMISSION_FIRST = { first: 'oldest', time: 'submittedAt', id: 'id' } as const;

export async function listQueue(
  needs: Pick<Core, 'db' | 'clock'>,
  actor: Actor,
  query: QueueQuery,
): Promise<Page<QueueItem>> {
  const rows = waitingListings(needs.db)
    .select([...QUEUE_COLUMNS, 'submittedAt'])
    .select([IS_RESUBMITTED.as('isResubmitted'), SUPPLIER.as('supplier')])
    .$narrowType<{ submittedAt: string }>()
    .where(askedFor(actor, query));
  return withTakers(needs, await readByTime(rows, OLDEST_SUBMISSION_FIRST, query));
}

const MOST_SUPPLIERS = 100;

/** The queue grouped by supplier, the one who has waited longest first. */
export function listSuppliers(db: Database, actor: Actor, filter: QueueFilter): Promise<SupplierGroup[]> {
  const groups = waitingListings(db)
    .select([SUPPLIER_ID.as('id'), sql<number>`count(*)`.as('count')])
    .select(sql<string>`min(submitted_at)`.as('oldestSubmittedAt'))
    .where(askedFor(actor, filter))
    .groupBy(SUPPLIER_ID)
    .orderBy('oldestSubmittedAt')
    .orderBy(SUPPLIER_ID)
    .limit(MOST_SUPPLIERS);
  return db
    .selectFrom(groups.as('groups'))
    .selectAll()
    .select(nameOfSupplier(sql`groups.id`).as('name'))
    .orderBy('oldestSubmittedAt')
    .orderBy('id')
    .execute();
}
