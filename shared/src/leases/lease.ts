import * as z from 'zod';
import { ListingFacts } from '../listings/listing-facts.ts';
import { LISTING_STATUSES } from '../listings/listing-workflow.ts';
import { Id } from '../validation/fields.ts';
import { LeaseTerms } from './lease-terms.ts';

export const LEASE_SIDES = ['owner', 'tenant'] as const;
export type LeaseSide = (typeof LEASE_SIDES)[number];

export const LEASE_ACTIONS = [
  'change',
  'renew',
  'acceptProposal',
  'dropProposal',
  'end',
  'resume',
  'relet',
  'letter',
  'delete',
] as const;
export type LeaseAction = (typeof LEASE_ACTIONS)[number];

/** A day in a reply. One that was worked out may lie beyond the years that people can enter. */
export const Day = z.string().meta({ format: 'date' });

const StatedTerms = LeaseTerms.extend({ startDate: Day, endDate: Day });

export const Milestone = z.object({
  kind: z.enum(['indexation', 'notice', 'end']),
  day: Day,
  price: z.number().optional().describe('For an indexation, the rent from that day'),
  earlierPrice: z.number().optional(),
});
export type Milestone = z.output<typeof Milestone>;

export const Lease = z.object({
  id: Id,
  revision: z.int(),
  origin: z.enum(['rent', 'purchase', 'elsewhere']),
  dealId: Id.nullable().describe('The deal that made it. A rent’s deal holds the conversation and the documents'),
  companyId: Id.nullable(),
  side: z.enum(LEASE_SIDES).describe('The caller’s'),
  isShared: z.boolean().describe('Both sides have an account here, so new terms need the other’s agreement'),
  otherSideName: z.string(),
  ...ListingFacts.pick({ title: true, address: true, areaM2: true, vat: true, vatPct: true }).shape,
  status: z.enum(['upcoming', 'active', 'ended']),
  startDate: Day,
  endDate: Day.describe('The last day, after any renewal or early end'),
  rent: z.number().describe('Roubles a month, as indexed by today'),
  terms: StatedTerms.describe('Of the latest term'),
  earlierTerms: z.array(StatedTerms),
  assumed: z.array(z.enum(['startDate', 'endDate', 'price'])).describe('What the deal did not state'),
  proposal: z
    .object({ kind: z.enum(['renewal', 'correction']), terms: StatedTerms, proposedAs: z.enum(LEASE_SIDES) })
    .nullable(),
  earlyEnd: z.object({ lastDay: Day, reason: z.string(), recordedAs: z.enum(LEASE_SIDES) }).nullable(),
  milestones: z.array(Milestone).describe('The next of each kind, in order'),
  reletting: z
    .object({ listingId: Id, status: z.enum(LISTING_STATUSES), availableFrom: Day.nullable(), isLet: z.boolean() })
    .nullable()
    .describe('For the owner: the listing that offers the premises again'),
  unreadCount: z.int(),
  actions: z.array(z.string()) as z.ZodType<LeaseAction[]>,
});
export type Lease = z.output<typeof Lease>;
