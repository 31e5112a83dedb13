import { agreedTime, ANOTHER_TIME, hasPassed, nextReminder, type AppointmentProposal } from '#shared/deals/appointment';
import { Refusal } from '#shared/http/refusal';
import type { Language } from '#shared/language/language';
import type { AppointmentRow } from '../../shared/database/tables/deals.ts';
import { notify } from '../notifications/notify.ts';
import { timeZoneAt } from '../places/time-zone.ts';
import type { Details, Participant, Room } from '../threads/thread.ts';
import { calendarFile } from './calendar-file.ts';
import { requireNotGiven } from './given-slots.ts';
import { addProposal, agreeTo, liveViewing, repeats, saveAppointment } from './proposals.ts';

type News = 'viewing_proposed' | 'viewing_accepted' | 'viewing_booked' | 'viewing_declined';

const detailsOf = ({ listing }: Room, { startsAt, place }: AppointmentRow): Details => ({
  startsAt,
  note: place,
  timeZone: timeZoneAt(listing),
});

/**
 * Tells the others, with a calendar file of the viewings that are now on or off. Whoever acted has a calendar too, and so
 * gets a copy.
 */
async function spread(room: Room, kind: News, details: Details, changed: AppointmentRow[]): Promise<void> {
  const { work, by, key, listingId, listing } = room;
  const entries = changed.map((viewing) => ({ ...viewing, title: listing.title }));
  const worded = (language: Language): Details => ({
    ...details,
    calendar: entries.length > 0 ? calendarFile(work.settings, entries, language) : undefined,
  });
  await room.tell(kind, worded);
  if (!by || by.party === 'curator' || entries.length === 0) return;
  const reader = await work.tx.selectFrom('users').select('language').where('id', '=', by.id).executeTakeFirstOrThrow();
  await notify(work, {
    ...worded(reader.language),
    ...key,
    listingId,
    title: listing.title,
    kind,
    to: [by.id],
    by: null,
  });
}

/** Takes a viewing off. One that people counted on is given back, since it must leave their calendars. */
async function end(
  { work }: Room,
  viewing: AppointmentRow | undefined,
  status: 'superseded' | 'declined',
): Promise<AppointmentRow[]> {
  if (!viewing) return [];
  const ended = await saveAppointment(work, viewing.id, { status, remindAt: null });
  return agreedTime(viewing, work.now) ? [ended] : [];
}

export async function proposeViewing(room: Room<Participant>, proposal: AppointmentProposal): Promise<AppointmentRow> {
  if (hasPassed(proposal, room.work.now)) throw new Refusal('time_has_passed', { fields: ANOTHER_TIME });
  const standing = await liveViewing(room.work.tx, room.key);
  if (standing && repeats(standing, room.by, proposal)) return standing;
  await requireNotGiven(room, proposal.startsAt);

  const off = await end(room, standing, 'superseded');
  const viewing = await addProposal(room, 'viewing', proposal);
  const calledOff = off[0]?.startsAt;
  await room.record({ type: 'viewing_proposed', startsAt: viewing.startsAt, place: viewing.place, calledOff });
  await spread(room, 'viewing_proposed', { ...detailsOf(room, viewing), calledOff }, off);
  return viewing;
}

/** The owner agreed by setting the hours. The caller holds the slot. */
export async function bookViewing(room: Room<Participant>, startsAt: string): Promise<AppointmentRow> {
  const off = await end(room, await liveViewing(room.work.tx, room.key), 'superseded');
  const proposed = await addProposal(room, 'viewing', { startsAt, place: room.listing.address });
  const viewing = await agreeTo(room.work, 'owner', proposed);
  const calledOff = off[0]?.startsAt;
  await room.record({ type: 'viewing_accepted', startsAt, place: viewing.place, calledOff, isBooked: true });
  await spread(room, 'viewing_booked', { ...detailsOf(room, viewing), calledOff }, [viewing, ...off]);
  return viewing;
}

/** The caller has checked that this participant may give this answer. */
export async function answerViewing(
  room: Room<Participant>,
  viewing: AppointmentRow,
  answer: 'accept' | 'decline',
): Promise<AppointmentRow> {
  const { startsAt, place } = viewing;
  if (answer === 'decline') {
    const off = await end(room, viewing, 'declined');
    await room.record({ type: 'viewing_declined', startsAt, place, calledOff: off[0]?.startsAt });
    await spread(room, 'viewing_declined', detailsOf(room, viewing), off);
    return { ...viewing, status: 'declined' };
  }
  await requireNotGiven(room, startsAt);
  const answered = await agreeTo(room.work, room.by.party, viewing);
  await room.record({ type: 'viewing_accepted', startsAt, place });
  await spread(room, 'viewing_accepted', detailsOf(room, viewing), answered.status === 'accepted' ? [answered] : []);
  return answered;
}

/** For a room that is closing. Gives the viewing, if people were counting on it. */
export async function withdrawViewing(room: Room): Promise<AppointmentRow | undefined> {
  const off = await end(room, await liveViewing(room.work.tx, room.key), 'superseded');
  for (const viewing of off) await spread(room, 'viewing_declined', detailsOf(room, viewing), off);
  return off[0];
}

/** Moves the deadline on in the transaction that reminds, so each reminder goes once. */
export async function remindOfViewing(room: Room): Promise<void> {
  const { work } = room;
  const viewing = await liveViewing(work.tx, room.key);
  if (!viewing?.remindAt || viewing.remindAt > work.now.toISOString()) return;
  await saveAppointment(work, viewing.id, { remindAt: nextReminder(viewing.startsAt, work.now) });
  if (!hasPassed(viewing, work.now)) await room.tell('viewing_reminder', () => detailsOf(room, viewing));
}
