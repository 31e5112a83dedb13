import type { Signal } from '@angular/core';

/** Whether the server can be reached. */
export abstract class OnlineStatus {
  abstract readonly online: Signal<boolean>;
}
