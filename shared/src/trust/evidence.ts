import * as z from 'zod';
import type { Text } from '../language/language.ts';
import { Id, Instant } from '../validation/fields.ts';

export const MAX_EVIDENCE = 20;

export const EVIDENCE_KINDS = ['egrn', 'lease', 'other'] as const;
export type EvidenceKind = (typeof EVIDENCE_KINDS)[number];

export const evidenceKindNames: Record<EvidenceKind, Text> = {
  egrn: { en: 'EGRN extract', ru: 'Выписка ЕГРН' },
  lease: { en: 'Lease', ru: 'Договор аренды' },
  other: { en: 'Other document', ru: 'Другой документ' },
};

/** A document that backs a listing. Only its owner and curators see it. */
export const Evidence = z.object({
  id: Id,
  listingId: Id,
  kind: z.enum(EVIDENCE_KINDS),
  name: z.string(),
  type: z.string().describe('The media type'),
  bytes: z.int(),
  createdAt: Instant,
});
export type Evidence = z.output<typeof Evidence>;
