import * as z from 'zod';
import { Id, Instant, text } from '../validation/fields.ts';
import { CHECKLIST_ITEMS } from './checklist.ts';
import { DEAL_STAGES, PARTIES } from './deal-workflow.ts';
import { CancelCause } from './deal.ts';
import { Terms } from './offer.ts';

/** What happened, as data. The reader words it, in their language. */
export const DealEvent = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('stage'),
    stage: z.enum(DEAL_STAGES),
    cause: CancelCause.optional(),
    hasCarried: z.boolean().optional().describe('The request took a conversation in'),
  }),
  z.object({ type: z.enum(['request_accepted', 'request_declined', 'taken_over', 'terms_changed']) }),
  z.object({ type: z.enum(['offer_made', 'offer_accepted', 'offer_declined', 'offer_withdrawn']), terms: Terms }),
  z.object({ type: z.enum(['details_entered', 'details_changed']) }),
  z.object({ type: z.literal('area_reduced'), areaM2: z.number().describe('What is left after a part was signed') }),
  z.object({
    type: z.enum(['lease_renewed', 'lease_corrected', 'lease_ended', 'lease_resumed']),
    lastDay: z.string().meta({ format: 'date' }).describe('Of the lease, as it then stood'),
  }),
  z.object({
    type: z.enum([
      'appointment_proposed',
      'appointment_accepted',
      'appointment_declined',
      'appointment_confirmed',
      'viewing_proposed',
      'viewing_accepted',
      'viewing_declined',
    ]),
    startsAt: Instant,
    place: z.string(),
    calledOff: Instant.optional().describe('The agreed time that this takes away'),
    isBooked: z.boolean().optional().describe('The seeker took one of the owner’s slots'),
  }),
  z.object({
    type: z.enum(['document_uploaded', 'document_accepted', 'document_returned']),
    documentId: Id,
    item: z.enum(CHECKLIST_ITEMS).nullable(),
    name: z.string(),
    bytes: z.int(),
  }),
]);
export type DealEvent = z.output<typeof DealEvent>;

export const DealMessage = z.object({
  id: Id,
  dealId: Id.nullable().describe('Null in a conversation'),
  kind: z.enum(['message', 'note', 'event']).describe('Only curators see a note. An event is a system line'),
  authorId: Id.nullable().describe('Null for the service itself'),
  authorParty: z.enum(PARTIES).nullable(),
  authorName: z.string().nullish().describe('Given for a curator, since a deal can have several'),
  text: z.string().describe('For an event, the reason or comment given with it, or empty'),
  event: DealEvent.nullable().describe('On a message, its attachment'),
  createdAt: Instant,
});
export type DealMessage = z.output<typeof DealMessage>;

export type Author = Pick<DealMessage, 'authorParty' | 'authorName'>;

export const MAX_MESSAGE = 2000;
export const NewMessage = z.object({ text: text(MAX_MESSAGE).min(1) });
