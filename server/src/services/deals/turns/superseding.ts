import type { AppointmentRow } from '../../../shared/database/tables/deals.ts';
import { LIVE_STATUSES } from '../../viewings/proposals.ts';
import type { Turn } from './turn.ts';

/** Sets aside the offer that waits for an answer. */
export async function supersedeOffer({ work, deal }: Turn): Promise<void> {
  await work.tx
    .updateTable('dealOffers')
    .set({ status: 'superseded' })
    .where((row) => row.and({ dealId: deal.id, status: 'proposed' }))
    .execute();
}

/** Sets aside the live signing. A confirmed one is returned, since it must leave people's calendars. */
export async function supersedeSigning(turn: Turn): Promise<AppointmentRow | undefined> {
  const superseded = await turn.work.tx
    .updateTable('appointments')
    .set({ status: 'superseded', remindAt: null })
    .where((row) => row.and({ dealId: turn.deal.id, purpose: 'signing' }))
    .where('status', 'in', LIVE_STATUSES)
    .returningAll()
    .executeTakeFirst();
  if (!superseded?.confirmedByCurator) return undefined;
  await turn.update({ calendarSequence: turn.deal.calendarSequence + 1 });
  return superseded;
}
