import { Component, inject } from '@angular/core';
import { dealsApi } from '#shared/deals/deals-api';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { rereadOnDealChange } from '../../services/deal-changes';
import { DealRow } from '../../shared/deals/deal-row';
import { injectTexts } from '../../shared/language/current-language';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';
import { cabinetTexts } from './cabinet-texts';

/** The open deals on all of the user's listings. */
@Component({
  selector: 'kv-incoming-requests',
  imports: [DealRow, ReadState, LoadMore],
  host: { class: 'stack' },
  template: `
    <h2 class="section-title">{{ t().incoming }}</h2>
    <kv-read-state [read]="requests" />
    @if (requests.value()) {
      <div class="card flush">
        @for (deal of requests.items(); track deal.id) {
          <kv-deal-row [deal]="deal" />
        } @empty {
          <p class="list-row">
            <span class="muted">{{ t().noRequests }}</span>
          </p>
        }
      </div>
      <kv-load-more [list]="requests" />
    }
  `,
})
export class IncomingRequests {
  private readonly api = inject(Api);
  protected readonly t = injectTexts(cabinetTexts);
  protected readonly requests = injectPagedRead((cursor) =>
    this.api.call(dealsApi.mine, { query: { side: 'owner', open: true, cursor } }),
  );

  constructor() {
    rereadOnDealChange(this.requests.reload);
  }
}
