import type { Core } from '../../shared/core.ts';
import type { Worker } from '../../shared/jobs.ts';

export function importsJobs(_core: Core): Worker[] {
  return [];
}
