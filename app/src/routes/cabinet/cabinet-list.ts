import { computed, inject, Injectable, linkedSignal, signal } from '@angular/core';
import { finalize, switchMap, tap, type Observable } from 'rxjs';
import { BULK_ACTIONS, cabinetApi, type BulkAction } from '#shared/cabinet/cabinet-api';
import type { MyListing, MyListingsQuery } from '#shared/cabinet/my-listing';
import type { BulkResult } from '#shared/http/bulk-result';
import { labelsOf } from '#shared/listings/fact-texts';
import type { ListingStatus } from '#shared/listings/listing-workflow';
import { screens } from '#shared/site/screens';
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
import type { Refused } from '../../shared/states/refused-list';
import { afterTyping } from '../../utils/after-typing';
import { cabinetTexts } from './cabinet-texts';

/** More than a desktop's table shows at once. */
const PAGE_SIZE = 40;

type Ordering = Required<Pick<MyListingsQuery, 'sort' | 'order'>>;

export type Scope = Pick<MyListingsQuery, 'companyId' | 'ownerId' | 'isPrivate'>;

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
  readonly scope = signal<Scope>({});
  private readonly q = afterTyping(this.words);
  readonly ordering = signal<Ordering>({ sort: 'updatedAt', order: 'desc' });
  readonly filter = computed(() => ({ q: this.q(), status: this.status(), ...this.scope() }));
  readonly read = injectPagedRead(
    (cursor) =>
      this.api
        .call(cabinetApi.listings, { query: { ...this.filter(), ...this.ordering(), cursor, limit: PAGE_SIZE } })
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
  readonly refused = signal<Refused[]>([]);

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
    const stillTicked = (): string[] => ids.filter((id) => this.selected().has(id));
    const listings = ids.flatMap((id) => this.selected().get(id) ?? []);
    const titles = listings.map(({ title }) => title || this.t().untitled);
    if (!(await this.bulk.isWanted(action, ids.length, titles))) return;
    const result = await this.runOn(listings, this.bulk.act(action, ids), () => this.act(action, stillTicked()));
    if (result) this.toasts.show(this.t().doneCount(result.doneCount));
  }

  /** Shows the progress of an action on these listings, and then what it left undone. */
  async runOn(
    listings: MyListing[],
    action: Observable<BulkResult>,
    retry: () => unknown,
  ): Promise<BulkResult | undefined> {
    const share = ({ doneCount, refused }: BulkResult): number => (doneCount + refused.length) / listings.length;
    const shown = action.pipe(
      tap((soFar) => listings.length > 1 && this.progress.set(share(soFar))),
      finalize(() => this.progress.set(undefined)),
    );
    const result = await this.write.run(() => shown, { retry });
    if (result) {
      const titles = new Map(listings.map(({ id, title }) => [id, title]));
      this.refused.set(
        result.refused.map(({ id, message, fields }) => ({
          title: titles.get(id) ?? '',
          link: screens.submission(id),
          message: fields ? this.explain(fields) : message,
        })),
      );
      if (listings.some(({ id }) => this.selected().has(id))) this.ticked.set(new Map());
    }
    await this.read.reload();
    return result;
  }

  private explain(fields: Record<string, string>): string {
    const lines = Object.entries(fields).map(
      ([name, problem]) =>
        `${labelsOf([name], this.language()).join()} — ${problem.charAt(0).toLowerCase()}${problem.slice(1)}`,
    );
    return [...new Set(lines)].join('; ');
  }
}
