import type { Appointment } from '#shared/deals/appointment';
import { Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { lockListing } from '../listings/listing-rows.ts';
import { appointmentFor, finishWithAppointment, saveAppointment, type AppointmentIds } from './appointments.ts';
import { nextSigningReminder } from './deadlines.ts';
import { findSeat } from './deal-rows.ts';
import { takeTurn } from './turn.ts';

/** Sets the appointment and reserves the listing. Rival confirmations queue on the listing's lock. */
export async function confirmAppointment(
  work: Work,
  curator: Actor,
  { id, appointmentId }: AppointmentIds,
  note?: string,
): Promise<Appointment> {
  const { listingId } = (await findSeat(work.tx, curator, id)).deal;
  await lockListing(work, listingId);
  const turn = await takeTurn(work, curator, id);
  const { startsAt } = await appointmentFor(turn, 'confirm', { id: appointmentId, purpose: 'signing' });
  const rival = await work.tx
    .selectFrom('deals')
    .select('id')
    .where((row) => row.and({ listingId, isReserved: true }))
    .where('id', '<>', id)
    .executeTakeFirst();
  if (rival) throw new Refusal('listing_reserved');

  const update = { isReserved: true, termsChangedAt: null, calendarSequence: turn.deal.calendarSequence + 1 };
  await turn.step('confirm', { note, update });
  const remindAt = nextSigningReminder(startsAt, work.now);
  const confirmed = await saveAppointment(work, appointmentId, { confirmedByCurator: true, remindAt });
  return finishWithAppointment(turn, 'appointment_confirmed', confirmed, { inCalendar: confirmed, note });
}
