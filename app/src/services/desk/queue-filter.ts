import { computed, inject, Injectable, linkedSignal } from '@angular/core';
import type { QueueFilter as Query, Supplier } from '#shared/desk/supplier';
import { afterTyping } from '../../utils/after-typing';
import { Session } from '../session/session';

/** The part of the queue that the curator works on. The list, the next review and the contact sheet all keep to it. */
@Injectable({ providedIn: 'root' })
export class QueueFilter {
  private readonly source = inject(Session).userId;
  readonly words = linkedSignal({ source: this.source, computation: () => '' });
  readonly supplier = linkedSignal({ source: this.source, computation: (): Supplier | undefined => undefined });
  readonly q = afterTyping(this.words);
  readonly query = computed((): Query => ({ q: this.q() || undefined, supplierId: this.supplier()?.id }));
  readonly isOn = computed(() => !!(this.words() || this.q()) || !!this.supplier());

  clear(): void {
    this.words.set('');
    this.supplier.set(undefined);
  }
}
