import { inject } from '@angular/core';
import { isInBox, type Point } from '#shared/search/geometry';
import { MapSettings } from './map-settings';
import { OpenFreeMap } from './open-free-map';

const ZOOM = { street: 15.6, town: 11 };

/** How close to show one pin: its street where the map has streets, and otherwise its town. */
export function injectPinZoom(): (pin: Point | null, isApproximate?: boolean) => number {
  const { config } = inject(MapSettings);
  const openFreeMap = inject(OpenFreeMap);
  return (pin, isApproximate) => {
    const { mapboxToken, mapStyleUrl, streetMap } = config() ?? {};
    const isInLoadedCity = pin && streetMap?.boxes.some((box) => isInBox(pin, box));
    const hasStreets = !!(mapboxToken ?? mapStyleUrl) || openFreeMap.isOn() || isInLoadedCity;
    return hasStreets && !isApproximate ? ZOOM.street : ZOOM.town;
  };
}
