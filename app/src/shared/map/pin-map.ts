import { booleanAttribute, Component, computed, inject, input, linkedSignal, output, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { location } from 'ionicons/icons';
import type { Point } from '#shared/search/geometry';
import { commonTexts } from '../language/common-texts';
import { injectTexts } from '../language/current-language';
import { samePoint, WHOLE_COUNTRY, type Camera } from './camera';
import { GeoMap } from './geo-map';
import { MapMarker } from './map-marker';
import { MapSettings } from './map-settings';
import { mapTexts } from './map-texts';

const ZOOM = { street: 15, town: 11 };

/** A small map with one pin, loaded when it scrolls into view. Give it a height. */
@Component({
  selector: 'kv-pin-map',
  templateUrl: './pin-map.html',
  styleUrl: './pin-map.scss',
  imports: [GeoMap, MapMarker, IonIcon],
})
export class PinMap {
  readonly point = input.required<Point | null>();
  readonly label = input.required<string>();
  readonly approximate = input(false);
  /** The pin follows a tap or a drag. */
  readonly movable = input(false, { transform: booleanAttribute });
  readonly placed = output<Point>();

  protected readonly t = injectTexts(mapTexts);
  protected readonly common = injectTexts(commonTexts);
  protected readonly pinIcon = location;
  protected readonly hasFailed = signal(false);
  private readonly pin = computed(() => this.point(), { equal: samePoint });
  private readonly config = inject(MapSettings).config;
  private readonly zoom = computed(() => {
    const hasStreets = this.config()?.mapboxToken ?? this.config()?.mapStyleUrl;
    return hasStreets && !this.approximate() ? ZOOM.street : ZOOM.town;
  });
  private placedHere: Point | null = null;

  /** The map follows a new point, but stays still under the finger that placed it. */
  protected readonly camera = linkedSignal<{ pin: Point | null; zoom: number }, Camera>({
    source: () => ({ pin: this.pin(), zoom: this.zoom() }),
    computation: ({ pin, zoom }, previous) => {
      if (previous && (!pin || samePoint(pin, this.placedHere))) return previous.value;
      return pin ? { centre: pin, zoom } : WHOLE_COUNTRY;
    },
  });

  protected place(point: Point): void {
    if (!this.movable()) return;
    this.placedHere = point;
    this.placed.emit(point);
  }
}
