import type { ImportOptions, Layout, SourceChoices } from '#shared/imports/import';
import type { RememberedTable } from '../../../shared/database/tables/imports.ts';
import { folded } from '../../../utils/plain-text.ts';

type Headed = { header: string }[];

const TABLES_KEPT = 100;

/** A column is known by its header, and among equal headers by its turn, so that it may move. */
function namesOf(columns: Headed): string[] {
  const turns = new Map<string, number>();
  return columns.map(({ header }) => {
    const name = folded(header);
    turns.set(name, (turns.get(name) ?? 0) + 1);
    return `${name}#${turns.get(name)}`;
  });
}

/** The table that has most of these headers, if one has over two thirds. */
function closestTo(columns: Headed, tables: RememberedTable[]): RememberedTable | undefined {
  const names = new Set(namesOf(columns));
  const shares = tables.map(
    (table) => namesOf(table).filter((name) => names.has(name)).length / Math.max(names.size, table.length),
  );
  const best = Math.max(...shares);
  return best > 2 / 3 ? tables[shares.indexOf(best)] : undefined;
}

/** A feed has no headers, and those of a source from an earlier release may not be known. */
export const mayHaveHeaders = (tables: RememberedTable[], layouts: Layout[]): boolean =>
  tables.length === 0 || layouts.some(({ columns }) => closestTo(columns, tables));

/** The owner's corrections, under the keys that their columns have in this file. */
export function correctionsFor(layouts: Layout[], tables: RememberedTable[]): SourceChoices['columns'] {
  const corrections = layouts.flatMap(({ columns }) => {
    const table = closestTo(columns, tables) ?? [];
    const fields = new Map(namesOf(table).map((name, place) => [name, table[place]?.field]));
    const names = namesOf(columns);
    return columns.flatMap(({ key }, place) => {
      const field = fields.get(names[place] ?? '');
      return field === undefined ? [] : [[key, field] as const];
    });
  });
  return corrections.length > 0 ? Object.fromEntries(corrections) : undefined;
}

/** This file's tables with their corrections, then the earlier ones that it lacks, since a sheet may come back. */
export function tablesAfter(
  layouts: Layout[],
  { columns: chosen }: ImportOptions,
  earlier: RememberedTable[],
): RememberedTable[] {
  const replaced = new Set(layouts.map(({ columns }) => closestTo(columns, earlier)));
  return [
    ...layouts.map(({ columns }) => columns.map(({ key, header }) => ({ header, field: chosen?.[key] }))),
    ...earlier.filter((table) => !replaced.has(table)),
  ].slice(0, TABLES_KEPT);
}
