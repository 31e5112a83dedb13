import { computed, effect, inject, signal, untracked, type Signal } from '@angular/core';
import type { SearchFilter } from '#shared/search/search-filter';
import type { Read } from '../../services/api/read';
import { OfflineStore, type StoreEntry } from '../../services/offline/offline-store';
import { sameSearch, SearchState } from './search-state';

const ENTRY: StoreEntry = { key: 'last search', scope: 'public' };

/** The last search that the server answered, while this one cannot reach it. Its results are on the device. */
export function injectLastSearch(
  results: Pick<Read<unknown>, 'loading' | 'failure'>,
): Signal<SearchFilter | undefined> {
  const store = inject(OfflineStore);
  const { filter, saved } = inject(SearchState);
  const last = signal<SearchFilter | undefined>(undefined);
  const isUnreachable = computed(() => results.failure()?.status === 0);

  effect(() => {
    if (isUnreachable()) void store.read<SearchFilter>(ENTRY).then((stored) => last.set(stored?.value));
    else if (!results.loading() && !results.failure() && !saved.id()) void store.write(ENTRY, untracked(filter));
  });
  return computed(() => {
    const search = last();
    return isUnreachable() && search && !sameSearch(search, filter()) ? search : undefined;
  });
}
