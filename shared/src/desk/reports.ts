import * as z from 'zod';
import { PageQuery } from '../http/page.ts';
import { LISTING_STATUSES } from '../listings/listing-workflow.ts';
import { Report } from '../trust/report.ts';
import { text } from '../validation/fields.ts';

export const DeskReport = Report.extend({
  reporterName: z.string(),
  subjectName: z.string(),
  isSubjectSuspended: z.boolean(),
  listingTitle: z.string().nullable().describe('Null once the listing is a draft again, which is private'),
  listingRevision: z.int().nullable(),
  listingStatus: z.enum(LISTING_STATUSES).nullable(),
});
export type DeskReport = z.output<typeof DeskReport>;

export const ReportsQuery = PageQuery.extend({ status: Report.shape.status.optional().describe('Open by default') });
export type ReportsQuery = z.output<typeof ReportsQuery>;

export const MAX_RESOLUTION = 1000;

export const Resolution = z.object({
  status: Report.shape.status.exclude(['open']),
  resolution: text(MAX_RESOLUTION).optional(),
});
export type Resolution = z.output<typeof Resolution>;
