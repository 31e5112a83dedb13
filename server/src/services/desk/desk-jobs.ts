import { worker, type Job, type Worker } from '../../shared/jobs.ts';
import { inTransaction, listingsPerTurn, type Transactor, type Work } from '../../shared/work.ts';
import { giveWay } from '../../utils/give-way.ts';
import { inNameOf } from '../access/ownership.ts';
import { closeListings } from '../deals/stages/cancelling.ts';

export const clearMarketJob: Job<{ userId: string }> = { name: 'archive-suspended-listings' };

/** Archives some of a suspended owner's listings, published ones first, and says whether there may be more. */
export async function archiveBatch(work: Work, userId: string): Promise<boolean> {
  const most = listingsPerTurn(work.settings);
  const listings = await work.tx
    .selectFrom('listings')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['listings.id', 'status', 'ownerId', 'companyId', 'suspendedReason'])
    .where(inNameOf(userId))
    .where('status', 'in', ['in_review', 'published'])
    .where('suspendedReason', 'is not', null)
    .orderBy('status', 'desc')
    .limit(most)
    .forNoKeyUpdate('listings')
    .execute();
  await closeListings(work, listings, listings[0]?.suspendedReason ?? undefined);
  return listings.length === most;
}

/** Archives all that a suspended owner still has on the market, unless `signal` stops it first. */
export async function clearMarket(core: Transactor, userId: string, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted && (await inTransaction(core, (work) => archiveBatch(work, userId)))) await giveWay();
}

export function deskJobs(core: Transactor): Worker[] {
  return [worker(clearMarketJob, ({ userId }) => clearMarket(core, userId))];
}
