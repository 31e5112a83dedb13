import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { MINUTE, SECOND } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';

/** A server that is never quiet is tidied after this long all the same. */
const LONGEST_PUT_OFF = 30 * MINUTE;
/** The job queue's own polling stays under this share of the event loop's time. */
const QUIET_LOAD = 0.1;
const LOOKS = 2;

async function findsQuietSecond(): Promise<boolean> {
  for (let look = 0; look < LOOKS; look++) {
    const before = performance.eventLoopUtilization();
    await sleep(SECOND);
    if (performance.eventLoopUtilization(before).utilization < QUIET_LOAD) return true;
  }
  return false;
}

/** Does what PostgreSQL's own background processes would, and only where a tenth of a table has changed. */
async function tidy(db: Database): Promise<void> {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql<{ name: string }>`
    select relid::regclass::text as name from pg_stat_user_tables join pg_class on pg_class.oid = relid
    where greatest(n_dead_tup, n_mod_since_analyze) > 50 + reltuples / 10`.execute(db);
  // Everybody waits while a table is sampled, and the usual 30,000 listings would take a second. This samples 3,000.
  await sql`set default_statistics_target = 10`.execute(db);
  for (const statement of [...rows.flatMap(({ name }) => [`vacuum ${name}`, `analyze ${name}`]), 'checkpoint']) {
    const start = performance.now();
    await sql.raw(statement).execute(db);
    // None can be cut shorter. An equal rest lets all who queued behind one be served before the next.
    await sleep(performance.now() - start);
  }
}

/** Gives the scheduled work. It stops the embedded database's only session, so it waits for a time when nobody is served. */
export function embeddedTidier({ db, clock }: Pick<Core, 'db' | 'clock'>): () => Promise<void> {
  let dueSince: number | undefined;
  return async () => {
    const now = clock.now().getTime();
    dueSince ??= now;
    if (now - dueSince < LONGEST_PUT_OFF && !(await findsQuietSecond())) return;
    await tidy(db);
    dueSince = undefined;
  };
}
