import type { Work } from '../../shared/work.ts';
import { inBatches } from '../../utils/batches.ts';
import { deleteGrant } from '../accounts/curators.ts';
import { closeAccount } from '../privacy/deletion.ts';
import type { FileStore } from '../storage/file-store.ts';
import { deletionKey, queueTombstone, readTombstone, revocationKey } from '../storage/tombstones.ts';

const READS_AT_ONCE = 32;

async function latestTombstone(stores: FileStore[], key: string): Promise<string | undefined> {
  const times = await Promise.all(stores.map((store) => readTombstone(store, key)));
  return times
    .filter((time) => time !== undefined)
    .sort()
    .at(-1);
}

/** Closes the restored accounts that were deleted after the backup, and gives their ids. */
export async function deleteAgain(work: Work, stores: FileStore[]): Promise<string[]> {
  const living = await work.tx.selectFrom('users').select('id').where('deletedAt', 'is', null).execute();
  const deleted: string[] = [];
  for await (const batch of inBatches(living, READS_AT_ONCE)) {
    const times = await Promise.all(batch.map(({ id }) => latestTombstone(stores, deletionKey(id))));
    deleted.push(...batch.filter((_user, index) => times[index] !== undefined).map(({ id }) => id));
  }
  for (const id of deleted) {
    await closeAccount(work, id);
    await queueTombstone(work, deletionKey(id));
  }
  return deleted;
}

/** Takes the role from the restored curators who lost it after their grant, and gives their addresses. */
export async function revokeAgain(work: Work, stores: FileStore[]): Promise<string[]> {
  const revoked: string[] = [];
  for (const { email, grantedAt } of await work.tx.selectFrom('curatorGrants').selectAll().execute()) {
    const revokedAt = await latestTombstone(stores, revocationKey(email));
    if (revokedAt === undefined || revokedAt < grantedAt) continue;
    await deleteGrant(work, email);
    await queueTombstone(work, revocationKey(email));
    revoked.push(email);
  }
  return revoked;
}

export async function endAllSignIns({ tx }: Work): Promise<void> {
  await tx.deleteFrom('signIns').execute();
  await tx.deleteFrom('signInCodes').execute();
}
