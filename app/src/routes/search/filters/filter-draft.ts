import { SearchFilter, type FilterName } from '#shared/search/search-filter';

const LISTS = ['types', 'features', 'buildingClasses', 'conditions', 'checks'] as const;
type Lists = (typeof LISTS)[number];

/** A filter as form fields hold it: every field is there, and an empty one is `null` or `[]`. */
export type FilterDraft = {
  [Name in FilterName]: Name extends Lists ? NonNullable<SearchFilter[Name]> : NonNullable<SearchFilter[Name]> | null;
};

export function draftOf(filter: SearchFilter): FilterDraft {
  const names = Object.keys(SearchFilter.shape) as FilterName[];
  const fields = Object.fromEntries(names.map((name) => [name, filter[name] ?? null]));
  return { ...fields, ...Object.fromEntries(LISTS.map((name) => [name, filter[name] ?? []])) } as FilterDraft;
}
