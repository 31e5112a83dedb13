import { Directive, effect, inject, input } from '@angular/core';
import type { Feature } from 'geojson';
import { RADIANS, type Point } from '#shared/search/geometry';
import { boxAroundCircle } from './camera';
import { GeoMap } from './geo-map';

const NAME = 'reach';

function ringAround(centre: Point, metres: number): Feature {
  const [, , east, north] = boxAroundCircle(centre, metres / 1000);
  const coordinates = Array.from({ length: 73 }, (_, step) => [
    centre.lon + (east - centre.lon) * Math.cos(5 * step * RADIANS),
    centre.lat + (north - centre.lat) * Math.sin(5 * step * RADIANS),
  ]);
  return { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } };
}

/** Dashed circles around a point, inside a `kv-map`. */
@Directive({ selector: '[kvMapRings]' })
export class MapRings {
  readonly centre = input.required<Point>({ alias: 'kvMapRings' });
  readonly radiiM = input.required<readonly number[]>();

  constructor() {
    const geoMap = inject(GeoMap);
    effect((onCleanup) => {
      const map = geoMap.opened()?.map;
      if (!map) return;
      const features = this.radiiM().map((metres) => ringAround(this.centre(), metres));
      // A new style, as for another theme, comes without them.
      const draw = (): void => {
        if (!map.isStyleLoaded() || map.getSource(NAME)) return;
        map.addSource(NAME, { type: 'geojson', data: { type: 'FeatureCollection', features } });
        const paint = { 'line-color': '#5b83f0', 'line-width': 1.5, 'line-dasharray': [3, 2] };
        map.addLayer({ id: NAME, type: 'line', source: NAME, paint });
      };
      draw();
      map.on('idle', draw);
      onCleanup(() => {
        map.off('idle', draw);
        if (geoMap.isRemoved || !map.getSource(NAME)) return;
        map.removeLayer(NAME);
        map.removeSource(NAME);
      });
    });
  }
}
