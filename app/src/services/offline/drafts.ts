import { inject, Injectable } from '@angular/core';
import { Mutex } from 'async-mutex';
import { injectTexts } from '../../shared/language/current-language';
import { fileNameFor } from '../../utils/file-name-for';
import { DeviceFiles } from '../device/device-files';
import { Toasts } from '../overlays/toasts';
import { DRAFTS_FOLDER } from './offline-store';

const texts = {
  notSaved: {
    en: 'The draft could not be kept on this device. Free up some space',
    ru: 'Не удалось сохранить черновик на устройстве. Освободите место',
  },
};

/** Unsent forms and their photos. They come back after the app is killed, and leave at sign-out. */
@Injectable({ providedIn: 'root' })
export class Drafts {
  private readonly files = inject(DeviceFiles);
  private readonly toasts = inject(Toasts);
  private readonly t = injectTexts(texts);
  private readonly queue = new Mutex();
  private readonly unwritten = new Map<string, unknown>();

  load<T>(key: string): Promise<T | undefined> {
    return this.queue.runExclusive(() => this.files.read<T>(DRAFTS_FOLDER, fileNameFor(key)));
  }

  /** Cheap enough for every keystroke: of the values that wait for the disk, only the last is written. */
  save(key: string, value: unknown): void {
    this.unwritten.set(key, value);
    this.queue.runExclusive(() => this.writeLatest(key)).catch(() => this.toasts.show(this.t().notSaved));
  }

  remove(key: string): void {
    this.unwritten.delete(key);
    void this.queue.runExclusive(() => this.files.remove(DRAFTS_FOLDER, fileNameFor(key)));
  }

  /** Resolves when everything saved so far is on the disk. */
  settled(): Promise<void> {
    return this.queue.runExclusive(() => Promise.resolve());
  }

  private async writeLatest(key: string): Promise<void> {
    const value = this.unwritten.get(key);
    if (this.unwritten.delete(key)) await this.files.write(DRAFTS_FOLDER, fileNameFor(key), value);
  }
}
