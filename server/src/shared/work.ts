import type { Transaction } from 'kysely';
import type { Core } from './core.ts';
import type { Tables } from './database/database.ts';

/** One transaction. It has no outer `db`, because using that inside a transaction hangs the embedded database. */
export interface Work extends Pick<Core, 'jobs' | 'settings'> {
  tx: Transaction<Tables>;
  now: Date;
}

export type Transactor = Pick<Core, 'db' | 'clock' | 'jobs' | 'settings'>;

const DEADLOCK = '40P01';
const ATTEMPTS = 4;

/** Runs `use` in a transaction, and again if PostgreSQL ends it to break a deadlock. Lock a listing before its deals. */
export async function inTransaction<Result>(core: Transactor, use: (work: Work) => Promise<Result>): Promise<Result> {
  const { db, clock, jobs, settings } = core;
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute((tx) => use({ tx, now: clock.now(), jobs, settings }));
    } catch (error) {
      if ((error as { code?: unknown }).code !== DEADLOCK || attempt === ATTEMPTS) throw error;
    }
  }
}

/**
 * How many listings one transaction of bulk work should take off the market. The embedded database serves nobody else
 * meanwhile, so it takes few. PostgreSQL does, but after each commit every process's search must catch up.
 */
export function listingsPerTurn({ DATABASE_URL }: Core['settings']): number {
  return DATABASE_URL ? 200 : 12;
}
