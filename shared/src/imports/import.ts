import * as z from 'zod';
import { DEAL_KINDS, ListingFacts, PROPERTY_TYPES } from '../listings/listing-facts.ts';
import { RENT_UNITS } from '../listings/prices.ts';
import { Id, Instant, text } from '../validation/fields.ts';
import { IMPORT_FIELDS } from './import-fields.ts';

const MEGABYTE = 1024 * 1024;
export const MAX_IMPORT_BYTES = 50 * MEGABYTE;
export const MAX_ARCHIVE_BYTES = 500 * MEGABYTE;
export const MAX_IMPORT_ROWS = 20_000;

export const OUTCOMES = ['new', 'changed', 'incomplete', 'unchanged', 'skipped'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const Phrase = z.object({ en: z.string(), ru: z.string() });
const Field = z.enum(IMPORT_FIELDS);

export const ImportOptions = z.object({
  type: z.enum(PROPERTY_TYPES).nullish().describe('For rows that name none'),
  dealKind: z.enum(DEAL_KINDS).nullish().describe('For rows that name none'),
  rentUnit: z.enum(RENT_UNITS).nullish().describe('For rents whose unit the file leaves out'),
  city: text(100).nullish().describe('For rows that name none'),
  fetchPhotos: z.boolean().optional().describe('Download the photos that the file links to'),
  columns: z
    .record(z.string().regex(/^\d{1,5}:\d{1,3}$/), Field.nullable())
    .optional()
    .describe('Corrections to the guessed columns, by column key. `null` leaves a column out'),
});
export type ImportOptions = z.output<typeof ImportOptions>;

/** A header row. Several sheets may share it. */
export const Layout = z.object({
  sheets: z.array(z.string()),
  columns: z.array(z.object({ key: z.string(), header: z.string(), sample: z.string(), field: Field.nullable() })),
});
export type Layout = z.output<typeof Layout>;

/** What reading and matching a file found. */
export const ImportSummary = z.object({
  format: z.enum(['csv', 'workbook', 'yandex', 'cian', 'avito']),
  layouts: z.array(Layout),
  ignoredSheets: z.array(z.string()).describe('Hidden, or without a header that was recognised'),
  ignoredTags: z.array(z.string()).optional().describe('Of a feed: up to 50 tags that were not read'),
  linkedPhotoRows: z.int().describe('Rows that give addresses of photos'),
  archivePhotos: z.int(),
  missingCount: z.int().describe('Published listings that came from this feed earlier and are no longer in it'),
});
export type ImportSummary = z.output<typeof ImportSummary>;

export const Import = ImportSummary.extend({
  id: Id,
  fileName: z.string(),
  state: z.enum(['preview', 'writing', 'submitting', 'done', 'stopped']),
  options: ImportOptions,
  counts: z.record(z.enum(OUTCOMES), z.int()),
  progress: z.object({ done: z.int(), total: z.int() }).describe('Of the writing or submitting under way'),
  readyCount: z.int().describe('Drafts that can go to review'),
  submittedCount: z.int(),
  createdAt: Instant,
});
export type Import = z.output<typeof Import>;

export const RowProblem = z.object({ field: Field.nullable(), text: Phrase });
export type RowProblem = z.output<typeof RowProblem>;

export const ImportRow = z.object({
  index: z.int(),
  sheet: z.string().nullable().describe('When the workbook has several'),
  line: z.int(),
  outcome: z.enum(OUTCOMES),
  listingId: Id.nullable(),
  externalId: z.string().nullable(),
  listing: ListingFacts.partial().describe('What was read'),
  photoCount: z.int(),
  before: ListingFacts.partial().describe('The present values of the facts that change'),
  problems: z.array(RowProblem),
  notes: z.array(Phrase).describe('Conversions and assumptions'),
});
export type ImportRow = z.output<typeof ImportRow>;
