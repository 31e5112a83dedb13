import * as z from 'zod';
import type { Core } from '../../shared/core.ts';
import type { Job } from '../../shared/jobs.ts';
import { findFile, type FileStore, type WithStore } from '../storage/file-store.ts';

/** An account's ways in as of their last change. It is kept in the file store, so that a restore revives no older one. */
const RecordedWaysIn = z.object({ at: z.string(), identifiers: z.array(z.string()).min(1) });
export type RecordedWaysIn = z.output<typeof RecordedWaysIn>;

export const waysInKey = (userId: string): string => `${userId}.ways-in`;

export const recordWaysInJob: Job<{ userId: string }> = { name: 'record-ways-in', queue: { retryLimit: 300 } };

export async function recordWaysIn({ db, store }: Pick<Core, 'db'> & WithStore, userId: string): Promise<void> {
  const held = await db
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'userId')
    .select(['identifier', 'waysInChangedAt'])
    .where('userId', '=', userId)
    .execute();
  const at = held[0]?.waysInChangedAt;
  if (!at) return;
  const record: RecordedWaysIn = { at, identifiers: held.map(({ identifier }) => identifier) };
  await store.put(waysInKey(userId), Buffer.from(JSON.stringify(record)));
}

/** A file that a crash cut short counts as none. */
export async function readRecordedWaysIn(store: FileStore, userId: string): Promise<RecordedWaysIn | undefined> {
  const file = await findFile(store, waysInKey(userId));
  try {
    return file && RecordedWaysIn.parse(JSON.parse(file.toString()));
  } catch {
    return undefined;
  }
}
