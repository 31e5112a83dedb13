import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseOrRefuse } from '#shared/http/refusal';
import { MAX_ARCHIVE_BYTES, MAX_IMPORT_BYTES, ImportOptions } from '#shared/imports/import';
import type { WholeImport } from '../../services/imports/dry-run.ts';

/** The command's flags and its file, with absolute paths. */
export interface ImportInput extends ImportOptions {
  file: string;
  owner?: string;
  photos?: string;
  submit?: boolean;
  confirm?: boolean;
  dryRun?: boolean;
  json?: boolean;
}

async function requireAtMost(path: string, maxBytes: number): Promise<void> {
  const stats = await stat(path);
  if (stats.isDirectory()) throw new Error(`${basename(path)} is a folder, not a file`);
  if (stats.size > maxBytes) throw new Error(`${basename(path)} is larger than ${maxBytes / 1024 / 1024} MB. Split it`);
}

export async function wholeImport(input: ImportInput): Promise<WholeImport> {
  const { file, photos } = input;
  await requireAtMost(file, MAX_IMPORT_BYTES);
  if (photos) await requireAtMost(photos, MAX_ARCHIVE_BYTES);
  const upload = { name: basename(file), bytes: await readFile(file) };
  return { upload, archiveFile: photos, options: parseOrRefuse(ImportOptions, input) };
}
