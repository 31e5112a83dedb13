import { Component, computed, input } from '@angular/core';
import { FACT_GROUPS, factsToShow, suitsListing } from '#shared/listings/fact-groups';
import type { FactName, ListingFacts } from '#shared/listings/listing-facts';
import { isAllInLowerBound, priceBreakdown, vatPercent } from '#shared/listings/prices';
import { cashToMoveIn } from '#shared/trust/move-in';
import { injectTexts } from '../../../shared/language/current-language';
import { MoneyPipe } from '../../../shared/language/pipes';
import { cardTexts } from './card-texts';
import { FactRows } from './fact-rows';
import { UnstatedFacts } from './unstated-facts';

const VAT: FactName[] = ['vat', 'vatPct'];
const PAID_AT_ONCE: FactName[] = ['deposit', 'commission'];
const IN_RENT_SUM: FactName[] = [...VAT, 'runningCosts', ...PAID_AT_ONCE];
const IN_SALE_SUM: FactName[] = [...VAT, 'commission'];

@Component({
  selector: 'kv-costs-card',
  imports: [FactRows, MoneyPipe, UnstatedFacts],
  host: { class: 'card' },
  templateUrl: './costs-card.html',
  styleUrl: './costs-card.scss',
})
export class CostsCard {
  readonly facts = input.required<ListingFacts>();

  protected readonly t = injectTexts(cardTexts);
  protected readonly vatPercent = computed(() => vatPercent(this.facts()));
  protected readonly vatRows = computed(() => factsToShow('costs', this.facts()).filter((name) => VAT.includes(name)));
  protected readonly isRent = computed(() => this.facts().dealKind === 'rent');
  protected readonly priced = computed(() => ({ ...this.facts(), price: this.facts().price ?? 0 }));
  protected readonly breakdown = computed(() => priceBreakdown(this.priced()));
  protected readonly cash = computed(() => cashToMoveIn(this.priced()));
  protected readonly isAllInLowerBound = computed(() => isAllInLowerBound(this.facts()));
  protected readonly paidAtOnce = computed(() => PAID_AT_ONCE.filter((name) => suitsListing(name, this.facts())));
  /** An empty rate of VAT is the general one. */
  protected readonly asked = computed(() => factsToShow('costs', this.facts()).filter((name) => name !== 'vatPct'));
  protected readonly otherTerms = computed(() => {
    const summed = this.isRent() ? IN_RENT_SUM : IN_SALE_SUM;
    return FACT_GROUPS.costs.filter((name) => !summed.includes(name) && suitsListing(name, this.facts()));
  });
}
