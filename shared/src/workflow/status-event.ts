import * as z from 'zod';
import { FieldRemarks } from '../listings/listing.ts';
import { Id, Instant } from '../validation/fields.ts';

export const StatusEvent = z.object({
  id: Id,
  entity: z.enum(['listing', 'deal']),
  entityId: Id,
  from: z.string().nullable().describe('Null when the record was created'),
  to: z.string().describe('The same as `from` when a price request was approved'),
  byUserId: Id.nullable().describe('Null when the service itself made the step'),
  isByOwner: z.boolean().optional().describe('The step was made for the owning side, whoever stands on it now'),
  note: z.string().nullable(),
  fieldRemarks: FieldRemarks.nullable().describe('On the return of a listing'),
  at: Instant,
});
export type StatusEvent = z.output<typeof StatusEvent>;
