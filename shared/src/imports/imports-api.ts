import * as z from 'zod';
import { MyListing } from '../cabinet/my-listing.ts';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { ById, Id } from '../validation/fields.ts';
import { ImportRun, ImportSource } from './import-source.ts';
import { Import, ImportOptions, ImportRow, MAX_ARCHIVE_BYTES, MAX_IMPORT_BYTES, OUTCOMES } from './import.ts';

export const ImportRowsQuery = PageQuery.extend({
  outcome: z.enum(OUTCOMES).optional(),
  attention: z.stringbool().optional().describe('Whether they need attention'),
});
export type ImportRowsQuery = z.output<typeof ImportRowsQuery>;

const step = { method: 'POST', access: 'user', params: ById, response: Import } as const;

export const importsApi = {
  upload: {
    method: 'POST',
    path: '/imports',
    access: 'user',
    summary: 'Preview a spreadsheet or a feed. It replaces the previous import, and changes no listing',
    upload: { maxBytes: MAX_IMPORT_BYTES },
    response: Import,
  },
  latest: {
    method: 'GET',
    path: '/me/import',
    access: 'user',
    summary: 'My latest import, with its progress',
    response: z.object({ latest: Import.nullable() }),
  },
  change: {
    ...step,
    method: 'PUT',
    path: '/imports/:id/options',
    summary: 'Preview again with other columns or defaults',
    body: ImportOptions,
  },
  addArchive: {
    ...step,
    path: '/imports/:id/photos',
    summary: 'Preview again with a ZIP of photos',
    upload: { maxBytes: MAX_ARCHIVE_BYTES },
  },
  rows: {
    method: 'GET',
    path: '/imports/:id/rows',
    access: 'user',
    summary: 'The rows in the file’s order',
    params: ById,
    query: ImportRowsQuery,
    response: pageOf(ImportRow),
  },
  thumbnail: {
    method: 'GET',
    path: '/imports/:id/thumbnails/:key',
    access: 'user',
    summary: 'A small WebP of a picture in its archive',
    params: ById.extend({ key: z.hash('sha256') }),
    response: 'file',
  },
  missing: {
    method: 'GET',
    path: '/imports/:id/missing',
    access: 'user',
    summary: 'Published listings that came from this feed earlier and are no longer in it',
    params: ById,
    query: PageQuery,
    response: pageOf(MyListing),
  },
  start: {
    ...step,
    path: '/imports/:id/start',
    summary: 'Write the previewed rows, in the background',
    body: z.object({ confirm: Id.optional().describe('The key of the preview’s `secondLook`, when it has one') }),
  },
  submit: { ...step, path: '/imports/:id/submit', summary: 'Send its complete drafts to review, in the background' },
  stop: { ...step, path: '/imports/:id/stop', summary: 'Stop. What was written stays' },
  sources: {
    method: 'GET',
    path: '/me/import-sources',
    access: 'user',
    summary: 'The spreadsheets and feeds that I have imported, latest first',
    query: PageQuery,
    response: pageOf(ImportSource),
  },
  runs: {
    method: 'GET',
    path: '/import-sources/:id/runs',
    access: 'user',
    summary: 'A source’s last 50 imports, latest first',
    params: ById,
    query: PageQuery,
    response: pageOf(ImportRun),
  },
} as const satisfies Endpoints;
