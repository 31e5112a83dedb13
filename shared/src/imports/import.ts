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

export const OutcomeCounts = z.record(z.enum(OUTCOMES), z.int());

/** `update` writes the row over the listing. `new` leaves that listing alone, and adds the row if it is other premises. */
export const ANSWERS = ['update', 'new'] as const;
export type Answer = (typeof ANSWERS)[number];

export const Phrase = z.object({ en: z.string(), ru: z.string() });
const Field = z.enum(IMPORT_FIELDS);

/** What a source remembers. One that is left out is as it was last time, and `null` takes it back. */
const SourceChoices = z.object({
  type: z.enum(PROPERTY_TYPES).nullish().describe('For rows that name none'),
  dealKind: z.enum(DEAL_KINDS).nullish().describe('For rows that name none'),
  rentUnit: z.enum(RENT_UNITS).nullish().describe('For rents whose unit the file leaves out'),
  city: text(100).nullish().describe('For rows that name none'),
  columns: z
    .record(z.string().regex(/^\d{1,5}:\d{1,3}$/), Field.nullable())
    .optional()
    .describe('Corrections to the guessed columns, by column key. `null` leaves a column out'),
});
export type SourceChoices = z.output<typeof SourceChoices>;

export const ImportOptions = SourceChoices.extend({
  source: z
    .union([Id, z.literal('new')])
    .nullish()
    .describe('Left out, it is recognised by the file’s premises'),
  companyId: Id.nullish().describe('The company of the new listings. Left out, it is the source’s; `null` is none'),
  fetchPhotos: z.boolean().optional().describe('Download the photos that the file links to'),
  replacePhotos: z.boolean().optional().describe('Remove a listing’s photos that its row no longer has'),
  groupByAddress: z.boolean().optional().describe('Make the rows that `groupable` counts units of buildings'),
  answers: z
    .record(z.string().regex(/^\d{1,5}$/), z.enum(ANSWERS))
    .optional()
    .describe('To the rows’ questions, by row index'),
  answerAll: z.enum(ANSWERS).nullish().describe('To every question that `answers` leaves out'),
});
export type ImportOptions = z.output<typeof ImportOptions>;

/** A header row. Several sheets may share it. */
export const Layout = z.object({
  sheets: z.array(z.string()),
  columns: z.array(z.object({ key: z.string(), header: z.string(), sample: z.string(), field: Field.nullable() })),
});
export type Layout = z.output<typeof Layout>;

export const SweepingChange = z.object({
  what: z.enum(['price', 'area', 'place']),
  count: z.int(),
  of: z.int(),
  examples: z.array(z.object({ line: z.int(), before: ListingFacts.partial(), after: ListingFacts.partial() })),
});
export type SweepingChange = z.output<typeof SweepingChange>;

const SecondLook = z.object({
  key: Id.describe('Starting this preview needs it as `confirm`'),
  changes: z.array(SweepingChange),
});
export type SecondLook = z.output<typeof SecondLook>;

export const UnknownAgent = z.object({ label: z.string(), email: z.string().optional() });
export type UnknownAgent = z.output<typeof UnknownAgent>;

/** What reading and matching a file found. */
export const ImportSummary = z.object({
  source: z
    .object({ id: Id, name: z.string(), usedAt: Instant })
    .nullable()
    .describe('`null` when the file starts a new one'),
  remembered: z
    .object({ from: z.string(), choices: SourceChoices })
    .nullable()
    .describe('The options that come from an earlier file, and its name'),
  secondLook: SecondLook.nullable().describe('When most of the source’s prices, areas or places would change'),
  format: z.enum(['csv', 'workbook', 'yandex', 'cian', 'avito']),
  layouts: z.array(Layout),
  ignoredSheets: z.array(z.string()).describe('Hidden, or without a header that was recognised'),
  ignoredTags: z.array(z.string()).optional().describe('Of a feed: up to 50 tags that were not read'),
  unknownAgents: z.array(UnknownAgent).optional().describe('Up to 20 of a feed’s agents who are not in the company'),
  groupable: z
    .object({ rowCount: z.int(), buildingCount: z.int() })
    .optional()
    .describe('Rows that share an address, and that only `groupByAddress` makes units'),
  linkedPhotoRows: z.int().describe('Rows that give addresses of photos'),
  archivePhotos: z.int(),
  unmatchedPhotos: z
    .object({ count: z.int(), names: z.array(z.string()) })
    .describe('Files of the archive that no row takes, with the first names'),
  photoRemovalCount: z.int().describe('Listings that lose photos with `replacePhotos`'),
  missingCount: z.int().describe('Published listings that came from this feed earlier and are no longer in it'),
});
export type ImportSummary = z.output<typeof ImportSummary>;

export const Import = ImportSummary.extend({
  id: Id,
  fileName: z.string(),
  state: z.enum(['preview', 'writing', 'submitting', 'done', 'stopped']),
  options: ImportOptions,
  counts: OutcomeCounts,
  attentionCount: z.int().describe('Rows of which something was not taken, or that have an open question'),
  questionCount: z.int().describe('Those with an open question'),
  delay: Phrase.nullable().describe('A fault of ours that it is waiting out'),
  progress: z.object({ done: z.int(), total: z.int() }).describe('Of the writing or submitting under way'),
  readyCount: z.int().describe('Drafts that can go to review'),
  submittedCount: z.int(),
  priceRequestCount: z.int().describe('Changed rows whose listings stay published while a curator checks the price'),
  createdAt: Instant,
});
export type Import = z.output<typeof Import>;

export const RowProblem = z.object({ field: Field.nullable(), text: Phrase });
export type RowProblem = z.output<typeof RowProblem>;

const RowQuestion = z.object({
  kind: z
    .enum(['same_listing', 'edited_since'])
    .describe('Is the row this listing? May an older export undo its later edit?'),
  listingId: Id,
  listing: ListingFacts.partial().describe('Enough to know it by'),
  answer: z.enum(ANSWERS).nullable(),
});
export type RowQuestion = z.output<typeof RowQuestion>;

export const ImportRow = z.object({
  index: z.int(),
  sheet: z.string().nullable().describe('When the workbook has several'),
  line: z.int(),
  outcome: z.enum(OUTCOMES),
  listingId: Id.nullable(),
  externalId: z.string().nullable(),
  listing: ListingFacts.partial().describe('What was read'),
  needsAttention: z.boolean(),
  question: RowQuestion.nullable().describe('Until it is answered, the row is skipped'),
  photoCount: z.int(),
  thumbnails: z.array(z.string()).describe('Keys of the pictures that it takes from the archive'),
  before: ListingFacts.partial().describe('The present values of the facts that change'),
  problems: z.array(RowProblem),
  notes: z.array(Phrase).describe('Conversions and assumptions'),
});
export type ImportRow = z.output<typeof ImportRow>;
