import { effect, inject, Injectable, Injector } from '@angular/core';
import type { Language } from '#shared/language/language';
import { CurrentLanguage } from '../../shared/language/current-language';
import { Appearance, type Theme } from '../../shared/layout/appearance';
import { randomId } from '../../utils/random-id';
import { Settings } from './settings';

const KEY = 'device';

interface Stored {
  installId: string;
  language: Language | null;
  theme: Theme;
}

/** What belongs to this install, whoever is signed in. */
@Injectable({ providedIn: 'root' })
export class DeviceSettings {
  private readonly settings = inject(Settings);
  private readonly language = inject(CurrentLanguage).chosen;
  private readonly theme = inject(Appearance).theme;
  private readonly injector = inject(Injector);

  installId = randomId();

  async restore(): Promise<void> {
    const stored = await this.settings.read<Stored>(KEY);
    if (stored) {
      this.installId = stored.installId;
      this.language.set(stored.language);
      this.theme.set(stored.theme);
    }
    const current = (): Stored => ({ installId: this.installId, language: this.language(), theme: this.theme() });
    effect(() => void this.settings.write(KEY, current()), { injector: this.injector });
  }
}
