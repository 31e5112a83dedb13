import { DAY, MINUTE, SECOND, shifted } from '#shared/time/durations';
import { scheduled, worker, type Worker } from '../../shared/jobs.ts';
import { discardUploads, uploadsOf } from './import-records.ts';
import type { ImportNeeds } from './preview.ts';
import { advanceImport } from './running/advance.ts';
import { advanceJob } from './running/control.ts';

const SLICE = 4 * SECOND;
const STALLED_AFTER = 2 * MINUTE;

/** Well within the 30 days for which its uploads are kept. */
const IMPORT_LIFE = 7 * DAY;

/** Picks up an import whose process died, or whose command was interrupted. */
async function resumeStalled({ db, clock, jobs }: ImportNeeds): Promise<void> {
  const stalled = await db
    .updateTable('imports')
    .set({ updatedAt: clock.now() })
    .where('state', '=', 'running')
    .where('feedId', 'is', null)
    .where('updatedAt', '<', shifted(clock.now(), -STALLED_AFTER))
    .returning('id')
    .execute();
  for (const { id } of stalled) await jobs.send(db, advanceJob, { id });
}

async function removeOld({ db, clock }: ImportNeeds): Promise<void> {
  const old = await db
    .selectFrom('imports')
    .select('planId')
    .where('feedId', 'is', null)
    .where('createdAt', '<', shifted(clock.now(), -IMPORT_LIFE))
    .execute();
  for (const { planId } of old) {
    const removed = await db
      .deleteFrom('imports')
      .where('planId', '=', planId)
      .returning(['fileId', 'archive'])
      .execute();
    await discardUploads(db, removed.flatMap(uploadsOf));
  }
}

export function importsJobs(needs: ImportNeeds): Worker[] {
  return [
    worker(advanceJob, async ({ id }) => {
      if (await advanceImport(needs, id, SLICE)) await needs.jobs.send(needs.db, advanceJob, { id });
    }),
    scheduled('resume-imports', '* * * * *', () => resumeStalled(needs)),
    scheduled('remove-old-imports', '10 1 * * *', () => removeOld(needs)),
  ];
}
