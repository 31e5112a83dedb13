import css from 'mapbox-gl/dist/mapbox-gl.css' with { loader: 'text' };
import * as mapbox from 'mapbox-gl/esm';
import type { Map as LibraryMap, Marker } from 'maplibre-gl';
import { addStyleSheet, workerUrl, type MapLibrary, type MapLook } from './map-library';

addStyleSheet(css);
mapbox.setWorkerUrl(workerUrl('mapbox/worker.js'));

const styleFor = ({ isDark }: MapLook): string => `mapbox://styles/mapbox/${isDark ? 'dark-v11' : 'streets-v12'}`;

export function mapboxLibrary(accessToken: string, apiUrl: string): MapLibrary {
  mapbox.setBaseApiUrl(apiUrl);
  return {
    createMap: (options, look) =>
      new mapbox.Map({
        ...(options as mapbox.MapOptions),
        accessToken,
        style: styleFor(look),
        language: look.language,
        projection: 'mercator',
        performanceMetricsCollection: false,
      }) as unknown as LibraryMap,
    createMarker: (options) => new mapbox.Marker(options) as unknown as Marker,
    restyle: (map, look) => void map.setStyle(styleFor(look)),
  };
}
