import { computed, inject, Injectable, linkedSignal, signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { debounceTime, finalize, switchMap, tap } from 'rxjs';
import { BULK_ACTIONS, cabinetApi, type BulkAction } from '#shared/cabinet/cabinet-api';
import type { MyListing } from '#shared/cabinet/my-listing';
import { labelsOf } from '#shared/listings/fact-texts';
import type { ListingStatus } from '#shared/listings/listing-workflow';
import { allPages } from '../../services/api/all-pages';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { injectWrite } from '../../services/api/write';
import { BulkListings } from '../../services/bulk-listings';
import { rereadOnDealChange } from '../../services/deal-changes';
import { DeviceDrafts } from '../../services/listings/device-drafts';
import { rereadOnChange } from '../../services/reread-on-change';
import { Toasts } from '../../shared/layout/toasts';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { cabinetTexts } from './cabinet-texts';

const TYPING_PAUSE = 250;

/** The filtered list, what is ticked in it, and what is done to those. */
@Injectable()
export class CabinetList {
  private readonly api = inject(Api);
  private readonly bulk = inject(BulkListings);
  private readonly drafts = inject(DeviceDrafts);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();
  private readonly t = injectTexts(cabinetTexts);

  readonly words = signal('');
  readonly status = signal<ListingStatus | undefined>(undefined);
  private readonly q = toSignal(toObservable(this.words).pipe(debounceTime(TYPING_PAUSE)), { initialValue: '' });
  readonly filter = computed(() => ({ q: this.q(), status: this.status() }));
  readonly read = injectPagedRead(
    (cursor) =>
      this.api
        .call(cabinetApi.listings, { query: { ...this.filter(), cursor } })
        .pipe(switchMap((page) => this.drafts.withTypedTitles(page))),
    {
      keepPrevious: true,
    },
  );
  readonly allCount = computed(() =>
    Object.values(this.read.value()?.counts ?? {}).reduce((sum, count) => sum + count, 0),
  );
  readonly count = computed(() => {
    const status = this.status();
    return status ? (this.read.value()?.counts[status] ?? 0) : this.allCount();
  });

  /** Another filter starts afresh, so nothing out of sight is ever acted on. */
  private readonly ticked = linkedSignal({ source: this.filter, computation: () => new Map<string, MyListing>() });
  /** The ticked listings as their rows show them now. One that has left the list is no longer among them. */
  readonly selected = computed(() => {
    const rows = new Map(this.read.items().map((row) => [row.id, row]));
    const listed = [...this.ticked()].filter(([id]) => rows.has(id) || this.read.hasMore());
    return new Map(listed.map(([id, listing]) => [id, rows.get(id) ?? listing]));
  });
  readonly offers = computed(() =>
    BULK_ACTIONS.map((action) => ({
      action,
      ids: [...this.selected().values()].filter(({ actions }) => actions.includes(action)).map(({ id }) => id),
    })).filter(({ ids }) => ids.length > 0),
  );
  readonly write = injectWrite();
  readonly progress = signal<number | undefined>(undefined);
  readonly refused = signal<{ id: string; title: string; message: string }[]>([]);

  constructor() {
    const reread = (): unknown => this.write.busy() || this.read.reload();
    rereadOnChange(['listing'], reread);
    rereadOnDealChange(reread);
  }

  toggle(listing: MyListing): void {
    const selected = new Map(this.selected());
    if (!selected.delete(listing.id)) selected.set(listing.id, listing);
    this.ticked.set(selected);
  }

  async toggleAll(): Promise<void> {
    if (this.selected().size > 0) {
      this.ticked.set(new Map());
      return;
    }
    const query = this.filter();
    const all = await this.write.run(
      () => allPages((cursor) => this.api.call(cabinetApi.listings, { query: { ...query, cursor, limit: 100 } })),
      { retry: () => this.toggleAll() },
    );
    if (query === this.filter()) this.ticked.set(new Map(all?.map((listing) => [listing.id, listing])));
  }

  async act(action: BulkAction, ids: string[]): Promise<void> {
    const selected = this.selected();
    const titles = ids.map((id) => selected.get(id)?.title || this.t().untitled);
    if (!(await this.bulk.isWanted(action, ids.length, titles))) return;
    const result = await this.write.run(
      () =>
        this.bulk.act(action, ids).pipe(
          tap(({ doneCount, refused }) => this.progress.set((doneCount + refused.length) / ids.length)),
          finalize(() => this.progress.set(undefined)),
        ),
      {
        retry: () =>
          this.act(
            action,
            ids.filter((id) => !selected.has(id) || this.selected().has(id)),
          ),
      },
    );
    if (result) {
      this.refused.set(
        result.refused.map(({ id, message, fields }) => ({
          id,
          title: selected.get(id)?.title ?? '',
          message: fields ? this.explain(fields) : message,
        })),
      );
      this.ticked.set(new Map());
      this.toasts.show(this.t().doneCount(result.doneCount));
    }
    await this.read.reload();
  }

  private explain(fields: Record<string, string>): string {
    const lines = Object.entries(fields).map(
      ([name, problem]) =>
        `${labelsOf([name], this.language()).join()} — ${problem.charAt(0).toLowerCase()}${problem.slice(1)}`,
    );
    return [...new Set(lines)].join('; ');
  }
}
