import * as z from 'zod';
import { DEAL_STAGES } from '../deals/deal-workflow.ts';
import { Instant } from '../validation/fields.ts';

export const DeskCounts = z.object({
  submissions: z.int(),
  rechecks: z.int().describe('Published listings with new evidence'),
  buildings: z.int().optional().describe('Edits to published buildings'),
  priceRequests: z.int(),
  deals: z.int(),
  companies: z.int().optional(),
  reports: z.int(),
});
export type DeskCounts = z.output<typeof DeskCounts>;

export const OVERVIEW_DAYS = 7;

/** Where each band of waiting time starts. The last has no end. */
export const AGE_BANDS_HOURS = [0, 1, 4, 24, 72] as const;

export const Overview = z.object({
  queue: z.object({
    count: z.int(),
    oldestSubmittedAt: Instant.nullable(),
    byAge: z.array(z.object({ fromHours: z.int(), count: z.int() })),
  }),
  decisions: z
    .object({
      approved: z.int(),
      returned: z.int(),
      rejected: z.int(),
      medianSeconds: z.number().nullable().describe('From submission to decision'),
      p90Seconds: z.number().nullable(),
    })
    .describe(`In the last ${OVERVIEW_DAYS} days`),
  deals: z
    .array(z.object({ stage: z.enum(DEAL_STAGES), count: z.int() }))
    .describe(`Open deals, and those that ended in the last ${OVERVIEW_DAYS} days`),
});
export type Overview = z.output<typeof Overview>;
