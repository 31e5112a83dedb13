import * as z from 'zod';
import { DAY, shifted } from '../time/durations.ts';
import { Instant } from '../validation/fields.ts';
import { hasPassed, type AppointmentState } from './appointment.ts';
import { openItems, type ChecklistItem } from './checklist.ts';
import { isOpen, otherSide, PARTIES, SIDES, type DealStage, type Party } from './deal-workflow.ts';
import type { Offer } from './offer.ts';

/** The most pressing first. */
const TASKS = [
  'answer_request',
  'take_deal',
  'answer_offer',
  'answer_appointment',
  'confirm_appointment',
  'answer_viewing',
  'start_documents',
  'mark_signed',
  'review_documents',
  'upload_documents',
  'attend_signing',
  'propose_appointment',
  'complete_deal',
] as const;
export type Task = (typeof TASKS)[number];

export const Move = z.object({ party: z.enum(PARTIES), task: z.enum(TASKS), since: Instant });
export type Move = z.output<typeof Move>;

export interface DealState {
  deal: { stage: DealStage; acceptedAt: string | null; moves: readonly Move[] };
  /** The one that waits for an answer. */
  offer: Offer | null;
  appointment: AppointmentState | null;
  viewing: AppointmentState | null;
  checklist: ChecklistItem[];
  /** What the deal is for is reserved by others, or is more than is left. */
  lacksRoom: boolean;
}

type Duty = Omit<Move, 'since'> & { since?: string };

function answers(task: Task, proposal: AppointmentState | null, now: Date): Duty[] {
  if (proposal?.status !== 'proposed' || hasPassed(proposal, now)) return [];
  const since = proposal.createdAt;
  return SIDES.filter((side) => !proposal[`${side}Agreed`]).map((party) => ({ party, task, since }));
}

function documentDuties({ checklist, deal }: DealState): Duty[] {
  return openItems(checklist, deal.stage).map(({ status, owedBy }) =>
    status === 'uploaded'
      ? { party: 'curator', task: 'review_documents' }
      : { party: owedBy, task: 'upload_documents' },
  );
}

function stageDuties({ deal, appointment, checklist, lacksRoom }: DealState, now: Date): Duty[] {
  const curator = (task: Task, since?: string): Duty[] => [{ party: 'curator', task, since }];
  const hasPapers = openItems(checklist, deal.stage).length === 0;
  if (deal.stage === 'requested') return curator('take_deal');
  if (deal.stage === 'curator_assigned') return deal.acceptedAt ? curator('start_documents') : [];
  if (deal.stage === 'signed') return hasPapers ? curator('complete_deal') : [];
  if (appointment?.confirmedByCurator) {
    if (hasPassed(appointment, now)) return curator('mark_signed', appointment.startsAt);
    return PARTIES.map((party) => ({ party, task: 'attend_signing' }));
  }
  if (!appointment || hasPassed(appointment, now)) {
    return hasPapers ? SIDES.map((party) => ({ party, task: 'propose_appointment' })) : [];
  }
  if (appointment.status !== 'accepted') return answers('answer_appointment', appointment, now);
  return lacksRoom ? [] : curator('confirm_appointment');
}

/** Who must do what next, the most pressing first. A move that was already waiting keeps its `since`. */
export function whoseMove(state: DealState, now: Date): Move[] {
  const { deal, offer, viewing } = state;
  if (!isOpen(deal.stage)) return [];
  const duties = [...stageDuties(state, now), ...documentDuties(state), ...answers('answer_viewing', viewing, now)];
  if (!deal.acceptedAt) duties.push({ party: 'owner', task: 'answer_request' });
  if (offer) duties.push({ party: otherSide(offer.proposedAs), task: 'answer_offer', since: offer.createdAt });

  return TASKS.flatMap((task) =>
    PARTIES.flatMap((party) => {
      const isThis = (each: Duty): boolean => each.party === party && each.task === task;
      const duty = duties.find(isThis);
      return duty ? { party, task, since: duty.since ?? deal.moves.find(isThis)?.since ?? now.toISOString() } : [];
    }),
  );
}

/** Coming to a signing that lies ahead holds nobody up. */
export function holdsUp({ task }: Move): boolean {
  return task !== 'attend_signing';
}

export const OVERDUE_AFTER = 2 * DAY;

export function isOverdue(move: Move, now: Date): boolean {
  return holdsUp(move) && shifted(move.since, OVERDUE_AFTER) <= now.toISOString();
}

/** What to tell a party first: their own move, or else what the deal waits for. */
export function headlineMove(moves: readonly Move[], party: Party): Move | undefined {
  return moves.find((move) => move.party === party) ?? moves[0];
}
