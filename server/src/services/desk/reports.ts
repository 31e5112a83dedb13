import { sql, type SelectQueryBuilder } from 'kysely';
import type { DeskReport, ReportsQuery, Resolution } from '#shared/desk/reports';
import type { Page } from '#shared/http/page';
import { found, Refusal } from '#shared/http/refusal';
import type { Report } from '#shared/trust/report';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import { newestFirst, oldestFirst, readPage, TimeCursor } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { announce } from '../live/announce.ts';

/** A curator neither sees reports about themselves nor judges their own. */
export function reportsFor(db: Database, actor: Actor): SelectQueryBuilder<Tables, 'reports', object> {
  return db.selectFrom('reports').where('subjectUserId', '!=', actor.id).where('reporterId', '!=', actor.id);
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
        .select(['listings.title as listingTitle', 'listings.status as listingStatus'])
        .select(sql<boolean>`subject.suspended_reason is not null`.as('isSubjectSuspended'))
        .where('reports.status', '=', status)
        .$call(inOrder('reports.createdAt', 'reports.id', after))
        .limit(limit)
        .execute(),
    (row) => [row.createdAt, row.id],
  );
}

export async function resolveReport({ tx, now }: Work, actor: Actor, id: string, outcome: Resolution): Promise<Report> {
  const report = found(
    await reportsFor(tx, actor).select('status').where('id', '=', id).forUpdate().executeTakeFirst(),
  );
  if (report.status !== 'open') throw new Refusal('wrong_state');
  await announce(tx, { userIds: [], curators: true }, { topic: 'listing' });
  return tx
    .updateTable('reports')
    .set({ ...outcome, resolvedBy: actor.id, resolvedAt: now })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
