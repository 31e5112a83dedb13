import { sql } from 'kysely';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import { scheduled, worker, type Worker } from '../../shared/jobs.ts';
import { giveWay } from '../../utils/give-way.ts';
import type { WithStore } from './file-store.ts';
import { tombstoneJob, writeTombstone } from './tombstones.ts';

/** Does what PostgreSQL's own background processes would, a table at a time and only where a tenth has changed. */
async function tidyEmbedded(db: Database): Promise<void> {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql<{ name: string }>`
    select relid::regclass::text as name from pg_stat_user_tables join pg_class on pg_class.oid = relid
    where greatest(n_dead_tup, n_mod_since_analyze) > 50 + reltuples / 10`.execute(db);
  // Everybody waits while a table is sampled, and the usual 30,000 listings would take a second. This samples 3,000.
  await sql`set default_statistics_target = 10`.execute(db);
  for (const { name } of rows) {
    await sql`vacuum (analyze) ${sql.raw(name)}`.execute(db);
    await giveWay();
  }
  await sql`checkpoint`.execute(db);
}

export function storageJobs({ db, settings, store }: Pick<Core, 'db' | 'settings'> & WithStore): Worker[] {
  // The job exists on PostgreSQL too, so that both databases have the same queues.
  const tidy = (): Promise<void> => (settings.DATABASE_URL ? Promise.resolve() : tidyEmbedded(db));
  return [
    scheduled('tidy-embedded-database', '*/5 * * * *', tidy),
    worker(tombstoneJob, (tombstone) => writeTombstone(store, tombstone)),
  ];
}
