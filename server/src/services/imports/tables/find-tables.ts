import { filledCells, type Cell, type Sheet, type SheetRow } from '../files/cell.ts';
import { isUnitsOnly } from '../values/units.ts';
import { countHeaders, guessField, type Guess } from './header-fields.ts';

export interface Header {
  /** With the group above it and the unit below it. */
  text: string;
  guess: Guess | undefined;
}

/** A header row and the rows under it. A sheet may hold several. */
export interface Table {
  sheet: Sheet;
  headers: (Header | undefined)[];
  /** Titles and notes before the first header of the sheet. */
  above: SheetRow[];
  rows: SheetRow[];
}

const textsOf = ({ cells }: SheetRow): string[] => Array.from(cells, (cell) => cell?.text ?? '');
const isFigure = (cell: Cell): boolean => cell.number !== undefined || /^[\d\s.,]+(\D{0,12}2?\D{0,8})$/.test(cell.text);

function namesPremises(row: SheetRow): boolean {
  return textsOf(row).some((text) => ['address', 'areaM2', 'externalId'].includes(guessField(text)?.field ?? ''));
}

function isHeader(row: SheetRow): boolean {
  const cells = filledCells(row);
  if (cells.filter(isFigure).length * 8 > cells.length) return false;
  const count = countHeaders(textsOf(row));
  return count >= (cells.some(isFigure) ? 4 : namesPremises(row) ? 2 : 3);
}

/** Below a header, a row of cells such as «Аренда» and «за м²» is more likely a listing that lacks its figures. */
const isAnotherHeader = (row: SheetRow): boolean => isHeader(row) && namesPremises(row);

/** Units or finer names under a header: no figures, and something that only a header would say. */
function continuesHeader(row: SheetRow | undefined): row is SheetRow {
  const own = row ? filledCells(row).filter(({ merged }) => merged !== 'rest') : [];
  if (own.some(isFigure) || own.some(({ text }) => text.length > 60)) return false;
  const distinct = new Set(own.map(({ text }) => text));
  const isLone = distinct.size < 2 && (own.length > 1 || row?.cells[0] !== undefined);
  const labels = own.filter(({ text }) => isUnitsOnly(text) || guessField(text)?.field || /^(от|до)$/i.test(text));
  return !isLone && labels.length > 0 && labels.length * 2 >= own.length;
}

/** Group names above a header stand over several columns, or over some and not others. */
function groupsHeader(row: SheetRow | undefined, header: SheetRow): row is SheetRow {
  const cells = row?.line === header.line - 1 ? filledCells(row) : [];
  const [first = '', another] = new Set(cells.map(({ text }) => text));
  const startsAtLeft = (row?.cells.findIndex(Boolean) ?? 0) <= header.cells.findIndex(Boolean);
  const isTitle = another === undefined && (startsAtLeft || !guessField(first)?.field);
  return !isTitle && !cells.some((cell) => isFigure(cell) || /:|\d{3}/.test(cell.text));
}

function joined(upper: Header | undefined, text: string): Header {
  if (!upper || upper.text === text) return { text, guess: guessField(text) };
  const whole = `${upper.text} ${text}`;
  const own = isUnitsOnly(text) ? undefined : guessField(text);
  const isFinal = own && own.field !== 'price';
  const fallback = own ?? (upper.guess?.field === 'price' ? undefined : upper.guess) ?? guessField(text);
  return { text: whole, guess: isFinal ? own : (guessField(whole) ?? fallback) };
}

/** A CSV keeps a merged group only in its first column, so an upper name carries on over columns that have just a lower. */
function stacked(rows: SheetRow[]): Table['headers'] {
  const headers: Table['headers'] = [];
  for (const row of rows) {
    let carried: Header | undefined;
    for (const [column, text] of textsOf(row).entries()) {
      carried = text ? (headers[column] ?? carried) : undefined;
      if (text) headers[column] = joined(carried, text);
    }
  }
  return headers;
}

/** The `1 2 3 4` under the headers of official forms. */
function numbersColumns(row: SheetRow): boolean {
  const cells = filledCells(row);
  return cells.length > 2 && cells.every(({ text }, place) => text === String(place + 1));
}

export function findTables(sheet: Sheet): Table[] {
  const tables: Table[] = [];
  const above: SheetRow[] = [];
  let width = Infinity;
  for (let at = 0, row = sheet.rows[0]; row; row = sheet.rows[++at]) {
    const last = tables.at(-1);
    const earlier = last?.rows ?? above;
    if (last ? isAnotherHeader(row) : isHeader(row)) {
      const headerRows = groupsHeader(earlier.at(-1), row) ? [...earlier.splice(-1), row] : [row];
      for (let next = sheet.rows[at + 1]; headerRows.length < 3 && continuesHeader(next); next = sheet.rows[++at + 1]) {
        headerRows.push(next);
      }
      const headers = stacked(headerRows);
      if (sheet.isDelimited) width = Math.max(...headerRows.map(({ cells }) => cells.length));
      // A header repeated mid-sheet may leave out the group names and the units.
      const isRepeat = last && textsOf(row).every((text, column) => (last.headers[column]?.text ?? '').includes(text));
      if (!isRepeat || headerRows.length > 1) tables.push({ sheet, headers, above, rows: [] });
    } else if (!numbersColumns(row)) {
      earlier.push(row.cells.slice(width).some(Boolean) ? { ...row, isShifted: true } : row);
    }
  }
  return tables;
}

/** When no header is recognised, the first wide row stands in, so that its columns can be named by hand. */
export function unrecognisedTable(sheet: Sheet): Table[] {
  const at = sheet.rows.findIndex((row) => new Set(textsOf(row).filter(Boolean)).size > 2);
  const header = sheet.rows[at];
  return header
    ? [{ sheet, headers: stacked([header]), above: sheet.rows.slice(0, at), rows: sheet.rows.slice(at + 1) }]
    : [];
}
