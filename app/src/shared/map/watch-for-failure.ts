import type { Map as LibraryMap } from 'maplibre-gl';

const REFUSALS = [401, 403, 429];

/**
 * A tile may be missing from a good map, but not all of them. Any other error is final, also after `load`:
 * with a bad token Mapbox loads first, then reports it and leaves the canvas blank.
 */
export function watchForFailure(map: LibraryMap, fail: () => void): void {
  const tiles = { hasDrawn: false, hasFailed: false };
  map.on('sourcedata', (event) => (tiles.hasDrawn ||= 'tile' in event));
  map.on('error', (event) => {
    const { status = 0 } = event.error as { status?: number };
    if ('tile' in event && !REFUSALS.includes(status)) tiles.hasFailed = true;
    else fail();
  });
  map.on('idle', () => {
    if (tiles.hasFailed && !tiles.hasDrawn) fail();
  });
}
