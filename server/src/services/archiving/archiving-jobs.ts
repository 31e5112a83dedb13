import { scheduled, type Worker } from '../../shared/jobs.ts';
import type { Transactor } from '../../shared/work.ts';
import { chaseConfirmations } from './expiry.ts';

/** Hourly through the Moscow working day, so that no reminder arrives at night. */
export function archivingJobs(core: Transactor): Worker[] {
  return [scheduled('chase-confirmations', '10 6-15 * * *', () => chaseConfirmations(core))];
}
