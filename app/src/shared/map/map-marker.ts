import {
  booleanAttribute,
  Component,
  effect,
  ElementRef,
  inject,
  input,
  output,
  untracked,
  viewChild,
} from '@angular/core';
import type { Marker } from 'maplibre-gl';
import type { Point } from '#shared/search/geometry';
import { pointOf } from './camera';
import { GeoMap } from './geo-map';

/** Pins its content to a point. The library takes only the inner element, so the host stays where Angular put it. */
@Component({
  selector: 'kv-map-marker',
  template: '<div #mark role="none" aria-label="" [style.z-index]="raised() ? 1 : null"><ng-content /></div>',
  host: { hidden: '' },
})
export class MapMarker {
  readonly point = input.required<Point>();
  readonly anchor = input<'center' | 'bottom'>('center');
  readonly raised = input(false, { transform: booleanAttribute });
  readonly movable = input(false, { transform: booleanAttribute });
  readonly dragged = output<Point>();

  private readonly mark = viewChild.required<ElementRef<HTMLElement>>('mark');
  private marker: Marker | undefined;

  constructor() {
    const { opened } = inject(GeoMap);
    effect((onCleanup) => {
      const { map, library } = opened() ?? {};
      if (!map || !library) return;
      const element = this.mark().nativeElement;
      const marker = library.createMarker({ element, anchor: this.anchor(), draggable: this.movable() });
      marker.setLngLat(untracked(this.point)).addTo(map);
      marker.on('dragend', () => this.dragged.emit(pointOf(marker.getLngLat())));
      // Mapbox names every marker «Map marker»; the content has a better name.
      element.removeAttribute('aria-label');
      this.marker = marker;
      onCleanup(() => marker.remove());
    });
    effect(() => {
      const point = this.point();
      this.marker?.setLngLat(point);
    });
  }
}
