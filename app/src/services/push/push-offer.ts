import { inject, Injector } from '@angular/core';
import type { Occasion } from './push-texts';

/** Gives what to call when the user has begun to wait for something. Only then is the rest loaded. */
export function injectPushOffer(occasion: Occasion): () => void {
  const injector = inject(Injector);
  return () => void import('./pushes').then(({ Pushes }) => injector.get(Pushes).offer(occasion)).catch(() => false);
}
