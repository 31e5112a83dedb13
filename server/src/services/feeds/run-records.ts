import type { Selectable } from 'kysely';
import { FEED_COUNTS, type FeedCounts, type FeedRun } from '#shared/feeds/feed';
import type { Page, PageQuery } from '#shared/http/page';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { Job } from '../../shared/jobs.ts';
import { readLog } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';

export type RunRecord = Selectable<Tables['feedRuns']>;
export type SyncJob = Job<{ feedId: string }>;

/** Each does a slice of a feed's oldest open run. There are two, so that a person never waits behind slow hosts. */
export const askedSyncJob: SyncJob = { name: 'sync-feed', queue: { retryLimit: 3 } };
export const timedSyncJob: SyncJob = { name: 'sync-feed-on-timetable', queue: { retryLimit: 3 } };

export const NO_COUNTS = Object.fromEntries(FEED_COUNTS.map((name) => [name, 0])) as FeedCounts;

/** A feed's runs go one after another, so this is the one to work on. */
export function openRun(db: Database, feedId: string): Promise<RunRecord | undefined> {
  return db
    .selectFrom('feedRuns')
    .selectAll()
    .where('feedId', '=', feedId)
    .where('state', '<>', 'done')
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
}

export function lastFinishedRun(db: Database, feedId: string): Promise<RunRecord | undefined> {
  return db
    .selectFrom('feedRuns')
    .selectAll()
    .where((row) => row.and({ feedId, state: 'done' }))
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function listRuns(db: Database, feedId: string, query: PageQuery): Promise<Page<FeedRun>> {
  return readLog(db.selectFrom('feedRuns').selectAll().where('feedId', '=', feedId), query);
}

/** Gives a locked feed a run that has yet to fetch it. One that is under way may have read an older version. */
export async function queueRun(work: Work, feedId: string, job: SyncJob, confirm?: string): Promise<RunRecord> {
  const { tx, now } = work;
  await work.jobs.send(tx, job, { feedId });
  const queued = await tx
    .updateTable('feedRuns')
    .set({ confirm, updatedAt: now })
    .where((row) => row.and({ feedId, state: 'queued' }))
    .returningAll()
    .executeTakeFirst();
  if (queued) return queued;
  return tx
    .insertInto('feedRuns')
    .values({ feedId, state: 'queued', confirm, counts: JSON.stringify(NO_COUNTS), startedAt: now, updatedAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}
