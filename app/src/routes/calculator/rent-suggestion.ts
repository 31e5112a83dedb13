import { Component, computed, inject, input, output } from '@angular/core';
import { investmentApi } from '#shared/investment/investment-api';
import { formatMoney } from '#shared/language/numbers';
import type { Listing } from '#shared/listings/listing';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectTexts } from '../../shared/language/current-language';
import { MoneyPipe } from '../../shared/language/pipes';
import { calculatorTexts } from './calculator-texts';

/** Says where the rent came from, or suggests one from similar offers. */
@Component({
  selector: 'kv-rent-suggestion',
  imports: [MoneyPipe],
  host: { class: 'small muted' },
  template: `
    @if (listing().tenantRent) {
      {{ t().fromTenant }}
    } @else if (rents(); as rents) {
      {{ t().rentsNearby(rents.count, rents.range) }}
      <button type="button" class="link" (click)="chosen.emit(rents.median)">
        {{ t().useRent(rents.median | money) }}
      </button>
    } @else if (market.value()) {
      {{ t().noRentsNearby }}
    }
  `,
})
export class RentSuggestion {
  readonly listing = input.required<Listing>();
  readonly chosen = output<number>();

  private readonly api = inject(Api);
  private readonly unletId = computed(() => (this.listing().tenantRent ? undefined : this.listing().id));
  protected readonly t = injectTexts(calculatorTexts);
  protected readonly market = injectRead(() => {
    const id = this.unletId();
    return id ? this.api.call(investmentApi.market, { params: { id } }) : null;
  });

  protected readonly rents = computed(() => {
    const rents = this.market.value()?.rents;
    if (!rents) return undefined;
    const monthly = (perM2: number): number =>
      Math.round(Number((perM2 * (this.listing().areaM2 ?? 0)).toPrecision(3)));
    const { lower, median, upper } = rents.pricePerM2;
    return {
      count: rents.count,
      median: monthly(median),
      range: `${formatMoney(monthly(lower))} – ${formatMoney(monthly(upper))}`,
    };
  });
}
