import { effect, inject } from '@angular/core';
import { SystemBars, SystemBarsStyle } from '@capacitor/core';
import { Appearance } from '../../shared/layout/appearance';

/** Keeps the clock and the system's icons readable when the app's theme is not the phone's. */
export function matchSystemBars(): void {
  const { isDark } = inject(Appearance);
  effect(() => void SystemBars.setStyle({ style: isDark() ? SystemBarsStyle.Dark : SystemBarsStyle.Light }));
}
