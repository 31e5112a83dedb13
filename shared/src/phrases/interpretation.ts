import * as z from 'zod';
import { FilterReply } from '../search/search-filter.ts';

export const Interpretation = z.object({
  filter: FilterReply.describe('For the list. Words that were read as no condition are in `q`'),
  mended: z
    .string()
    .optional()
    .describe('The phrase as it was read, when a wrong layout, alphabet or letter was mended'),
  unused: z
    .array(z.string())
    .optional()
    .describe('Upper ends of ranges for which there is only a minimum, as in «потолки 6–8 м»'),
});
export type Interpretation = z.output<typeof Interpretation>;
