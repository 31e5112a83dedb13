import { inject, signal, type Signal } from '@angular/core';
import { OfflineStore, type StoreEntry } from '../../../services/offline/offline-store';
import type { Reading } from './reading';

/** Private, so that signing out clears them. */
const ENTRY: StoreEntry = { key: 'recent searches', scope: 'private' };
const MAX_RECENT = 4;

interface RecentSearches {
  items: Signal<Reading[]>;
  load(): Promise<void>;
  add(reading: Reading): Promise<void>;
  clear(): Promise<void>;
}

/** The last phrases, newest first, each with its reading, so that it works offline too. */
export function injectRecentSearches(): RecentSearches {
  const store = inject(OfflineStore);
  const items = signal<Reading[]>([]);
  const stored = async (): Promise<Reading[]> => (await store.read<Reading[]>(ENTRY))?.value ?? [];
  let turn = Promise.resolve();
  /** In turn, or a quick return to the box would read the list before the last search was in it. */
  const change = (next: (held: Reading[]) => Reading[]): Promise<void> =>
    (turn = turn.then(async () => {
      const held = await stored();
      items.set(next(held));
      if (items() !== held) await store.write(ENTRY, items());
    }));

  return {
    items,
    load: () => change((held) => held),
    add: (reading) =>
      change((held) =>
        [reading, ...held.filter(({ phrase }) => phrase.toLowerCase() !== reading.phrase.toLowerCase())].slice(
          0,
          MAX_RECENT,
        ),
      ),
    clear: () => change(() => []),
  };
}
