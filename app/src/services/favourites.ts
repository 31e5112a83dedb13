import { computed, inject, Injectable, signal } from '@angular/core';
import { Mutex } from 'async-mutex';
import { Subject, type Observable } from 'rxjs';
import { favouritesApi } from '#shared/favourites/favourites-api';
import type { FavouriteMarks } from '../shared/listings/favourite-marks';
import { Api } from './api/api';
import { injectRead } from './api/read';
import { injectWrite } from './api/write';
import { Session } from './session/session';

/** Which listings the user has saved. A tap shows at once, and is taken back if the server refuses. */
@Injectable({ providedIn: 'root' })
export class Favourites implements FavouriteMarks {
  private readonly api = inject(Api);
  private readonly session = inject(Session);
  private readonly saving = injectWrite();
  private readonly queue = new Mutex();
  private readonly unconfirmed = signal<{ listingId: string; isSaved: boolean }[]>([]);
  private readonly confirmed = injectRead(() => (this.session.userId() ? this.api.call(favouritesApi.ids) : null), {
    cache: () => ({ key: 'favourite-ids', scope: 'private' }),
  });

  readonly ids = computed((): ReadonlySet<string> => {
    const ids = new Set(this.confirmed.value()?.listingIds);
    for (const { listingId, isSaved } of this.unconfirmed()) ids[isSaved ? 'add' : 'delete'](listingId);
    return ids;
  });

  /** The server has taken a change. */
  readonly changed = new Subject<void>();

  has(listingId: string): boolean {
    return this.ids().has(listingId);
  }

  async toggle(listingId: string): Promise<void> {
    const tap = { listingId, isSaved: !this.has(listingId) };
    if (!(await this.session.requireUser())) return;
    this.unconfirmed.update((taps) => [...taps, tap]);
    await this.queue.runExclusive(() => this.save(listingId, tap.isSaved));
    this.unconfirmed.update((taps) => taps.filter((other) => other !== tap));
  }

  private async save(listingId: string, isSaved: boolean): Promise<void> {
    const send = (): Observable<unknown> =>
      this.api.call(favouritesApi[isSaved ? 'add' : 'remove'], { params: { listingId } });
    if (!(await this.saving.run(send, { retry: () => this.toggle(listingId) }))) return;
    const others = this.confirmed.value()?.listingIds.filter((id) => id !== listingId) ?? [];
    this.confirmed.set({ listingIds: isSaved ? [...others, listingId] : others });
    this.changed.next();
  }
}
