import * as z from 'zod';

/** What a decision was made on. */
export const Seen = z.object({
  revision: z
    .int32()
    .min(0)
    .optional()
    .describe('The deal’s `revision` as the caller saw it. A later change that bears on this request gives 409'),
});
export type Seen = z.output<typeof Seen>;
