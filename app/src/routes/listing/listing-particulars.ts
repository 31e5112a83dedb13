import { Component, input } from '@angular/core';
import type { Market } from '#shared/investment/market';
import { hasSittingTenant } from '#shared/listings/fact-groups';
import type { Listing } from '#shared/listings/listing';
import { MarketPosition } from './cards/market-position';
import { injectTexts } from '../../shared/language/current-language';
import { Gallery } from '../../shared/photos/gallery';
import { CostsCard } from './cards/costs-card';
import { FactsCard } from './cards/facts-card';
import { IncomeCard } from './cards/income-card';
import { NeighboursCard } from './cards/neighbours-card';
import { OffererCard } from './cards/offerer-card';
import { PlaceCard } from './cards/place-card';
import { PriceHistoryCard } from './cards/price-history-card';
import { SuitabilityCard } from './cards/suitability-card';
import { listingTexts } from './listing-texts';

/** Everything below the first screenful, drawn from the top down. Its content comes last. */
@Component({
  selector: 'kv-listing-particulars',
  imports: [
    CostsCard,
    FactsCard,
    Gallery,
    IncomeCard,
    MarketPosition,
    NeighboursCard,
    OffererCard,
    PlaceCard,
    PriceHistoryCard,
    SuitabilityCard,
  ],
  host: { class: 'stack' },
  templateUrl: './listing-particulars.html',
  styles: `
    kv-gallery {
      aspect-ratio: 3 / 2;
      border-radius: var(--kv-radius-control);
    }
  `,
})
export class ListingParticulars {
  readonly listing = input.required<Listing>();
  readonly market = input<Market>();
  readonly step = input.required<number>();

  protected readonly t = injectTexts(listingTexts);
  protected readonly hasSittingTenant = hasSittingTenant;
}
