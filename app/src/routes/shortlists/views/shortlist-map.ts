import { Component, computed, input, signal, type TemplateRef } from '@angular/core';
import type { ShownItem } from '#shared/shortlists/shortlist';
import { injectTexts } from '../../../shared/language/current-language';
import { boxAround, WHOLE_COUNTRY, type Camera } from '../../../shared/map/camera';
import { GeoMap } from '../../../shared/map/geo-map';
import { MapMarker } from '../../../shared/map/map-marker';
import { mapTexts } from '../../../shared/map/map-texts';
import { shortMoney } from '../../../shared/search/short-money';
import { shortlistTexts } from '../../../shared/shortlists/shortlist-texts';
import { ItemCard } from './item-card';

/** About ten metres, so premises in one building share a mark. */
const placeOf = ({ listing }: ShownItem): string => `${listing.lat.toFixed(4)} ${listing.lon.toFixed(4)}`;

/** A mark for each place, and the cards of the chosen one. */
@Component({
  selector: 'kv-shortlist-map',
  imports: [GeoMap, MapMarker, ItemCard],
  styleUrls: ['../../../shared/map/map-mark.scss', './shortlist-map.scss'],
  template: `
    @if (hasFailed()) {
      <div class="failed" role="status">
        <span class="muted">{{ t().failed }}</span>
        <button class="btn plain" (click)="hasFailed.set(false)">{{ t().retry }}</button>
      </div>
    } @else {
      <kv-map [label]="t().map" [camera]="camera()" (failed)="hasFailed.set(true)">
        @for (place of places(); track place.key) {
          <kv-map-marker [point]="place.first" [raised]="place === chosen()">
            <button
              [class]="place.items.length > 1 ? 'cluster-mark' : 'price-mark'"
              [class.lit]="place === chosen()"
              [attr.aria-pressed]="place === chosen()"
              [attr.aria-label]="place.text + ', ' + place.first.address"
              (click)="tapped.set(place.key)"
            >
              <span>{{ place.text }}</span>
            </button>
          </kv-map-marker>
        }
      </kv-map>
    }
    <div class="chosen">
      @for (item of chosen()?.items; track item.listingId) {
        <kv-item-card layout="horizontal" [item]="item" [tools]="tools()" />
      }
    </div>
  `,
})
export class ShortlistMap {
  readonly items = input.required<readonly ShownItem[]>();
  readonly tools = input<TemplateRef<unknown>>();

  protected readonly t = injectTexts({ ...shortlistTexts, failed: mapTexts.failed });
  protected readonly hasFailed = signal(false);
  protected readonly tapped = signal<string | undefined>(undefined);
  protected readonly places = computed(() =>
    [...new Map(this.items().map((item) => [placeOf(item), item.listing]))].map(([key, first]) => {
      const items = this.items().filter((item) => placeOf(item) === key);
      return { key, first, items, text: items.length > 1 ? String(items.length) : shortMoney(first.price) };
    }),
  );
  protected readonly chosen = computed(
    () => this.places().find(({ key }) => key === this.tapped()) ?? this.places().at(0),
  );
  /** A colleague's vote must not move the map. */
  protected readonly camera = computed(
    (): Camera => {
      const points = this.places().map(({ first }) => first);
      if (points.length === 0) return WHOLE_COUNTRY;
      return { box: boxAround(points), padding: 56, maxZoom: 15 };
    },
    { equal: (one, other) => JSON.stringify(one) === JSON.stringify(other) },
  );
}
