import { Component, computed, input } from '@angular/core';
import { LEASE_TERMS, type Terms } from '#shared/deals/offer';
import { formatTerm, termNames } from '#shared/deals/terms-texts';
import { injectLanguage } from '../../../shared/language/current-language';

/** A lease's terms beside its price, with what each replaces. A purchase has none. */
@Component({
  selector: 'kv-lease-terms',
  styles: ':host { display: contents; }',
  template: `
    @for (row of rows(); track row.label) {
      <div class="row small">
        <span>{{ row.label }}</span>
        <span>
          @if (row.was) {
            <del class="muted">{{ row.was }}</del>&ngsp;
          }
          <b>{{ row.value }}</b>
        </span>
      </div>
    }
  `,
})
export class LeaseTerms {
  readonly terms = input.required<Terms>();
  readonly earlier = input.required<Terms>();

  private readonly language = injectLanguage();

  protected readonly rows = computed(() => {
    const [terms, earlier, language] = [this.terms(), this.earlier(), this.language()];
    return LEASE_TERMS.filter((name) => (terms[name] ?? earlier[name]) !== null).map((name) => ({
      label: termNames[name][language],
      value: formatTerm(name, terms, 'rent', language),
      was: earlier[name] !== null && earlier[name] !== terms[name] && formatTerm(name, earlier, 'rent', language),
    }));
  });
}
