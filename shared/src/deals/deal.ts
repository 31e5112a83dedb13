import * as z from 'zod';
import { DEAL_KINDS, ListingFacts, PROPERTY_TYPES } from '../listings/listing-facts.ts';
import { Id, Instant } from '../validation/fields.ts';
import { Appointment } from './appointment.ts';
import { ChecklistItem } from './checklist.ts';
import type { DealAction } from './deal-actions.ts';
import { DEAL_STAGES, PARTIES } from './deal-workflow.ts';
import { Offer, Terms } from './offer.ts';
import { Move } from './whose-move.ts';

/** Why the service itself cancelled a deal. */
export const CancelCause = z.enum(['listing_archived', 'request_expired', 'account_closed']);
export type CancelCause = z.output<typeof CancelCause>;

const Snapshot = ListingFacts.extend({
  type: z.enum(PROPERTY_TYPES),
  dealKind: z.enum(DEAL_KINDS),
  lat: z.number(),
  lon: z.number(),
  areaM2: z.number(),
  price: z.number(),
});

const Name = z.object({ name: z.string().describe('Empty once the account is deleted') });

const Contact = Name.extend({ email: z.string().nullable(), phone: z.string().nullable() }).describe(
  'The sides see each other’s e-mail and phone once the owner accepts',
);

/** A deal as lists show it. */
export const DealSummary = z.object({
  id: Id,
  listingId: Id,
  seekerId: Id,
  ownerId: Id,
  companyId: Id.nullable(),
  companyName: z.string().nullish(),
  curatorId: Id.nullable(),
  kind: z.enum(['purchase', 'rent']),
  stage: z.enum(DEAL_STAGES),
  acceptedAt: Instant.nullable().describe('When the owner accepted the request'),
  cancelReason: z.string().nullable(),
  cancelCause: CancelCause.nullable().describe('Set when the service cancelled the deal'),
  isReserved: z.boolean().describe('This deal holds the listing, or its part'),
  terms: Terms.describe('As advertised, until an offer is accepted'),
  termsChangedAt: Instant.nullable().describe('Set when the terms changed after the signing was confirmed'),
  listing: Snapshot.pick({
    offeredBy: true,
    title: true,
    type: true,
    dealKind: true,
    areaM2: true,
    city: true,
    photos: true,
  }),
  seeker: Name,
  owner: Name,
  curator: Name.nullable(),
  party: z.enum(PARTIES).describe('The caller’s part in the deal'),
  actions: (z.array(z.string()) as z.ZodType<DealAction[]>).describe('What the caller may do now'),
  moves: z.array(Move).describe('Who must do what next, the most pressing first'),
  unreadCount: z.int(),
  createdAt: Instant,
  updatedAt: Instant,
});
export type DealSummary = z.output<typeof DealSummary>;

export const Deal = DealSummary.extend({
  listing: Snapshot.describe('As it was advertised when the deal began'),
  revision: z.int().optional().describe('Rises with each system line of the thread'),
  listingChanges: ListingFacts.partial().describe('The facts that approved edits have changed since, as they are now'),
  isListingPublished: z.boolean(),
  isReservedByAnother: z.boolean().describe('Always false for the seeker, who never learns of other deals'),
  exceedsRest: z.boolean().optional().describe('Less is left than the terms are for, so the sides need new ones'),
  seeker: Contact,
  owner: Contact,
  hasBlocked: z.boolean().describe('The caller takes no new requests from the other side'),
  offer: Offer.nullable().describe('The offer that waits for an answer'),
  hasOffers: z.boolean().optional().describe('An offer has been made, whatever became of it'),
  appointment: Appointment.nullable().describe('The proposed or agreed signing'),
  viewing: Appointment.nullable(),
  timeZone: z.string().optional().describe('The premises’ own'),
  clashesAt: z.array(Instant).describe('For curators: the deal curator’s other signings that overlap this one'),
  checklist: z.array(ChecklistItem),
});
export type Deal = z.output<typeof Deal>;

export const AgendaEntry = z.object({ appointment: Appointment, deal: DealSummary, hasClash: z.boolean() });
export type AgendaEntry = z.output<typeof AgendaEntry>;
