import type { GeoJSONSource, LayerSpecification, Map as LibraryMap, SourceSpecification } from 'maplibre-gl';
import type { Point } from '#shared/search/geometry';

/** The room that a marker takes. Markers lie over the canvas, so the map sees each as a blank picture of that size. */
export interface Footprint extends Point {
  shape: keyof typeof SIZES_PX;
}

const SIZES_PX = { round: [36, 36], wide: [88, 24] } as const;
const NAME = 'footprints';

export const footprintSources: Record<string, SourceSpecification> = {
  [NAME]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
};

/** It goes last, since the top layer takes its room first. */
export const footprintLayer: LayerSpecification = {
  id: NAME,
  type: 'symbol',
  source: NAME,
  layout: { 'icon-image': ['get', 'shape'], 'icon-allow-overlap': true, 'icon-padding': 0 },
};

export function addFootprintImages(map: LibraryMap): void {
  for (const [shape, [width, height]] of Object.entries(SIZES_PX)) {
    if (!map.hasImage(shape)) map.addImage(shape, new ImageData(width, height));
  }
}

/** Moves the overview's names out from under the markers. Other styles have no such source. */
export function setFootprints(map: LibraryMap, footprints: readonly Footprint[]): void {
  void map.getSource<GeoJSONSource>(NAME)?.setData({
    type: 'FeatureCollection',
    features: footprints.map(({ lat, lon, shape }) => ({
      type: 'Feature',
      properties: { shape },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  });
}
