import { Component, computed, inject, input, signal } from '@angular/core';
import { cityApi } from '#shared/city/city-api';
import { REACH_M, type NeighbourKind } from '#shared/city/surroundings';
import { fullAddress } from '#shared/listings/headline';
import type { Listing } from '#shared/listings/listing';
import { isInBox } from '#shared/search/geometry';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectTexts } from '../../../shared/language/current-language';
import { samePoint } from '../../../shared/map/camera';
import { MapSettings } from '../../../shared/map/map-settings';
import { PinMap } from '../../../shared/map/pin-map';
import { placeTexts } from './place-texts';
import { NEIGHBOUR_ICONS, SurroundingsView } from './surroundings';

@Component({
  selector: 'kv-place-card',
  imports: [PinMap, SurroundingsView],
  host: { class: 'card' },
  templateUrl: './place-card.html',
  styleUrl: './place-card.scss',
})
export class PlaceCard {
  private readonly api = inject(Api);
  private readonly config = inject(MapSettings).config;

  readonly listing = input.required<Listing>();

  protected readonly t = injectTexts(placeTexts);
  protected readonly address = computed(() => fullAddress(this.listing()));
  protected readonly stations = computed(() => this.listing().stations ?? []);
  protected readonly point = computed(
    () => {
      const { lat, lon } = this.listing();
      return lat === null || lon === null ? null : { lat, lon };
    },
    { equal: samePoint },
  );
  protected readonly chosen = signal<NeighbourKind | undefined>(undefined);

  private readonly id = computed(() => this.listing().id);
  private readonly isInLoadedCity = computed(() => {
    const point = this.point();
    return !!point && !!this.config()?.streetMap?.boxes.some((box) => isInBox(point, box));
  });
  /** An extra: it shows nothing while it loads, or when it fails. */
  private readonly found = injectRead(
    () =>
      this.point() && this.isInLoadedCity() ? this.api.call(cityApi.surroundings, { params: { id: this.id() } }) : null,
    { rereads: false },
  );

  protected readonly around = computed(() => (this.found.value()?.places ? this.found.value() : undefined));
  protected readonly neighbours = computed(() => {
    const chosen = this.around()?.places?.find(({ kind }) => kind === this.chosen());
    return chosen && { places: chosen.nearest, icon: NEIGHBOUR_ICONS[chosen.kind], radiiM: Object.values(REACH_M) };
  });
}
