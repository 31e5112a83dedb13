import { Component, computed, inject, input } from '@angular/core';
import type { Listing } from '#shared/listings/listing';
import { searchApi, type SearchQuery } from '#shared/search/search-api';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectTexts } from '../../shared/language/current-language';
import { ListingCardView } from '../../shared/listings/listing-card';
import { listingTexts } from './listing-texts';

const SHOWN = 4;
const MAX_DISTANCE_KM = 30;

/** The nearest of the same type and deal kind, from half to twice the area. */
function alternativesTo({ type, dealKind, areaM2, lat, lon }: Listing): SearchQuery | undefined {
  if (!type || !dealKind || !areaM2 || lat === null || lon === null) return undefined;
  const alike = { types: [type], dealKind, areaFrom: areaM2 / 2, areaTo: areaM2 * 2 };
  return { ...alike, lat, lon, maxDistanceKm: MAX_DISTANCE_KM, sort: 'distance', group: 'building', limit: SHOWN + 1 };
}

/** An extra: it shows nothing while it loads, or when it fails. */
@Component({
  selector: 'kv-nearby-listings',
  imports: [ListingCardView],
  host: { class: 'stack' },
  template: `
    @if (cards().length > 0) {
      <h2 class="section-title">{{ t().nearby }}</h2>
      <ul class="card-grid">
        @for (card of cards(); track card.id) {
          <li><kv-listing-card [listing]="card" /></li>
        }
      </ul>
    }
  `,
})
export class NearbyListings {
  private readonly api = inject(Api);

  readonly listing = input.required<Listing>();

  protected readonly t = injectTexts(listingTexts);
  private readonly found = injectRead(
    () => {
      const query = alternativesTo(this.listing());
      return query ? this.api.call(searchApi.list, { query }) : null;
    },
    { keepPrevious: true, rereads: false },
  );

  /** On a card a distance means "from you", so the one from this listing is left out. */
  protected readonly cards = computed(() =>
    (this.found.value()?.items ?? [])
      .filter(({ id, buildingId }) => (buildingId ?? id) !== (this.listing().buildingId ?? this.listing().id))
      .slice(0, SHOWN)
      .map((card) => ({ ...card, distanceKm: undefined })),
  );
}
