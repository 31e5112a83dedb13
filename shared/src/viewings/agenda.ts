import * as z from 'zod';
import { Appointment } from '../deals/appointment.ts';
import { PARTIES } from '../deals/deal-workflow.ts';
import { PROPERTY_TYPES } from '../listings/listing-facts.ts';
import { Id, Instant } from '../validation/fields.ts';
import { Clash } from './clashes.ts';

export const MAX_AGENDA = 1000;

const Contact = z.object({
  party: z.enum(PARTIES),
  name: z.string(),
  phone: z.string().nullable().describe('Given once this person has agreed to meet'),
});

export const Engagement = Appointment.pick({ id: true, purpose: true, startsAt: true, place: true }).extend({
  endsAt: Instant,
  timeZone: z.string().describe('The premises’ own'),
  isAgreed: z.boolean().describe('False while the time waits for an answer'),
  isMyMove: z.boolean().describe('It waits for the caller’s answer'),
  party: z.enum(PARTIES).describe('The caller’s part'),
  dealId: Id.nullable(),
  conversationId: Id.nullable(),
  listingId: Id,
  title: z.string(),
  type: z.enum(PROPERTY_TYPES),
  address: z.string(),
  point: z.object({ lat: z.number(), lon: z.number() }).nullable().describe('Null for a signing held elsewhere'),
  contacts: z.array(Contact).describe('The other side, or for a curator both'),
  clashes: z.array(Clash),
});
export type Engagement = z.output<typeof Engagement>;
