import { inject, Injectable } from '@angular/core';
import { Mutex } from 'async-mutex';
import { injectTexts } from '../../shared/language/current-language';
import { fileNameFor } from '../../utils/file-name-for';
import { DeviceFiles } from '../device/device-files';
import { Toasts } from '../../shared/layout/toasts';
import { DRAFTS_FOLDER } from './offline-store';

const texts = {
  notSaved: {
    en: 'The draft could not be kept on this device. Free up some space',
    ru: 'Не удалось сохранить черновик на устройстве. Освободите место',
  },
};

/** A draft in a group can be found without its id. */
export type DraftKey = string | { group: string; id: string };

const nameOf = (key: DraftKey): string =>
  typeof key === 'string' ? fileNameFor(key) : `${key.group}.${fileNameFor(key.id)}`;

/** Unsent forms and their photos. They come back after the app is killed, and leave at sign-out. */
@Injectable({ providedIn: 'root' })
export class Drafts {
  private readonly files = inject(DeviceFiles);
  private readonly toasts = inject(Toasts);
  private readonly t = injectTexts(texts);
  private readonly queue = new Mutex();
  private readonly unwritten = new Map<string, unknown>();

  load<T>(key: DraftKey): Promise<T | undefined> {
    return this.queue.runExclusive(() => this.files.read<T>(DRAFTS_FOLDER, nameOf(key)));
  }

  /** The latest first. */
  loadGroup<T>(group: string): Promise<T[]> {
    return this.queue.runExclusive(async () => {
      const files = (await this.files.list(DRAFTS_FOLDER)).filter(({ name }) => name.startsWith(`${group}.`));
      const reads = files.sort((a, b) => b.mtime - a.mtime).map(({ name }) => this.files.read<T>(DRAFTS_FOLDER, name));
      return (await Promise.all(reads)).filter((draft) => draft !== undefined);
    });
  }

  /** Cheap enough for every keystroke: of the values that wait for the disk, only the last is written. */
  save(key: DraftKey, value: unknown): void {
    const name = nameOf(key);
    this.unwritten.set(name, value);
    this.queue.runExclusive(() => this.writeLatest(name)).catch(() => this.toasts.show(this.t().notSaved));
  }

  remove(key: DraftKey): void {
    this.save(key, undefined);
  }

  /** Resolves when everything saved so far is on the disk. */
  settled(): Promise<void> {
    return this.queue.runExclusive(() => Promise.resolve());
  }

  private async writeLatest(name: string): Promise<void> {
    const value = this.unwritten.get(name);
    if (!this.unwritten.delete(name)) return;
    await (value === undefined ? this.files.remove(DRAFTS_FOLDER, name) : this.files.write(DRAFTS_FOLDER, name, value));
  }
}
