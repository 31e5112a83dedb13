import { sql } from 'kysely';
import { shifted } from '#shared/time/durations';
import { CONFIRMATION_PERIOD, dueConfirmationStep, type ConfirmationState } from '#shared/trust/confirmation';
import type { Database } from '../../shared/database/database.ts';
import { scheduled, type Worker } from '../../shared/jobs.ts';
import { oldestFirst } from '../../shared/paging.ts';
import { inTransaction, type Transactor, type Work } from '../../shared/work.ts';
import { OWNER_COLUMNS, recipientsOf, type Owned } from '../access/ownership.ts';
import { closeListing } from '../deals/stages/cancelling.ts';
import { lockListing } from '../listings/listing-rows.ts';
import { notify } from '../notifications/notify.ts';

const BATCH = 200;

interface Unconfirmed extends ConfirmationState, Owned {
  id: string;
  title: string;
}

/** Written as the index `listings_by_confirmation` is, so that only overdue listings are ever read. */
const CAN_EXPIRE = sql<boolean>`status = 'published' and not is_sample`;
const COLUMNS = ['id', ...OWNER_COLUMNS, 'title', 'confirmedAt', 'sent', 'lastSentAt'] as const;

function readOverdue(db: Database, now: Date, last: Unconfirmed | undefined): Promise<Unconfirmed[]> {
  return db
    .selectFrom('listings')
    .leftJoin('confirmationReminders', 'listingId', 'id')
    .select(COLUMNS)
    .where(CAN_EXPIRE)
    .where('confirmedAt', '<=', shifted(now, -CONFIRMATION_PERIOD))
    .$call(oldestFirst('confirmedAt', 'id', last?.confirmedAt ? [last.confirmedAt, last.id] : undefined))
    .limit(BATCH)
    .execute();
}

/** Reads them again under their locks, since an owner may have confirmed meanwhile. */
async function lockAgain({ tx }: Work, listings: Unconfirmed[]): Promise<Unconfirmed[]> {
  const chosen = tx.selectFrom('listings').where(sql<boolean>`id = any(${listings.map(({ id }) => id)}::uuid[])`);
  await chosen.select('id').orderBy('id').forNoKeyUpdate().execute();
  return chosen.leftJoin('confirmationReminders', 'listingId', 'id').select(COLUMNS).where(CAN_EXPIRE).execute();
}

async function remind(work: Work, listings: Unconfirmed[]): Promise<void> {
  const reminders = (await lockAgain(work, listings)).flatMap((listing) => {
    const step = dueConfirmationStep(listing, work.now);
    return step === null || step === 'archive' ? [] : [{ ...listing, count: step === 'first_reminder' ? 1 : 2 }];
  });
  if (reminders.length === 0) return;

  await work.tx
    .insertInto('confirmationReminders')
    .values(reminders.map(({ id, count }) => ({ listingId: id, sent: count, lastSentAt: work.now })))
    .onConflict((conflict) =>
      conflict.column('listingId').doUpdateSet((row) => ({ sent: row.ref('excluded.sent'), lastSentAt: work.now })),
    )
    .execute();
  const kind = 'listing_confirmation_due';
  await notify(
    work,
    ...reminders.map(
      ({ id, title, count, ...listing }) =>
        ({ kind, to: recipientsOf(listing), by: null, listingId: id, title, count }) as const,
    ),
  );
}

async function hasOpenDeal({ tx }: Work, listingId: string): Promise<boolean> {
  const deal = await tx
    .selectFrom('deals')
    .select('id')
    .where('listingId', '=', listingId)
    .where('isOpen', '=', true)
    .limit(1)
    .executeTakeFirst();
  return deal !== undefined;
}

async function expire(work: Work, seen: Unconfirmed): Promise<void> {
  const listing = await lockListing(work, seen.id);
  const isUntouched = listing.status === 'published' && listing.confirmedAt === seen.confirmedAt;
  if (!isUntouched || (await hasOpenDeal(work, listing.id))) return;
  await closeListing(work, listing);
  const { id, title } = listing;
  await notify(work, { kind: 'listing_expired', to: recipientsOf(listing), by: null, listingId: id, title });
}

/** Reminds the owners of unconfirmed listings, and archives those whose reminders ran out. Every query is short. */
async function chaseConfirmations(core: Transactor): Promise<void> {
  const now = core.clock.now();
  let batch: Unconfirmed[] = [];
  do {
    batch = await readOverdue(core.db, now, batch.at(-1));
    const due = batch.filter((listing) => dueConfirmationStep(listing, now) !== null);
    const expired = due.filter((listing) => dueConfirmationStep(listing, now) === 'archive');
    if (due.length > expired.length) await inTransaction(core, (work) => remind(work, due));
    for (const listing of expired) await inTransaction(core, (work) => expire(work, listing));
  } while (batch.length === BATCH);
}

/** Hourly through the Moscow working day, so that no reminder arrives at night. */
export function archivingJobs(core: Transactor): Worker[] {
  return [scheduled('chase-confirmations', '10 6-15 * * *', () => chaseConfirmations(core))];
}
