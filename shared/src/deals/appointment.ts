import * as z from 'zod';
import type { RefusalCode } from '../refusals.ts';
import { DAY, HOUR, MINUTE, shifted } from '../time/durations.ts';
import { MOSCOW_OFFSET } from '../time/moscow.ts';
import { GivenInstant, Id, Instant, text } from '../validation/fields.ts';
import { PARTIES, type Party } from './deal-workflow.ts';

/** An appointment is the signing unless it is called a viewing. */
export type Purpose = Appointment['purpose'];

export const ProposalStatus = z.enum(['proposed', 'accepted', 'declined', 'superseded']);

const Agreement = z.enum(['self', 'curator']).nullable().describe('Who agreed for this side');
const APPOINTMENT_ACTIONS = ['accept', 'decline', 'confirm'] as const;
export type AppointmentAction = (typeof APPOINTMENT_ACTIONS)[number];

export const Appointment = z.object({
  id: Id,
  dealId: Id.nullable().describe('Null for a viewing in a conversation'),
  conversationId: Id.nullish(),
  purpose: z.enum(['signing', 'viewing']),
  proposedBy: Id,
  proposedAs: z.enum(PARTIES),
  startsAt: Instant,
  place: z.string(),
  status: ProposalStatus,
  seekerAgreed: Agreement,
  ownerAgreed: Agreement,
  confirmedByCurator: z.boolean(),
  actions: z.array(z.enum(APPOINTMENT_ACTIONS)),
  createdAt: Instant,
});
export type Appointment = z.output<typeof Appointment>;

export const AppointmentProposal = z.object({ startsAt: GivenInstant, place: text(300).min(1) });
export type AppointmentProposal = z.output<typeof AppointmentProposal>;

/** How long a signing keeps its curator busy. */
export const SIGNING_LENGTH = HOUR;
export const VIEWING_LENGTH = 30 * MINUTE;
const SIGNING_HOURS = { first: 9 * HOUR, last: 20 * HOUR } as const;

/** The rule that a proposed signing time breaks. The 24-hour rule comes first. */
export function signingTimeProblem(
  startsAt: string,
  now: Date,
): 'appointment_too_soon' | 'appointment_outside_hours' | undefined {
  const time = Date.parse(startsAt);
  if (time - now.getTime() < DAY) return 'appointment_too_soon';
  const moscowTime = (time + MOSCOW_OFFSET) % DAY;
  return moscowTime < SIGNING_HOURS.first || moscowTime > SIGNING_HOURS.last ? 'appointment_outside_hours' : undefined;
}

export const ANOTHER_TIME = { startsAt: { en: 'Choose another time', ru: 'Выберите другое время' } };

/** How long before a meeting its people are reminded. */
export const REMINDERS = [DAY, 2 * HOUR];

export function nextReminder(startsAt: string, now: Date): string | null {
  return REMINDERS.map((lead) => shifted(startsAt, -lead)).find((time) => time > now.toISOString()) ?? null;
}

export type AppointmentState = Omit<Appointment, 'actions'>;

export function hasPassed({ startsAt }: Pick<Appointment, 'startsAt'>, now: Date): boolean {
  return Date.parse(startsAt) <= now.getTime();
}

/** Why this party cannot do this to an appointment of a deal that is still open, if anything stands in the way. */
export function appointmentObstacle(
  action: AppointmentAction,
  appointment: AppointmentState,
  party: Party,
  now: Date,
): RefusalCode | undefined {
  const { status, purpose, confirmedByCurator } = appointment;
  if (action === 'confirm' && (party !== 'curator' || purpose !== 'signing')) return 'forbidden';
  if (confirmedByCurator || status === 'declined' || status === 'superseded') return 'wrong_state';
  if (action === 'confirm' && status === 'proposed') return 'appointment_not_accepted';
  if (action === 'accept' && status === 'accepted') return 'wrong_state';
  if (status === 'proposed' && party !== 'curator' && appointment[`${party}Agreed`]) return 'own_proposal';
  return hasPassed(appointment, now) ? 'time_has_passed' : undefined;
}

export function appointmentActions(appointment: AppointmentState, party: Party, now: Date): AppointmentAction[] {
  return APPOINTMENT_ACTIONS.filter((action) => !appointmentObstacle(action, appointment, party, now));
}

/** The time that people count on, and so must hear about if it is taken away. */
export function agreedTime(appointment: AppointmentState | null | undefined, now: Date): string | undefined {
  if (appointment?.status !== 'accepted') return undefined;
  return appointment.confirmedByCurator || !hasPassed(appointment, now) ? appointment.startsAt : undefined;
}
