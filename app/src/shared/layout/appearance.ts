import { computed, effect, Injectable, signal } from '@angular/core';
import { mediaSignal } from '../../utils/media-signal';

export type Theme = 'system' | 'light' | 'dark';

@Injectable({ providedIn: 'root' })
export class Appearance {
  private readonly systemIsDark = mediaSignal('(prefers-color-scheme: dark)');

  readonly theme = signal<Theme>('system');
  readonly isDark = computed(() => (this.theme() === 'system' ? this.systemIsDark() : this.theme() === 'dark'));

  constructor() {
    effect(() => {
      const root = document.documentElement;
      root.dataset['theme'] = this.isDark() ? 'dark' : 'light';
      const surface = getComputedStyle(root).getPropertyValue('--kv-surface');
      document.querySelector('meta[name=theme-color]')?.setAttribute('content', surface);
    });
  }
}
