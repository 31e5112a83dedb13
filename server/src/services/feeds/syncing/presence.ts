import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { DAY, shifted } from '#shared/time/durations';
import { inTransaction, type Transactor, type Work } from '../../../shared/work.ts';
import { inBatches } from '../../../utils/batches.ts';
import { closeListing } from '../../deals/stages/cancelling.ts';
import { lockListing } from '../../listings/listing-rows.ts';
import type { FeedRecord } from '../feed-records.ts';
import { HAS_OPEN_DEAL, keptListings, OFFERED } from '../kept-listings.ts';
import type { RunRecord } from '../run-records.ts';
import { saveRun, stepOf } from './run-steps.ts';

/** Often enough that no reminder is ever due, and seldom enough that nearly every run writes no listing. */
const CONFIRM_AFTER = 7 * DAY;
const CONFIRMED_AT_ONCE = 100;

/** A timeline's notes are in Russian, as a cancelled deal's reason is. */
const GONE_NOTE = 'Предложения больше нет в фиде';

export async function confirmPresent(core: Transactor, feed: FeedRecord): Promise<void> {
  const due = await keptListings(core.db, feed)
    .select('id')
    .where((row) => row.and({ status: 'published', isGone: false }))
    .where('confirmedAt', '<=', shifted(core.clock.now(), -CONFIRM_AFTER))
    .orderBy('id')
    .execute();
  for await (const batch of inBatches(due, CONFIRMED_AT_ONCE)) {
    await inTransaction(core, ({ tx, now }) =>
      tx
        .updateTable('listings')
        .set({ confirmedAt: now })
        .where(sql<boolean>`id = any(${batch.map(({ id }) => id)}::uuid[])`)
        .where('status', '=', 'published')
        .execute(),
    );
  }
}

function goneListings(db: Transactor['db'], feed: FeedRecord): ReturnType<typeof keptListings> {
  return keptListings(db, feed).where('isGone', '=', true).where('status', 'in', OFFERED);
}

export async function countKeptForDeals({ tx }: Work, feed: FeedRecord): Promise<number> {
  return (await goneListings(tx, feed).select('id').where(HAS_OPEN_DEAL).execute()).length;
}

async function withdraw(work: Work, feed: FeedRecord, run: RunRecord, id: string): Promise<void> {
  const { tx } = work;
  const listing = await lockListing(work, id);
  const isFree = goneListings(tx, feed)
    .select('id')
    .where('id', '=', id)
    .where((row) => row.not(HAS_OPEN_DEAL));
  if (!(await isFree.executeTakeFirst())) return;
  await closeListing(work, listing, GONE_NOTE);
  await tx
    .updateTable('listingSources')
    .set({ withdrawnRevision: listing.revision })
    .where('listingId', '=', id)
    .execute();
  await saveRun(work, run.id, { counts: JSON.stringify({ ...run.counts, archived: run.counts.archived + 1 }) });
}

/** Archives the listings whose offers have gone, also those whose deals have ended since. Says whether it got through them. */
export async function withdrawGone(
  core: Transactor,
  feed: FeedRecord,
  run: RunRecord,
  deadline: number,
): Promise<boolean> {
  const gone = await goneListings(core.db, feed)
    .select('id')
    .where((row) => row.not(HAS_OPEN_DEAL))
    .execute();
  for (const { id } of gone) {
    await stepOf(core, run, (work, current, latest) => withdraw(work, current, latest, id));
    await setImmediate();
    if (performance.now() > deadline) return false;
  }
  return true;
}
