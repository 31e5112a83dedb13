import { SearchFilter, type FilterName } from '#shared/search/search-filter';

type Lists = 'types' | 'features';

/** A filter as form fields hold it: every field is there, and an empty one is `null` or `[]`. */
export type FilterDraft = {
  [Name in FilterName]: Name extends Lists ? NonNullable<SearchFilter[Name]> : NonNullable<SearchFilter[Name]> | null;
};

export function draftOf(filter: SearchFilter): FilterDraft {
  const names = Object.keys(SearchFilter.shape) as FilterName[];
  const fields = Object.fromEntries(names.map((name) => [name, filter[name] ?? null]));
  return { ...fields, types: filter.types ?? [], features: filter.features ?? [] } as FilterDraft;
}
