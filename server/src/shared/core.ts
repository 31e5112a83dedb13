import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Database } from './database/database.ts';
import type { Jobs } from './jobs.ts';
import type { Settings } from './settings.ts';

/** What any service may need. Each asks only for its part: `Pick<Core, 'db'>`. */
export interface Core {
  db: Database;
  clock: Clock;
  jobs: Jobs;
  log: Logger;
  settings: Settings;
}
