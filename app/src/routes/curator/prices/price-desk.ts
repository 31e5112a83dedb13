import { computed, inject, Injectable, linkedSignal, signal } from '@angular/core';
import { finalize, tap, type Observable } from 'rxjs';
import type { BulkResult } from '#shared/http/bulk-result';
import { MIN_REMARK } from '#shared/listings/listings-api';
import type { WaitingPrice } from '#shared/price-requests/price-request';
import { priceRequestsApi } from '#shared/price-requests/price-requests-api';
import { screens } from '#shared/site/screens';
import { Api } from '../../../services/api/api';
import { inParts } from '../../../services/api/in-parts';
import { injectPagedRead } from '../../../services/api/paged-read';
import { injectWrite, type WriteOptions } from '../../../services/api/write';
import { rereadOnChange } from '../../../services/reread-on-change';
import { Dialogs } from '../../../services/overlays/dialogs';
import { injectTexts } from '../../../shared/language/current-language';
import { Toasts } from '../../../shared/layout/toasts';
import type { Refused } from '../../../shared/states/refused-list';
import { afterTyping } from '../../../utils/after-typing';
import { priceTexts } from './price-texts';

const PAGE_SIZE = 100;

type Send = (ids: string[]) => Observable<BulkResult>;

/** The waiting price requests, those that are ticked, and the decision on them. */
@Injectable()
export class PriceDesk {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly toasts = inject(Toasts);
  private readonly t = injectTexts(priceTexts);

  readonly words = signal('');
  readonly q = afterTyping(this.words);
  readonly read = injectPagedRead(
    (cursor) => this.api.call(priceRequestsApi.waiting, { query: { q: this.q(), cursor, limit: PAGE_SIZE } }),
    { keepPrevious: true },
  );
  readonly plain = computed(() => this.read.items().filter(({ flags }) => flags.length === 0));
  /** A replaced request has a new id, so it comes back unticked. */
  readonly ticked = linkedSignal({ source: this.q, computation: (): ReadonlySet<string> => new Set() });
  readonly chosen = computed(() => this.read.items().filter(({ id }) => this.ticked().has(id)));
  readonly write = injectWrite();
  readonly progress = signal<number | undefined>(undefined);
  readonly refused = signal<Refused[]>([]);

  constructor() {
    rereadOnChange(['listing'], () => this.write.busy() || this.read.reload());
  }

  toggle(id: string): void {
    const ticked = new Set(this.ticked());
    if (!ticked.delete(id)) ticked.add(id);
    this.ticked.set(ticked);
  }

  togglePlain(): void {
    this.ticked.set(new Set(this.chosen().length > 0 ? [] : this.plain().map(({ id }) => id)));
  }

  async approve(): Promise<void> {
    const [rows, t] = [this.chosen(), this.t()];
    if (rows.length === 0) return;
    const flagged = rows.filter(({ flags }) => flags.length > 0).length;
    const message = flagged > 0 ? `${t.flaggedAmong(flagged)} ${t.approveText}` : t.approveText;
    if (!(await this.dialogs.confirm({ title: t.approveTitle(rows.length), message, confirm: t.approve }))) return;
    const send: Send = (ids) => this.api.call(priceRequestsApi.approve, { body: { ids } });
    await this.decide(rows, send, t.approved, { retry: () => this.approve() });
  }

  async refuse(): Promise<void> {
    const [rows, t] = [this.chosen(), this.t()];
    const question = { title: t.refuseTitle(rows.length), message: t.refuseText, confirm: t.refuse, label: t.reason };
    await this.dialogs.withReason(
      { ...question, subject: `refuse price ${rows[0]?.id ?? ''}`, minLength: MIN_REMARK, danger: true },
      (reason, options) =>
        this.decide(
          rows,
          (ids) => this.api.call(priceRequestsApi.refuse, { body: { ids, reason } }),
          t.refused,
          options,
        ),
    );
  }

  private async decide(
    rows: WaitingPrice[],
    send: Send,
    done: (count: number) => string,
    options: WriteOptions,
  ): Promise<BulkResult | undefined> {
    const ids = rows.map(({ id }) => id);
    const sending = inParts(ids, send).pipe(
      tap(({ doneCount, refused }) => this.progress.set((doneCount + refused.length) / ids.length)),
      finalize(() => this.progress.set(undefined)),
    );
    const result = await this.write.run(() => sending, options);
    if (result) {
      const messages = new Map(result.refused.map(({ id, message }) => [id, message]));
      this.refused.set(
        rows.flatMap(({ id, listingId, listing: { title } }) => {
          const message = messages.get(id);
          return message ? { title, link: screens.listing(listingId), message } : [];
        }),
      );
      this.ticked.set(new Set());
      this.toasts.show(done(result.doneCount));
    }
    await this.read.reload();
    return result;
  }
}
