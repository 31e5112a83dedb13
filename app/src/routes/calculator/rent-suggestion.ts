import { Component, computed, inject, input } from '@angular/core';
import { investmentApi } from '#shared/investment/investment-api';
import { formatMoney } from '#shared/language/numbers';
import type { Listing } from '#shared/listings/listing';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import type { Field } from '../../shared/forms/form';
import { injectTexts } from '../../shared/language/current-language';
import { MoneyPipe } from '../../shared/language/pipes';
import { calculatorTexts } from './calculator-texts';

/** Suggests the sitting tenant's rent, or else the median of similar offers. */
@Component({
  selector: 'kv-rent-suggestion',
  imports: [MoneyPipe],
  host: { class: 'small muted' },
  template: `
    @if (listing().tenantRent; as rent) {
      {{ t().tenantPays(rent | money) }}
    } @else if (rents(); as rents) {
      {{ t().rentsNearby(rents.count, rents.range) }}
    } @else if (market.value()) {
      {{ t().noRentsNearby }}
    }
    @let suggested = listing().tenantRent || rents()?.median;
    @if (suggested && suggested !== field().value()) {
      <button type="button" class="link" (click)="field().set(suggested)">{{ t().useRent(suggested | money) }}</button>
    }
  `,
})
export class RentSuggestion {
  readonly listing = input.required<Listing>();
  readonly field = input.required<Field<number | null | undefined>>();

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
