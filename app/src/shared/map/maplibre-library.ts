import { getGlobalDispatcher, Map as LibraryMap, Marker, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import css from 'maplibre-gl/dist/maplibre-gl.css' with { loader: 'text' };
import { OPEN_FREE_MAP } from '#shared/city/street-map';
import { addFootprintImages } from './footprints';
import { addStyleSheet, workerUrl, type MapLibrary, type MapLook } from './map-library';
import { addGridImages, overviewStyle } from './overview-style';

addStyleSheet(css);
setWorkerUrl(workerUrl('maplibre/maplibre-gl-worker.mjs'));
// A worker that cannot be fetched fails each map, which says so. Unheard here, it would also be logged as an error.
getGlobalDispatcher().on('error', () => undefined);

function ownStyle(look: MapLook): string | StyleSpecification {
  return look.usesOpenFreeMap ? `${OPEN_FREE_MAP}/styles/${look.isDark ? 'dark' : 'liberty'}` : overviewStyle(look);
}

/** MapLibre on the operator's street style, or on the bundled overview with the loaded cities. */
export function maplibreLibrary(styleUrl: string | null): MapLibrary {
  const styleFor = (look: MapLook): string | StyleSpecification => styleUrl ?? ownStyle(look);
  return {
    createMap(options, look) {
      const map = new LibraryMap({ ...options, style: styleFor(look), attributionControl: { compact: false } });
      map.on('style.load', () => {
        addGridImages(map);
        addFootprintImages(map);
      });
      return map;
    },
    createMarker: (options) => new Marker(options),
    restyle: (map, look) => void map.setStyle(styleFor(look)),
  };
}
