import { inject, Injectable } from '@angular/core';
import { debounceTime, Subject } from 'rxjs';
import { SECOND } from '#shared/time/durations';
import { fileNameFor } from '../../utils/file-name-for';
import { DeviceFiles } from '../device/device-files';

const MEGABYTE = 1024 * 1024;

/** Each scope is a folder, from which the oldest files leave when it is over a limit. */
const LIMITS = {
  public: { files: 100, bytes: 5 * MEGABYTE },
  private: { files: 100, bytes: 5 * MEGABYTE },
  /** On their own, so that nothing that is merely browsed pushes them out. */
  favourites: { files: 10, bytes: 5 * MEGABYTE },
  'public-photos': { files: 200, bytes: 20 * MEGABYTE },
  'private-photos': { files: 60, bytes: 10 * MEGABYTE },
};
type Scope = keyof typeof LIMITS;
const PRIVATE_SCOPES: Scope[] = ['private', 'favourites', 'private-photos'];

/** What the user made and has not sent yet. It is never dropped to make room. */
export const DRAFTS_FOLDER = 'drafts';

export interface StoreEntry {
  key: string;
  scope: Scope;
}

interface Stored<T> {
  key: string;
  value: T;
  savedAt: string;
}

/** Copies of the server's replies, for when it cannot be reached. */
@Injectable({ providedIn: 'root' })
export class OfflineStore {
  private readonly files = inject(DeviceFiles);
  private readonly written = new Subject<void>();
  private readonly grown = new Set<Scope>();

  constructor() {
    this.written.pipe(debounceTime(3 * SECOND)).subscribe(() => {
      for (const scope of this.grown) void this.trim(scope);
      this.grown.clear();
    });
  }

  async read<T>({ key, scope }: StoreEntry): Promise<Stored<T> | undefined> {
    const stored = await this.files.read<Stored<T>>(scope, fileNameFor(key));
    return stored?.key === key ? stored : undefined;
  }

  async write({ key, scope }: StoreEntry, value: unknown): Promise<void> {
    const stored: Stored<unknown> = { key, value, savedAt: new Date().toISOString() };
    // A full disk costs only the offline copy.
    await this.files.write(scope, fileNameFor(key), stored).catch(() => undefined);
    this.grown.add(scope);
    this.written.next();
  }

  remove({ key, scope }: StoreEntry): Promise<void> {
    return this.files.remove(scope, fileNameFor(key));
  }

  /** Removes what only the signed-in user may read. Their drafts stay. */
  async clearPrivateCopies(): Promise<void> {
    await Promise.all(PRIVATE_SCOPES.map((scope) => this.files.removeFolder(scope)));
  }

  /** The public part goes too: it shows what the user searched for and opened, their own unpublished listings included. */
  async clearAll(): Promise<void> {
    this.files.seal();
    const folders = [...Object.keys(LIMITS), DRAFTS_FOLDER];
    await Promise.all([...folders.map((folder) => this.files.removeFolder(folder)), this.files.removeShared()]);
  }

  private async trim(scope: Scope): Promise<void> {
    const newestFirst = (await this.files.list(scope)).sort((a, b) => b.mtime - a.mtime);
    let bytes = 0;
    for (const [index, { name, size }] of newestFirst.entries()) {
      bytes += size;
      if (index >= LIMITS[scope].files || bytes > LIMITS[scope].bytes) await this.files.remove(scope, name);
    }
  }
}
