import { sql } from 'kysely';
import type { Database } from '../../shared/database/database.ts';

interface JobCount {
  queue: string;
  state: string;
  count: number;
}

export async function countWaitingJobs(db: Database): Promise<JobCount[]> {
  const { rows } = await sql<JobCount>`
    select name as queue, state::text, count(*) from pgboss.job
    where state in ('retry', 'failed') or (state = 'created' and start_after <= now())
    group by name, state`.execute(db);
  return rows;
}
