// A new thread loads its imports afresh, so this one is handed its words and imports no schema.
import { once } from 'node:events';
import { parentPort, type MessagePort } from 'node:worker_threads';
import writeXlsxFile, { type Cell, type Row } from 'write-excel-file/node';
import { headerCell, textCell } from '../../utils/xlsx-cells.ts';

export interface WorkbookTask {
  name: string;
  columns: { header: string; width: number }[];
  rows: (string | number | null)[][];
  help?: { name: string; rows: [header: string, text: string][] };
}

const cellOf = (value: string | number | null): Cell => (typeof value === 'string' ? textCell(value) : value);

const [{ name, columns, rows, help }] = (await once(parentPort as MessagePort, 'message')) as [WorkbookTask];
const headers: Row = columns.map(({ header }) => headerCell(header));
const listings = {
  sheet: name,
  data: [headers, ...rows.map((row) => row.map(cellOf))],
  columns: columns.map(({ width }) => ({ width })),
  stickyRowsCount: 1,
};
const helpSheet = help && {
  sheet: help.name,
  data: help.rows.map(([value, text]): Row => [{ value, fontWeight: 'bold' }, text]),
  columns: [{ width: 24 }, { width: 110 }],
};
parentPort?.postMessage(await writeXlsxFile(helpSheet ? [listings, helpSheet] : [listings]).toBuffer());
