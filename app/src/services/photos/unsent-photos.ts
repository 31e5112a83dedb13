import { inject, Injectable } from '@angular/core';
import { Mutex } from 'async-mutex';
import { fromBase64, toBase64 } from '../../utils/base64';
import { Drafts } from '../offline/drafts';

/** How far a photo had got: as picked, shrunk, or on the server. */
export type PhotoProgress = { original: File } | { jpeg: Blob } | { fileId: string };

/** A bare string is the shrunk JPEG. */
type Stored = string | { original: string; name: string; type: string } | { fileId: string };

/** A larger file as one string could exhaust a phone's memory. It is kept once it is shrunk. */
const MAX_KEPT_ORIGINAL_BYTES = 30 * 1024 * 1024;

const draftKey = (key: string): string => `photo ${key}`;

async function stored(photo: PhotoProgress): Promise<Stored> {
  if ('fileId' in photo) return photo;
  if ('jpeg' in photo) return toBase64(photo.jpeg);
  const { name, type } = photo.original;
  return { original: await toBase64(photo.original), name, type };
}

/** Each photo's own record, so that a draft which was saved at any earlier moment still finds it. */
@Injectable({ providedIn: 'root' })
export class UnsentPhotos {
  private readonly drafts = inject(Drafts);
  private readonly queue = new Mutex();

  keep(key: string, photo: PhotoProgress): void {
    if ('original' in photo && photo.original.size > MAX_KEPT_ORIGINAL_BYTES) return;
    const write = async (): Promise<void> => {
      this.drafts.save(draftKey(key), await stored(photo));
      await this.drafts.settled();
    };
    // A file that cannot be read cannot be shrunk either, and is named then.
    this.queue.runExclusive(write).catch(() => undefined);
  }

  async load(key: string): Promise<PhotoProgress | undefined> {
    const photo = await this.queue.runExclusive(() => this.drafts.load<Stored>(draftKey(key)));
    if (typeof photo === 'string') return { jpeg: fromBase64(photo, 'image/jpeg') };
    if (!photo || 'fileId' in photo) return photo;
    return { original: new File([fromBase64(photo.original, photo.type)], photo.name, { type: photo.type }) };
  }

  release(key: string): void {
    void this.queue.runExclusive(() => this.drafts.remove(draftKey(key)));
  }

  /** Resolves when every photo kept so far is on the disk. */
  settled(): Promise<void> {
    return this.queue.runExclusive(() => this.drafts.settled());
  }
}
