import * as z from 'zod';
import { Listing } from '../listings/listing.ts';
import { Id, Instant } from '../validation/fields.ts';
import { BuildingFacts } from './building-facts.ts';
import { BUILDING_STATUSES, type BuildingAction } from './building-workflow.ts';

export const BuildingSummary = BuildingFacts.extend({
  id: Id,
  companyId: Id.nullable(),
  status: z.enum(BUILDING_STATUSES).describe('To the public it is always published'),
  revision: z.int(),
  editedAt: Instant,
});
export type BuildingSummary = z.output<typeof BuildingSummary>;

export const BuildingUnit = Listing.pick({
  id: true,
  status: true,
  unit: true,
  type: true,
  dealKind: true,
  floor: true,
  areaM2: true,
  minAreaM2: true,
  price: true,
  pricePerM2: true,
  availableFrom: true,
}).extend({ isMatch: z.boolean().describe('Search finds it with the query’s filter') });
export type BuildingUnit = z.output<typeof BuildingUnit>;

/** Its owner and curators get the facts as last edited, and the public as last approved. */
export const Building = BuildingSummary.extend({
  actions: (z.array(z.string()) as z.ZodType<BuildingAction[]>).describe('What the caller may do now'),
  approvedFacts: BuildingFacts.nullable().describe('For the owner and curators, while an edit is not approved'),
  curatorRemark: z.string().nullable().describe('For the owner and curators only'),
  units: z
    .array(BuildingUnit)
    .describe('Matching ones first, then by floor. The public gets the published ones, and nobody the archived'),
});
export type Building = z.output<typeof Building>;
