import { Refusal } from '../http/refusal.ts';
import type { RefusalCode } from '../refusals.ts';
import {
  DEAL_STAGES,
  dealWorkflow,
  isOpen,
  PARTIES,
  SIDES,
  UNSIGNED_STAGES,
  type DealStage,
  type Party,
} from './deal-workflow.ts';

const OPEN_STAGES = DEAL_STAGES.filter(isOpen);
const { confirm: _onTheAppointment, reschedule: _byProposing, ...steps } = dealWorkflow.table;

// prettier-ignore
/** The steps, and what else can be done without a change of stage. */
const rules = {
  ...steps,
  accept:             { from: steps.decline.from,                     by: ['owner'] },
  takeOver:           { from: OPEN_STAGES.slice(1),                   by: ['curator'] },
  message:            { from: OPEN_STAGES,                            by: PARTIES },
  upload:             { from: OPEN_STAGES,                            by: PARTIES },
  reviewDocuments:    { from: OPEN_STAGES,                            by: ['curator'] },
  proposeViewing:     { from: OPEN_STAGES,                            by: PARTIES },
  proposeAppointment: { from: ['documents_check', 'appointment_set'], by: PARTIES },
  offer:              { from: UNSIGNED_STAGES,                        by: SIDES },
  enterDetails:       { from: OPEN_STAGES,                            by: SIDES },
  fileContract:       { from: UNSIGNED_STAGES,                        by: ['curator'] },
  note:               { from: DEAL_STAGES,                            by: ['curator'] },
  report:             { from: DEAL_STAGES,                            by: SIDES },
  block:              { from: DEAL_STAGES,                            by: SIDES },
} satisfies Record<string, { from: readonly DealStage[]; by: readonly string[] }>;

export type DealAction = keyof typeof rules;

interface Standing {
  stage: DealStage;
  acceptedAt: string | null;
  curatorId: string | null;
  hasLiveLease?: boolean;
}

interface Participant {
  id: string;
  party: Party;
}

function obstacle(action: DealAction, deal: Standing, { id, party }: Participant): RefusalCode | undefined {
  const rule: { from: readonly string[]; by: readonly string[] } = rules[action];
  if (!rule.by.includes(party)) return 'forbidden';
  if (deal.hasLiveLease && party !== 'curator' && (action === 'message' || action === 'upload')) return undefined;
  if (!rule.from.includes(deal.stage)) return isOpen(deal.stage) ? 'wrong_state' : 'deal_closed';
  if ((action === 'accept' || action === 'decline') && deal.acceptedAt) return 'wrong_state';
  // A filed draft shows each side the other's details.
  if ((action === 'checkDocuments' || action === 'fileContract') && !deal.acceptedAt) return 'owner_has_not_accepted';
  if (action === 'takeOver' && deal.curatorId === id) return 'wrong_state';
  return undefined;
}

export function dealActions(deal: Standing, participant: Participant): DealAction[] {
  return (Object.keys(rules) as DealAction[]).filter((action) => !obstacle(action, deal, participant));
}

/** Refuses the wrong person, then the wrong stage. */
export function requireAction(action: DealAction, deal: Standing, participant: Participant): void {
  const code = obstacle(action, deal, participant);
  if (code) throw new Refusal(code);
}
