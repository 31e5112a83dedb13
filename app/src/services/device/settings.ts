import { Injectable } from '@angular/core';
import { Preferences } from '@capacitor/preferences';

/** Small values that survive a restart. */
@Injectable({ providedIn: 'root' })
export class Settings {
  async read<T>(key: string): Promise<T | undefined> {
    const { value } = await Preferences.get({ key });
    return value === null ? undefined : (JSON.parse(value) as T);
  }

  write(key: string, value: unknown): Promise<void> {
    return Preferences.set({ key, value: JSON.stringify(value) });
  }

  remove(key: string): Promise<void> {
    return Preferences.remove({ key });
  }
}
