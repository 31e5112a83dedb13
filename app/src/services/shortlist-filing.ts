import { computed, inject, Injectable, signal } from '@angular/core';
import { Mutex } from 'async-mutex';
import type { Observable } from 'rxjs';
import type { ShortlistSummary } from '#shared/shortlists/shortlist';
import { shortlistsApi } from '#shared/shortlists/shortlists-api';
import { injectTexts } from '../shared/language/current-language';
import { FilingSheet, type Filing } from '../shared/shortlists/filing-sheet';
import { shortlistTexts } from '../shared/shortlists/shortlist-texts';
import { Api } from './api/api';
import { injectRead } from './api/read';
import { injectWrite } from './api/write';
import { Dialogs } from './overlays/dialogs';

/** Files a listing into shortlists, from a sheet over any screen. */
@Injectable({ providedIn: 'root' })
export class ShortlistFiling implements Filing {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly t = injectTexts(shortlistTexts);
  private readonly write = injectWrite();
  private readonly queue = new Mutex();
  private readonly listingId = signal<string | undefined>(undefined);

  readonly read = injectRead(() => {
    const listingId = this.listingId();
    return listingId ? this.api.call(shortlistsApi.list, { query: { listingId } }) : null;
  });
  readonly lists = computed(() => this.read.value()?.items);
  readonly disabled = this.write.disabled;

  async open(listingId: string): Promise<void> {
    if (this.listingId()) return;
    this.listingId.set(listingId);
    await this.dialogs.show(FilingSheet, { filing: this }, this.t().file);
    this.listingId.set(undefined);
  }

  async toggle(list: ShortlistSummary): Promise<void> {
    const [listingId, t] = [this.listingId(), this.t()];
    const question = { title: t.askRemoveItem, message: t.removeItemText, confirm: t.remove, danger: true };
    if (!listingId || (list.held?.opinionCount && !(await this.dialogs.confirm(question)))) return;
    const params = { id: list.id, listingId };
    const send = (): Observable<unknown> =>
      list.held
        ? this.api.call(shortlistsApi.removeItem, { params })
        : this.api.call(shortlistsApi.putItem, { params, body: {} });
    const isDone = await this.queue.runExclusive(() => this.write.run(send, { retry: () => this.toggle(list) }));
    const shown = this.read.value();
    if (!isDone || !shown || listingId !== this.listingId()) return;
    // In place, since a reread would reorder the lists under the finger.
    const held = list.held ? null : { opinionCount: 0 };
    const changed = { ...list, held, itemCount: list.itemCount + (held ? 1 : -1) };
    this.read.set({ ...shown, items: shown.items.map((each) => (each.id === list.id ? changed : each)) });
  }

  async start(name: string, retry: () => unknown): Promise<boolean> {
    const body = { name, listingId: this.listingId() };
    const options = { retry, done: this.t().filed(name) };
    return !!(await this.write.run(() => this.api.call(shortlistsApi.create, { body }), options));
  }
}
