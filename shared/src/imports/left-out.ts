import type { ImportSummary } from './import.ts';

/** The tags and the headers of columns that hold something which was not imported. */
export function leftOutOf({ layouts, ignoredTags = [] }: Pick<ImportSummary, 'layouts' | 'ignoredTags'>): string[] {
  const columns = layouts.flatMap((layout) => layout.columns).filter(({ field, sample }) => !field && sample);
  return [...new Set([...ignoredTags, ...columns.map(({ header, sample }) => header || `«${sample}»`)])];
}
