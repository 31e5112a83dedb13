import { sql, type RawBuilder, type SelectQueryBuilder, type Updateable } from 'kysely';
import { MAX_RESOLUTION, type DeskReport, type ReportsQuery, type Resolution } from '#shared/desk/reports';
import type { Page } from '#shared/http/page';
import { found, Refusal } from '#shared/http/refusal';
import type { Report } from '#shared/trust/report';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { newestFirst, oldestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { reportsJudgedBy } from '../access/ownership.ts';
import { staleDecision } from '../history/stale-decision.ts';
import { announce } from '../live/announce.ts';

export function reportsFor(db: Database, actor: Actor): SelectQueryBuilder<Tables, 'reports', object> {
  return db.selectFrom('reports').where(reportsJudgedBy(actor));
}

/** Open reports come oldest first, and closed ones newest first. */
export function listReports(
  db: Database,
  actor: Actor,
  { status = 'open', ...query }: ReportsQuery,
): Promise<Page<DeskReport>> {
  const inOrder = status === 'open' ? oldestFirst : newestFirst;
  return readPage(
    query,
    TimeCursor,
    (after, limit) =>
      reportsFor(db, actor)
        .innerJoin('users as reporter', 'reporter.id', 'reporterId')
        .innerJoin('users as subject', 'subject.id', 'subjectUserId')
        .leftJoin('listings', (join) =>
          join.onRef('listings.id', '=', 'listingId').on('listings.status', '!=', 'draft'),
        )
        .selectAll('reports')
        .select(['reporter.name as reporterName', 'subject.name as subjectName'])
        .select([
          'listings.title as listingTitle',
          'listings.status as listingStatus',
          'listings.revision as listingRevision',
        ])
        .select(sql<boolean>`subject.suspended_reason is not null`.as('isSubjectSuspended'))
        .where('reports.status', '=', status)
        .$call(inOrder('reports.createdAt', 'reports.id', after))
        .limit(limit)
        .execute(),
    (row) => [row.createdAt, row.id],
  );
}

export function openReportsOn(db: Database, actor: Actor, listingId: string): ReturnType<typeof reportsFor> {
  return reportsFor(db, actor).where((row) => row.and({ listingId, status: 'open' }));
}

/** For a query on `listings`. */
export function hasOpenReports(db: Database, actor: Actor): RawBuilder<boolean> {
  const open = sql<boolean>`reports.listing_id = listings.id and reports.status = 'open'`;
  return sql`exists ${reportsFor(db, actor).select('reports.id').where(open)}`;
}

const CLOSINGS = {
  resolved: { en: 'The report was already resolved', ru: 'Жалоба уже решена' },
  dismissed: { en: 'The report was already dismissed', ru: 'Жалоба уже отклонена' },
};

/** An open report always passes. A closed one passes only with this status, and otherwise says who closed it. */
async function lockReport({ tx }: Work, actor: Actor, id: string, orElse?: Resolution['status']): Promise<void> {
  const { status, subjectUserId, resolvedBy } = found(
    await reportsFor(tx, actor).selectAll().where('id', '=', id).forUpdate().executeTakeFirst(),
  );
  if (status === 'open' || status === orElse) return;
  const closing = { what: CLOSINGS[status], byUserId: resolvedBy };
  throw await staleDecision(tx, actor, { id, ownerId: subjectUserId, companyId: null }, 'wrong_state', closing);
}

async function saveReport({ tx }: Work, id: string, update: Updateable<Tables['reports']>): Promise<Report> {
  const report = await tx
    .updateTable('reports')
    .set(update)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await announce(tx, { userIds: [], curators: true }, { topic: 'listing', listingId: report.listingId ?? undefined });
  return report;
}

export async function resolveReport(work: Work, actor: Actor, id: string, outcome: Resolution): Promise<Report> {
  await lockReport(work, actor, id);
  return saveReport(work, id, { ...outcome, resolvedBy: actor.id, resolvedAt: work.now });
}

const UNIQUE_VIOLATION = '23505';

export async function reopenReport(work: Work, actor: Actor, id: string): Promise<Report> {
  await lockReport(work, actor, id, 'dismissed');
  try {
    return await saveReport(work, id, { status: 'open', resolution: null, resolvedBy: null, resolvedAt: null });
  } catch (error) {
    throw (error as { code?: unknown }).code === UNIQUE_VIOLATION ? new Refusal('reported_again') : error;
  }
}

/** A curator who takes a listing down has answered every report on it. */
export async function resolveListingReports(
  { tx, now }: Work,
  actor: Actor,
  listingId: string,
  reason?: string,
): Promise<void> {
  await tx
    .updateTable('reports')
    .set({ status: 'resolved', resolution: reason?.slice(0, MAX_RESOLUTION), resolvedBy: actor.id, resolvedAt: now })
    .where('id', 'in', openReportsOn(tx, actor, listingId).select('id'))
    .where('status', '=', 'open')
    .execute();
}
