import { sql } from 'kysely';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { worker, type Job, type Worker } from '../../shared/jobs.ts';
import { inTransaction, type Transactor, type Work } from '../../shared/work.ts';
import { lastApprovedFacts } from '../listings/revisions.ts';
import { notify, type Notice } from '../notifications/notify.ts';

type Alert = Omit<Notice, 'to'> & { listingId: string };

const alertJob: Job<Alert> = { name: 'favourite-alerts' };

async function wasArchivedSinceApproval({ tx }: Work, listingId: string): Promise<boolean> {
  const { rows } = await sql<{ to: string }>`
    select "to" from status_events where entity_id = ${listingId} and "to" in ('published', 'archived')
    order by seq desc offset 1 limit 1`.execute(tx);
  return rows[0]?.to === 'archived';
}

/** Call it once the approval's status event is written, and before its revision is marked approved. */
export async function queueFavouriteAlerts(work: Work, listing: ListingRow): Promise<void> {
  const before = await lastApprovedFacts(work.tx, listing.id);
  if (!before || listing.price === null) return;

  const { id: listingId, title, price, dealKind } = listing;
  const about = { by: listing.ownerId, listingId, title, price, dealKind };
  if (await wasArchivedSinceApproval(work, listing.id)) {
    await work.jobs.send(work.tx, alertJob, { ...about, kind: 'favourite_returned' });
  } else if (before.dealKind === listing.dealKind && listing.price < before.price) {
    await work.jobs.send(work.tx, alertJob, { ...about, kind: 'favourite_price_drop', earlierPrice: before.price });
  }
}

async function alertFans(work: Work, alert: Alert): Promise<void> {
  const fans = await work.tx
    .selectFrom('favourites')
    .select('userId')
    .where('listingId', '=', alert.listingId)
    .execute();
  await notify(work, { ...alert, to: fans.map(({ userId }) => userId) });
}

export function favouritesJobs(core: Transactor): Worker[] {
  return [worker(alertJob, (alert) => inTransaction(core, (work) => alertFans(work, alert)))];
}
