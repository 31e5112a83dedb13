import { worker, type Job, type Worker } from '../../shared/jobs.ts';
import { inTransaction, type Transactor, type Work } from '../../shared/work.ts';
import { inNameOf } from '../access/ownership.ts';
import { closeListing } from '../deals/stages/cancelling.ts';

const BATCH = 25;

export const clearMarketJob: Job<{ userId: string }> = { name: 'archive-suspended-listings' };

/** Archives some of a suspended owner's listings, published ones first, and says whether there may be more. */
export async function archiveBatch(work: Work, userId: string): Promise<boolean> {
  const listings = await work.tx
    .selectFrom('listings')
    .innerJoin('users', 'users.id', 'ownerId')
    .selectAll('listings')
    .select('suspendedReason')
    .where(inNameOf(userId))
    .where('status', 'in', ['in_review', 'published'])
    .where('suspendedReason', 'is not', null)
    .orderBy('status', 'desc')
    .limit(BATCH)
    .forNoKeyUpdate('listings')
    .execute();
  for (const listing of listings) await closeListing(work, listing, listing.suspendedReason ?? undefined);
  return listings.length === BATCH;
}

export function deskJobs(core: Transactor): Worker[] {
  return [
    worker(clearMarketJob, async ({ userId }) => {
      while (await inTransaction(core, (work) => archiveBatch(work, userId)));
    }),
  ];
}
