import { Component, input } from '@angular/core';
import type { Page } from '#shared/http/page';
import type { ListingCard } from '#shared/listings/listing';
import type { PagedRead } from '../../services/api/paged-read';
import { injectGradualCards } from '../../shared/listings/gradual-cards';
import { ListingCardView } from '../../shared/listings/listing-card';
import { LoadMore } from '../../shared/states/load-more';

@Component({
  selector: 'kv-company-listings',
  imports: [ListingCardView, LoadMore],
  styles: ':host { display: contents; }',
  template: `
    <ul class="card-grid">
      @for (listing of cards.drawn(); track listing.id) {
        <li><kv-listing-card [listing]="listing" [eager]="$first" /></li>
      }
    </ul>
    @if (cards.isWhole()) {
      <kv-load-more [list]="list()" />
    }
  `,
})
export class CompanyListings {
  readonly list = input.required<PagedRead<Page<ListingCard>>>();

  protected readonly cards = injectGradualCards(() => this.list().items());
}
