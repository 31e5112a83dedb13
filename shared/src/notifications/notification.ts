import * as z from 'zod';
import { DEAL_KINDS } from '../listings/listing-facts.ts';
import { Id, Instant } from '../validation/fields.ts';
import { NOTIFICATION_KINDS } from './notification-kinds.ts';

/** What a notification tells. It is worded when read, in the reader's language. */
export const NotificationDetails = z.object({
  title: z.string().optional().describe('The listing’s title, as the reader may know it'),
  note: z.string().optional().describe('A remark, reason, message, place or name, as somebody typed it'),
  stage: z.string().optional(),
  startsAt: Instant.optional(),
  calledOff: Instant.optional().describe('The agreed time that a new proposal takes away'),
  timeZone: z.string().optional().describe('Of the premises to be viewed'),
  price: z.number().optional(),
  earlierPrice: z.number().optional(),
  partM2: z.number().optional().describe('The part that the price is for'),
  restM2: z.number().optional().describe('The area that is left after a part was signed'),
  dealKind: z.enum(DEAL_KINDS).nullish().describe('A rent’s prices are monthly'),
  count: z.int().optional(),
  listingCount: z.int().optional().describe('It stands for the notifications of this many listings'),
  feedId: Id.optional(),
  leaseId: Id.optional(),
  dueOn: z.string().meta({ format: 'date' }).optional().describe('The day that a lease’s reminder is about'),
  lastDay: z.string().meta({ format: 'date' }).optional().describe('Of a lease'),
  problem: z.object({ en: z.string(), ru: z.string() }).optional().describe('What is wrong with a feed'),
  savedSearchId: Id.optional(),
  buildingId: Id.optional(),
});
export type NotificationDetails = z.output<typeof NotificationDetails>;

export const Notification = NotificationDetails.extend({
  id: Id,
  kind: z.enum(NOTIFICATION_KINDS),
  listingId: Id.nullable(),
  dealId: Id.nullable(),
  conversationId: Id.nullish(),
  isRead: z.boolean(),
  readAt: Instant.nullable(),
  createdAt: Instant,
});
export type Notification = z.output<typeof Notification>;
