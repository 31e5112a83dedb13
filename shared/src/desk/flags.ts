import * as z from 'zod';
import { LISTING_STATUSES } from '../listings/listing-workflow.ts';
import { Id } from '../validation/fields.ts';

const Duplicate = z.object({
  kind: z.literal('duplicate'),
  listingId: Id,
  title: z.string(),
  status: z.enum(LISTING_STATUSES),
  isSameOwner: z.boolean(),
  reasons: z.array(z.enum(['cadastral_number', 'place', 'photo'])),
  distanceM: z.number().nullable().describe('When the reasons include the place'),
});
export type Duplicate = z.output<typeof Duplicate>;

export const PriceOutlier = z.object({
  kind: z.literal('price_outlier'),
  direction: z.enum(['low', 'high']),
  medianPerM2: z.number(),
  similarCount: z.int(),
  likelyUnit: z
    .enum(['m2', 'm2_year'])
    .nullable()
    .describe('The price would be ordinary if it were for one square metre, or for one over a year'),
});
export type PriceOutlier = z.output<typeof PriceOutlier>;

export const TEXT_FACTS = ['title', 'description', 'address', 'city', 'metroStation'] as const;

const ContactsInText = z.object({
  kind: z.literal('contacts_in_text'),
  field: z.enum(TEXT_FACTS),
  contacts: z.array(z.string()),
});
export type ContactsInText = z.output<typeof ContactsInText>;

const FarFromAddress = z.object({
  kind: z.literal('far_from_address'),
  house: z.string().describe('The address as the loaded city has it'),
  distanceM: z.int(),
});

const UnderstatedWalk = z.object({
  kind: z.literal('understated_walk'),
  station: z.string(),
  statedMinutes: z.int(),
  minutes: z.int().describe('As worked out from the point'),
});

/** Advice for a curator. A flag never decides anything. */
export const Flag = z.discriminatedUnion('kind', [
  Duplicate,
  PriceOutlier,
  ContactsInText,
  FarFromAddress,
  UnderstatedWalk,
  z.object({ kind: z.literal('manual_pin') }),
]);
export type Flag = z.output<typeof Flag>;
