import { Component, computed, input } from '@angular/core';
import { FACT_GROUPS, suitsListing } from '#shared/listings/fact-groups';
import type { FactName, ListingFacts } from '#shared/listings/listing-facts';
import { isAllInLowerBound, priceBreakdown } from '#shared/listings/prices';
import { TAX_RATES } from '#shared/tax/tax-rates';
import { cashToMoveIn } from '#shared/trust/move-in';
import { injectTexts } from '../../../shared/language/current-language';
import { MoneyPipe } from '../../../shared/language/pipes';
import { cardTexts } from './card-texts';
import { FactRows } from './fact-rows';

const PAID_AT_ONCE: FactName[] = ['deposit', 'commission'];
const IN_RENT_SUM: FactName[] = ['vat', 'runningCosts', ...PAID_AT_ONCE];
const IN_SALE_SUM: FactName[] = ['vat', 'commission'];

@Component({
  selector: 'kv-costs-card',
  imports: [FactRows, MoneyPipe],
  host: { class: 'card' },
  templateUrl: './costs-card.html',
  styleUrl: './costs-card.scss',
})
export class CostsCard {
  readonly facts = input.required<ListingFacts>();

  protected readonly t = injectTexts(cardTexts);
  protected readonly vatPercent = TAX_RATES.vat.percent;
  protected readonly isRent = computed(() => this.facts().dealKind === 'rent');
  protected readonly priced = computed(() => ({ ...this.facts(), price: this.facts().price ?? 0 }));
  protected readonly breakdown = computed(() => priceBreakdown(this.priced()));
  protected readonly cash = computed(() => cashToMoveIn(this.priced()));
  protected readonly isAllInLowerBound = computed(() => isAllInLowerBound(this.facts()));
  protected readonly paidAtOnce = computed(() => PAID_AT_ONCE.filter((name) => suitsListing(name, this.facts())));
  protected readonly otherTerms = computed(() => {
    const summed = this.isRent() ? IN_RENT_SUM : IN_SALE_SUM;
    return FACT_GROUPS.costs.filter((name) => !summed.includes(name) && suitsListing(name, this.facts()));
  });
}
