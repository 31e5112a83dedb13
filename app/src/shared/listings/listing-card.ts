import { booleanAttribute, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { cardLines } from '#shared/listings/card-lines';
import type { SearchCard } from '#shared/search/search-results';
import { injectLanguage } from '../language/current-language';
import { Photo } from '../photos/photo';
import { CheckedBadge } from './checked-badge';
import { FavouriteButton } from './favourite-button';

/** Every card of a layout is equally high, so that a list of them can scroll virtually. */
export const CARD_HEIGHT_REM = { vertical: 19, horizontal: 10 } as const;

/** Its styles are in the theme, since the server's first paint of Search uses them too. */
@Component({
  selector: 'kv-listing-card',
  imports: [RouterLink, CheckedBadge, Photo, FavouriteButton],
  templateUrl: './listing-card.html',
  host: {
    role: 'article',
    class: 'listing-card',
    '[class]': 'layout()',
    '[class.highlighted]': 'highlighted()',
    '[style.height.rem]': 'heights[layout()]',
  },
})
export class ListingCardView {
  readonly listing = input.required<SearchCard>();
  /** Is passed on to a building's page, which lists the matching units first. */
  readonly search = input<Record<string, string>>();
  readonly layout = input<keyof typeof CARD_HEIGHT_REM>('vertical');
  readonly eager = input(false, { transform: booleanAttribute });
  readonly highlighted = input(false, { transform: booleanAttribute });

  private readonly language = injectLanguage();

  protected readonly heights = CARD_HEIGHT_REM;
  protected readonly lines = computed(() => cardLines(this.listing(), this.language()));
}
