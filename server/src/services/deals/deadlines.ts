import { holdsUp, whoseMove } from '#shared/deals/whose-move';
import { DAY, HOUR, shifted } from '#shared/time/durations';
import type { DealRow, DealUpdate } from '../../shared/database/tables/deals.ts';
import type { LoadedState } from './deal-state.ts';

const SIGNING_REMINDERS = [DAY, 2 * HOUR];

/** The deadlines of a request that still waits for its owner. Samples have none. */
export function requestDeadlines(deal: DealRow): { remindAt?: string; expireAt?: string } {
  if (deal.acceptedAt || deal.isSample || !deal.isOpen) return {};
  const expireAt = shifted(deal.createdAt, 7 * DAY);
  return deal.remindedAt ? { expireAt } : { expireAt, remindAt: shifted(deal.createdAt, 2 * DAY) };
}

export function nextSigningReminder(startsAt: string, now: Date): string | null {
  return SIGNING_REMINDERS.map((lead) => shifted(startsAt, -lead)).find((time) => time > now.toISOString()) ?? null;
}

function earliest(times: (string | null | undefined)[]): string | undefined {
  return times.filter((time) => typeof time === 'string').toSorted()[0];
}

/** Whose move it is, and when time alone will next change that, as the columns that lists and timers search. */
export function waitingColumns(state: LoadedState, now: Date): DealUpdate {
  const { deal, appointment, viewing } = state;
  const moves = whoseMove(state, now);
  const holdUps = moves.filter(holdsUp);
  const { remindAt, expireAt } = requestDeadlines(deal);
  const signing = deal.stage === 'signed' ? null : appointment;
  const ahead = [signing?.startsAt, viewing?.startsAt].filter((time) => time && time > now.toISOString());
  return {
    moves: JSON.stringify(moves),
    waitingOn: [...new Set(holdUps.map(({ party }) => party))],
    waitingSince: earliest(holdUps.map(({ since }) => since)) ?? signing?.startsAt ?? now,
    wakeAt: (deal.isOpen ? earliest([remindAt, expireAt, signing?.remindAt, ...ahead]) : null) ?? null,
  };
}
