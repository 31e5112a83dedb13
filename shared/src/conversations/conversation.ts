import * as z from 'zod';
import { Appointment } from '../deals/appointment.ts';
import { DealMessage } from '../deals/deal-message.ts';
import { PARTIES } from '../deals/deal-workflow.ts';
import { Deal, DealSummary } from '../deals/deal.ts';
import { Id, Instant } from '../validation/fields.ts';
import { Answers } from './fact-questions.ts';

/** As the listing was last seen published, so an edit in review stays its owner's own. */
export const Premises = Deal.shape.listing.pick({
  title: true,
  type: true,
  dealKind: true,
  address: true,
  lat: true,
  lon: true,
  areaM2: true,
  price: true,
  photos: true,
  offeredBy: true,
});
export type Premises = z.output<typeof Premises>;

export const kindOf = ({ dealKind }: Premises): Deal['kind'] => (dealKind === 'rent' ? 'rent' : 'purchase');

const Name = z.object({ name: z.string() });

const heading = {
  id: Id,
  listingId: Id,
  dealId: Id.nullable().describe('The deal that it has become'),
  party: z.enum(PARTIES).describe('The caller’s part. A curator only reads, and only while a report is open'),
  listing: Premises,
  seeker: Name,
  owner: Name,
  unreadCount: z.int(),
  updatedAt: Instant,
};

export const ConversationSummary = z.object({
  ...heading,
  id: Id.describe('For a deal that began without a conversation, the deal’s'),
  deal: DealSummary.nullable(),
  lastLine: DealMessage.nullable(),
  waitingFor: z.enum(PARTIES).nullable().describe('Whose move it is'),
});
export type ConversationSummary = z.output<typeof ConversationSummary>;

export const Closure = z.enum(['listing_archived', 'account_closed', 'blocked']);
export type Closure = z.output<typeof Closure>;

export const Conversation = z.object({
  ...heading,
  closedBecause: Closure.nullable().describe('Why nobody can write in it now'),
  isListingPublished: z.boolean(),
  hasBlocked: z.boolean().describe('The caller has blocked the other side'),
  timeZone: z.string().describe('The premises’ own'),
  viewing: Appointment.nullable(),
  questions: Answers.describe(
    'For the owner: the asked facts that the listing still leaves out, with any answer given',
  ),
});
export type Conversation = z.output<typeof Conversation>;
