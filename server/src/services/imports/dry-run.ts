import type { ImportOptions } from '#shared/imports/import';
import type { Upload } from '../files/documents.ts';
import { readArchive } from './photos/archive.ts';
import { planImport, type Plan } from './planning/plan-import.ts';
import type { AreaSettings } from './planning/row-needs.ts';
import { readApart } from './reading/read-apart.ts';
import { readAsRemembered, type Holdings } from './planning/read-as-remembered.ts';

export interface WholeImport {
  upload: Upload;
  options: ImportOptions;
  archiveFile?: string;
}

export type ImportResult = Pick<Plan, 'rows' | 'summary'> & { submittedCount: number; isWritten: boolean };

/** What an import would do. Nothing is stored. */
export async function dryRun(settings: AreaSettings, whole: WholeImport, holdings: Holdings): Promise<ImportResult> {
  const { upload, options: given, archiveFile } = whole;
  const first = { bytes: upload.bytes, given, file: await readApart(upload.bytes, given) };
  const archive = archiveFile ? await readArchive(archiveFile, () => Promise.resolve(undefined)) : [];
  const plan = await planImport(settings, await readAsRemembered(first, holdings), archive, holdings);
  return { ...plan, submittedCount: 0, isWritten: false };
}
