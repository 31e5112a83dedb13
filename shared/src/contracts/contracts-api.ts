import * as z from 'zod';
import { DealDocument } from '../deals/checklist.ts';
import { Seen } from '../deals/seen.ts';
import type { Endpoints } from '../http/endpoint.ts';
import { ById } from '../validation/fields.ts';
import { NewPartyDetails, PartyDetails } from './party-details.ts';

const SidesDetails = PartyDetails.nullable().describe(
  'Null until entered. The other side sees them once the owner accepts, unless the deal is cancelled',
);

export const ContractStatus = z.object({
  seeker: SidesDetails,
  owner: SidesDetails,
  earlier: PartyDetails.nullable().describe('What the caller last entered in another deal, until they enter any here'),
  changedSinceDraft: z.array(z.enum(['terms', 'details'])).describe('Since the latest `draft_contract` was filed'),
});
export type ContractStatus = z.output<typeof ContractStatus>;

const ofDeal = { access: 'user', params: ById } as const;

export const contractsApi = {
  draft: {
    ...ofDeal,
    method: 'GET',
    path: '/deals/:id/contract',
    summary: 'A Russian DOCX draft of the lease or the sale, with its handover act. What is missing is a marked blank',
    response: 'file',
  },
  file: {
    ...ofDeal,
    method: 'POST',
    path: '/deals/:id/contract',
    access: 'curator',
    summary: 'File the draft as the next version of `draft_contract`',
    body: Seen,
    creates: true,
    response: DealDocument,
  },
  status: {
    ...ofDeal,
    method: 'GET',
    path: '/deals/:id/contract-status',
    summary: 'The sides’ details, and whether the filed draft is out of date',
    response: ContractStatus,
  },
  enterDetails: {
    ...ofDeal,
    method: 'PUT',
    path: '/deals/:id/details',
    summary: 'Replace my side’s details for the contract',
    body: NewPartyDetails,
    response: ContractStatus,
  },
} as const satisfies Endpoints;
