import { Component, computed, input } from '@angular/core';
import { fullAddress } from '#shared/listings/headline';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { injectTexts } from '../../../shared/language/current-language';
import { PinMap } from '../../../shared/map/pin-map';
import { cardTexts } from './card-texts';

@Component({
  selector: 'kv-place-card',
  imports: [PinMap],
  host: { class: 'card' },
  template: `
    <h2>{{ t().place }}</h2>
    <p class="user-text">{{ address() }}</p>
    @if (facts().metroStation || facts().metroMinutes) {
      <p class="muted">
        {{ t().metro }} {{ facts().metroStation }}
        @if (facts().metroMinutes; as minutes) {
          · {{ t().onFoot(minutes) }}
        }
      </p>
    }
    @if (point(); as point) {
      <div class="map">
        @defer (on viewport) {
          <kv-pin-map [point]="point" [label]="address()" [approximate]="facts().pointSource === 'town'" />
        } @placeholder {
          <div></div>
        }
      </div>
    }
    @if (facts().pointSource === 'town') {
      <p class="muted small">{{ t().approximate }}</p>
    }
  `,
  styles: `
    .map {
      height: 14rem;
      overflow: hidden;
      border-radius: var(--kv-radius-control);
      background: var(--kv-field);

      > * {
        height: 100%;
      }
    }
  `,
})
export class PlaceCard {
  readonly facts = input.required<ListingFacts>();

  protected readonly t = injectTexts(cardTexts);
  protected readonly address = computed(() => fullAddress(this.facts()));
  protected readonly point = computed(() => {
    const { lat, lon } = this.facts();
    return lat === null || lon === null ? undefined : { lat, lon };
  });
}
