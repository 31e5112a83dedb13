import { sql, type RawBuilder } from 'kysely';
import { DAY, shifted } from '#shared/time/durations';
import type { ListingRow } from '../../../shared/database/tables/listings.ts';
import { inTransaction, listingsPerTurn, type Transactor, type Work } from '../../../shared/work.ts';
import { inBatches } from '../../../utils/batches.ts';
import { closeListings } from '../../deals/stages/cancelling.ts';
import type { FeedRecord } from '../feed-records.ts';
import { HAS_OPEN_DEAL, keptListings, OFFERED } from '../kept-listings.ts';
import type { RunRecord } from '../run-records.ts';
import { saveRun, stepOf } from './run-steps.ts';

/** Often enough that no reminder is ever due, and seldom enough that nearly every run writes no listing. */
const CONFIRM_AFTER = 7 * DAY;

/** A timeline's notes are in Russian, as a cancelled deal's reason is. */
const GONE_NOTE = 'Предложения больше нет в фиде';

type Ref = Pick<ListingRow, 'id'>;

const isAmong = (listings: Ref[]): RawBuilder<boolean> =>
  sql`listings.id = any(${listings.map(({ id }) => id)}::uuid[])`;

export async function confirmPresent(core: Transactor, feed: FeedRecord): Promise<void> {
  const due = await keptListings(core.db, feed)
    .select('id')
    .where((row) => row.and({ status: 'published', isGone: false }))
    .where('confirmedAt', '<=', shifted(core.clock.now(), -CONFIRM_AFTER))
    .orderBy('id')
    .execute();
  for await (const batch of inBatches(due, listingsPerTurn(core.settings))) {
    await inTransaction(core, ({ tx, now }) =>
      tx
        .updateTable('listings')
        .set({ confirmedAt: now })
        .where(isAmong(batch))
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

async function withdraw(work: Work, feed: FeedRecord, run: RunRecord, batch: Ref[]): Promise<void> {
  const { tx } = work;
  // Apart from the next query, which then sees a deal that was opened while this one waited.
  await tx.selectFrom('listings').select('id').where(isAmong(batch)).orderBy('id').forNoKeyUpdate().execute();
  const leaving = await goneListings(tx, feed)
    .selectAll('listings')
    .where(isAmong(batch))
    .where((row) => row.not(HAS_OPEN_DEAL))
    .execute();
  await closeListings(work, leaving, GONE_NOTE);
  await sql`update listing_sources set withdrawn_revision = revision
    from listings where listings.id = listing_id and ${isAmong(leaving)}`.execute(tx);
  const archived = run.counts.archived + leaving.length;
  await saveRun(work, run.id, { counts: JSON.stringify({ ...run.counts, archived }) });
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
  for await (const batch of inBatches(gone, listingsPerTurn(core.settings))) {
    await stepOf(core, run, (work, current, latest) => withdraw(work, current, latest, batch));
    if (performance.now() > deadline) return false;
  }
  return true;
}
