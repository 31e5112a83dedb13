import type { Core } from '../../shared/core.ts';
import type { Job } from '../../shared/jobs.ts';
import { inTransaction, type Work } from '../../shared/work.ts';
import { sha256 } from '../../utils/hash.ts';
import { findFile, type FileStore, type WithStore } from './file-store.ts';

/** A note in the file store that something was taken away. It outlives the database, so a restore can take it away again. */
interface Tombstone {
  key: string;
  at: string;
}

export const deletionKey = (userId: string): string => `${userId}.deleted`;
export const revocationKey = (identifier: string): string => `${sha256(identifier)}.revoked`;
export const suspensionKey = (userId: string): string => `${userId}.suspended`;
export const departureKey = (companyId: string, userId: string): string => `${sha256(companyId + userId)}.left`;
export const resetKey = (userId: string): string => `${userId}.reset`;
export const liftingKey = (userId: string): string => `${userId}.lifted`;

export const tombstoneJob: Job<Tombstone> = { name: 'write-tombstone', queue: { retryLimit: 300 } };

export const writeTombstone = (store: FileStore, { key, at }: Tombstone): Promise<void> =>
  store.put(key, Buffer.from(at));

/** When it was taken away, if it was. */
export async function readTombstone(store: FileStore, key: string): Promise<string | undefined> {
  return (await findFile(store, key))?.toString();
}

export async function queueTombstone({ tx, now, jobs }: Work, key: string): Promise<Tombstone> {
  const tombstone = { key, at: now.toISOString() };
  await jobs.send(tx, tombstoneJob, tombstone);
  return tombstone;
}

/** Takes something away and writes its tombstone at once, since a command runs no jobs. The job sees to it if that fails. */
export async function withTombstone(
  needs: Core & WithStore,
  key: string,
  takeAway: (work: Work) => Promise<void>,
): Promise<void> {
  const tombstone = await inTransaction(needs, async (work) => {
    await takeAway(work);
    return queueTombstone(work, key);
  });
  await writeTombstone(needs.store, tombstone).catch((err: unknown) => {
    needs.log.warn({ err }, 'a tombstone was left to its job');
  });
}
