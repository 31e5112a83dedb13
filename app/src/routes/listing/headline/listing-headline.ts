import { Component, computed, input } from '@angular/core';
import type { Market } from '#shared/investment/market';
import { percentAboveMedian } from '#shared/investment/median-gap';
import { listingHeadline } from '#shared/listings/headline';
import type { Listing } from '#shared/listings/listing';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { listingTexts } from '../listing-texts';

@Component({
  selector: 'kv-listing-headline',
  templateUrl: './listing-headline.html',
  styleUrl: './listing-headline.scss',
})
export class ListingHeadline {
  readonly listing = input.required<Listing>();
  readonly similar = input<Market['similar']>();

  private readonly t = injectTexts(listingTexts);
  private readonly language = injectLanguage();
  protected readonly lines = computed(() => listingHeadline(this.listing(), this.language()));

  /** A rent's line is full already, with its two rates. */
  protected readonly marketPosition = computed(() => {
    const [similar, { pricePerM2, dealKind }] = [this.similar(), this.listing()];
    if (!similar || pricePerM2 === null || dealKind === 'rent') return '';
    return ` · ${this.t().marketPosition(percentAboveMedian(pricePerM2, similar.pricePerM2.median), similar.count)}`;
  });
}
