import type { Map as LibraryMap, MapOptions, Marker, MarkerOptions } from 'maplibre-gl';
import type { Language } from '#shared/language/language';
import type { Box } from '#shared/search/geometry';

export interface MapLook {
  isDark: boolean;
  language: Language;
  /** The server's own streets: their tiles' address, and where they are. */
  streets?: { tiles: string; boxes: Box[] };
  usesOpenFreeMap: boolean;
}

/** What we use of MapLibre and Mapbox GL JS. They share this part of their API, so MapLibre's types describe both. */
export interface MapLibrary {
  createMap(options: MapOptions, look: MapLook): LibraryMap;
  createMarker(options: MarkerOptions): Marker;
  restyle(map: LibraryMap, look: MapLook): void;
}

export function workerUrl(path: string): string {
  return new URL(`map-workers/${path}`, document.baseURI).href;
}

/** A library's style sheet comes with its lazy chunk, and costs nothing on screens without a map. */
export function addStyleSheet(css: string): void {
  document.head.prepend(Object.assign(document.createElement('style'), { textContent: css }));
}
