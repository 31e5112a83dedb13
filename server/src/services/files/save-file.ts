import { randomUUID } from 'node:crypto';
import type { Insertable, Selectable } from 'kysely';
import type { Core } from '../../shared/core.ts';
import type { Tables } from '../../shared/database/database.ts';
import type { Content, WithStore } from '../storage/file-store.ts';
import { keysOf } from '../storage/file-keys.ts';

export type StoredFile = Selectable<Tables['files']>;
export type FileNeeds = Pick<Core, 'db' | 'clock'> & WithStore;

type NewFile = Omit<Insertable<Tables['files']>, 'id' | 'createdAt' | 'lastUsedAt'>;

/** Stores one content per key, then the row, so a row never lacks its bytes. Call it outside a transaction. */
export async function saveFile(
  { db, clock, store }: FileNeeds,
  file: NewFile,
  contents: Content[],
): Promise<StoredFile> {
  const id = randomUUID();
  const keys = keysOf({ id, kind: file.kind });
  const puts = contents.map((content, index) => store.put(keys[index] as string, content));
  try {
    await Promise.all(puts);
  } catch (error) {
    await Promise.allSettled(puts);
    await Promise.allSettled(keys.map((key) => store.delete(key)));
    throw error;
  }
  const now = clock.now();
  return db
    .insertInto('files')
    .values({ ...file, id, createdAt: now, lastUsedAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}
