import { DestroyRef, inject, Injectable } from '@angular/core';
import { fromEvent, map } from 'rxjs';
import type { DraftIdentity } from './device-drafts';

/** A browser's tabs share their drafts on disk, so they tell each other which one they open. A tab never hears itself. */
@Injectable({ providedIn: 'root' })
export class OtherTabs {
  private readonly channel = new BroadcastChannel('drafts');

  readonly opened = fromEvent<MessageEvent<DraftIdentity>>(this.channel, 'message').pipe(map(({ data }) => data));

  constructor() {
    inject(DestroyRef).onDestroy(() => this.channel.close());
  }

  announce(opened: DraftIdentity): void {
    this.channel.postMessage(opened);
  }
}
