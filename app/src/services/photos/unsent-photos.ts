import { inject, Injectable } from '@angular/core';
import { SECOND } from '#shared/time/durations';
import { fromBase64, toBase64 } from '../../utils/base64';
import { Drafts } from '../offline/drafts';

const draftKey = (key: string): string => `photo ${key}`;

/** The photos of a draft that the server does not have yet. */
@Injectable({ providedIn: 'root' })
export class UnsentPhotos {
  private readonly drafts = inject(Drafts);

  async keep(key: string, jpeg: Blob): Promise<void> {
    this.drafts.save(draftKey(key), await toBase64(jpeg));
  }

  async load(key: string): Promise<Blob | undefined> {
    const base64 = await this.drafts.load<string>(draftKey(key));
    return base64 === undefined ? undefined : fromBase64(base64, 'image/jpeg');
  }

  /** Waits for the draft to be saved without this photo, in case the app is killed in between. */
  release(key: string): void {
    setTimeout(() => this.drafts.remove(draftKey(key)), SECOND);
  }
}
