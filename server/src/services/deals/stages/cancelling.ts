import { sql, type Expression } from 'kysely';
import type { CancelCause } from '#shared/deals/deal';
import { causeNames } from '#shared/deals/deal-texts';
import { UNSIGNED_STAGES } from '#shared/deals/deal-workflow';
import type { Actor } from '../../../shared/actor.ts';
import type { Work } from '../../../shared/work.ts';
import { dealsInNameOf } from '../../access/deal-access.ts';
import { callOffViewings } from '../../conversations/closing.ts';
import { takeClosingStep, type Closable } from '../../listings/listing-step.ts';
import { withdrawViewing } from '../../viewings/viewing-steps.ts';
import { calendarOf } from '../appointments/calendar.ts';
import { tell } from '../turns/deal-notices.ts';
import { seatAt } from '../deal-rows.ts';
import { roomOf } from '../turns/deal-room.ts';
import { supersedeOffer, supersedeSigning } from '../turns/superseding.ts';
import { Turn } from '../turns/turn.ts';

type Ending =
  | { step: 'cancel' | 'decline'; reason: string; cause?: undefined }
  | { step: 'cancel'; reason?: undefined; cause: CancelCause };

/** Cancels a deal, with all that was proposed in it, and finishes the turn. */
export async function endDeal(turn: Turn, { step, reason, cause }: Ending): Promise<void> {
  const why = cause ? causeNames[cause] : { en: reason, ru: reason };
  const update = { cancelReason: why.ru, cancelCause: cause, isReserved: false };
  await turn.step(step, { note: why.ru, update });
  await supersedeOffer(turn);
  await withdrawViewing(roomOf(turn));
  const calledOff = await supersedeSigning(turn);

  await turn.record(
    step === 'decline' ? { type: 'request_declined' } : { type: 'stage', stage: 'cancelled', cause },
    reason,
  );
  await tell(turn, 'deal_cancelled', (language) => ({
    note: why[language],
    calendar: calledOff && calendarOf(turn.work.settings, turn.deal, calledOff, language),
  }));
  await turn.finish();
}

async function cancelUnsigned(
  work: Work,
  which: Expression<boolean>,
  cause: CancelCause,
  actor: Actor | null,
): Promise<void> {
  const deals = await work.tx
    .selectFrom('deals')
    .selectAll()
    .where(which)
    .where('stage', 'in', UNSIGNED_STAGES)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const deal of deals)
    await endDeal(new Turn(work, deal, actor && seatAt(deal, actor).me), { step: 'cancel', cause });
}

/** Cancels the unsigned deals of a locked listing that is being archived, and its conversations' viewings. */
export async function cancelListingDeals(work: Work, listingId: string, actor: Actor | null): Promise<void> {
  await cancelUnsigned(work, sql`listing_id = ${listingId}`, 'listing_archived', actor);
  await callOffViewings(work, sql`listing_id = ${listingId}`);
}

/** Cancels the unsigned deals in which a deleted or suspended account is a side. The other side is not told which. */
export async function cancelUserDeals(work: Work, userId: string): Promise<void> {
  await cancelUnsigned(work, dealsInNameOf(userId), 'account_closed', null);
  await callOffViewings(work, dealsInNameOf(userId));
}

/** The service archives locked listings from any other status, and cancels their unsigned deals. */
export async function closeListings(work: Work, listings: Closable[], note?: string): Promise<void> {
  if (listings.length === 0) return;
  await takeClosingStep(work, listings, note);
  const ofThese = sql<boolean>`listing_id = any(${listings.map(({ id }) => id)}::uuid[])`;
  await cancelUnsigned(work, ofThese, 'listing_archived', null);
  await callOffViewings(work, ofThese);
}

export function closeListing(work: Work, listing: Closable, note?: string): Promise<void> {
  return closeListings(work, [listing], note);
}
