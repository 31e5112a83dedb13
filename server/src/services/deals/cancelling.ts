import type { CancelCause } from '#shared/deals/deal';
import { causeNames } from '#shared/deals/deal-texts';
import { partyIn, UNSIGNED_STAGES } from '#shared/deals/deal-workflow';
import type { DealRow } from '../../shared/database/tables/deals.ts';
import type { Work } from '../../shared/work.ts';
import { calendarOf } from './calendar.ts';
import { tell } from './deal-notices.ts';
import { supersedeAppointment, supersedeOffer } from './superseding.ts';
import { Turn } from './turn.ts';

type Ending =
  | { step: 'cancel' | 'decline'; reason: string; cause?: undefined }
  | { step: 'cancel'; reason?: undefined; cause: CancelCause };

/** Cancels a deal, with all that was proposed in it, and finishes the turn. */
export async function endDeal(turn: Turn, { step, reason, cause }: Ending): Promise<void> {
  const why = cause ? causeNames[cause] : { en: reason, ru: reason };
  const update = { cancelReason: why.ru, cancelCause: cause, isReserved: false };
  await turn.step(step, { note: why.ru, update });
  await supersedeOffer(turn);
  await supersedeAppointment(turn, 'viewing');
  const calledOff = await supersedeAppointment(turn, 'signing');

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

/** Cancels the unsigned deals in which any of these columns has its value. */
export async function cancelUnsigned(
  work: Work,
  match: Partial<Pick<DealRow, 'listingId' | 'seekerId' | 'ownerId'>>,
  cause: CancelCause,
  byUserId: string | null = null,
): Promise<void> {
  const deals = await work.tx
    .selectFrom('deals')
    .selectAll()
    .where((row) => row.or(match))
    .where('stage', 'in', UNSIGNED_STAGES)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const deal of deals) {
    const by = byUserId ? { id: byUserId, party: partyIn(deal, { id: byUserId, role: 'user' }) ?? 'curator' } : null;
    await endDeal(new Turn(work, deal, by), { step: 'cancel', cause });
  }
}
