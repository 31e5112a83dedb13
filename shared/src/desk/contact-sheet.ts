import * as z from 'zod';
import { PageQuery } from '../http/page.ts';
import { Listing } from '../listings/listing.ts';
import { Approval } from '../listings/listings-api.ts';
import { Id } from '../validation/fields.ts';
import { Flag } from './flags.ts';
import { QueueFilter, Supplier } from './supplier.ts';

export const SHEET_SIZE = 20;

export const SheetQuery = QueueFilter.extend({ cursor: PageQuery.shape.cursor });
export type SheetQuery = z.output<typeof SheetQuery>;

export const SheetItem = z.object({
  listing: Listing,
  supplier: Supplier,
  flags: z.array(Flag).describe('Only `manual_pin`, which every file with coordinates raises'),
});
export type SheetItem = z.output<typeof SheetItem>;

export const SetAside = Listing.pick({ id: true, title: true }).extend({
  flags: z.array(Flag),
  causes: z
    .array(z.enum(['returned', 'taken_down', 'open_reports', 'documents', 'taken', 'new_building']))
    .describe('What else calls for a full review, or that a colleague has it open'),
});
export type SetAside = z.output<typeof SetAside>;

export const ContactSheet = z.object({
  items: z.array(SheetItem).describe(`Up to ${SHEET_SIZE}, oldest first`),
  setAside: z.array(SetAside).describe('The submissions that were passed over on the way'),
  nextCursor: z.string().nullable(),
});
export type ContactSheet = z.output<typeof ContactSheet>;

const Shown = Approval.pick({ revision: true }).extend({ id: Id });

export const SheetApproval = z.object({ items: z.array(Shown).min(1).max(SHEET_SIZE) });
export type SheetApproval = z.output<typeof SheetApproval>;
