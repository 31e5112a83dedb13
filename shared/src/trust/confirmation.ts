import { DAY, shifted } from '../time/durations.ts';

export const CONFIRMATION_PERIOD = 30 * DAY;
const SECOND_REMINDER_AFTER = 7 * DAY;
const ARCHIVE_AFTER = 14 * DAY;

export function isConfirmationDue(confirmedAt: string | null, now: Date): boolean {
  return confirmedAt !== null && shifted(confirmedAt, CONFIRMATION_PERIOD) <= now.toISOString();
}

export interface ConfirmationState {
  confirmedAt: string | null;
  sent: number | null;
  lastSentAt: string | null;
}

export type ConfirmationStep = 'first_reminder' | 'second_reminder' | 'archive';

/** Each wait counts from the reminder before it, so an owner loses no days while the server is down. */
export function dueConfirmationStep(state: ConfirmationState, now: Date): ConfirmationStep | null {
  const { confirmedAt, sent, lastSentAt } = state;
  if (confirmedAt === null || !isConfirmationDue(confirmedAt, now)) return null;
  if (lastSentAt === null || lastSentAt <= confirmedAt) return 'first_reminder';
  const waited = now.getTime() - Date.parse(lastSentAt);
  if (sent === 1) return waited >= SECOND_REMINDER_AFTER ? 'second_reminder' : null;
  return waited >= ARCHIVE_AFTER ? 'archive' : null;
}
