import { nextReminder, type AppointmentProposal, type Purpose } from '#shared/deals/appointment';
import type { Side } from '#shared/deals/deal-workflow';
import type { Database } from '../../shared/database/database.ts';
import type { AppointmentRow } from '../../shared/database/tables/deals.ts';
import type { Work } from '../../shared/work.ts';
import { isIn, type Participant, type Room, type ThreadKey } from '../threads/thread.ts';

export const LIVE_STATUSES = ['proposed', 'accepted'] as const;

export function liveViewing(db: Database, key: ThreadKey): Promise<AppointmentRow | undefined> {
  return db
    .selectFrom('appointments')
    .selectAll()
    .where(isIn(key))
    .where('purpose', '=', 'viewing')
    .where('status', 'in', LIVE_STATUSES)
    .executeTakeFirst();
}

export function saveAppointment({ tx }: Work, id: string, update: Partial<AppointmentRow>): Promise<AppointmentRow> {
  return tx.updateTable('appointments').set(update).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

/** Proposing one's own waiting time again changes nothing. */
export function repeats(standing: AppointmentRow, { id }: Participant, proposal: AppointmentProposal): boolean {
  const isSame = Date.parse(standing.startsAt) === Date.parse(proposal.startsAt) && standing.place === proposal.place;
  return standing.status === 'proposed' && standing.proposedBy === id && isSame;
}

/** Proposing is agreeing. */
export function addProposal(
  { work, key, by }: Room<Participant>,
  purpose: Purpose,
  { startsAt, place }: AppointmentProposal,
): Promise<AppointmentRow> {
  return work.tx
    .insertInto('appointments')
    .values({
      ...key,
      purpose,
      proposedBy: by.id,
      proposedAs: by.party,
      startsAt,
      place,
      status: 'proposed',
      seekerAgreed: by.party === 'seeker' ? 'self' : null,
      ownerAgreed: by.party === 'owner' ? 'self' : null,
      confirmedByCurator: false,
      createdAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A side agrees for itself, and a curator for every side that has not. A signing is reminded of once it is confirmed. */
export function agreeTo(work: Work, party: Participant['party'], appointment: AppointmentRow): Promise<AppointmentRow> {
  const agreed = (side: Side): AppointmentRow['seekerAgreed'] =>
    appointment[`${side}Agreed`] ?? (party === 'curator' ? 'curator' : party === side ? 'self' : null);
  const [seekerAgreed, ownerAgreed] = [agreed('seeker'), agreed('owner')];
  const status = seekerAgreed && ownerAgreed ? 'accepted' : 'proposed';
  const isReminded = status === 'accepted' && appointment.purpose === 'viewing';
  const remindAt = isReminded ? nextReminder(appointment.startsAt, work.now) : null;
  return saveAppointment(work, appointment.id, { seekerAgreed, ownerAgreed, status, remindAt });
}
