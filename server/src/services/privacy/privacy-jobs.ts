import { worker, type Worker } from '../../shared/jobs.ts';
import { eraseAccount, eraseJob, type ErasureNeeds } from './erasure.ts';

export function privacyJobs(needs: ErasureNeeds): Worker[] {
  return [worker(eraseJob, ({ userId }) => eraseAccount(needs, userId))];
}
