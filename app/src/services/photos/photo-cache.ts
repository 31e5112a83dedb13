import { inject, Injectable } from '@angular/core';
import { Mutex } from 'async-mutex';
import { firstValueFrom } from 'rxjs';
import { filesApi, type PhotoSize } from '#shared/files/files-api';
import { pathOf } from '#shared/http/endpoint';
import type { PhotoSource } from '../../shared/photos/photo-source';
import { fromBase64, toBase64 } from '../../utils/base64';
import { Api } from '../api/api';
import { asFailure } from '../api/api-failure';
import { apiUrl } from '../device/api-url';
import { OfflineStore, type StoreEntry } from '../offline/offline-store';

const entryOf = (id: string, isPrivate: boolean): StoreEntry => ({
  key: id,
  scope: isPrivate ? 'private-photos' : 'public-photos',
});

/** Fetches photos, and keeps one size of each that was seen for when the server cannot be reached. */
@Injectable({ providedIn: 'root' })
export class PhotoCache implements PhotoSource {
  private readonly api = inject(Api);
  private readonly store = inject(OfflineStore);
  private readonly queue = new Mutex();
  private readonly kept = new Set<string>();

  /** A picture must be asked for as `keep` asks, with an `Origin` or without, or the browser's cache misses. */
  readonly crossOrigin = new URL(apiUrl('/')).origin === location.origin ? null : 'anonymous';

  url(id: string, size: PhotoSize): string {
    return apiUrl(pathOf(filesApi.photo, { params: { id }, query: { size } }));
  }

  keep(id: string, shownUrl: string): void {
    if (this.kept.has(id)) return;
    this.kept.add(id);
    const copy = async (): Promise<void> => {
      const reply = await fetch(shownUrl, { cache: 'force-cache', priority: 'low' });
      if (reply.ok) await this.put(id, await reply.blob(), false);
    };
    this.queue.runExclusive(copy).catch(() => this.kept.delete(id));
  }

  async fetchPrivate(id: string, size: PhotoSize): Promise<Blob | undefined> {
    try {
      const photo = await firstValueFrom(this.api.file(filesApi.photo, { params: { id }, query: { size } }));
      void this.put(id, photo, true);
      return photo;
    } catch (error) {
      return asFailure(error).isRefusal ? undefined : this.stored(id);
    }
  }

  async stored(id: string): Promise<Blob | undefined> {
    type Copy = { base64: string; type: string };
    const copy = (await this.store.read<Copy>(entryOf(id, false))) ?? (await this.store.read<Copy>(entryOf(id, true)));
    return copy && fromBase64(copy.value.base64, copy.value.type);
  }

  async put(id: string, photo: Blob, isPrivate: boolean): Promise<void> {
    await this.store.write(entryOf(id, isPrivate), { base64: await toBase64(photo), type: photo.type });
  }
}
