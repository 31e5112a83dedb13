import { Component, computed, input } from '@angular/core';
import type { Listing } from '#shared/listings/listing';
import { injectTexts } from '../../../shared/language/current-language';
import { DatePipe, PercentPipe, PricePipe } from '../../../shared/language/pipes';
import { cardTexts } from './card-texts';

@Component({
  selector: 'kv-price-history-card',
  imports: [DatePipe, PercentPipe, PricePipe],
  host: { class: 'card' },
  template: `
    <h2>{{ t().priceHistory }}</h2>
    @for (step of steps(); track $index) {
      <div class="row">
        <span>{{ step.at | date: 'day' }}</span>
        <span class="cluster">
          @if (step.changePct) {
            <span class="chip">{{ step.changePct > 0 ? '+' : '' }}{{ step.changePct | percent }}</span>
          }
          <b>{{ step.price | price: listing().dealKind }}</b>
        </span>
      </div>
    }
  `,
})
export class PriceHistoryCard {
  readonly listing = input.required<Listing>();

  protected readonly t = injectTexts(cardTexts);
  protected readonly steps = computed(() =>
    this.listing()
      .priceHistory.map((step, index, all) => {
        const before = all[index - 1]?.price ?? step.price;
        return { ...step, changePct: (step.price / before - 1) * 100 };
      })
      .toReversed(),
  );
}
