import { booleanAttribute, Component, computed, input, linkedSignal, output, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { location } from 'ionicons/icons';
import { distanceKm, type Point } from '#shared/search/geometry';
import { commonTexts } from '../language/common-texts';
import { injectTexts } from '../language/current-language';
import { boxAroundCircle, samePoint, WHOLE_COUNTRY, type Camera } from './camera';
import { GeoMap } from './geo-map';
import { MapMarker } from './map-marker';
import { MapRings } from './map-rings';
import { mapTexts } from './map-texts';
import { injectPinZoom } from './pin-zoom';

/** Places of one kind around the pin, with circles that show how far they are. */
export interface PinNeighbours {
  places: readonly (Point & { name: string })[];
  icon: string;
  radiiM: readonly number[];
}

function cameraAround(pin: Point, { places, radiiM }: PinNeighbours): Camera {
  const radiusKm = Math.max(Math.min(...radiiM) / 1000, ...places.map((place) => distanceKm(pin, place)));
  return { box: boxAroundCircle(pin, radiusKm), padding: 16 };
}

/** A small map with one pin, loaded when it scrolls into view. Give it a height. */
@Component({
  selector: 'kv-pin-map',
  templateUrl: './pin-map.html',
  styleUrl: './pin-map.scss',
  imports: [GeoMap, MapMarker, MapRings, IonIcon],
})
export class PinMap {
  readonly point = input.required<Point | null>();
  readonly label = input.required<string>();
  readonly approximate = input(false);
  /** The pin follows a tap or a drag. */
  readonly movable = input(false, { transform: booleanAttribute });
  readonly neighbours = input<PinNeighbours>();
  readonly placed = output<Point>();

  protected readonly t = injectTexts(mapTexts);
  protected readonly common = injectTexts(commonTexts);
  protected readonly pinIcon = location;
  protected readonly hasFailed = signal(false);
  private readonly pin = computed(() => this.point(), { equal: samePoint });
  private readonly zoomAt = injectPinZoom();
  private readonly zoom = computed(() => this.zoomAt(this.pin(), this.approximate()));
  private placedHere: Point | null = null;

  /** The map follows a new point, but stays still under the finger that placed it. */
  protected readonly camera = linkedSignal<{ pin: Point | null; zoom: number; near?: PinNeighbours }, Camera>({
    source: () => ({ pin: this.pin(), zoom: this.zoom(), near: this.neighbours() }),
    computation: ({ pin, zoom, near }, previous) => {
      if (previous && (!pin || samePoint(pin, this.placedHere))) return previous.value;
      if (pin && near) return cameraAround(pin, near);
      return pin ? { centre: pin, zoom } : WHOLE_COUNTRY;
    },
  });

  protected place(point: Point): void {
    if (!this.movable()) return;
    this.placedHere = point;
    this.placed.emit(point);
  }
}
