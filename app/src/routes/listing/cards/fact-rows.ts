import { Component, computed, input } from '@angular/core';
import { formatFact } from '#shared/listings/fact-format';
import { factLabels } from '#shared/listings/fact-texts';
import type { FactName, ListingFacts } from '#shared/listings/listing-facts';
import { injectLanguage } from '../../../shared/language/current-language';

@Component({
  selector: 'kv-fact-rows',
  template: `
    @for (row of rows(); track row.label) {
      <div class="row">
        <span>{{ row.label }}</span>
        @if (row.isStated) {
          <b>{{ row.value }}</b>
        } @else {
          <span class="muted">{{ row.value }}</span>
        }
      </div>
    }
  `,
  styles: ':host { display: contents; }',
})
export class FactRows {
  readonly names = input.required<readonly FactName[]>();
  readonly facts = input.required<ListingFacts>();

  private readonly language = injectLanguage();
  protected readonly rows = computed(() =>
    this.names().map((name) => ({
      label: factLabels[name][this.language()],
      value: formatFact(name, this.facts(), this.language()),
      isStated: this.facts()[name] !== null,
    })),
  );
}
