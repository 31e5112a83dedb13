import { Component, computed, inject, input, linkedSignal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { briefcaseOutline } from 'ionicons/icons';
import { dealsApi, type MyDealsQuery } from '#shared/deals/deals-api';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { rereadOnDealChange } from '../../services/deal-changes';
import { DealList } from '../../shared/deals/deal-list';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { EmptyState } from '../../shared/states/empty-state';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';

const texts = {
  title: { en: 'My deals', ru: 'Мои сделки' },
  all: { en: 'All', ru: 'Все' },
  seeker: { en: 'My requests', ru: 'Мои заявки' },
  owner: { en: 'On my listings', ru: 'По моим объявлениям' },
  closed: { en: 'Closed', ru: 'Закрытые' },
  empty: { en: 'No deals here yet', ru: 'Здесь пока нет сделок' },
  emptyHint: {
    en: 'Tap Start deal on a listing, and a curator will see it through to the signing.',
    ru: 'Нажмите «Начать сделку» в объявлении, и куратор доведёт её до подписания.',
  },
  search: { en: 'Find premises', ru: 'Найти помещение' },
};

const VIEWS = {
  all: {},
  seeker: { side: 'seeker', open: true },
  owner: { side: 'owner', open: true },
  closed: { open: false },
} satisfies Record<string, MyDealsQuery>;
type View = keyof typeof VIEWS;

@Component({
  selector: 'kv-my-deals-page',
  imports: [RouterLink, Page, DealList, EmptyState, LoadMore, ReadState],
  template: `
    <kv-page [heading]="t().title" back="/account" [refresh]="deals.reload">
      <div slot="header" class="pills">
        @for (each of views; track each) {
          <button type="button" class="pill" [attr.aria-pressed]="each === view()" (click)="view.set(each)">
            {{ t()[each] }}
          </button>
        }
      </div>
      <kv-read-state [read]="deals" shape="rows" />
      <kv-deal-list [deals]="deals.value()?.items">
        <kv-empty-state [icon]="icon" [heading]="t().empty" [text]="t().emptyHint">
          <a class="btn primary" routerLink="/search">{{ t().search }}</a>
        </kv-empty-state>
      </kv-deal-list>
      <kv-load-more [list]="deals" />
    </kv-page>
  `,
})
export class MyDealsPage {
  readonly side = input<string>();
  readonly listingId = input<string>();

  private readonly api = inject(Api);

  protected readonly t = injectTexts(texts);
  protected readonly icon = briefcaseOutline;
  protected readonly views = Object.keys(VIEWS) as View[];
  protected readonly view = linkedSignal(() => this.views.find((view) => view === this.side()) ?? 'all');
  private readonly query = computed(() => ({ ...VIEWS[this.view()], listingId: this.listingId() }));
  protected readonly deals = injectPagedRead(
    (cursor) => this.api.call(dealsApi.mine, { query: { ...this.query(), cursor } }),
    { cache: () => ({ key: `deals ${JSON.stringify(this.query())}`, scope: 'private' }) },
  );

  constructor() {
    rereadOnDealChange(this.deals.reload);
  }
}
