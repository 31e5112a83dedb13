import { inject, InjectionToken, type Signal } from '@angular/core';
import { mediaSignal } from '../../utils/media-signal';

const IS_WIDE = new InjectionToken('isWide', { factory: (): Signal<boolean> => mediaSignal('(min-width: 992px)') });

/** Whether there is room for the desktop layout. */
export function injectIsWide(): Signal<boolean> {
  return inject(IS_WIDE);
}
