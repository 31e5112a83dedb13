import { inject, Injectable } from '@angular/core';
import { Router } from '@angular/router';
import { isNative } from './device/is-native';
import { Settings } from './device/settings';

const KEY = 'interrupted-route';

/** Reopens the screen that was in use when the system killed the app behind another, such as the camera. */
@Injectable({ providedIn: 'root' })
export class RouteRecovery {
  private readonly settings = inject(Settings);
  private readonly router = inject(Router);

  async during<T>(absence: () => Promise<T>): Promise<T> {
    // A browser comes back to its address by itself.
    if (!isNative) return absence();
    await this.settings.write(KEY, this.router.url);
    return absence().finally(() => void this.settings.remove(KEY));
  }

  async recover(): Promise<void> {
    const url = await this.settings.read<string>(KEY);
    if (!url) return;
    await this.settings.remove(KEY);
    await this.router.navigateByUrl(url);
  }
}
