import { Component, inject, input, linkedSignal } from '@angular/core';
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

@Component({
  selector: 'kv-curator-deals-page',
  imports: [CuratorPage, DealList, EmptyState, LoadMore, NumberPipe, ReadState],
  template: `
    <kv-curator-page width="wide" [counts]="navCounts()" [refresh]="deals.reload">
      <div class="pills" role="group" [attr.aria-label]="t().show">
        @for (each of views; track each) {
          <button type="button" class="pill" [attr.aria-pressed]="each === chosen()" (click)="chosen.set(each)">
            {{ t()[each] }}
            @if (deals.value()?.counts?.[each]; as count) {
              · {{ count | number }}
            }
          </button>
        }
      </div>
      <kv-read-state [read]="deals" shape="rows" />
      <kv-deal-list [deals]="deals.value()?.items">
        <kv-empty-state [icon]="icon" [heading]="t().noDeals" [text]="t().noDealsHint" />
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
  protected readonly views = CURATOR_VIEWS;
  protected readonly chosen = linkedSignal(() => CURATOR_VIEWS.find((view) => view === this.view()) ?? 'all');
  protected readonly deals = injectPagedRead(
    (cursor) => this.api.call(dealsApi.curated, { query: { view: this.chosen(), cursor } }),
    { keepPrevious: true },
  );

  constructor() {
    rereadOnDealChange(this.deals.reload);
  }
}
