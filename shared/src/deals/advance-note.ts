import { hasPassed } from './appointment.ts';
import { openItems } from './checklist.ts';
import type { DealState } from './whose-move.ts';

/** A curator who records a signing before its time, or passes open checklist items, must say why. */
export function advanceNeedsNote(
  { deal, appointment, checklist }: Pick<DealState, 'deal' | 'appointment' | 'checklist'>,
  now: Date,
): boolean {
  const isEarly = deal.stage === 'appointment_set' && appointment !== null && !hasPassed(appointment, now);
  return isEarly || openItems(checklist, deal.stage).length > 0;
}
