import { Component, computed, inject, linkedSignal, signal, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { checkmarkDoneOutline } from 'ionicons/icons';
import { map } from 'rxjs';
import type { SetAside, SheetItem } from '#shared/desk/contact-sheet';
import { deskApi } from '#shared/desk/desk-api';
import type { Flag } from '#shared/desk/flags';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectWrite } from '../../../services/api/write';
import { QueueFilter } from '../../../services/desk/queue-filter';
import { Dialogs } from '../../../services/overlays/dialogs';
import { injectTexts } from '../../../shared/language/current-language';
import { Page } from '../../../shared/layout/page';
import { Toasts } from '../../../shared/layout/toasts';
import { EmptyState } from '../../../shared/states/empty-state';
import { ReadState } from '../../../shared/states/read-state';
import { RefusedList, type Refused } from '../../../shared/states/refused-list';
import { SheetCard } from './sheet-card';
import { sheetTexts } from './sheet-texts';

const versionOf = ({ listing }: SheetItem): string => `${listing.id} ${listing.revision}`;

/** Up to twenty submissions that raise no question, for one decision. It does not move by itself while it is read. */
@Component({
  selector: 'kv-sheet-page',
  templateUrl: './sheet-page.html',
  styles:
    '.card-grid { align-items: start; } .list-row { flex-wrap: wrap; gap: 4px 8px; } .grow { flex-basis: 12rem; }',
  imports: [Page, RouterLink, ReadState, EmptyState, RefusedList, SheetCard],
})
export class SheetPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly toasts = inject(Toasts);
  private readonly page = viewChild.required(Page);
  protected readonly filter = inject(QueueFilter);
  protected readonly t = injectTexts(sheetTexts);
  protected readonly doneIcon = checkmarkDoneOutline;

  private readonly cursor = linkedSignal({
    source: this.filter.query,
    computation: (): string | undefined => undefined,
  });
  protected readonly sheet = injectRead(() => {
    const query = { ...this.filter.query(), cursor: this.cursor() };
    return this.api.call(deskApi.contactSheet, { query }).pipe(map((sheet) => ({ ...sheet, query })));
  });
  protected readonly items = computed(() => this.sheet.value()?.items ?? []);
  /** A new sheet comes ticked. What a reread brings into one that is being read does not, since it may be missed. */
  private readonly ticked = linkedSignal<{ items: SheetItem[]; query: object } | undefined, ReadonlySet<string>>({
    source: this.sheet.value,
    computation: (sheet, previous) =>
      previous && previous.source?.query === sheet?.query ? previous.value : new Set(sheet?.items.map(versionOf)),
  });
  protected readonly chosen = computed(() => {
    const ticked = this.ticked();
    return this.items().filter((item) => ticked.has(versionOf(item)));
  });
  protected readonly writing = injectWrite();
  protected readonly refused = signal<Refused[]>([]);

  protected reasonsOf({ flags, causes }: SetAside): (Flag['kind'] | SetAside['causes'][number])[] {
    return [...new Set(flags.map(({ kind }) => kind)), ...causes];
  }

  protected toggle(item: SheetItem): void {
    const ticked = new Set(this.ticked());
    if (!ticked.delete(versionOf(item))) ticked.add(versionOf(item));
    this.ticked.set(ticked);
  }

  protected async turn(): Promise<void> {
    const next = this.sheet.value()?.nextCursor;
    if (next) this.cursor.set(next);
    else await this.sheet.reload();
    this.page().scrollToTop();
  }

  protected async approve(): Promise<void> {
    const listings = this.chosen().map(({ listing }) => listing);
    const { approveTitle, approveText: message, approve: confirm, published } = this.t();
    if (listings.length === 0) return;
    if (!(await this.dialogs.confirm({ title: approveTitle(listings.length), message, confirm }))) return;
    const items = listings.map(({ id, revision }) => ({ id, revision }));
    const result = await this.writing.run(() => this.api.call(deskApi.approveSheet, { body: { items } }), {
      retry: () => this.approve(),
    });
    if (!result) return;
    this.refused.set(
      result.refused.map(({ id, message }) => ({
        title: listings.find((listing) => listing.id === id)?.title ?? '',
        link: `/curator/submissions/${id}`,
        message,
      })),
    );
    this.ticked.set(new Set());
    this.toasts.show(published(result.doneCount));
    await this.turn();
  }
}
