import { inject, Injector, type ProviderToken } from '@angular/core';
import type { CanActivateFn } from '@angular/router';
import { afterPaint } from '../utils/after-paint';
import { nextTask } from '../utils/next-task';
import { Favourites } from './favourites';
import { Site } from './site';

/**
 * `afterPause` for a screen that a visit may begin on. The services that it needs start during the pause, since
 * starting them while it is drawn makes one long task.
 */
export function afterStarting(...services: ProviderToken<unknown>[]): CanActivateFn {
  return async () => {
    const injector = inject(Injector);
    await nextTask();
    for (const service of [Site, Favourites, ...services]) injector.get(service);
    await afterPaint();
    return true;
  };
}
