import { Component, computed, input } from '@angular/core';
import { vatLine } from '#shared/deals/vat-line';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { injectLanguage } from '../language/current-language';

@Component({
  selector: 'kv-vat-on-top',
  host: { class: 'small muted' },
  styles: ':host:empty { display: none; }',
  template: `
    @if (line()) {
      {{ line() }}
    }
  `,
})
export class VatOnTop {
  private readonly language = injectLanguage();

  readonly listing = input.required<ListingFacts>();
  readonly price = input.required<number | null>();

  protected readonly line = computed(() => vatLine(this.listing(), this.price(), this.language()));
}
