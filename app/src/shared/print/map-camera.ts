import { Component, effect, ElementRef, inject, input, output, untracked, viewChild } from '@angular/core';
import type { Map as LibraryMap } from 'maplibre-gl';
import type { Point } from '#shared/search/geometry';
import { SECOND } from '#shared/time/durations';
import { Appearance } from '../layout/appearance';
import { WHOLE_COUNTRY } from '../map/camera';
import { GeoMap } from '../map/geo-map';
import { injectPinZoom } from '../map/pin-zoom';

export interface MapPicture {
  url: string;
  /** Whom the map's licence asks to be named. */
  credit: string;
}

export type Spot = Point & { id: string; isApproximate: boolean };

const STALL = 20 * SECOND;
const PRINT_PIXEL_RATIO = 2;

/**
 * Takes a picture of the map at each spot that it is given, out of sight. A browser keeps only about sixteen live maps,
 * and may print those blank.
 */
@Component({
  selector: 'kv-map-camera',
  imports: [GeoMap],
  // Paper is always light.
  providers: [{ provide: Appearance, useValue: { isDark: () => false } }],
  host: { inert: '', class: 'screen-only' },
  styles: `
    :host {
      position: fixed;
      top: 0;
      left: 0;
      display: grid;
      width: 340px;
      height: 240px;
      opacity: 0;
    }
  `,
  template: '<kv-map label="" [camera]="start" (failed)="failed.emit()" />',
})
export class MapCamera {
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly view = viewChild.required(GeoMap);
  private readonly zoomAt = injectPinZoom();
  readonly spot = input.required<Spot>();
  readonly taken = output<{ id: string; picture: MapPicture }>();
  readonly failed = output();

  protected readonly start = WHOLE_COUNTRY;

  constructor() {
    effect((onCleanup) => {
      const { id, lat, lon, isApproximate } = this.spot();
      const map = this.view().opened()?.map;
      // A hidden tab draws nothing, which is no stall.
      const stall = setInterval(() => document.hidden || this.failed.emit(), STALL);
      // The canvas can be read only in the frame that drew it.
      const take = (): void => map && this.taken.emit({ id, picture: this.pictureOf(map) });
      onCleanup(() => {
        clearInterval(stall);
        map?.off('idle', take);
      });
      untracked(() => {
        // Mapbox has no such setting.
        if (map && 'setPixelRatio' in map) map.setPixelRatio(PRINT_PIXEL_RATIO);
        map?.jumpTo({ center: { lat, lon }, zoom: this.zoomAt({ lat, lon }, isApproximate) }).on('idle', take);
      });
    });
  }

  private pictureOf(map: LibraryMap): MapPicture {
    const credit = this.host.querySelector('[class*="-ctrl-attrib-inner"]')?.textContent ?? '';
    return { url: map.getCanvas().toDataURL('image/jpeg', 0.9), credit };
  }
}
