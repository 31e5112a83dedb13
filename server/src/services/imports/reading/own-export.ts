import type { FactName } from '#shared/listings/listing-facts';
import type { RawRow } from '../raw-row.ts';
import type { FileRow } from '../rows/file-row.ts';

/** A row of our own export also says which revision it pictures, and has texts exactly as their owner typed them. */
export function withExportMarks(row: FileRow, { values }: RawRow): FileRow {
  if (row.listingId === null) return row;
  const revision = values.listingRevision?.cell.text ?? '';
  const tidied = Object.entries(values).flatMap(([name, { cell }]) => {
    const fact = row.facts[name as FactName];
    return typeof fact === 'string' && fact !== cell.text ? [[name, cell.text] as const] : [];
  });
  return {
    ...row,
    exported: { revision: /^\d+$/.test(revision) ? Number(revision) : null, texts: Object.fromEntries(tidied) },
  };
}
