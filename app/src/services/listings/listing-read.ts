import { computed, DOCUMENT, inject, signal, type Signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { Listing } from '#shared/listings/listing';
import { listingsApi } from '#shared/listings/listings-api';
import { nextTask } from '../../utils/next-task';
import { Api } from '../api/api';
import { injectRead, type Read } from '../api/read';
import { LiveUpdates } from '../live-updates';
import { Session } from '../session/session';

export interface ListingRead {
  read: Read<Listing>;
  /** Nothing once the server says that it is gone, whatever the device remembers. */
  listing: Signal<Listing | undefined>;
  isGone: Signal<boolean>;
}

/** A shared link's page carries its listing. It is taken once: on a later visit it would be stale. */
function takeEmbeddedListing(): Signal<Listing | undefined> {
  const listing = signal<Listing | undefined>(undefined);
  const script = inject(DOCUMENT).getElementById('kv-listing');
  script?.remove();
  // Like a reply, it comes after the screen's frame is drawn: both at once would make one long task.
  if (script) void nextTask().then(() => listing.set(JSON.parse(script.textContent) as Listing));
  return listing;
}

/** One listing, kept for offline use and reread when it changes. */
export function injectListing(id: () => string | undefined): ListingRead {
  const api = inject(Api);
  const session = inject(Session);
  const embedded = takeEmbeddedListing();
  const read = injectRead(
    () => {
      const wanted = id();
      return wanted ? api.call(listingsApi.get, { params: { id: wanted } }) : null;
    },
    { cache: () => ({ key: `listing ${id() ?? ''}`, scope: session.userId() ? 'private' : 'public' }) },
  );

  inject(LiveUpdates)
    .on('listing', id)
    .pipe(takeUntilDestroyed())
    .subscribe(() => void read.reload());

  const isGone = computed(() => [400, 404].includes(read.failure()?.status ?? 0));
  const listing = computed(() => {
    if (isGone()) return undefined;
    // The embedded listing has a guest's `actions`, so a user gets it only when there is nothing else to show.
    const isWanted = session.userId() ? !read.value() && read.failure() : !read.value() || read.savedAt();
    return isWanted && embedded() && embedded()?.id === id() ? embedded() : read.value();
  });
  return { read, listing, isGone };
}
