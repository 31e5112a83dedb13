import type { User } from '#shared/accounts/user';
import type { Work } from '../../shared/work.ts';
import { inBatches } from '../../utils/batches.ts';
import { deleteGrant } from '../accounts/curators.ts';
import { readRecordedWaysIn, type RecordedWaysIn } from '../accounts/recorded-ways-in.ts';
import { addIdentity, noteWaysIn } from '../accounts/ways-in.ts';
import { depart } from '../companies/leaving.ts';
import { takeOffMarket } from '../desk/suspension.ts';
import { closeAccount } from '../privacy/deletion.ts';
import type { FileStore } from '../storage/file-store.ts';
import {
  deletionKey,
  departureKey,
  liftingKey,
  queueTombstone,
  readTombstone,
  resetKey,
  revocationKey,
  suspensionKey,
} from '../storage/tombstones.ts';

const READS_AT_ONCE = 32;

/** A tombstone outlives the account, so it holds none of the curator's words. */
const LOST_REASON = {
  en: 'Suspended by a curator. The reason was lost when the service was restored from a backup',
  ru: 'Аккаунт заблокирован куратором. Причина утрачена при восстановлении сервиса из резервной копии',
};

async function latestTombstone(stores: FileStore[], key: string): Promise<string | undefined> {
  const times = await Promise.all(stores.map((store) => readTombstone(store, key)));
  return times
    .filter((time) => time !== undefined)
    .sort()
    .at(-1);
}

/** The restored accounts that have this tombstone, each with its time. */
async function* marked(
  { tx }: Work,
  stores: FileStore[],
  keyOf: (userId: string) => string,
): AsyncGenerator<Pick<User, 'id' | 'language' | 'suspendedReason'> & { at: string }> {
  const living = tx.selectFrom('users').select(['id', 'language', 'suspendedReason']).where('deletedAt', 'is', null);
  for await (const batch of inBatches(await living.execute(), READS_AT_ONCE)) {
    const read = batch.map(async (user) => ({ user, at: await latestTombstone(stores, keyOf(user.id)) }));
    for (const { user, at } of await Promise.all(read)) if (at !== undefined) yield { ...user, at };
  }
}

/** Suspends the restored accounts that were suspended after the backup and not let off since, and counts them. */
export async function suspendAgain(work: Work, stores: FileStore[]): Promise<number> {
  let count = 0;
  for await (const { id, language, suspendedReason, at } of marked(work, stores, suspensionKey)) {
    const liftedAt = await latestTombstone(stores, liftingKey(id));
    if (suspendedReason !== null || (liftedAt !== undefined && liftedAt >= at)) continue;
    await takeOffMarket(work, id, LOST_REASON[language]);
    count++;
  }
  return count;
}

/** Closes the restored accounts that were deleted after the backup, and gives their ids. */
export async function deleteAgain(work: Work, stores: FileStore[]): Promise<string[]> {
  const deleted = await Array.fromAsync(marked(work, stores, deletionKey), ({ id }) => id);
  for (const id of deleted) {
    await closeAccount(work, id);
    await queueTombstone(work, deletionKey(id));
  }
  return deleted;
}

/** Takes the role from the restored curators who lost it after their grant, and gives their addresses. */
export async function revokeAgain(work: Work, stores: FileStore[]): Promise<string[]> {
  const revoked: string[] = [];
  for (const { identifier, grantedAt } of await work.tx.selectFrom('curatorGrants').selectAll().execute()) {
    const revokedAt = await latestTombstone(stores, revocationKey(identifier));
    if (revokedAt === undefined || revokedAt < grantedAt) continue;
    await deleteGrant(work, identifier);
    await queueTombstone(work, revocationKey(identifier));
    revoked.push(identifier);
  }
  return revoked;
}

/** Ends the restored memberships that ended after the backup. */
export async function removeMembersAgain(work: Work, stores: FileStore[]): Promise<void> {
  for (const { companyId, userId, joinedAt } of await work.tx.selectFrom('companyMembers').selectAll().execute()) {
    const leftAt = await latestTombstone(stores, departureKey(companyId, userId));
    if (leftAt !== undefined && leftAt >= joinedAt) await depart(work, companyId, userId);
  }
}

/** Forgets the restored authenticators that were reset after they were enrolled. */
export async function resetAgain(work: Work, stores: FileStore[]): Promise<void> {
  const { tx } = work;
  for (const { userId, enrolledAt } of await tx.selectFrom('authenticators').selectAll().execute()) {
    const resetAt = await latestTombstone(stores, resetKey(userId));
    if (resetAt === undefined || resetAt < enrolledAt) continue;
    await tx.deleteFrom('authenticators').where('userId', '=', userId).execute();
    await queueTombstone(work, resetKey(userId));
  }
}

/** The restored accounts whose ways in changed after the backup, each with what they became. */
async function* withLaterWaysIn({ tx }: Work, stores: FileStore[]): AsyncGenerator<RecordedWaysIn & { id: string }> {
  const living = tx.selectFrom('users').select(['id', 'waysInChangedAt']).where('deletedAt', 'is', null);
  for await (const batch of inBatches(await living.execute(), READS_AT_ONCE)) {
    const read = batch.map(async ({ id, waysInChangedAt }) => {
      const records = await Promise.all(stores.map((store) => readRecordedWaysIn(store, id)));
      const later = records.flatMap((each) => (each && each.at > (waysInChangedAt ?? '') ? [{ id, ...each }] : []));
      return later.sort((a, b) => a.at.localeCompare(b.at)).slice(-1);
    });
    yield* (await Promise.all(read)).flat();
  }
}

/** Gives those accounts their present ways in, and counts them. */
export async function changeWaysInAgain(work: Work, stores: FileStore[]): Promise<number> {
  const changes = [];
  // All the old ones go first, since an address or number may have passed from one account to another.
  for await (const change of withLaterWaysIn(work, stores)) {
    await work.tx.updateTable('users').set({ email: null }).where('id', '=', change.id).execute();
    const old = work.tx.deleteFrom('identities').where('userId', '=', change.id).returning('identifier');
    changes.push({ ...change, earlier: (await old.execute()).map(({ identifier }) => identifier) });
  }
  for (const { id, at, identifiers, earlier } of changes) {
    for (const identifier of identifiers) await addIdentity(work, id, identifier);
    await noteWaysIn(work, id, earlier, at);
  }
  return changes.length;
}

/** An invitation is a way in too, and may have been withdrawn since. */
export async function endAllSignIns({ tx }: Work): Promise<void> {
  await tx.deleteFrom('companyInvitations').execute();
  await tx.deleteFrom('signIns').execute();
  await tx.deleteFrom('signInCodes').execute();
}
