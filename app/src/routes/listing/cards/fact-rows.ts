import { Component, computed, input } from '@angular/core';
import { factLines } from '#shared/listings/cost-lines';
import type { FactName, ListingFacts } from '#shared/listings/listing-facts';
import { injectLanguage } from '../../../shared/language/current-language';

/** A row for each of these facts that is stated. `UnstatedFacts` names the rest. */
@Component({
  selector: 'kv-fact-rows',
  template: `
    @for (row of rows(); track row.label) {
      <div class="row">
        <span>{{ row.label }}</span>
        <b>{{ row.value }}</b>
      </div>
    }
  `,
  styles: ':host { display: contents; }',
})
export class FactRows {
  readonly names = input.required<readonly FactName[]>();
  readonly facts = input.required<ListingFacts>();

  private readonly language = injectLanguage();
  protected readonly rows = computed(() => factLines(this.names(), this.facts(), this.language()));
}
