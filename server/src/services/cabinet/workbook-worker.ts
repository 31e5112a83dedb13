import { parentPort, workerData } from 'node:worker_threads';
import writeXlsxFile, { type Cell, type Row } from 'write-excel-file/node';
import type { ImportField } from '#shared/imports/import-fields';
import type { Language } from '#shared/language/language';
import { plainText } from '../../utils/plain-text.ts';
import { headerOf, widthOf } from './workbook-columns.ts';
import { COLUMN_HELP, sheetNames } from './workbook-help.ts';

export interface WorkbookTask {
  language: Language;
  columns: ImportField[];
  /** A value for each column, and then the status. */
  rows: (string | number | null)[][];
}

/** A cell of the text type is never a formula, whatever it starts with. `_x0041_` is the format's own escape. */
function cellOf(value: string | number | null): Cell {
  if (typeof value !== 'string') return value;
  return { type: String, format: '@', value: plainText(value).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') };
}

const { language, columns, rows } = workerData as WorkbookTask;
const headers = [
  ...columns.map((field) => headerOf(field, language)),
  ...(rows.length > 0 ? [sheetNames.status[language]] : []),
];
const header: Row = headers.map((value) => ({ value, fontWeight: 'bold', wrap: true, backgroundColor: '#e8eefd' }));
const help: Row[] = COLUMN_HELP.map(([field, text]) => [
  { value: headerOf(field, language), fontWeight: 'bold' },
  text[language],
]);

const workbook = writeXlsxFile([
  {
    sheet: sheetNames.listings[language],
    data: [header, ...rows.map((row) => row.map(cellOf))],
    columns: columns.map((field) => ({ width: widthOf(field) })),
    stickyRowsCount: 1,
  },
  ...(rows.length > 0
    ? []
    : [{ sheet: sheetNames.help[language], data: help, columns: [{ width: 24 }, { width: 110 }] }]),
]);
parentPort?.postMessage(await workbook.toBuffer());
