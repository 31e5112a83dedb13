import { holdsUp, whoseMove } from '#shared/deals/whose-move';
import { DAY, HOUR, shifted } from '#shared/time/durations';
import type { DealRow, DealUpdate } from '../../../shared/database/tables/deals.ts';
import type { LoadedState } from '../deal-state.ts';

const SIGNING_REMINDERS = [DAY, 2 * HOUR];

const REMIND_AFTER = 2 * DAY;
const EXPIRE_AFTER_REMINDER = 5 * DAY;
/** Deadlines are looked at every minute, so one that is found later than this passed while the server was down. */
const DOWNTIME = HOUR;

/** When a request that its owner has not answered is next chased. Samples never are. */
function requestDeadline({
  acceptedAt,
  answeredAt,
  isSample,
  isOpen,
  createdAt,
  remindedAt,
}: DealRow): string | undefined {
  if (acceptedAt || answeredAt || isSample || !isOpen) return undefined;
  return remindedAt ? shifted(remindedAt, EXPIRE_AFTER_REMINDER) : shifted(createdAt, REMIND_AFTER);
}

/** The last days count from a reminder, and an owner who could not use them is reminded again. */
export function dueRequestStep(deal: DealRow, now: Date): 'remind' | 'expire' | undefined {
  const deadline = requestDeadline(deal);
  if (!deadline || deadline > now.toISOString()) return undefined;
  return deal.remindedAt && now.toISOString() < shifted(deadline, DOWNTIME) ? 'expire' : 'remind';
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
  const signing = deal.stage === 'signed' ? null : appointment;
  const ahead = [signing?.startsAt, viewing?.startsAt].filter((time) => time && time > now.toISOString());
  return {
    moves: JSON.stringify(moves),
    waitingOn: [...new Set(holdUps.map(({ party }) => party))],
    waitingSince: earliest(holdUps.map(({ since }) => since)) ?? signing?.startsAt ?? now,
    wakeAt: (deal.isOpen ? earliest([requestDeadline(deal), signing?.remindAt, ...ahead]) : null) ?? null,
  };
}
