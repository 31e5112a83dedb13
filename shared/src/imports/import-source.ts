import * as z from 'zod';
import { Id, Instant } from '../validation/fields.ts';
import { OutcomeCounts, Phrase } from './import.ts';

export const SOURCE_KINDS = ['table', 'yandex', 'cian', 'avito'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

/** A spreadsheet or a feed through all its versions. An owner's id means something only within its source. */
export const ImportSource = z.object({
  id: Id,
  name: z.string().describe('Of its latest file'),
  kind: z.enum(SOURCE_KINDS),
  listingCount: z.int(),
  usedAt: Instant,
});
export type ImportSource = z.output<typeof ImportSource>;

export const ImportRun = z.object({
  id: Id,
  fileName: z.string(),
  startedAt: Instant,
  finishedAt: Instant.nullable(),
  counts: OutcomeCounts.describe('Of the rows that it got to'),
  attentionCount: z.int(),
  problem: Phrase.nullable().describe('Why it did not get to the end'),
});
export type ImportRun = z.output<typeof ImportRun>;
