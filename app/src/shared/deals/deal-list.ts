import { Component, input } from '@angular/core';
import type { DealSummary } from '#shared/deals/deal';
import { DealRow } from './deal-row';

/** Deals in one card. Its content stands in when there are none. */
@Component({
  selector: 'kv-deal-list',
  imports: [DealRow],
  styles: ':host { display: contents; }',
  template: `
    @if (deals()?.length) {
      <div class="card flush" [class.outdated]="isOutdated()">
        @for (deal of deals(); track deal.id) {
          <kv-deal-row [deal]="deal" />
        }
      </div>
    } @else if (deals()) {
      <ng-content />
    }
  `,
})
export class DealList {
  /** Undefined until they are read. */
  readonly deals = input.required<readonly DealSummary[] | undefined>();
  /** They answer an earlier question than the one now on screen. */
  readonly isOutdated = input(false);
}
