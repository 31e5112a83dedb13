import { Component, computed, input } from '@angular/core';
import { factsToShow, statedOfUnit } from '#shared/listings/fact-groups';
import type { FactName, ListingFacts } from '#shared/listings/listing-facts';
import { injectTexts } from '../../../shared/language/current-language';
import { cardTexts } from './card-texts';
import { FactRows } from './fact-rows';
import { UnstatedFacts } from './unstated-facts';

/** Shown beside the address instead. */
const OF_THE_PLACE: FactName[] = ['metroStation', 'metroMinutes'];

@Component({
  selector: 'kv-facts-card',
  imports: [FactRows, UnstatedFacts],
  host: { class: 'card' },
  template: `
    <h2>{{ t().facts }}</h2>
    <div class="facts"><kv-fact-rows [names]="names()" [facts]="facts()" /></div>
    <kv-unstated-facts [names]="names()" [facts]="facts()" />
  `,
  styles: `
    .facts {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(min(18rem, 100%), 1fr));
      gap: 0.625rem 2.5rem;
    }
  `,
})
export class FactsCard {
  readonly facts = input.required<ListingFacts>();

  protected readonly t = injectTexts(cardTexts);
  protected readonly names = computed((): FactName[] => [
    'type',
    'areaM2',
    'floor',
    ...statedOfUnit(this.facts()),
    ...factsToShow('premises', this.facts()),
    ...factsToShow('building', this.facts()).filter((name) => !OF_THE_PLACE.includes(name)),
  ]);
}
