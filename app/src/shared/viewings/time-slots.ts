import { signingTimeProblem, type Purpose } from '#shared/deals/appointment';
import { HOUR, MINUTE, shifted } from '#shared/time/durations';
import { clockAt } from '#shared/time/zones';

export interface Slot {
  instant: string;
  /** On the viewer's or the premises' clock, as date and time fields hold them. */
  date: string;
  time: string;
}

const HOURS_OFFERED = 21 * 24;
/** So that a slot does not turn too soon while the form is being filled in. */
const TIME_TO_CHOOSE = 10 * MINUTE;
const VIEWING_HOURS = { first: 9, last: 20 };

export const viewersOffset = (moment: Date): number => -moment.getTimezoneOffset() * MINUTE;

export function slotAt(instant: string, offset = viewersOffset(new Date(instant))): Slot {
  const { date, time } = clockAt(instant, offset);
  return { instant, date, time };
}

/** The whole hours of the next three weeks that suit this purpose. */
export function timeSlots(purpose: Purpose, now: Date): Slot[] {
  const soon = new Date(now.getTime() + TIME_TO_CHOOSE);
  const first = new Date(Math.ceil(soon.getTime() / HOUR) * HOUR);
  const suits = (instant: string): boolean => {
    if (purpose === 'signing') return !signingTimeProblem(instant, soon);
    const hour = new Date(instant).getHours();
    return hour >= VIEWING_HOURS.first && hour <= VIEWING_HOURS.last;
  };
  return Array.from({ length: HOURS_OFFERED }, (_, hours) => shifted(first, hours * HOUR))
    .filter(suits)
    .map((instant) => slotAt(instant));
}
