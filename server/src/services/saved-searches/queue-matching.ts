import type { Job } from '../../shared/jobs.ts';
import type { Work } from '../../shared/work.ts';

export interface Approved {
  listingId: string;
  approvedAt: string;
}

export const matchingJob: Job<Approved> = { name: 'match-saved-searches' };

/** Has a listing that was just approved, or checked again, matched against saved searches, after this transaction. */
export function queueMatching({ tx, jobs, now }: Work, listingId: string): Promise<void> {
  return jobs.send(tx, matchingJob, { listingId, approvedAt: now.toISOString() });
}
