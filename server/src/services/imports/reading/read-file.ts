import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';
import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '#shared/http/refusal';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS, type ImportOptions, type ImportSummary } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import { readFeed } from '../feeds/read-feed.ts';
import type { Sheet } from '../files/cell.ts';
import { readCsv } from '../files/csv.ts';
import { isBadBytes } from '../our-fault.ts';
import type { RawRow } from '../raw-row.ts';
import type { FileRow } from '../rows/file-row.ts';
import { readRow } from '../rows/read-row.ts';
import { countHeaders } from '../tables/header-fields.ts';
import { readSheets } from '../tables/read-sheets.ts';
import { withExportMarks } from './own-export.ts';

export type FileShape = Pick<ImportSummary, 'format' | 'layouts' | 'ignoredSheets' | 'ignoredTags'>;

const EMPTY: Text = { en: 'The file is empty', ru: 'Файл пуст' };
const BROKEN_WORKBOOK: Text = {
  en: 'The workbook is damaged or has a password, or this archive is not a workbook. Save it from Excel as XLSX',
  ru: 'Книга повреждена, защищена паролем или это не книга Excel. Сохраните её в Excel как XLSX',
};

async function sheetsOf(bytes: Buffer, isZip: boolean): Promise<Sheet[]> {
  const { readWorkbook, requireModestZip } = await import('../files/workbook.ts');
  try {
    if (isZip) await requireModestZip(bytes);
    return readWorkbook(bytes);
  } catch (cause) {
    throw isBadBytes(cause) ? new Refusal('import_unreadable', { text: BROKEN_WORKBOOK, cause }) : cause;
  }
}

/** Tells the format by content, whatever the file is called, and hands over its rows in order. */
export async function readFile(
  bytes: Buffer,
  options: ImportOptions,
  take: (row: FileRow) => void,
): Promise<FileShape> {
  let [count, characters] = [0, 0];
  const takeRaw = (raw: RawRow): void => {
    if (++count > MAX_IMPORT_ROWS) throw new Refusal('import_too_many_rows');
    const row = withExportMarks(readRow(raw, options), raw);
    // A workbook can repeat one long text in every row at no cost to its own size.
    characters += (row.facts.description?.length ?? 0) + row.photos.join().length;
    if (characters > MAX_IMPORT_BYTES) throw new Refusal('import_expands_too_much');
    take(row);
  };

  // The first bytes tell a container without opening it.
  const kind = (await fileTypeFromBuffer(bytes.subarray(0, 16)).catch(() => undefined))?.ext;
  if (kind === 'zip' || kind === 'cfb') {
    return { format: 'workbook', ...readSheets(await sheetsOf(bytes, kind === 'zip'), options, takeRaw) };
  }

  const encodings = { userEncoding: isUtf8(bytes) ? 'utf-8' : undefined, defaultEncoding: 'windows-1251' };
  const text = decodeBuffer(bytes, encodings).replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new Refusal('import_unreadable', { text: EMPTY });
  if (/^\s*</.test(text)) return { ...readFeed(text, takeRaw), layouts: [], ignoredSheets: [] };
  if (/^%PDF|\0.{0,20}\0/s.test(text.slice(0, 40))) throw new Refusal('import_unreadable');
  return { format: 'csv', ...readSheets([readCsv(text, countHeaders)], options, takeRaw) };
}
