import { effect, inject, Injectable, Injector, signal } from '@angular/core';
import { Subject } from 'rxjs';
import { Session } from './session/session';

/** The number on the Inbox tab, kept up to date for whoever is signed in. */
@Injectable({ providedIn: 'root' })
export class UnreadCount {
  readonly value = signal(0);
  /** A notification came or was read, here or on another device. */
  readonly changed = new Subject<void>();
  /** Has the count asked for again. The one in a write's reply may be older than what is shown by then. */
  readonly recount = new Subject<void>();

  constructor() {
    const session = inject(Session);
    const injector = inject(Injector);
    effect((onCleanup) => {
      this.value.set(0);
      if (!session.userId()) return;
      // Loaded late, so that a guest's first screen does not wait for it.
      const following = import('./follow-unread').then(({ followUnread }) =>
        followUnread(injector, this).subscribe((unread) => this.value.set(unread)),
      );
      onCleanup(() => void following.then((subscription) => subscription.unsubscribe()));
    });
  }
}
