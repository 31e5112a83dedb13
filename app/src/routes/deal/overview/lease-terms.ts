import { Component, computed, input } from '@angular/core';
import type { Terms } from '#shared/deals/offer';
import { costRows, termRows } from '#shared/deals/term-rows';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { TermRows } from '../../../shared/deals/term-rows';
import { injectLanguage } from '../../../shared/language/current-language';

/** The terms beside a price and what they come to, with what each replaces. */
@Component({
  selector: 'kv-lease-terms',
  imports: [TermRows],
  styles: `
    :host {
      display: contents;
    }

    .cost {
      display: grid;
      gap: 6px;
      padding-top: 8px;
      border-top: 1px solid var(--kv-line);
    }
  `,
  template: `
    <kv-term-rows [rows]="rows()" />
    @if (costs().length) {
      <div class="cost"><kv-term-rows [rows]="costs()" /></div>
    }
  `,
})
export class LeaseTerms {
  readonly listing = input.required<ListingFacts>();
  readonly terms = input.required<Terms>();
  readonly earlier = input<Terms>();

  private readonly language = injectLanguage();

  protected readonly rows = computed(() => termRows(this.terms(), this.listing(), this.language(), this.earlier()));
  protected readonly costs = computed(() => costRows(this.terms(), this.listing(), this.language(), this.earlier()));
}
