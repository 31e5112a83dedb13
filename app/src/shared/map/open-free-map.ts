import { computed, inject, Injectable, signal } from '@angular/core';
import { MapSettings } from './map-settings';

const KEY = 'kvadrat.open-free-map';

/** Whether this device has agreed to take the demo's streets from OpenFreeMap. */
@Injectable({ providedIn: 'root' })
export class OpenFreeMap {
  private readonly config = inject(MapSettings).config;
  private readonly isAgreed = signal(localStorage.getItem(KEY) !== null);

  readonly isOffered = computed(() => {
    const config = this.config();
    return config?.isDemo === true && !config.mapboxToken && !config.mapStyleUrl;
  });
  readonly isOn = computed(() => this.isOffered() && this.isAgreed());
  readonly hasFailed = signal(false);

  turn(isOn: boolean, { hasFailed = false } = {}): void {
    if (isOn) localStorage.setItem(KEY, 'on');
    else localStorage.removeItem(KEY);
    this.isAgreed.set(isOn);
    this.hasFailed.set(hasFailed);
  }
}
