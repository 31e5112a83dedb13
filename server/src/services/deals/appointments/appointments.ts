import {
  agreedTime,
  ANOTHER_TIME,
  appointmentObstacle,
  signingTimeProblem,
  type Appointment,
  type AppointmentAction,
  type AppointmentProposal,
  type Purpose,
} from '#shared/deals/appointment';
import type { Seen } from '#shared/deals/seen';
import type { Page, PageQuery } from '#shared/http/page';
import { found, Refusal } from '#shared/http/refusal';
import type { Actor } from '../../../shared/actor.ts';
import type { Core } from '../../../shared/core.ts';
import type { AppointmentRow } from '../../../shared/database/tables/deals.ts';
import { readLog } from '../../../shared/paging.ts';
import type { Work } from '../../../shared/work.ts';
import { addProposal, agreeTo, repeats, saveAppointment } from '../../viewings/proposals.ts';
import { answerViewing, proposeViewing } from '../../viewings/viewing-steps.ts';
import { acceptRequestIfOwner } from '../turns/accepting.ts';
import { requireAsSeen } from '../turns/as-seen.ts';
import { calendarOf } from './calendar.ts';
import { tell } from '../turns/deal-notices.ts';
import { findSeat, type Participant } from '../deal-rows.ts';
import { loadState } from '../deal-state.ts';
import { presentAppointment } from '../presenting.ts';
import { roomFor } from '../reservation.ts';
import { roomOf } from '../turns/deal-room.ts';
import { supersedeSigning } from '../turns/superseding.ts';
import { takeTurn, type Turn } from '../turns/turn.ts';

export interface AppointmentIds {
  id: string;
  appointmentId: string;
}

async function finishWith(turn: Turn<Participant>, appointment: AppointmentRow): Promise<Appointment> {
  return presentAppointment(appointment, { ...(await turn.finish()), me: turn.by }, turn.work.now);
}

/** Writes the system line and the notifications, and finishes the turn. `inCalendar` is sent as a calendar file. */
export async function finishWithAppointment(
  turn: Turn<Participant>,
  type: `appointment_${'proposed' | 'accepted' | 'declined' | 'confirmed'}`,
  appointment: AppointmentRow,
  { inCalendar, note, calledOff }: { inCalendar?: AppointmentRow; note?: string; calledOff?: string } = {},
): Promise<Appointment> {
  const { startsAt, place } = appointment;
  await turn.record({ type, startsAt, place, calledOff }, note);
  await tell(turn, type, (language) => ({
    startsAt,
    note: place,
    calledOff: type.endsWith('proposed') ? calledOff : undefined,
    calendar: inCalendar && calendarOf(turn.work.settings, turn.deal, inCalendar, language),
  }));
  return finishWith(turn, appointment);
}

export async function proposeAppointment(
  work: Work,
  actor: Actor,
  id: string,
  purpose: Purpose,
  proposal: AppointmentProposal & Seen,
): Promise<Appointment> {
  const isSigning = purpose === 'signing';
  const action = isSigning ? 'proposeAppointment' : 'proposeViewing';
  const turn = await takeTurn(work, actor, id, action, { revision: proposal.revision, matters: [purpose] });
  const problem = isSigning && signingTimeProblem(proposal.startsAt, work.now);
  if (problem) throw new Refusal(problem, { fields: ANOTHER_TIME });

  const state = await loadState(work.tx, turn.deal);
  const standing = isSigning ? state.appointment : state.viewing;
  if (standing && repeats(standing, turn.by, proposal)) {
    return presentAppointment(standing, { ...state, me: turn.by }, work.now);
  }
  if (!isSigning) return finishWith(turn, await proposeViewing(roomOf(turn), proposal));

  const inCalendar = await supersedeSigning(turn);
  if (inCalendar) {
    await turn.step('reschedule');
    await turn.record({ type: 'stage', stage: turn.deal.stage });
  }
  const signing = await addProposal(roomOf(turn), 'signing', proposal);
  const calledOff = agreedTime(standing, work.now);
  return finishWithAppointment(turn, 'appointment_proposed', signing, { inCalendar, calledOff });
}

/** The deal's appointment, if this turn's participant may do this to it. */
export async function appointmentFor(
  { work, deal, by }: Turn<Participant>,
  action: AppointmentAction,
  which: { id: string; purpose: Purpose },
): Promise<AppointmentRow> {
  const appointment = found(
    await work.tx
      .selectFrom('appointments')
      .selectAll()
      .where((row) => row.and({ ...which, dealId: deal.id }))
      .executeTakeFirst(),
  );
  const obstacle = deal.isOpen ? appointmentObstacle(action, appointment, by.party, work.now) : 'deal_closed';
  if (obstacle) throw new Refusal(obstacle);
  return appointment;
}

export async function answerAppointment(
  work: Work,
  actor: Actor,
  { id, appointmentId }: AppointmentIds,
  purpose: Purpose,
  answer: 'accept' | 'decline',
  { revision }: Seen = {},
): Promise<Appointment> {
  const turn = await takeTurn(work, actor, id);
  const checkSeen = (): Promise<void> => requireAsSeen(work.tx, turn.deal, { revision, matters: [purpose] });
  if (answer === 'decline') await checkSeen();
  // Two sides may accept a curator's proposal at once, so a change only explains an acceptance that cannot be made.
  const appointment = await appointmentFor(turn, answer, { id: appointmentId, purpose }).catch(
    async (error: unknown) => {
      if (error instanceof Refusal) await checkSeen();
      throw error;
    },
  );
  if (answer === 'accept') await acceptRequestIfOwner(turn);
  if (purpose === 'viewing') return finishWith(turn, await answerViewing(roomOf(turn), appointment, answer));
  if (answer === 'accept') {
    return finishWithAppointment(turn, 'appointment_accepted', await agreeTo(work, turn.by.party, appointment));
  }
  const declined = await saveAppointment(work, appointmentId, { status: 'declined' });
  return finishWithAppointment(turn, 'appointment_declined', declined, {
    calledOff: agreedTime(appointment, work.now),
  });
}

export async function listAppointments(
  { db, clock }: Pick<Core, 'db' | 'clock'>,
  actor: Actor,
  id: string,
  purpose: Purpose,
  query: PageQuery,
): Promise<Page<Appointment>> {
  const seat = await findSeat(db, actor, id);
  const standing = { ...seat, ...(await roomFor(db, seat.deal)) };
  const rows = db
    .selectFrom('appointments')
    .selectAll()
    .where((row) => row.and({ dealId: id, purpose }));
  const page = await readLog(rows, query);
  return { ...page, items: page.items.map((row) => presentAppointment(row, standing, clock.now())) };
}
