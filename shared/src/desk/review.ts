import * as z from 'zod';
import { BuildingSummary } from '../buildings/building.ts';
import { LANGUAGES } from '../language/language.ts';
import { ListingFacts } from '../listings/listing-facts.ts';
import { FieldRemarks, Listing } from '../listings/listing.ts';
import { Evidence } from '../trust/evidence.ts';
import { Report } from '../trust/report.ts';
import { Id, Instant } from '../validation/fields.ts';
import { AccountSummary } from './account.ts';
import { Flag } from './flags.ts';
import { Supplier } from './supplier.ts';

const Taker = z.object({ id: Id, name: z.string(), until: Instant });
export type Taker = z.output<typeof Taker>;

export const QueueItem = Listing.pick({
  id: true,
  revision: true,
  title: true,
  type: true,
  dealKind: true,
  areaM2: true,
  city: true,
}).extend({
  submittedAt: Instant,
  isResubmitted: z.boolean().describe('A curator has decided on an earlier version'),
  takenBy: Taker.nullable(),
  supplier: Supplier.optional().describe('In the queue of submissions'),
});
export type QueueItem = z.output<typeof QueueItem>;

const LastSeen = z.object({
  decision: z.enum(['approved', 'returned', 'rejected']),
  facts: ListingFacts,
  changed: z.array(ListingFacts.keyof()),
  fieldRemarks: FieldRemarks,
});
export type LastSeen = z.output<typeof LastSeen>;

const Takedown = z.object({
  reason: z.string().nullable(),
  curatorName: z.string().nullable().describe('Null when the owner was suspended'),
  at: Instant,
});
export type Takedown = z.output<typeof Takedown>;

export const Review = z.object({
  listing: Listing,
  newBuilding: BuildingSummary.nullable().describe('The unit’s building, if approving the unit also approves it'),
  flags: z.array(Flag),
  lastSeen: LastSeen.nullable().describe('In review, the latest earlier version on which a curator decided'),
  remarks: z
    .array(z.object({ note: z.string(), fieldRemarks: FieldRemarks.nullable(), curatorName: z.string(), at: Instant }))
    .describe('The last ten, newest first'),
  owner: AccountSummary,
  evidence: z.array(Evidence),
  newEvidenceSince: Instant.nullable().describe(
    'On a published listing, no curator has read the documents from then on',
  ),
  newEvidenceIds: z.array(Id).describe('The documents that no decision has covered'),
  takedown: Takedown.nullable().describe('Why it was archived against its owner’s will, until it is published again'),
  openReports: z.array(Report.pick({ id: true, reason: true, text: true, createdAt: true })).describe('The first ten'),
  recheckCount: z.int().describe('How often ticks were saved since this revision was published'),
  lastChange: z.record(z.enum(LANGUAGES), z.string()).nullable().describe('Who did what last, as a sentence'),
  takenBy: Taker.nullable(),
});
export type Review = z.output<typeof Review>;
