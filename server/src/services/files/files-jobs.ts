import { DAY, shifted } from '#shared/time/durations';
import { scheduled, type Worker } from '../../shared/jobs.ts';
import { keysOf } from './file-keys.ts';
import type { FileNeeds } from './save-file.ts';

const UNUSED_LIFE = 30 * DAY;
const BATCH = 50;

/** The rows stay locked until their bytes are gone, so a failure is retried and nothing can start to use them. */
function removeBatch({ db, clock, store }: FileNeeds): Promise<number> {
  return db.transaction().execute(async (tx) => {
    const unused = tx
      .selectFrom('files')
      .select('id')
      .where('lastUsedAt', '<', shifted(clock.now(), -UNUSED_LIFE))
      .where(({ not, exists, selectFrom }) =>
        not(exists(selectFrom('fileUses').select('fileId').whereRef('fileId', '=', 'files.id'))),
      )
      .limit(BATCH)
      .forUpdate()
      .skipLocked();
    const removed = await tx.deleteFrom('files').where('id', 'in', unused).returning(['id', 'kind']).execute();
    await Promise.all(removed.flatMap(keysOf).map((key) => store.delete(key)));
    return removed.length;
  });
}

export function filesJobs(needs: FileNeeds): Worker[] {
  return [
    scheduled('remove-unused-files', '30 1 * * *', async () => {
      while ((await removeBatch(needs)) === BATCH);
    }),
  ];
}
