import type { ImportOptions } from '#shared/imports/import';
import { readFile } from '../src/services/imports/reading/read-file.ts';
import type { FileRow } from '../src/services/imports/rows/file-row.ts';

/** A file's rows as flat facts, with their problems and notes as English text. */
export async function readRows(bytes: Buffer, options: ImportOptions = {}) {
  const rows: FileRow[] = [];
  await readFile(bytes, options, (row) => rows.push(row));
  return rows.map(({ facts, problems, notes, ...row }) => ({
    ...row,
    ...facts,
    photoNames: row.photos,
    problems: problems.map(({ field, text }) => `${field}: ${text.en}`).join('\n'),
    notes: notes.map(({ en }) => en.replaceAll('\u00a0', ' ')).join('\n'),
  }));
}
