import { holdsUp, whoseMove } from '#shared/deals/whose-move';
import { DAY, HOUR, shifted } from '#shared/time/durations';
import type { DealRow, DealUpdate } from '../../../shared/database/tables/deals.ts';
import type { LoadedState } from '../deal-state.ts';

const REMIND_AFTER = 2 * DAY;
const EXPIRE_AFTER_REMINDER = 5 * DAY;
/** Deadlines are looked at every minute, so one that is found later than this passed while the server was down. */
const DOWNTIME = HOUR;

/** Its owner has done nothing. Samples are never chased. */
const isChased = ({ acceptedAt, answeredAt, isSample, isOpen }: DealRow): boolean =>
  isOpen && !acceptedAt && !answeredAt && !isSample;

/** After its reminder a request is looked at daily, which is how downtime in its last days is noticed. */
function nextChase(deal: DealRow, now: Date): string | undefined {
  if (!isChased(deal)) return undefined;
  if (!deal.remindedAt) return shifted(deal.createdAt, REMIND_AFTER);
  const daysBegun = Math.floor((now.getTime() - Date.parse(deal.remindedAt)) / DAY) + 1;
  return shifted(deal.remindedAt, Math.min(daysBegun * DAY, EXPIRE_AFTER_REMINDER));
}

/** The last days count from a reminder, and an owner who could not use them is reminded again. */
export function dueRequestStep(deal: DealRow, now: Date): 'remind' | 'wait' | 'expire' | undefined {
  const { createdAt, remindedAt, wakeAt } = deal;
  const hasPassedSince = (time: string, span: number): boolean => shifted(time, span) <= now.toISOString();
  if (!isChased(deal)) return undefined;
  if (!remindedAt) return hasPassedSince(createdAt, REMIND_AFTER) ? 'remind' : undefined;
  if (wakeAt && hasPassedSince(wakeAt, DOWNTIME)) return 'remind';
  return hasPassedSince(remindedAt, EXPIRE_AFTER_REMINDER) ? 'expire' : 'wait';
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
    wakeAt: (deal.isOpen ? earliest([nextChase(deal, now), signing?.remindAt, ...ahead]) : null) ?? null,
  };
}
