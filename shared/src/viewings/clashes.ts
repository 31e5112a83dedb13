import * as z from 'zod';
import { SIGNING_LENGTH, VIEWING_LENGTH, type Purpose } from '../deals/appointment.ts';
import { distanceKm, type Point } from '../search/geometry.ts';
import { HOUR, MINUTE, shifted } from '../time/durations.ts';
import { Id, Instant } from '../validation/fields.ts';

export interface Meeting {
  purpose: Purpose;
  startsAt: string;
  /** Null when the place is not the premises, as with a signing at an office. */
  point: Point | null;
}

export const Clash = z.object({
  kind: z.enum(['overlap', 'too_far']),
  appointmentId: Id.describe('The other meeting'),
  title: z.string(),
  startsAt: Instant,
  isAgreed: z.boolean().describe('False for a time that the caller has proposed'),
  distanceKm: z.number().nullable().describe('In a straight line'),
  travelMinutes: z.int().describe('An estimate from the distance, without routes or traffic'),
});
export type Clash = z.output<typeof Clash>;

export const lengthOf = (purpose: Purpose): number => (purpose === 'signing' ? SIGNING_LENGTH : VIEWING_LENGTH);

const NEXT_DOOR_KM = 0.3;
const TOWN_KM = 30;
/** Past this, people fly. */
const LONGEST_JOURNEY = 8 * HOUR;
/** Meetings that start further apart never clash. */
export const CLASH_REACH = LONGEST_JOURNEY + SIGNING_LENGTH;

/** Ten minutes to leave and park, three for each straight kilometre across a town, and one beyond it. */
function travelMinutes(km: number): number {
  if (km < NEXT_DOOR_KM) return 0;
  const minutes = 10 + 3 * Math.min(km, TOWN_KM) + Math.max(km - TOWN_KM, 0);
  return Math.min(Math.ceil(minutes / 5) * 5, LONGEST_JOURNEY / MINUTE);
}

/** The meetings that could clash with one at this time. Comparing their times as text keeps a long agenda cheap. */
export function withinReach<Each extends Meeting>(meetings: readonly Each[], startsAt: string): Each[] {
  const [from, to] = [shifted(startsAt, -CLASH_REACH), shifted(startsAt, CLASH_REACH)];
  return meetings.filter((meeting) => meeting.startsAt > from && meeting.startsAt < to);
}

/** Why one person cannot be at both meetings, if they cannot. */
export function clashBetween(
  one: Meeting,
  other: Meeting,
): Pick<Clash, 'kind' | 'distanceKm' | 'travelMinutes'> | undefined {
  const [first, second] = Date.parse(one.startsAt) <= Date.parse(other.startsAt) ? [one, other] : [other, one];
  const gap = Date.parse(second.startsAt) - Date.parse(first.startsAt) - lengthOf(first.purpose);
  const km = one.point && other.point && distanceKm(one.point, other.point);
  const minutes = travelMinutes(km ?? 0);
  if (gap >= minutes * MINUTE) return undefined;
  return { kind: gap < 0 ? 'overlap' : 'too_far', distanceKm: km && Number(km.toFixed(1)), travelMinutes: minutes };
}
