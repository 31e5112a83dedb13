import { Refusal } from '#shared/http/refusal';
import type { ImportOptions, ImportSummary } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import type { Sheet } from '../files/cell.ts';
import type { RawRow, Surroundings } from '../raw-row.ts';
import { columnsOf } from './columns.ts';
import { findTables, unrecognisedTable, type Table } from './find-tables.ts';
import { aroundTable } from './surroundings.ts';
import { readRows } from './table-rows.ts';

const MAX_LAYOUTS = 100;

const NO_TABLE: Text = {
  en: 'No table was found. It needs a row of headers, such as Address, Area and Price',
  ru: 'Таблица не найдена. В ней нужна строка заголовков, например «Адрес», «Площадь», «Цена»',
};
const TOO_MANY_TABLES: Text = {
  en: `The file has more than ${MAX_LAYOUTS} tables with different headers. Split it`,
  ru: `В файле больше ${MAX_LAYOUTS} таблиц с разными заголовками. Разделите его`,
};

export function readSheets(
  sheets: Sheet[],
  options: ImportOptions,
  take: (row: RawRow) => void,
): Pick<ImportSummary, 'layouts' | 'ignoredSheets'> {
  const shown = sheets.filter(({ isHidden }) => !isHidden);
  const recognised = shown.flatMap(findTables);
  const tables = recognised.length > 0 ? recognised : shown.flatMap(unrecognisedTable);
  if (tables.length === 0) throw new Refusal('import_unreadable', { text: NO_TABLE });

  const groups = [...Map.groupBy(tables, ({ headers }) => JSON.stringify(headers)).values()] as [Table, ...Table[]][];
  if (groups.length > MAX_LAYOUTS) throw new Refusal('import_unreadable', { text: TOO_MANY_TABLES });
  const layouts = groups.map((group, place) => ({ group, columns: columnsOf(group, place, options.columns) }));
  const columnsByTable = new Map(
    layouts.flatMap(({ group, columns }) => group.map((table) => [table, columns] as const)),
  );

  const read = new Set(tables.map(({ sheet }) => sheet));
  const surroundings = new Map<Sheet, Surroundings>();
  for (const table of tables) {
    const sheet = read.size > 1 ? table.sheet.name : null;
    const around = surroundings.get(table.sheet) ?? aroundTable(table);
    surroundings.set(
      table.sheet,
      readRows(table.rows, { sheet, around, columns: columnsByTable.get(table) ?? [] }, take),
    );
  }

  return {
    layouts: layouts.map(({ group, columns }) => ({
      sheets: [...new Set(group.map(({ sheet }) => sheet.name))].filter(Boolean),
      columns: columns.map(({ key, header, sample, field }) => ({ key, header, sample, field })),
    })),
    ignoredSheets: sheets.filter((sheet) => !read.has(sheet) && sheet.rows.length > 0).map(({ name }) => name),
  };
}
