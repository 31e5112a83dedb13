import type { ImportOptions, Layout, SourceChoices } from '#shared/imports/import';
import type { RememberedTable } from '../../../shared/database/tables/imports.ts';
import { folded } from '../../../utils/plain-text.ts';

type Headed = { header: string }[];

const TABLES_KEPT = 100;
const MOST = 2 / 3;

/** A column is known by its header, and among equal headers by its turn, so that it may move. */
function namesOf(columns: Headed): string[] {
  const turns = new Map<string, number>();
  return columns.map(({ header }) => {
    const name = folded(header);
    turns.set(name, (turns.get(name) ?? 0) + 1);
    return `${name}#${turns.get(name)}`;
  });
}

/** How many headers the two have in common, as a share of the wider one's and of the narrower one's. */
function overlapOf(columns: Headed, table: Headed): { ofWider: number; ofNarrower: number } {
  const names = new Set(namesOf(columns));
  const common = namesOf(table).filter((name) => names.has(name)).length;
  return {
    ofWider: common / Math.max(names.size, table.length),
    ofNarrower: common / Math.min(names.size, table.length),
  };
}

/** The likest table of those that these columns may be a version of, however many were added or dropped. */
function closestTo(columns: Headed, tables: RememberedTable[]): RememberedTable | undefined {
  return tables
    .map((table) => ({ table, ...overlapOf(columns, table) }))
    .filter(({ ofNarrower }) => ofNarrower > MOST)
    .toSorted((one, other) => other.ofWider - one.ofWider)[0]?.table;
}

/** A feed has no headers, and those of a source from an earlier release may not be known. */
export const mayHaveHeaders = (tables: RememberedTable[], layouts: Layout[]): boolean =>
  tables.length === 0 || layouts.some(({ columns }) => closestTo(columns, tables));

/** Headers alone vouch for a file only if it has few others. */
export const isSameForm = (tables: RememberedTable[], layouts: Layout[]): boolean =>
  tables.length === 0 ||
  layouts.some(({ columns }) => tables.some((table) => overlapOf(columns, table).ofWider > MOST));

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
  // A short list of prices must not take the place of the full table that it came from.
  const replaced = new Set(
    layouts.map(({ columns }) =>
      closestTo(
        columns,
        earlier.filter((table) => overlapOf(columns, table).ofWider > MOST),
      ),
    ),
  );
  return [
    ...layouts.map(({ columns }) => columns.map(({ key, header }) => ({ header, field: chosen?.[key] }))),
    ...earlier.filter((table) => !replaced.has(table)),
  ].slice(0, TABLES_KEPT);
}
