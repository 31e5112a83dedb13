import type { Core } from '../../shared/core.ts';
import type { Worker } from '../../shared/jobs.ts';

export function searchJobs(_core: Core): Worker[] {
  return [];
}
