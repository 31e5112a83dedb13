import { computed, effect, inject, signal, untracked, type Signal } from '@angular/core';
import type { SearchFilter } from '#shared/search/search-filter';
import type { Read } from '../../services/api/read';
import { OfflineStore, type StoreEntry } from '../../services/offline/offline-store';
import { sameSearch, SearchState } from './search-state';
import { UsualSearch } from './usual-search';

const ENTRY: StoreEntry = { key: 'last search', scope: 'public' };

/**
 * The last search that the server answered, while this one cannot reach it. Its results are on the device,
 * and an app that starts offline with no search of its own goes straight back to it.
 */
export function injectLastSearch(
  results: Pick<Read<unknown>, 'loading' | 'failure'>,
): Signal<SearchFilter | undefined> {
  const store = inject(OfflineStore);
  const state = inject(SearchState);
  const usual = inject(UsualSearch);
  const last = signal<SearchFilter | undefined>(undefined);
  const isUnreachable = computed(() => !!results.failure() && !results.failure()?.isRefusal);
  let isStarting = true;

  async function recall(): Promise<void> {
    const stored = (await store.read<SearchFilter>(ENTRY))?.value;
    last.set(stored);
    if (stored && isStarting && sameSearch(state.filter(), usual.filter ?? {})) state.set(stored);
    isStarting = false;
  }

  effect(() => {
    if (isUnreachable()) void recall();
    else if (!results.loading() && !results.failure() && !state.saved.id()) {
      isStarting = false;
      void store.write(ENTRY, untracked(state.filter));
    }
  });
  return computed(() => {
    const search = last();
    return isUnreachable() && search && !sameSearch(search, state.filter()) ? search : undefined;
  });
}
