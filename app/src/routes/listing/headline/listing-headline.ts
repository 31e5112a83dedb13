import { Component, computed, input } from '@angular/core';
import type { Market } from '#shared/investment/investment-api';
import { percentAboveMedian } from '#shared/investment/median-gap';
import { roundHalfUp } from '#shared/language/numbers';
import { formatFact } from '#shared/listings/fact-format';
import type { Listing } from '#shared/listings/listing';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { PricePerM2Pipe, PricePipe } from '../../../shared/language/pipes';
import { listingTexts } from '../listing-texts';
import { fullAddress } from './full-address';

const KEY_FACTS = ['areaM2', 'floor', 'powerKw', 'ceilingM'] as const;

@Component({
  selector: 'kv-listing-headline',
  imports: [PricePipe, PricePerM2Pipe],
  templateUrl: './listing-headline.html',
  styleUrl: './listing-headline.scss',
})
export class ListingHeadline {
  readonly listing = input.required<Listing>();
  readonly similar = input<Market['similar']>();

  protected readonly t = injectTexts(listingTexts);
  private readonly language = injectLanguage();
  protected readonly address = computed(() => fullAddress(this.listing()));

  /** Rents are quoted per m² a year as often as per month. */
  protected readonly yearlyPerM2 = computed(() => {
    const { dealKind, price, areaM2 } = this.listing();
    return dealKind === 'rent' && price && areaM2 ? roundHalfUp((price * 12) / areaM2) : null;
  });

  protected readonly marketPosition = computed(() => {
    const [similar, { pricePerM2 }] = [this.similar(), this.listing()];
    if (!similar || pricePerM2 === null) return '';
    return this.t().marketPosition(percentAboveMedian(pricePerM2, similar.pricePerM2.median), similar.count);
  });

  protected readonly keyFacts = computed(() => {
    const listing = this.listing();
    const ofTotal = listing.floorsTotal === null ? '' : ` ${this.t().floorOf} ${listing.floorsTotal}`;
    return KEY_FACTS.filter((name) => listing[name] !== null).map((name) => ({
      label: this.t()[name],
      value: formatFact(name, listing, this.language()) + (name === 'floor' ? ofTotal : ''),
    }));
  });
}
