import { Component, computed, input } from '@angular/core';
import type { Page } from '#shared/http/page';
import type { ListingCard } from '#shared/listings/listing';
import type { PagedRead } from '../../services/api/paged-read';
import { ListingCardView } from '../../shared/listings/listing-card';
import { LoadMore } from '../../shared/states/load-more';
import { injectRenderSteps } from '../../utils/render-steps';

const CARDS_PER_STEP = 3;
const LAST_STEP = 6;

/** The first cards are drawn a few at a time, since a page of them holds up a slow phone for half a second. */
@Component({
  selector: 'kv-company-listings',
  imports: [ListingCardView, LoadMore],
  styles: ':host { display: contents; }',
  template: `
    <ul class="card-grid">
      @for (listing of drawn(); track listing.id) {
        <li><kv-listing-card [listing]="listing" [eager]="$first" /></li>
      }
    </ul>
    @if (isWhole()) {
      <kv-load-more [list]="list()" />
    }
  `,
})
export class CompanyListings {
  readonly list = input.required<PagedRead<Page<ListingCard>>>();

  private readonly step = injectRenderSteps(LAST_STEP);
  protected readonly isWhole = computed(() => this.step() === LAST_STEP);
  protected readonly drawn = computed(() => {
    const items = this.list().items();
    return this.isWhole() ? items : items.slice(0, (this.step() + 1) * CARDS_PER_STEP);
  });
}
