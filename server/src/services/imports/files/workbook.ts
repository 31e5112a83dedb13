import { finished } from 'node:stream/promises';
import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { fromBufferPromise } from 'yauzl';
import { Refusal } from '#shared/http/refusal';
import { MAX_IMPORT_ROWS } from '#shared/imports/import';
import { plainText } from '../../../utils/plain-text.ts';
import { MAX_CELL_LENGTH, MAX_COLUMNS, type Cell, type Sheet, type SheetRow } from './cell.ts';
import { boundedEntries, ZIP_OPTIONS } from './zip.ts';

const MAX_UNPACKED_BYTES = 150 * 1024 * 1024;

/** Leaves room for an empty row after each. Reading stops a little further, to see whether the sheet goes on. */
const LAST_LINE = MAX_IMPORT_ROWS * 2 + 1000;

const formats = SSF as {
  is_date(format: string): boolean;
  parse_date_code(serial: number, options: { date1904?: boolean }): Record<'y' | 'm' | 'd', number> | null;
};

/** Unpacks into nothing, which proves the stated sizes before the workbook library trusts them. */
export async function requireModestZip(bytes: Buffer): Promise<void> {
  const zip = await fromBufferPromise(bytes, ZIP_OPTIONS);
  for (const entry of await boundedEntries(zip, MAX_UNPACKED_BYTES)) {
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}

function numberCell(value: number, wholeFormat: string, date1904: boolean | undefined): Cell {
  const number = Number(value.toPrecision(15));
  if (wholeFormat === 'General') return { text: String(number), number };
  const date = formats.is_date(wholeFormat) ? formats.parse_date_code(value, { date1904 }) : null;
  if (date) {
    const day = new Date(Date.UTC(date.y, date.m - 1, date.d)).toISOString().slice(0, 10);
    return { text: day, day };
  }
  const [format = ''] = wholeFormat.split(';');
  const unquoted = format.replace(/"[^"]*"|\\.|\[[^\]]*]/g, '');
  if (unquoted.includes('%')) return { text: `${Number((value * 100).toPrecision(15))}%` };

  const literals = format.replace(/[_*]./g, '').matchAll(/"([^"]*)"|\\(.)|\[\$([^\]-]*)[^\]]*\]|(\p{Sc}|[а-я])/giu);
  const shownUnit = [...literals].map((match) => match.slice(1).join('')).join('');
  return { text: String(number), number, shownUnit, isUnscaled: /[0#],+(?![,0#])/.test(unquoted) };
}

function valueOf({ t, v, w, z, f }: CellObject, date1904: boolean | undefined): Cell | undefined {
  if (f && (t === 'z' || v === undefined)) return { text: `=${f}`, isUncomputed: true };
  if (t === 'e') return { text: w ?? '#N/A' };
  if (typeof v === 'number') return numberCell(v, String(z ?? 'General'), date1904);
  const text = plainText(String(v ?? '').slice(0, MAX_CELL_LENGTH));
  return text ? { text } : undefined;
}

function cellOf(source: CellObject, date1904: boolean | undefined): Cell | undefined {
  const cell = valueOf(source, date1904);
  const link = source.l?.Target ?? /^HYPERLINK\("([^"]+)"/.exec(source.f ?? '')?.[1];
  if (cell && link) cell.link = link;
  if (cell && /^(SUM\(|SUBTOTAL\(\d+,)\$?([A-Z]+)\$?\d+:\$?\2\$?\d+\)$/.test(source.f ?? '')) cell.isColumnSum = true;
  return cell;
}

/** Gives every place of a merged cell its value. Rows that hold nothing of their own stay out. */
function spreadMerges(sheet: WorkSheet, rows: (SheetRow | undefined)[]): void {
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const first = rows[start.r]?.cells[start.c];
    const covered = rows.slice(start.r, end.r + 1).filter((row) => row !== undefined);
    if (!first) continue;
    for (const [place, { cells }] of covered.entries()) {
      const cell: Cell = covered.length === 1 ? first : { ...first, merged: place === 0 ? 'first' : 'rest' };
      for (let column = start.c; column <= Math.min(end.c, MAX_COLUMNS - 1); column++) cells[column] = cell;
    }
  }
}

function rowsOf(sheet: WorkSheet, book: WorkBook): SheetRow[] {
  const date1904 = book.Workbook?.WBProps?.date1904;
  const rows = (sheet['!data'] ?? []).map((sources, index) => {
    const cells = sources.slice(0, MAX_COLUMNS).map((source) => cellOf(source, date1904));
    if (!cells.some(Boolean)) return undefined;
    if (index >= LAST_LINE) throw new Refusal('import_too_many_rows');
    return { line: index + 1, cells, isHidden: sheet['!rows']?.[index]?.hidden };
  });
  spreadMerges(sheet, rows);
  return rows.filter((row) => row !== undefined);
}

/** XLSX, and the older XLS and ODS. */
export function readWorkbook(bytes: Buffer): Sheet[] {
  const book = read(bytes, {
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    // The only way to learn which rows are hidden.
    cellStyles: true,
    sheetRows: LAST_LINE + 100,
  });
  return Object.entries(book.Sheets)
    .toSorted(([one], [other]) => book.SheetNames.indexOf(one) - book.SheetNames.indexOf(other))
    .map(([name, sheet]) => ({
      name: plainText(name),
      isHidden: Boolean(book.Workbook?.Sheets?.[book.SheetNames.indexOf(name)]?.Hidden),
      rows: rowsOf(sheet, book),
    }));
}
