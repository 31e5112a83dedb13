import { Component, inject, input, linkedSignal, signal } from '@angular/core';
import { checkmarkDoneOutline } from 'ionicons/icons';
import { CURATOR_VIEWS, dealsApi } from '#shared/deals/deals-api';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { rereadOnDealChange } from '../../services/deal-changes';
import { DeskCounts } from '../../services/desk/desk-counts';
import { DealList } from '../../shared/deals/deal-list';
import { injectTexts } from '../../shared/language/current-language';
import { NumberPipe } from '../../shared/language/pipes';
import { CuratorPage } from '../../shared/layout/curator-page';
import { EmptyState } from '../../shared/states/empty-state';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';
import { curatorDealsTexts } from './curator-deals-texts';

const VIEWS = [...CURATOR_VIEWS, 'closed'] as const;

@Component({
  selector: 'kv-curator-deals-page',
  imports: [CuratorPage, DealList, EmptyState, LoadMore, NumberPipe, ReadState],
  template: `
    <kv-curator-page width="wide" [counts]="navCounts()" [refresh]="deals.reload">
      <input
        #words
        class="control"
        type="search"
        maxlength="200"
        [value]="query()"
        [placeholder]="t().search"
        [attr.aria-label]="t().search"
        (input)="query.set(words.value)"
      />
      <div class="pills" role="group" [attr.aria-label]="t().show">
        @for (each of views; track each) {
          <button
            type="button"
            class="pill"
            [attr.aria-pressed]="!query().trim() && each === chosen()"
            (click)="choose(each)"
          >
            {{ t()[each] }}
            @if (each !== 'closed' && deals.value()?.counts?.[each]; as count) {
              · {{ count | number }}
            }
          </button>
        }
      </div>
      <kv-read-state [read]="deals" shape="rows" />
      <kv-deal-list [deals]="deals.value()?.items" [isOutdated]="deals.isOutdated()">
        <kv-empty-state
          [icon]="icon"
          [heading]="t().noDeals"
          [text]="query().trim() ? t().searchHint : t().noDealsHint"
        />
      </kv-deal-list>
      <kv-load-more [list]="deals" />
    </kv-curator-page>
  `,
})
export class CuratorDealsPage {
  readonly view = input<string>();

  private readonly api = inject(Api);

  protected readonly t = injectTexts(curatorDealsTexts);
  protected readonly icon = checkmarkDoneOutline;
  protected readonly navCounts = inject(DeskCounts).value;
  protected readonly views = VIEWS;
  protected readonly query = signal('');
  protected readonly chosen = linkedSignal(() => VIEWS.find((view) => view === this.view()) ?? 'all');
  protected readonly deals = injectPagedRead(
    (cursor) => this.api.call(dealsApi.curated, { query: { view: this.chosen(), q: this.query().trim(), cursor } }),
    { keepPrevious: true },
  );

  constructor() {
    rereadOnDealChange(this.deals.reload);
  }

  protected choose(view: (typeof VIEWS)[number]): void {
    this.query.set('');
    this.chosen.set(view);
  }
}
