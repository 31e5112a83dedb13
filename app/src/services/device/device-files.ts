import { Injectable } from '@angular/core';
import { Directory, Encoding, Filesystem } from '@capacitor/filesystem';
import { Mutex } from 'async-mutex';
import { toBase64 } from '../../utils/base64';

/** Private to the app, never purged by the system, and left out of cloud backups. */
const directory = Directory.LibraryNoCloud;
const SHARED_FOLDER = 'shared';
/** A whole export as one string could exhaust a phone's memory on its way to the plugin. */
const SLICE_BYTES = 3 * 1024 * 1024;

/** The app's own files. Changes go one at a time, and a read sees every change asked for before it. */
@Injectable({ providedIn: 'root' })
export class DeviceFiles {
  private readonly queues = new Map<string, Mutex>();
  private isSealed = false;

  /** Stops all writing until the app restarts, so that a late reply cannot bring back what is being erased. */
  seal(): void {
    this.isSealed = true;
  }

  /** Undefined for a file that is missing, or was cut short when the app was killed. */
  read<T>(folder: string, name: string): Promise<T | undefined> {
    return this.inTurn(folder, async () => {
      const { data } = await Filesystem.readFile({ directory, path: `${folder}/${name}`, encoding: Encoding.UTF8 });
      return JSON.parse(data as string) as T;
    }).catch(() => undefined);
  }

  async write(folder: string, name: string, value: unknown): Promise<void> {
    if (this.isSealed) return;
    const file = { directory, path: `${folder}/${name}`, data: JSON.stringify(value), encoding: Encoding.UTF8 };
    await this.inTurn(folder, () => Filesystem.writeFile({ ...file, recursive: true }));
  }

  async remove(folder: string, name: string): Promise<void> {
    await this.inTurn(folder, () => Filesystem.deleteFile({ directory, path: `${folder}/${name}` })).catch(wasMissing);
  }

  async removeFolder(folder: string): Promise<void> {
    await this.inTurn(folder, () => Filesystem.rmdir({ directory, path: folder, recursive: true })).catch(wasMissing);
  }

  async list(folder: string): Promise<{ name: string; size: number; mtime: number }[]> {
    const listing = await this.inTurn(folder, () => Filesystem.readdir({ directory, path: folder })).catch(wasMissing);
    return listing?.files ?? [];
  }

  /** Puts a file where the share sheet can read it, in place of the last one, and gives its address. */
  async writeForSharing(file: File): Promise<string> {
    await this.removeShared();
    const path = `${SHARED_FOLDER}/${file.name.replace(/[/\\]|^\.+/g, '_')}`;
    const place = { directory: Directory.Cache, path };
    const slice = (start: number): Promise<string> => toBase64(file.slice(start, start + SLICE_BYTES));
    const { uri } = await Filesystem.writeFile({ ...place, data: await slice(0), recursive: true });
    for (let start = SLICE_BYTES; start < file.size; start += SLICE_BYTES) {
      await Filesystem.appendFile({ ...place, data: await slice(start) });
    }
    return uri;
  }

  async removeShared(): Promise<void> {
    await Filesystem.rmdir({ directory: Directory.Cache, path: SHARED_FOLDER, recursive: true }).catch(wasMissing);
  }

  private inTurn<T>(folder: string, task: () => Promise<T>): Promise<T> {
    const queue = this.queues.get(folder) ?? new Mutex();
    this.queues.set(folder, queue);
    return queue.runExclusive(task);
  }
}

/** The plugin rejects when there is nothing to remove or list. */
function wasMissing(): undefined {
  return undefined;
}
