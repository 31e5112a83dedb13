import { sql } from 'kysely';
import type { Core } from '../../shared/core.ts';
import { worker, type Job, type Worker } from '../../shared/jobs.ts';
import { inTransaction, listingsPerTurn, type Work } from '../../shared/work.ts';
import { inBatches } from '../../utils/batches.ts';
import { giveWay } from '../../utils/give-way.ts';
import { dealsInNameOf } from '../access/deal-access.ts';
import { inNameOf } from '../access/ownership.ts';
import { waysInKey } from '../accounts/recorded-ways-in.ts';
import { removeBuilding } from '../buildings/editing.ts';
import { handOverBatch } from '../companies/handover.ts';
import { removeUnusedFiles } from '../files/remove-files.ts';
import { leasesInNameOf, leaveLease } from '../leases/leaving.ts';
import { markPopularityDue } from '../popularity/recount.ts';
import { leaveShortlists } from '../shortlists/members.ts';
import type { WithStore } from '../storage/file-store.ts';
import { eraseConversation } from './erase-conversations.ts';
import { eraseFromDeal, leaveCuratedDeals } from './erase-deals.ts';
import { eraseListings, passOnReports } from './erase-listings.ts';
import { PERSONAL_DATA } from './personal-data.ts';

export type ErasureNeeds = Core & WithStore;

/** Tried for twelve days, where other jobs give up after half a day. */
export const eraseJob: Job<{ userId: string }> = { name: 'erase-account', queue: { retryLimit: 300 } };

const FILES_AT_ONCE = 20;

/** Removes the rows that are nobody's but this person's. */
export async function deleteOwnRows(work: Work, userId: string): Promise<void> {
  const { tx } = work;
  await leaveShortlists(work, userId);
  const favourites = await tx.selectFrom('favourites').select('listingId').where('userId', '=', userId).execute();
  await markPopularityDue(
    tx,
    favourites.map(({ listingId }) => listingId),
  );
  for (const [column, { fate }] of Object.entries(PERSONAL_DATA)) {
    if (fate !== 'deleted') continue;
    const [table = '', name] = column.split('.');
    const person = /_(id|by)$/.test(name ?? '')
      ? userId
      : sql`any(select identifier from identities where user_id = ${userId})`;
    await sql`delete from ${sql.raw(table)} where ${sql.raw(column)} = ${person}`.execute(tx);
  }
}

/** Erases a short step each time it is advanced. Every step is safe to repeat. */
async function* steps(needs: ErasureNeeds, userId: string): AsyncGenerator {
  const { db } = needs;
  // What is a company's leaves the person's name first, and is not erased.
  while (await inTransaction(needs, (work) => handOverBatch(work, { userId }))) yield giveWay();

  const listings = await db
    .selectFrom('listings')
    .select('id')
    .where(inNameOf(userId))
    .orderBy(sql`status <> 'published'`)
    .execute();
  for await (const batch of inBatches(listings, listingsPerTurn(needs.settings))) {
    const ids = batch.map(({ id }) => id);
    yield inTransaction(needs, (work) => eraseListings(work, ids));
  }

  for (const { id } of await db.selectFrom('buildings').select('id').where(inNameOf(userId)).execute())
    yield inTransaction(needs, (work) => removeBuilding(work, id));

  const conversations = await db.selectFrom('conversations').select('id').where(dealsInNameOf(userId)).execute();
  for await (const batch of inBatches(conversations, 1)) {
    for (const { id } of batch) yield inTransaction(needs, (work) => eraseConversation(work, id));
  }

  for await (const batch of inBatches(await leasesInNameOf(db, userId), 1)) {
    for (const { id } of batch) yield inTransaction(needs, (work) => leaveLease(work, id, userId));
  }

  const deals = await db
    .selectFrom('deals')
    .select('id')
    .where(dealsInNameOf(userId))
    .orderBy('isOpen', 'desc')
    .execute();
  for await (const batch of inBatches(deals, 1)) {
    for (const { id } of batch) yield inTransaction(needs, (work) => eraseFromDeal(work, id, userId));
  }

  yield inTransaction(needs, async (work) => {
    await leaveCuratedDeals(work, userId);
    await deleteOwnRows(work, userId);
    await passOnReports(work, userId);
    // The stored reply to Start deal names the member who was responsible then.
    await sql`delete from idempotency_keys where reply ->> 'ownerId' = ${userId}`.execute(work.tx);
    // A complaint about a signed deal is part of its record.
    await sql`delete from reports where subject_user_id = ${userId} and not exists (
      select from deals where id = deal_id and stage in ('signed', 'completed'))`.execute(work.tx);
  });

  const files = await db.selectFrom('files').select('id').where(inNameOf(userId)).execute();
  for await (const batch of inBatches(files, FILES_AT_ONCE)) {
    const ids = batch.map(({ id }) => id);
    await db.deleteFrom('fileUses').where('fileId', 'in', ids).where('holder', '<>', 'deal').execute();
    yield removeUnusedFiles(needs, sql`id = any(${ids}::uuid[])`, FILES_AT_ONCE);
  }
  yield needs.store.delete(waysInKey(userId));
}

/** Erases what a closed account has left, unless `signal` stops it first. */
export async function eraseAccount(needs: ErasureNeeds, userId: string, signal?: AbortSignal): Promise<void> {
  const erasure = steps(needs, userId);
  while (!signal?.aborted && !(await erasure.next()).done);
}

export function privacyJobs(needs: ErasureNeeds): Worker[] {
  return [worker(eraseJob, ({ userId }) => eraseAccount(needs, userId))];
}
