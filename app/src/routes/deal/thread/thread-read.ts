import { computed, inject, linkedSignal, type Signal } from '@angular/core';
import type { Observable } from 'rxjs';
import type { DealMessage } from '#shared/deals/deal-message';
import { dealsApi } from '#shared/deals/deals-api';
import type { Page } from '#shared/http/page';
import { Api } from '../../../services/api/api';
import { injectRead, type Read } from '../../../services/api/read';
import { injectWrite } from '../../../services/api/write';

type Lines = Page<DealMessage>;

export interface ThreadRead extends Read<Lines> {
  /** Newest first. */
  readonly items: Signal<DealMessage[]>;
  readonly hasEarlier: Signal<boolean>;
  readonly cannotLoadEarlier: Signal<boolean>;
  readonly loadEarlier: () => Promise<void>;
}

const PAGE_SIZE = 30;

/** The newest page, then the lines already shown that follow it. After a gap, the thread starts again from that page. */
function joined(newest: Lines | undefined, shown: Lines | undefined): Lines | undefined {
  const overlap = shown?.items.findIndex(({ id }) => id === newest?.items.at(-1)?.id) ?? -1;
  if (!newest || !shown || overlap < 0) return newest;
  return { items: [...newest.items, ...shown.items.slice(overlap + 1)], nextCursor: shown.nextCursor };
}

/** Lines never change, so a reread asks for the newest page alone, however far back the reader has gone. */
export function injectThreadRead(dealId: Signal<string>): ThreadRead {
  const api = inject(Api);
  const loading = injectWrite();
  const page = (cursor?: string): Observable<Lines> =>
    api.call(dealsApi.messages, { params: { id: dealId() }, query: { cursor, limit: PAGE_SIZE } });

  const newest = injectRead(() => (dealId() ? page() : null), {
    cache: () => ({ key: `deal thread ${dealId()}`, scope: 'private' }),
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
