import { SYNC_EVERY_HOURS } from '#shared/feeds/feed';
import { HOUR, MINUTE, shifted } from '#shared/time/durations';
import { inTransaction, type Transactor } from '../../shared/work.ts';
import { openRun, queueRun, timedSyncJob } from './run-records.ts';

/** Longer than fetching, reading and planning the largest feed may take. */
export const STALLED_AFTER = 5 * MINUTE;

const FEEDS_A_MINUTE = 50;

export const nextSyncAfter = (now: Date): string => shifted(now, SYNC_EVERY_HOURS * HOUR);

export function queueDueFeeds(core: Transactor): Promise<void> {
  return inTransaction(core, async (work) => {
    const { tx, now } = work;
    const due = await tx
      .selectFrom('feeds')
      .select('id')
      .where((row) => row.not(row.ref('isPaused')))
      .where('nextSyncAt', '<=', now.toISOString())
      .orderBy('nextSyncAt')
      .limit(FEEDS_A_MINUTE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    for (const { id } of due) {
      await tx
        .updateTable('feeds')
        .set({ nextSyncAt: nextSyncAfter(now) })
        .where('id', '=', id)
        .execute();
      if (!(await openRun(tx, id))) await queueRun(work, id, timedSyncJob);
    }
  });
}

/** Picks up a run whose process died. Only a feed's oldest open run can have stalled; a later one waits for it. */
export async function resumeStalledRuns({ db, clock, jobs }: Transactor): Promise<void> {
  const oldest = db
    .selectFrom('feedRuns')
    .distinctOn('feedId')
    .select(['feedId', 'updatedAt'])
    .where('state', '<>', 'done')
    .orderBy('feedId')
    .orderBy('seq');
  const stalled = await db
    .selectFrom(oldest.as('oldest'))
    .select('feedId')
    .where('updatedAt', '<', shifted(clock.now(), -STALLED_AFTER))
    .execute();
  for (const data of stalled)
    await jobs.send(db, timedSyncJob, data, { singletonKey: data.feedId, singletonSeconds: 300 });
}
