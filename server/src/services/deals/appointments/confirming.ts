import { nextReminder, type Appointment } from '#shared/deals/appointment';
import type { Seen } from '#shared/deals/seen';
import type { Actor } from '../../../shared/actor.ts';
import type { Work } from '../../../shared/work.ts';
import { lockListing } from '../../listings/listing-rows.ts';
import { saveAppointment } from '../../viewings/proposals.ts';
import { appointmentFor, finishWithAppointment, type AppointmentIds } from './appointments.ts';
import { findSeat } from '../deal-rows.ts';
import { requireRoom } from '../reservation.ts';
import { takeTurn } from '../turns/turn.ts';

/** Sets the appointment and reserves the listing, or its part. Rival confirmations queue on the listing's lock. */
export async function confirmAppointment(
  work: Work,
  curator: Actor,
  { id, appointmentId }: AppointmentIds,
  { note, revision }: Seen & { note?: string } = {},
): Promise<Appointment> {
  const { listingId } = (await findSeat(work.tx, curator, id)).deal;
  await lockListing(work, listingId);
  const turn = await takeTurn(work, curator, id, undefined, { revision, matters: ['signing', 'terms'] });
  const { startsAt } = await appointmentFor(turn, 'confirm', { id: appointmentId, purpose: 'signing' });
  await requireRoom(work.tx, turn.deal, 'listing_reserved');

  const update = { isReserved: true, termsChangedAt: null, calendarSequence: turn.deal.calendarSequence + 1 };
  await turn.step('confirm', { note, update });
  const remindAt = nextReminder(startsAt, work.now);
  const confirmed = await saveAppointment(work, appointmentId, { confirmedByCurator: true, remindAt });
  return finishWithAppointment(turn, 'appointment_confirmed', confirmed, { inCalendar: confirmed, note });
}
