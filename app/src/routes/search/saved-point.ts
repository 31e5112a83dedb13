import { computed, inject, type Signal } from '@angular/core';
import type { SavedSearch } from '#shared/saved-searches/saved-search';
import { savedSearchesApi } from '#shared/saved-searches/saved-searches-api';
import type { Point } from '#shared/search/geometry';
import { Api } from '../../services/api/api';
import { injectRead, type Read } from '../../services/api/read';
import { Session } from '../../services/session/session';

interface SavedPoint {
  /** The saved search that distance counts from. None for a link to one that is deleted or somebody else's. */
  id: Signal<string | undefined>;
  point: Signal<Point | null>;
  /** Until the point is known, any results would be the wrong ones. */
  isAwaited: Signal<boolean>;
  read: Read<SavedSearch>;
}

/** A saved search opens around the point that it alerts around. The link names the search, and never the point. */
export function injectSavedPoint(linkedId: Signal<string | undefined>): SavedPoint {
  const api = inject(Api);
  const { userId } = inject(Session);
  const wanted = computed(() => (userId() ? linkedId() : undefined));
  const read = injectRead(
    () => {
      const id = wanted();
      return id ? api.call(savedSearchesApi.get, { params: { id } }) : null;
    },
    { cache: () => ({ key: `saved-search/${wanted()}`, scope: 'private' }) },
  );
  const point = computed(() => {
    const { id, filter: { lat, lon } = {} } = read.value() ?? {};
    return id === wanted() && lat !== undefined && lon !== undefined ? { lat, lon } : null;
  });
  const hasNoPoint = computed(() => read.failure()?.isRefusal || (read.value()?.id === wanted() && !point()));
  const id = computed(() => (hasNoPoint() ? undefined : wanted()));
  return { id, point, isAwaited: computed(() => !!id() && !point()), read };
}
