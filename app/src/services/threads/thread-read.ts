import { computed, inject, linkedSignal, type Signal } from '@angular/core';
import type { Observable } from 'rxjs';
import type { conversationsApi } from '#shared/conversations/conversations-api';
import type { DealMessage } from '#shared/deals/deal-message';
import type { dealsApi } from '#shared/deals/deals-api';
import type { Page } from '#shared/http/page';
import type { ThreadLines } from '../../shared/thread/open-thread';
import { Api } from '../api/api';
import { injectRead } from '../api/read';
import { injectWrite } from '../api/write';

type Lines = Page<DealMessage>;

const PAGE_SIZE = 30;

/** The newest page, then the lines already shown that follow it. After a gap, the thread starts again from that page. */
function joined(newest: Lines | undefined, shown: Lines | undefined): Lines | undefined {
  const overlap = shown?.items.findIndex(({ id }) => id === newest?.items.at(-1)?.id) ?? -1;
  if (!newest || !shown || overlap < 0) return newest;
  return { items: [...newest.items, ...shown.items.slice(overlap + 1)], nextCursor: shown.nextCursor };
}

/** Lines never change, so a reread asks for the newest page alone, however far back the reader has gone. */
export function injectThreadRead(
  id: Signal<string>,
  endpoint: (typeof dealsApi | typeof conversationsApi)['messages'],
): ThreadLines {
  const api = inject(Api);
  const loading = injectWrite();
  const page = (cursor?: string): Observable<Lines> =>
    api.call(endpoint, { params: { id: id() }, query: { cursor, limit: PAGE_SIZE } });

  const newest = injectRead(() => (id() ? page() : null), {
    cache: () => (id() ? { key: `deal thread ${id()}`, scope: 'private' } : null),
  });
  const shown = linkedSignal<Lines | undefined, Lines | undefined>({
    source: newest.value,
    computation: (lines, previous) => joined(lines, previous?.value),
  });

  async function loadEarlier(): Promise<void> {
    const cursor = shown()?.nextCursor;
    const earlier = cursor && (await loading.run(() => page(cursor), { retry: loadEarlier }));
    const lines = shown();
    if (earlier && lines?.nextCursor === cursor) shown.set({ ...earlier, items: [...lines.items, ...earlier.items] });
  }

  return {
    ...newest,
    items: computed(() => shown()?.items ?? []),
    hasEarlier: computed(() => !!shown()?.nextCursor),
    cannotLoadEarlier: loading.disabled,
    loadEarlier,
  };
}
