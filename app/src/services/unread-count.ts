import { Injectable, signal } from '@angular/core';

/** The number on the Inbox tab. */
@Injectable({ providedIn: 'root' })
export class UnreadCount {
  readonly value = signal(0);
}
