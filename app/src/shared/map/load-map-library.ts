import type { SiteConfig } from '#shared/site/site-api';
import type { MapLibrary } from './map-library';

export async function loadMapLibrary({ mapboxToken, mapboxApiUrl, mapStyleUrl }: SiteConfig): Promise<MapLibrary> {
  return mapboxToken
    ? (await import('./mapbox-library')).mapboxLibrary(mapboxToken, mapboxApiUrl)
    : (await import('./maplibre-library')).maplibreLibrary(mapStyleUrl);
}
