import { sql } from 'kysely';
import { DAY, shifted } from '#shared/time/durations';
import { scheduled, type Worker } from '../../shared/jobs.ts';
import { removeUnusedFiles } from './remove-files.ts';
import type { FileNeeds } from './save-file.ts';

const UNUSED_LIFE = 30 * DAY;
const BATCH = 50;

export function filesJobs(needs: FileNeeds): Worker[] {
  return [
    scheduled('remove-unused-files', '30 1 * * *', async () => {
      const isOld = sql<boolean>`last_used_at < ${shifted(needs.clock.now(), -UNUSED_LIFE)}`;
      while ((await removeUnusedFiles(needs, isOld, BATCH)) === BATCH);
    }),
  ];
}
