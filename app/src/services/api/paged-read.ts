import { computed, DestroyRef, effect, inject, signal, untracked, type Signal } from '@angular/core';
import { defer, EMPTY, expand, finalize, last, map, Subscription, type Observable } from 'rxjs';
import type { Page } from '#shared/http/page';
import { injectRead, type Read, type ReadOptions } from './read';

/** A reread refreshes at most this many pages. A longer list is left alone unless asked, to keep its scroll position. */
const MOST_PAGES_REREAD = 10;
const MOST_PAGES_STORED = 3;

export interface PagedRead<P extends Page<unknown>> extends Read<P> {
  readonly items: Signal<P['items']>;
  readonly hasMore: Signal<boolean>;
  readonly loadingMore: Signal<boolean>;
  readonly moreFailed: Signal<boolean>;
  readonly loadMore: () => void;
  readonly update: (change: (items: P['items']) => P['items']) => void;
}

function joined<P extends Page<unknown>>(shown: P, next: P): P {
  return { ...shown, items: [...shown.items, ...next.items], nextCursor: next.nextCursor };
}

/** A read of a list that grows page by page. Its value is the first reply, holding the items of all pages. */
export function injectPagedRead<P extends Page<unknown>>(
  request: (cursor: string | undefined) => Observable<P> | null,
  options: ReadOptions = {},
): PagedRead<P> {
  const loadingMore = signal(false);
  const moreFailed = signal(false);
  let pagesShown = 1;
  let more = Subscription.EMPTY;
  /** A page was asked for and has not come. A reread goes first, and must not make the tap go unanswered. */
  let isMoreDue = false;

  const pageAfter = ({ nextCursor }: P): Observable<P> =>
    (nextCursor === null ? null : untracked(() => request(nextCursor))) ?? EMPTY;
  const extended = (shown: P): Observable<P> => pageAfter(shown).pipe(map((page) => joined(shown, page)));

  const { cache, rereads } = options;
  const whileShort: ReadOptions = {
    ...options,
    cache: () => (cache && pagesShown <= MOST_PAGES_STORED ? cache() : null),
    rereads: () => rereads !== false && pagesShown <= MOST_PAGES_REREAD && (rereads?.() ?? true),
  };

  const read = injectRead(() => {
    const first = request(undefined);
    pagesShown = 1;
    isMoreDue = false;
    return (
      first &&
      defer(() => {
        more.unsubscribe();
        moreFailed.set(false);
        pagesShown = Math.min(pagesShown, MOST_PAGES_REREAD);
        return first.pipe(
          expand((shown, index) => (index + 1 < pagesShown ? extended(shown) : EMPTY)),
          last(),
        );
      })
    );
  }, whileShort);

  function loadMore(): void {
    const shown = read.value();
    isMoreDue = !!shown?.nextCursor && !read.isOutdated();
    if (!shown || read.loading() || loadingMore()) return;
    loadingMore.set(true);
    moreFailed.set(false);
    more = pageAfter(shown)
      .pipe(finalize(() => loadingMore.set(false)))
      .subscribe({
        next: (page) => {
          isMoreDue = false;
          pagesShown++;
          read.set(joined(read.value() ?? shown, page));
        },
        error: () => {
          isMoreDue = false;
          moreFailed.set(true);
        },
      });
  }

  function update(change: (items: P['items']) => P['items']): void {
    const shown = read.value();
    if (shown) read.set({ ...shown, items: change(shown.items) });
  }

  effect(() => {
    if (!read.loading() && isMoreDue) untracked(loadMore);
  });
  inject(DestroyRef).onDestroy(() => more.unsubscribe());
  const items = computed((): P['items'] => read.value()?.items ?? []);
  const hasMore = computed(() => !!read.value()?.nextCursor);
  return { ...read, items, hasMore, loadingMore, moreFailed, loadMore, update };
}
