import type { Generated } from 'kysely';
import type { EvidenceKind } from '#shared/trust/evidence';
import type { Report, ReportReason } from '#shared/trust/report';
import type { Time } from '../columns.ts';

export interface TrustTables {
  /** Its id is its file's. It is reviewed once a curator has approved, returned or rechecked the listing with it. */
  evidence: { id: string; listingId: string; kind: EvidenceKind; isReviewed: Generated<boolean>; createdAt: Time };
  /** A published listing with evidence that no curator has seen. A row counts only for that revision. */
  recheckRequests: { listingId: string; revision: number; requestedAt: Time };
  reports: {
    id: Generated<string>;
    reporterId: string;
    subjectUserId: string;
    listingId: string | null;
    dealId: string | null;
    conversationId: string | null;
    reason: ReportReason;
    text: string;
    status: Generated<Report['status']>;
    resolution: string | null;
    resolvedBy: string | null;
    resolvedAt: Time<null>;
    createdAt: Time;
  };
  /** A row counts only while it is newer than the listing's `confirmedAt`. */
  confirmationReminders: { listingId: string; sent: number; lastSentAt: Time };
}
