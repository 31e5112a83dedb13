import { Component, computed, ElementRef, inject, input, linkedSignal } from '@angular/core';
import { OUTCOMES, type Answer, type Import, type Outcome } from '#shared/imports/import';
import { importsApi } from '#shared/imports/imports-api';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { ImportQuestion } from '../../shared/imports/import-question';
import { ImportRowView } from '../../shared/imports/import-row';
import { outcomeNames, rowTexts } from '../../shared/imports/row-texts';
import { injectTexts } from '../../shared/language/current-language';
import { NumberPipe, TextPipe } from '../../shared/language/pipes';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';
import { attentionTexts } from './attention-texts';
import { CurrentImport } from './current-import';
import { importTexts } from './import-texts';
import { ImportThumbnail } from './import-thumbnail';

type Filter = Outcome | 'attention' | 'all';

@Component({
  selector: 'kv-import-rows',
  imports: [ImportRowView, ImportQuestion, ImportThumbnail, LoadMore, ReadState, NumberPipe, TextPipe],
  host: { class: 'stack' },
  styles: `
    :host {
      scroll-margin-top: 12px;
    }
    .thumbnail {
      display: grid;
      grid-template: 48px / 64px;
      overflow: hidden;
      border-radius: 0.5rem;
      background: var(--kv-field);
    }
  `,
  template: `
    <div class="cluster" role="group" [attr.aria-label]="t().rowsLabel">
      @for (each of filters(); track each) {
        <button class="pill" [attr.aria-pressed]="filter() === each" (click)="chosen.set(each)">
          @if (each === 'all') {
            {{ t().all }}
          } @else if (each === 'attention') {
            {{ t().needAttention }} · {{ import().attentionCount | number }}
          } @else {
            {{ outcomeNames[each].many | text }} · {{ import().counts[each] | number }}
          }
        </button>
      }
    </div>
    <kv-read-state [read]="rows" />
    @if (rows.value()) {
      <ul
        class="card flush"
        [class.outdated]="current.busy() || rows.isOutdated()"
        [attr.aria-label]="t().rowsLabel"
        [attr.aria-busy]="current.busy()"
      >
        @for (row of rows.items(); track row.index) {
          <li>
            <kv-import-row [row]="row">
              @if (row.thumbnails.length > 0) {
                <div slot="photos" class="cluster">
                  @for (key of row.thumbnails; track $index) {
                    <div class="thumbnail" #box>
                      @defer (on viewport(box)) {
                        <kv-import-thumbnail [importId]="import().id" [key]="key" [alt]="t().photoNumber($index + 1)" />
                      }
                    </div>
                  }
                </div>
              }
              @if (row.question; as question) {
                @let isOpen = import().state === 'preview';
                <kv-import-question
                  [question]="question"
                  [isOpen]="isOpen"
                  [disabled]="current.disabled()"
                  (answered)="answer(row.index, $event)"
                >
                  @if (!isOpen && !question.answer) {
                    <p class="small">{{ t().answerNextTime }}</p>
                  }
                </kv-import-question>
              }
            </kv-import-row>
          </li>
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
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef);
  readonly import = input.required<Import>();
  protected readonly current = inject(CurrentImport);
  protected readonly t = injectTexts({ ...rowTexts, ...importTexts, ...attentionTexts });
  protected readonly outcomeNames = outcomeNames;
  private readonly importId = computed(() => this.import().id);

  protected readonly filters = computed((): Filter[] => {
    const { attentionCount, counts } = this.import();
    return [
      ...(attentionCount > 0 ? (['attention'] as const) : []),
      'all',
      ...OUTCOMES.filter((each) => counts[each] > 0),
    ];
  });

  protected readonly chosen = linkedSignal<string, Filter>({ source: this.importId, computation: () => 'attention' });

  /** The choice holds while there are such rows. */
  protected readonly filter = computed(() => this.filters().find((each) => each === this.chosen()) ?? 'all');

  /** Leaves out the progress, so that the rows are not read again with each tick of it. */
  private readonly edition = computed(
    () => ({ id: this.import().id, state: this.import().state, version: this.current.rowsVersion() }),
    {
      equal: (one, other) => JSON.stringify(one) === JSON.stringify(other),
    },
  );

  protected readonly rows = injectPagedRead(
    (cursor) => {
      const filter = this.filter();
      const query = filter === 'attention' ? { attention: true } : { outcome: filter === 'all' ? undefined : filter };
      return this.api.call(importsApi.rows, { params: { id: this.edition().id }, query: { ...query, cursor } });
    },
    { keepPrevious: true },
  );

  protected answer(index: number, answer: Answer): void {
    void this.current.changeOptions({ answers: { ...this.current.options().answers, [index]: answer } });
  }

  showAttention(): void {
    this.chosen.set('attention');
    this.host.nativeElement.scrollIntoView();
  }
}
