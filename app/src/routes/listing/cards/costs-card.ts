import { Component, computed, input } from '@angular/core';
import { costLines } from '#shared/listings/cost-lines';
import { factsToShow } from '#shared/listings/fact-groups';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { cashToMoveIn } from '#shared/trust/move-in';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { cardTexts } from './card-texts';
import { UnstatedFacts } from './unstated-facts';

@Component({
  selector: 'kv-costs-card',
  imports: [UnstatedFacts],
  host: { class: 'card' },
  templateUrl: './costs-card.html',
  styleUrl: './costs-card.scss',
})
export class CostsCard {
  private readonly language = injectLanguage();
  readonly facts = input.required<ListingFacts>();

  protected readonly t = injectTexts(cardTexts);
  protected readonly lines = computed(() => costLines(this.facts(), this.language()));
  protected readonly cash = computed(() => cashToMoveIn({ ...this.facts(), price: this.facts().price ?? 0 }));
  /** An empty rate of VAT is the general one. */
  protected readonly asked = computed(() => factsToShow('costs', this.facts()).filter((name) => name !== 'vatPct'));
}
