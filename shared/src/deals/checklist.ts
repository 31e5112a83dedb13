import * as z from 'zod';
import { hasSittingTenant } from '../listings/fact-groups.ts';
import { Id, Instant } from '../validation/fields.ts';
import { PARTIES, type DealStage, type Party } from './deal-workflow.ts';

export const CHECKLIST_ITEMS = [
  'egrn_extract',
  'title_document',
  'floor_plan',
  'tenant_lease',
  'owner_details',
  'seeker_details',
  'draft_contract',
  'handover_act',
  'state_registration',
] as const;
export type ItemName = (typeof CHECKLIST_ITEMS)[number];

export const DOCUMENT_EXTENSIONS = ['pdf', 'jpg', 'png', 'webp', 'heic', 'tif', 'docx', 'xlsx'] as const;

export const DealDocument = z.object({
  id: Id,
  dealId: Id,
  item: z.enum(CHECKLIST_ITEMS).nullable().describe('Null for an attachment to the thread'),
  version: z.int(),
  name: z.string(),
  type: z.string(),
  bytes: z.int(),
  sha256: z.string(),
  uploadedBy: Id,
  uploadedAs: z.enum(PARTIES),
  status: z.enum(['uploaded', 'accepted', 'returned']),
  reason: z.string().nullable().describe('Why it was returned'),
  createdAt: Instant,
});
export type DealDocument = z.output<typeof DealDocument>;

export const ChecklistItem = z.object({
  item: z.enum(CHECKLIST_ITEMS),
  owedBy: z.enum(PARTIES),
  afterSigning: z.boolean(),
  status: z.enum(['missing', ...DealDocument.shape.status.options]),
  document: DealDocument.nullable().describe('The latest version'),
});
export type ChecklistItem = z.output<typeof ChecklistItem>;

interface DealFacts {
  kind: 'purchase' | 'rent';
  terms: { termMonths: number | null };
  listing: Parameters<typeof hasSittingTenant>[0];
}

/** Civil Code, article 651: a lease of a year or more is registered by the state. */
const REGISTERED_LEASE_MONTHS = 12;

const requirements: Record<ItemName, { owedBy: Party; afterSigning?: true; when?: (deal: DealFacts) => boolean }> = {
  egrn_extract: { owedBy: 'owner' },
  title_document: { owedBy: 'owner', when: ({ kind }) => kind === 'purchase' },
  floor_plan: { owedBy: 'owner' },
  tenant_lease: { owedBy: 'owner', when: ({ kind, listing }) => kind === 'purchase' && hasSittingTenant(listing) },
  owner_details: { owedBy: 'owner' },
  seeker_details: { owedBy: 'seeker' },
  draft_contract: { owedBy: 'curator' },
  handover_act: { owedBy: 'owner', afterSigning: true },
  state_registration: {
    owedBy: 'curator',
    afterSigning: true,
    when: ({ kind, terms }) => kind === 'purchase' || (terms.termMonths ?? 0) >= REGISTERED_LEASE_MONTHS,
  },
};

/** What this deal needs, each with the latest of its documents. */
export function checklistOf(deal: DealFacts, latestDocuments: readonly DealDocument[]): ChecklistItem[] {
  return CHECKLIST_ITEMS.filter((item) => requirements[item].when?.(deal) ?? true).map((item) => {
    const { owedBy, afterSigning = false } = requirements[item];
    const document = latestDocuments.find((latest) => latest.item === item) ?? null;
    return { item, owedBy, afterSigning, status: document?.status ?? 'missing', document };
  });
}

/** The items that this stage waits for. */
export function openItems(checklist: readonly ChecklistItem[], stage: DealStage): ChecklistItem[] {
  if (!['documents_check', 'appointment_set', 'signed'].includes(stage)) return [];
  return checklist.filter(({ status, afterSigning }) => status !== 'accepted' && afterSigning === (stage === 'signed'));
}
