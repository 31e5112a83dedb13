import * as z from 'zod';
import { Id } from '../validation/fields.ts';

/** The reply to one action on many records. One that is refused does not hold back the rest. */
export const BulkResult = z.object({
  doneCount: z.int(),
  refused: z.array(
    z.object({ id: Id, code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() }),
  ),
});
export type BulkResult = z.output<typeof BulkResult>;
