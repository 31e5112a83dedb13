import { booleanAttribute, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmark } from 'ionicons/icons';
import type { ListingCard } from '#shared/listings/listing';
import { listingSummary } from '#shared/listings/listing-texts';
import { screens } from '#shared/site/screens';
import { injectLanguage, injectTexts } from '../language/current-language';
import { PercentPipe, PricePerM2Pipe, PricePipe } from '../language/pipes';
import { Photo } from '../photos/photo';
import { FavouriteButton } from './favourite-button';
import { listingCardTexts } from './listing-card-texts';

/** Every card of a layout is equally high, so that a list of them can scroll virtually. */
export const CARD_HEIGHT_REM = { vertical: 19, horizontal: 9 } as const;

@Component({
  selector: 'kv-listing-card',
  imports: [RouterLink, IonIcon, Photo, FavouriteButton, PricePipe, PricePerM2Pipe, PercentPipe],
  templateUrl: './listing-card.html',
  styleUrl: './listing-card.scss',
  host: {
    role: 'article',
    '[class]': 'layout()',
    '[class.highlighted]': 'highlighted()',
    '[style.height.rem]': 'heights[layout()]',
  },
})
export class ListingCardView {
  readonly listing = input.required<ListingCard>();
  readonly layout = input<keyof typeof CARD_HEIGHT_REM>('vertical');
  readonly eager = input(false, { transform: booleanAttribute });
  readonly highlighted = input(false, { transform: booleanAttribute });

  private readonly language = injectLanguage();

  protected readonly t = injectTexts(listingCardTexts);
  protected readonly heights = CARD_HEIGHT_REM;
  protected readonly checkmark = checkmark;
  protected readonly link = computed(() => screens.listing(this.listing().id));

  protected readonly summary = computed(() => {
    const listing = this.listing();
    const summary = listingSummary(listing, this.language());
    return listing.floor === null ? summary : `${summary} · ${this.t().floor(listing.floor)}`;
  });

  protected readonly place = computed(() => {
    const { city, address, metroStation } = this.listing();
    const street = address.split(/,\s*/).filter((part) => ![city, `г ${city}`, 'Россия'].includes(part));
    return [city, ...(metroStation ? [this.t().metro(metroStation)] : street)].join(', ');
  });
}
