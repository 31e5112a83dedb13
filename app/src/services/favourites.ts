import { computed, inject, Injectable, Injector, signal } from '@angular/core';
import { Mutex } from 'async-mutex';
import { favouritesApi, type Favourite } from '#shared/favourites/favourites-api';
import type { ListingCard } from '#shared/listings/listing';
import { injectTexts } from '../shared/language/current-language';
import type { FavouriteMarks } from '../shared/listings/favourite-marks';
import { Api } from './api/api';
import { injectPagedRead } from './api/paged-read';
import { injectRead } from './api/read';
import { injectWrite } from './api/write';
import { Session } from './session/session';

/** Large, because the first page is what the device keeps for offline use. */
const PAGE_SIZE = 100;

const texts = { removed: { en: 'Removed from Favourites', ru: 'Убрано из избранного' } };

/** What the user has saved, kept on the device. A tap shows at once, and is taken back if it is not saved. */
@Injectable({ providedIn: 'root' })
export class Favourites implements FavouriteMarks {
  private readonly api = inject(Api);
  private readonly injector = inject(Injector);
  private readonly session = inject(Session);
  private readonly t = injectTexts(texts);
  private readonly saving = injectWrite();
  private readonly queue = new Mutex();
  private readonly unconfirmed = signal<{ listingId: string; isSaved: boolean }[]>([]);
  private readonly confirmed = injectRead(() => (this.session.userId() ? this.api.call(favouritesApi.ids) : null), {
    cache: () => ({ key: 'favourite-ids', scope: 'favourites' }),
  });

  readonly list = injectPagedRead(
    (cursor) =>
      this.session.userId() ? this.api.call(favouritesApi.list, { query: { cursor, limit: PAGE_SIZE } }) : null,
    { cache: () => ({ key: 'favourites', scope: 'favourites' }) },
  );

  /** The list may come first, and its cards must not show empty hearts meanwhile. */
  private readonly savedIds = computed(
    () => this.confirmed.value()?.listingIds ?? this.list.items().map(({ listingId }) => listingId),
  );

  private readonly ids = computed((): ReadonlySet<string> => {
    const ids = new Set(this.savedIds());
    for (const { listingId, isSaved } of this.unconfirmed()) ids[isSaved ? 'add' : 'delete'](listingId);
    return ids;
  });

  has(listingId: string): boolean {
    return this.ids().has(listingId);
  }

  /** All that is known offline of a favourite whose page was never opened. */
  cardOf(listingId: string): ListingCard | undefined {
    return this.list.items().find((favourite) => favourite.listingId === listingId)?.listing ?? undefined;
  }

  async reload(): Promise<void> {
    await Promise.all([this.confirmed.reload(), this.list.reload()]);
  }

  async mark(listingId: string, isSaved: boolean): Promise<void> {
    if (!(await this.session.requireUser())) return;
    const tap = { listingId, isSaved };
    this.unconfirmed.update((taps) => [...taps, tap]);
    await this.queue.runExclusive(() => (isSaved ? this.add(listingId) : this.remove(listingId)));
    this.unconfirmed.update((taps) => taps.filter((other) => other !== tap));
  }

  async file(listingId: string): Promise<void> {
    const { ShortlistFiling } = await import('./shortlist-filing');
    await this.injector.get(ShortlistFiling).open(listingId);
  }

  private async add(listingId: string): Promise<void> {
    const added = await this.saving.run(() => this.api.call(favouritesApi.add, { params: { listingId } }), {
      retry: () => this.mark(listingId, true),
    });
    if (added) this.replace(listingId, [added]);
  }

  private async remove(listingId: string): Promise<void> {
    const held = this.list.items().find((favourite) => favourite.listingId === listingId);
    const isRemoved = await this.saving.run(() => this.api.call(favouritesApi.remove, { params: { listingId } }), {
      retry: () => this.mark(listingId, false),
      done: held?.title ? `${this.t().removed}: ${held.title}` : this.t().removed,
      // Only a published listing can be saved.
      undo: held?.listing === null ? undefined : () => this.mark(listingId, true),
    });
    if (isRemoved) this.replace(listingId, []);
  }

  private replace(listingId: string, favourites: Favourite[]): void {
    const otherIds = this.savedIds().filter((id) => id !== listingId);
    this.confirmed.set({ listingIds: [...favourites.map((favourite) => favourite.listingId), ...otherIds] });
    const { items, nextCursor } = this.list.value() ?? { items: [], nextCursor: null };
    this.list.set({ items: [...favourites, ...items.filter((other) => other.listingId !== listingId)], nextCursor });
  }
}
