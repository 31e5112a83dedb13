import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Core } from '../../shared/core.ts';
import { findFile, type FileStore, type WithStore } from '../storage/file-store.ts';

export interface WithCodeKey {
  /** Call it outside a transaction. */
  codeKey: () => Promise<Buffer>;
}

const NAME = 'sign-in-codes.key';
const BYTES = 32;

async function readKey(store: FileStore): Promise<Buffer | undefined> {
  const key = await findFile(store, NAME);
  return key?.length === BYTES ? key : undefined;
}

/** Processes that start together take turns, and all get the first one's key. */
function makeKey({ db, store }: Pick<Core, 'db'> & WithStore): Promise<Buffer> {
  return db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtext(${NAME}))`.execute(tx);
    const made = await readKey(store);
    if (made) return made;
    const key = randomBytes(BYTES);
    await store.put(NAME, key);
    return key;
  });
}

/**
 * The key with which codes are hashed. It lives in the file store, which every process shares, and never in the database
 * or a backup: a reader of those could otherwise try all million codes.
 */
export function openCodeKey(needs: Pick<Core, 'db'> & WithStore): WithCodeKey['codeKey'] {
  let key: Buffer | undefined;
  return async () => (key ??= (await readKey(needs.store)) ?? (await makeKey(needs)));
}
