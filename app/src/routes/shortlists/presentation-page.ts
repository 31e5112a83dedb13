import { Component, computed, inject, input, signal } from '@angular/core';
import type { Observable } from 'rxjs';
import { isPublished, type SharedShortlist, type Shortlist } from '#shared/shortlists/shortlist';
import { shortlistsApi } from '#shared/shortlists/shortlists-api';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { isNative } from '../../services/device/is-native';
import { injectTexts } from '../../shared/language/current-language';
import { PrintPage } from '../../shared/print/print-page';
import { shortlistTexts } from '../../shared/shortlists/shortlist-texts';
import { ReadState } from '../../shared/states/read-state';

/** A member's by the list's id, or anybody's by its link's key. */
@Component({
  selector: 'kv-presentation-page',
  imports: [PrintPage, ReadState],
  template: `
    <kv-print-page
      [heading]="t().presentation"
      [back]="back()"
      [caption]="read.value()?.name ?? ''"
      [pages]="pages()"
      [canPrint]="canPrint"
    >
      <kv-read-state shape="text" [read]="read" />
      @if (hasNotes()) {
        <label class="tick">
          <input #box type="checkbox" [checked]="printsNotes()" (change)="printsNotes.set(box.checked)" />
          {{ t().printNotes }}
        </label>
      }
      @if (items().length > pages().length) {
        <p class="muted small">{{ t().leftOut(items().length - pages().length) }}</p>
      } @else if (read.value() && pages().length === 0) {
        <p class="muted">{{ t().nothingShared }}</p>
      }
    </kv-print-page>
  `,
})
export class PresentationPage {
  private readonly api = inject(Api);
  readonly id = input<string>();
  readonly key = input<string>();

  protected readonly t = injectTexts(shortlistTexts);
  protected readonly canPrint = !isNative;
  protected readonly printsNotes = signal(false);
  protected readonly back = computed(() => {
    const id = this.id();
    return id ? screens.shortlist(id) : screens.sharedShortlist(this.key() ?? '');
  });
  protected readonly read = injectRead((): Observable<Shortlist | SharedShortlist> => {
    const [id, key = ''] = [this.id(), this.key()];
    if (id) return this.api.call(shortlistsApi.get, { params: { id } });
    return this.api.call(shortlistsApi.shared, { params: { key } });
  });
  protected readonly items = computed(() => [...(this.read.value()?.items ?? [])]);
  protected readonly hasNotes = computed(() => this.items().some(({ notes }) => notes?.length));
  protected readonly pages = computed(() =>
    this.items()
      .filter(isPublished)
      .filter(({ status }) => status !== 'rejected')
      .map(({ listing, notes }) => ({ listing, notes: this.printsNotes() ? notes : [] })),
  );
}
