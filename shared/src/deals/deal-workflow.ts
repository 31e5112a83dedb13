import { workflow } from '../workflow/workflow.ts';

/** The stages of a deal that goes through, in order. */
export const DEAL_PATH = [
  'requested',
  'curator_assigned',
  'documents_check',
  'appointment_set',
  'signed',
  'completed',
] as const;
export const DEAL_STAGES = [...DEAL_PATH, 'cancelled'] as const;
export type DealStage = (typeof DEAL_STAGES)[number];

export const UNSIGNED_STAGES = ['requested', 'curator_assigned', 'documents_check', 'appointment_set'] as const;

export const SIDES = ['seeker', 'owner'] as const;
export type Side = (typeof SIDES)[number];

export const PARTIES = [...SIDES, 'curator'] as const;
export type Party = (typeof PARTIES)[number];

// prettier-ignore
export const dealWorkflow = workflow({
  assign:         { from: ['requested'],                     to: 'curator_assigned', by: ['curator'] },
  checkDocuments: { from: ['curator_assigned'],              to: 'documents_check',  by: ['curator'] },
  confirm:        { from: ['documents_check'],               to: 'appointment_set',  by: ['curator'] },
  reschedule:     { from: ['appointment_set'],               to: 'documents_check',  by: PARTIES },
  sign:           { from: ['appointment_set'],               to: 'signed',           by: ['curator'] },
  complete:       { from: ['signed'],                        to: 'completed',        by: ['curator'] },
  decline:        { from: ['requested', 'curator_assigned'], to: 'cancelled',        by: ['owner'] },
  cancel:         { from: UNSIGNED_STAGES,                   to: 'cancelled',        by: [...PARTIES, 'service'] },
});
export type DealStep = keyof typeof dealWorkflow.table;

/** The steps that `POST /deals/:id/advance` takes. `appointment_set` is reached only by confirming an appointment. */
export const ADVANCES = ['assign', 'checkDocuments', 'sign', 'complete'] as const satisfies DealStep[];

export function isOpen(stage: DealStage): boolean {
  return stage !== 'completed' && stage !== 'cancelled';
}

export function otherSide(side: Side): Side {
  return side === 'seeker' ? 'owner' : 'seeker';
}
