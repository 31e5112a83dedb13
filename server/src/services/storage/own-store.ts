import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import { keysOf } from './file-keys.ts';
import { findFile, type FileStore, type WithStore } from './file-store.ts';

type Needs = Pick<Core, 'db'> & WithStore;

class ForeignStore extends Error {
  constructor() {
    const advice = 'Every process needs the same S3_URL, or else one shared DATA_DIR';
    const escape = 'If the files are lost for good, start once with `kvadrat serve --accept-store`';
    super(`this is not the file store that the database was used with. ${advice}. ${escape}`);
  }
}

const keyOf = (id: string): string => `${id}.mark`;

async function markOf(db: Database): Promise<string | undefined> {
  return (await sql<{ id: string }>`select id from store_marks`.execute(db)).rows[0]?.id;
}

async function holdsAny(store: FileStore, keys: string[]): Promise<boolean> {
  return (await Promise.all(keys.map((key) => findFile(store, key)))).some(Boolean);
}

/** A store is the database's own if it holds its mark, or some of its files. Says whether it holds the mark. */
export async function requireOwnStore({ db, store }: Needs): Promise<boolean> {
  const mark = await markOf(db);
  if (mark && (await holdsAny(store, [keyOf(mark)]))) return true;
  const files = await db.selectFrom('files').select(['id', 'kind']).limit(10).execute();
  const isUnused = !mark && files.length === 0;
  if (isUnused || (await holdsAny(store, files.flatMap(keysOf)))) return false;
  throw new ForeignStore();
}

/** Makes this store the database's own. */
export async function markStore({ db, store }: Needs): Promise<void> {
  const id = randomUUID();
  await store.put(keyOf(id), Buffer.from(id));
  await sql`with old as (delete from store_marks) insert into store_marks values (${id})`.execute(db);
}

/** Stops a server that would answer 404 for every photo. One whose store is down or full starts, and says so when asked. */
export async function claimStore({ db, store, log }: Needs & Pick<Core, 'log'>, accept = false): Promise<void> {
  const claiming = db.transaction().execute(async (tx) => {
    // Processes that start together take turns. The lock is no write, so it works on a read-only database.
    await sql`select pg_advisory_xact_lock(hashtext('store_marks'))`.execute(tx);
    if (accept || !(await requireOwnStore({ db: tx, store }))) await markStore({ db: tx, store });
  });
  await claiming.catch((err: unknown) => {
    if (err instanceof ForeignStore) throw err;
    log.warn({ err }, 'the file store could not be checked');
  });
}
