import { Component, inject, input, signal } from '@angular/core';
import type { Observable } from 'rxjs';
import type { MyListing } from '#shared/cabinet/my-listing';
import type { Page } from '#shared/http/page';
import { importsApi } from '#shared/imports/imports-api';
import { allPages } from '../../services/api/all-pages';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { injectWrite } from '../../services/api/write';
import { BulkListings } from '../../services/bulk-listings';
import { Toasts } from '../../shared/layout/toasts';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import { TickedListing } from '../../shared/listings/ticked-listing';
import { importTexts } from './import-texts';

/** Offers to archive what the feed no longer has. */
@Component({
  selector: 'kv-missing-listings',
  imports: [TickedListing],
  host: { '[hidden]': 'missing.items().length === 0' },
  styles: '.card.flush > .stack { gap: 6px; padding: 16px; }',
  template: `
    <section class="card flush">
      <div class="stack">
        <h2>{{ t().missingTitle }}</h2>
        <p class="muted small">{{ t().missingText }}</p>
      </div>
      @for (listing of missing.items(); track listing.id) {
        <kv-ticked-listing [listing]="listing" [ticked]="!kept().has(listing.id)" (toggled)="toggle(listing.id)" />
      }
      <div class="stack">
        @if (missing.hasMore()) {
          <button class="btn plain" (click)="missing.loadMore()">{{ t().showMore }}</button>
        }
        <button class="btn danger" [disabled]="archiving.disabled()" (click)="archive()">
          {{ t().archiveTicked }}
        </button>
      </div>
    </section>
  `,
})
export class MissingListings {
  private readonly api = inject(Api);
  private readonly bulk = inject(BulkListings);
  private readonly toasts = inject(Toasts);
  readonly importId = input.required<string>();
  protected readonly t = injectTexts({ ...commonTexts, ...importTexts });
  protected readonly archiving = injectWrite();
  protected readonly kept = signal(new Set<string>());
  protected readonly missing = injectPagedRead((cursor) => this.page(cursor, 10));

  protected toggle(id: string): void {
    const kept = new Set(this.kept());
    if (!kept.delete(id)) kept.add(id);
    this.kept.set(kept);
  }

  protected async archive(): Promise<void> {
    const options = { retry: () => this.archive() };
    const all = await this.archiving.run(() => allPages((cursor) => this.page(cursor, 100)), options);
    const ids = (all ?? []).map(({ id }) => id).filter((id) => !this.kept().has(id));
    if (ids.length === 0 || !(await this.bulk.isWanted('archive', ids.length))) return;
    const result = await this.archiving.run(() => this.bulk.act('archive', ids), options);
    if (result) this.toasts.show(this.t().archived(result.doneCount));
    await this.missing.reload();
  }

  private page(cursor: string | undefined, limit: number): Observable<Page<MyListing>> {
    return this.api.call(importsApi.missing, { params: { id: this.importId() }, query: { cursor, limit } });
  }
}
