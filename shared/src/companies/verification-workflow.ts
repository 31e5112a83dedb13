import { workflow } from '../workflow/workflow.ts';

export const VERIFICATION_STATUSES = ['unverified', 'in_review', 'returned', 'verified'] as const;
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

// prettier-ignore
export const verificationWorkflow = workflow({
  request:  { from: ['unverified', 'returned'], to: 'in_review',  by: ['admin'] },
  verify:   { from: ['in_review'],              to: 'verified',   by: ['curator'] },
  return:   { from: ['in_review', 'verified'],  to: 'returned',   by: ['curator'] },
  rename:   { from: VERIFICATION_STATUSES,      to: 'unverified', by: ['admin'] },
});
