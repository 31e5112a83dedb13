import { Component, computed, input } from '@angular/core';
import type { Language } from '#shared/language/language';
import { formatPercent } from '#shared/language/numbers';
import { formatFact } from '#shared/listings/fact-format';
import { factLabels } from '#shared/listings/fact-texts';
import type { DealKind } from '#shared/listings/listing-facts';
import type { PriceRequest } from '#shared/price-requests/price-request';
import { namesIn } from '#shared/price-requests/price-terms';
import { injectLanguage } from '../language/current-language';

/** «−3,0 %», «+12,5 %» */
export function formatChange(percent: number, language: Language): string {
  return (percent > 0 ? '+' : '') + formatPercent(percent, language);
}

/** A line for each term of a price request: the published value, and the new one. */
@Component({
  selector: 'kv-term-changes',
  styles: ':host { display: grid; }',
  template: `
    @for (line of lines(); track $index) {
      <span>
        <span class="muted">{{ line.label }}{{ line.before }} →</span>&ngsp;<b>{{ line.after }}</b> {{ line.change }}
      </span>
    }
  `,
})
export class TermChanges {
  private readonly language = injectLanguage();
  readonly request = input.required<Pick<PriceRequest, 'terms' | 'earlierTerms'>>();
  readonly dealKind = input.required<DealKind | null>();

  protected readonly lines = computed(() => {
    const [{ terms, earlierTerms }, dealKind, language] = [this.request(), this.dealKind(), this.language()];
    const change = terms.price && earlierTerms.price && (terms.price / earlierTerms.price - 1) * 100;
    return namesIn(terms).map((name) => ({
      label: name === 'price' ? '' : `${factLabels[name][language]}: `,
      before: formatFact(name, earlierTerms, language),
      after: formatFact(name, { ...terms, dealKind }, language),
      change: name === 'price' && change ? `(${formatChange(change, language)})` : '',
    }));
  });
}
