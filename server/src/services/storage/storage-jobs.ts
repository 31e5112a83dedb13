import type { Core } from '../../shared/core.ts';
import { scheduled, worker, type Worker } from '../../shared/jobs.ts';
import type { WithStore } from './file-store.ts';
import { embeddedTidier } from './tidy-embedded.ts';
import { tombstoneJob, writeTombstone } from './tombstones.ts';

export function storageJobs(needs: Pick<Core, 'db' | 'clock' | 'settings'> & WithStore): Worker[] {
  const tidyEmbedded = embeddedTidier(needs);
  // The job exists on PostgreSQL too, so that both databases have the same queues.
  const tidy = (): Promise<void> => (needs.settings.DATABASE_URL ? Promise.resolve() : tidyEmbedded());
  return [
    scheduled('tidy-embedded-database', '*/5 * * * *', tidy),
    worker(tombstoneJob, (tombstone) => writeTombstone(needs.store, tombstone)),
  ];
}
