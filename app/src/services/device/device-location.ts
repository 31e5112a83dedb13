import { inject, Injectable, signal } from '@angular/core';
import { Geolocation } from '@capacitor/geolocation';
import { defer, firstValueFrom, timeout } from 'rxjs';
import { distanceKm, type Point } from '#shared/search/geometry';
import { SECOND } from '#shared/time/durations';
import { AppLifecycle } from './app-lifecycle';

/** A fix wanders. Taking each would ask for the results again, and lose the seeker's place in them. */
const LEAST_MOVE_KM = 0.2;
const FIX_TIMEOUT = 10 * SECOND;
/** The plugin's own timeout sometimes never fires. Ours also leaves time to answer the permission question. */
const LONGEST_WAIT = 30 * SECOND;

/** A browser's code for a denial; then the plugin's for denied, switched off, restricted, and not switched on when asked. */
const DENIALS: unknown[] = [1, 'OS-PLUG-GLOC-0003', 'OS-PLUG-GLOC-0007', 'OS-PLUG-GLOC-0008', 'OS-PLUG-GLOC-0009'];
const isDenial = (error: unknown): boolean => DENIALS.includes((error as { code?: unknown }).code);

/** Where the device is. It asks for permission only in `locate`, that is, after a tap. */
@Injectable({ providedIn: 'root' })
export class DeviceLocation {
  private readonly state = signal<'prompt' | 'granted' | 'denied'>('prompt');
  private readonly found = signal<Point | null>(null, {
    equal: (a, b) => (a && b ? distanceKm(a, b) < LEAST_MOVE_KM : a === b),
  });
  private readonly isLocating = signal(false);

  readonly permission = this.state.asReadonly();
  readonly position = this.found.asReadonly();
  readonly locating = this.isLocating.asReadonly();

  constructor() {
    void this.refresh();
    inject(AppLifecycle).resumed.subscribe(() => void this.refresh());
  }

  async locate(): Promise<Point | null> {
    this.isLocating.set(true);
    try {
      const fix = defer(() => Geolocation.getCurrentPosition({ timeout: FIX_TIMEOUT }));
      const { coords } = await firstValueFrom(fix.pipe(timeout(LONGEST_WAIT)));
      this.state.set('granted');
      this.found.set({ lat: coords.latitude, lon: coords.longitude });
    } catch (error) {
      if (isDenial(error)) this.deny();
    } finally {
      this.isLocating.set(false);
    }
    return this.found();
  }

  /** Reads the position again, if that is allowed already. */
  async refresh(): Promise<void> {
    try {
      const { coarseLocation } = await Geolocation.checkPermissions();
      if (coarseLocation === 'denied') this.deny();
      else this.state.set(coarseLocation === 'granted' ? 'granted' : 'prompt');
      if (coarseLocation === 'granted' && !this.isLocating()) await this.locate();
    } catch (error) {
      if (isDenial(error)) this.deny();
    }
  }

  private deny(): void {
    this.state.set('denied');
    this.found.set(null);
  }
}
