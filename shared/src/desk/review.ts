import * as z from 'zod';
import { ListingFacts } from '../listings/listing-facts.ts';
import { FieldRemarks, Listing } from '../listings/listing.ts';
import { Evidence } from '../trust/evidence.ts';
import { Id, Instant } from '../validation/fields.ts';
import { AccountSummary } from './account.ts';
import { Flag } from './flags.ts';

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
});
export type QueueItem = z.output<typeof QueueItem>;

const LastSeen = z.object({
  decision: z.enum(['approved', 'returned', 'rejected']),
  facts: ListingFacts,
  changed: z.array(ListingFacts.keyof()),
  fieldRemarks: FieldRemarks,
});
export type LastSeen = z.output<typeof LastSeen>;

export const Review = z.object({
  listing: Listing,
  flags: z.array(Flag),
  lastSeen: LastSeen.nullable().describe('The latest earlier version on which a curator decided'),
  remarks: z
    .array(z.object({ note: z.string(), curatorName: z.string(), at: Instant }))
    .describe('The last ten, newest first'),
  owner: AccountSummary,
  evidence: z.array(Evidence),
  newEvidenceSince: Instant.nullable().describe(
    'On a published listing, no curator has read the documents from then on',
  ),
  takenBy: Taker.nullable(),
});
export type Review = z.output<typeof Review>;
