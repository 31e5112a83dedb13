import { Component, computed, inject, input, linkedSignal } from '@angular/core';
import { OUTCOMES, type Import, type Outcome } from '#shared/imports/import';
import { importsApi } from '#shared/imports/imports-api';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { injectTexts } from '../../shared/language/current-language';
import { NumberPipe, TextPipe } from '../../shared/language/pipes';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';
import { CurrentImport } from './current-import';
import { ImportRowView } from './import-row';
import { importTexts, outcomeNames } from './import-texts';

@Component({
  selector: 'kv-import-rows',
  imports: [ImportRowView, LoadMore, ReadState, NumberPipe, TextPipe],
  host: { class: 'stack' },
  styles: '.stale { opacity: 0.5; }',
  template: `
    <div class="cluster" role="group" [attr.aria-label]="t().rowsLabel">
      <button class="pill" [attr.aria-pressed]="!outcome()" (click)="outcome.set(undefined)">{{ t().all }}</button>
      @for (each of outcomes(); track each) {
        <button class="pill" [attr.aria-pressed]="outcome() === each" (click)="outcome.set(each)">
          {{ outcomeNames[each].many | text }} · {{ import().counts[each] | number }}
        </button>
      }
    </div>
    <kv-read-state [read]="rows" />
    @if (rows.value()) {
      <ul
        class="card flush"
        [class.stale]="current.busy()"
        [attr.aria-label]="t().rowsLabel"
        [attr.aria-busy]="current.busy()"
      >
        @for (row of rows.items(); track row.index) {
          <li><kv-import-row [row]="row" /></li>
        } @empty {
          <li class="list-row muted">{{ t().noRows }}</li>
        }
      </ul>
      <kv-load-more [list]="rows" />
    }
  `,
})
export class ImportRows {
  private readonly api = inject(Api);
  readonly import = input.required<Import>();
  protected readonly current = inject(CurrentImport);
  protected readonly t = injectTexts(importTexts);
  protected readonly outcomeNames = outcomeNames;
  protected readonly outcomes = computed(() => OUTCOMES.filter((each) => this.import().counts[each] > 0));

  /** The choice lasts while there are such rows. */
  protected readonly outcome = linkedSignal<Outcome[], Outcome | undefined>({
    source: this.outcomes,
    computation: (outcomes, previous) => outcomes.find((each) => each === previous?.value),
  });

  /** Leaves out the progress, so that the rows are not read again with each tick of it. */
  private readonly edition = computed(
    () => ({ id: this.import().id, state: this.import().state, version: this.current.rowsVersion() }),
    {
      equal: (one, other) => JSON.stringify(one) === JSON.stringify(other),
    },
  );

  protected readonly rows = injectPagedRead(
    (cursor) =>
      this.api.call(importsApi.rows, { params: { id: this.edition().id }, query: { outcome: this.outcome(), cursor } }),
    { keepPrevious: true },
  );
}
