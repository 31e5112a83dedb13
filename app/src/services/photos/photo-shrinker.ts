import { Injectable } from '@angular/core';
import { Mutex } from 'async-mutex';
import { MAX_PHOTO_BYTES } from '#shared/files/files-api';
import { shrinkPhoto } from '../../utils/shrink-photo';

/** One at a time in the whole app: a cheap phone has memory for only one large picture. */
@Injectable({ providedIn: 'root' })
export class PhotoShrinker {
  private readonly queue = new Mutex();

  /** Undefined for a file that is no picture, and for one that is no longer wanted when its turn comes. */
  shrink(original: File, isWanted: () => boolean): Promise<Blob | undefined> {
    return this.queue.runExclusive(() => (isWanted() ? shrinkPhoto(original, MAX_PHOTO_BYTES) : undefined));
  }
}
