import type { Core } from '../../shared/core.ts';
import { scheduled, worker, type Worker } from '../../shared/jobs.ts';
import { sendDigests } from './digest.ts';
import { matchSavedSearches } from './matching.ts';
import { matchingJob } from './queue-matching.ts';

const NINE_IN_MOSCOW = '0 6 * * *';

export function savedSearchesJobs(core: Core): Worker[] {
  return [
    worker(matchingJob, (approved) => matchSavedSearches(core, approved)),
    scheduled('saved-search-digests', NINE_IN_MOSCOW, () => sendDigests(core)),
  ];
}
