import * as z from 'zod';
import { Whereabouts } from '../city/whereabouts.ts';
import { Id, Instant } from '../validation/fields.ts';
import { Checks } from './checks.ts';
import { DEAL_KINDS, ListingFacts, PROPERTY_TYPES } from './listing-facts.ts';
import { LISTING_STATUSES, type ListingAction } from './listing-workflow.ts';

/** A curator's remark on each field that needs work. */
export const FieldRemarks = z.partialRecord(ListingFacts.keyof(), z.string());
export type FieldRemarks = z.output<typeof FieldRemarks>;

export const Listing = ListingFacts.extend({
  id: Id,
  ownerId: Id.describe('In a company, the responsible member'),
  companyId: Id.nullable(),
  status: z.enum(LISTING_STATUSES),
  revision: z.int(),
  actions: (z.array(z.string()) as z.ZodType<ListingAction[]>).describe('What the caller may do now'),
  pricePerM2: z.number().nullable(),
  allInPrice: z.number().nullable(),
  yieldPct: z.number().nullable(),
  priceHistory: z.array(z.object({ price: z.number(), at: Instant })).describe('Approved prices, oldest first'),
  ...Whereabouts.partial().shape,
  buildingName: z.string().nullish(),
  checks: Checks,
  curatorRemark: z.string().nullable().describe('For the owner and curators only'),
  fieldRemarks: FieldRemarks,
  viewCount: z.int().describe('In the last 30 days'),
  favouriteCount: z.int().describe('In the last 30 days'),
  popularity: z.number(),
  isSample: z.boolean(),
  createdAt: Instant,
  submittedAt: Instant.nullable().describe('When it last went to review'),
  publishedAt: Instant.nullable().describe('The first publication'),
  confirmedAt: Instant.nullable().describe('When the offer was last known to stand'),
  updatedAt: Instant,
});
export type Listing = z.output<typeof Listing>;

/** A published listing as lists show it. */
export const ListingCard = Listing.pick({
  id: true,
  title: true,
  address: true,
  city: true,
  metroStation: true,
  metroMinutes: true,
  floor: true,
  photos: true,
  vat: true,
  runningCosts: true,
  yieldPct: true,
  popularity: true,
  isSample: true,
}).extend({
  type: z.enum(PROPERTY_TYPES),
  dealKind: z.enum(DEAL_KINDS),
  lat: z.number(),
  lon: z.number(),
  areaM2: z.number(),
  price: z.number(),
  pricePerM2: z.number(),
  allInPrice: z.number(),
  publishedAt: Instant,
  // Optional, since a card that a device kept may be older than these.
  ...Listing.pick({
    checks: true,
    offeredBy: true,
    buildingClass: true,
    ceilingM: true,
    powerKw: true,
    separateEntrance: true,
    loadingGate: true,
    parking: true,
    buildingId: true,
    buildingName: true,
    unit: true,
    minAreaM2: true,
    availableFrom: true,
  }).partial().shape,
  distanceKm: z.number().optional().describe('When the query gave a position'),
});
export type ListingCard = z.output<typeof ListingCard>;
