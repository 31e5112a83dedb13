import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { MAX_ARCHIVE_BYTES, MAX_IMPORT_BYTES, type ImportOptions } from '#shared/imports/import';
import type { WholeImport } from '../../services/imports/dry-run.ts';

/** The command's flags and its file, with absolute paths. */
export interface ImportInput extends ImportOptions {
  file: string;
  owner?: string;
  photos?: string;
  submit?: boolean;
  dryRun?: boolean;
  json?: boolean;
}

async function requireAtMost(path: string, maxBytes: number): Promise<void> {
  const { size } = await stat(path);
  if (size > maxBytes) throw new Error(`${basename(path)} is larger than ${maxBytes / 1024 / 1024} MB. Split it`);
}

export async function wholeImport({
  file,
  photos,
  type,
  dealKind,
  rentUnit,
  city,
  fetchPhotos,
}: ImportInput): Promise<WholeImport> {
  await requireAtMost(file, MAX_IMPORT_BYTES);
  if (photos) await requireAtMost(photos, MAX_ARCHIVE_BYTES);
  const upload = { name: basename(file), bytes: await readFile(file) };
  return { upload, archiveFile: photos, options: { type, dealKind, rentUnit, city, fetchPhotos } };
}
