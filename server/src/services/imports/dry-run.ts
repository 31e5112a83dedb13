import type { ImportOptions } from '#shared/imports/import';
import type { Upload } from '../files/documents.ts';
import { readArchive } from './photos/archive.ts';
import type { KnownListing } from './planning/known-listings.ts';
import { planImport, type Plan } from './planning/plan-import.ts';
import type { AreaSettings } from './planning/row-needs.ts';
import { readApart } from './reading/read-apart.ts';

export interface WholeImport {
  upload: Upload;
  options: ImportOptions;
  archiveFile?: string;
}

export type ImportResult = Pick<Plan, 'rows' | 'summary'> & { submittedCount: number };

/** What an import would do. Nothing is stored. */
export async function dryRun(
  settings: AreaSettings,
  whole: WholeImport,
  listings: KnownListing[],
): Promise<ImportResult> {
  const { upload, options, archiveFile } = whole;
  const file = await readApart(upload.bytes, options);
  const archive = archiveFile ? await readArchive(archiveFile, () => Promise.resolve(undefined)) : [];
  return { ...(await planImport(settings, { file, options, archive, listings })), submittedCount: 0 };
}
