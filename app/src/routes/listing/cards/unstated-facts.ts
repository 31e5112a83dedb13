import { Component, computed, input } from '@angular/core';
import type { Text } from '#shared/language/language';
import { factLabels } from '#shared/listings/fact-texts';
import type { FactName, ListingFacts } from '#shared/listings/listing-facts';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { LeftOut } from '../../../shared/listings/left-out';
import { cardTexts } from './card-texts';

/** These facts' own labels read well only before a value. */
const NOUNS: Partial<Record<FactName, Text>> = {
  tenantRent: { en: 'Tenant’s rent', ru: 'Арендная плата' },
  tenantLeaseEnd: { en: 'End of the lease', ru: 'Срок договора' },
};

@Component({
  selector: 'kv-unstated-facts',
  imports: [LeftOut],
  template: '<kv-left-out [label]="t().notStated" [names]="labels()" />',
  styles: ':host { display: contents; }',
})
export class UnstatedFacts {
  readonly names = input.required<readonly FactName[]>();
  readonly facts = input.required<ListingFacts>();

  private readonly language = injectLanguage();
  protected readonly t = injectTexts(cardTexts);
  protected readonly labels = computed(() =>
    this.names()
      .filter((name) => this.facts()[name] === null)
      .map((name) => (NOUNS[name] ?? factLabels[name])[this.language()]),
  );
}
