import * as z from 'zod';
import { hasSittingTenant } from '../listings/fact-groups.ts';
import type { ListingFacts } from '../listings/listing-facts.ts';
import { Id, Instant } from '../validation/fields.ts';
import { PARTIES, type DealStage, type Party } from './deal-workflow.ts';

export const CHECKLIST_ITEMS = [
  'egrn_extract',
  'title_document',
  'floor_plan',
  'tenant_lease',
  'owner_details',
  'agent_authority',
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
  document: DealDocument.nullable().describe('The newest file of the latest version'),
  earlierFiles: z.array(DealDocument).optional().describe('The other files of that version, oldest first'),
});
export type ChecklistItem = z.output<typeof ChecklistItem>;

interface DealFacts {
  kind: 'purchase' | 'rent';
  terms: { termMonths: number | null };
  listing: Parameters<typeof hasSittingTenant>[0] & Pick<ListingFacts, 'offeredBy'>;
}

/** Civil Code, article 651: a lease of a year or more is registered by the state. */
export const REGISTERED_LEASE_MONTHS = 12;

const requirements: Record<ItemName, { owedBy: Party; afterSigning?: true; when?: (deal: DealFacts) => boolean }> = {
  egrn_extract: { owedBy: 'owner' },
  title_document: { owedBy: 'owner', when: ({ kind }) => kind === 'purchase' },
  floor_plan: { owedBy: 'owner' },
  tenant_lease: { owedBy: 'owner', when: ({ kind, listing }) => kind === 'purchase' && hasSittingTenant(listing) },
  owner_details: { owedBy: 'owner' },
  agent_authority: { owedBy: 'owner', when: ({ listing }) => listing.offeredBy === 'agent' },
  seeker_details: { owedBy: 'seeker' },
  draft_contract: { owedBy: 'curator' },
  handover_act: { owedBy: 'owner', afterSigning: true },
  state_registration: {
    owedBy: 'curator',
    afterSigning: true,
    when: ({ kind, terms }) => kind === 'purchase' || (terms.termMonths ?? 0) >= REGISTERED_LEASE_MONTHS,
  },
};

const WORST_FIRST = ['returned', 'uploaded', 'accepted'] as const;

/** What this deal needs, each with the files of its latest version, which are given oldest first. */
export function checklistOf(deal: DealFacts, latestDocuments: readonly DealDocument[]): ChecklistItem[] {
  return CHECKLIST_ITEMS.filter((item) => requirements[item].when?.(deal) ?? true).map((item) => {
    const { owedBy, afterSigning = false } = requirements[item];
    const files = latestDocuments.filter((latest) => latest.item === item);
    const status = WORST_FIRST.find((each) => files.some((file) => file.status === each)) ?? 'missing';
    return { item, owedBy, afterSigning, status, document: files.at(-1) ?? null, earlierFiles: files.slice(0, -1) };
  });
}

export function filesOf({ document, earlierFiles = [] }: ChecklistItem): DealDocument[] {
  return document ? [...earlierFiles, document] : [];
}

/** The items that this stage waits for. Signing excuses a missing one, but not a file that nobody has accepted. */
export function openItems(checklist: readonly ChecklistItem[], stage: DealStage): ChecklistItem[] {
  if (!['documents_check', 'appointment_set', 'signed'].includes(stage)) return [];
  return checklist.filter(
    ({ status, afterSigning }) =>
      status !== 'accepted' && (stage === 'signed' ? afterSigning || status !== 'missing' : !afterSigning),
  );
}
