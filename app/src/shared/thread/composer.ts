import { Component, computed, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { arrowUp, attach, lockClosed, lockOpenOutline } from 'ionicons/icons';
import { MAX_MESSAGE } from '#shared/deals/deal-message';
import { injectTexts } from '../language/current-language';
import { injectIsWide } from '../layout/viewport';
import type { Attaching, OpenThread } from './open-thread';
import { threadTexts } from './thread-texts';

@Component({ selector: 'kv-composer', imports: [IonIcon], templateUrl: './composer.html', styleUrl: './composer.scss' })
export class Composer {
  readonly thread = input.required<OpenThread>();
  /** What the viewer may add. A note is for curators alone. */
  readonly writes = input({ message: true, note: false });
  readonly files = input<Attaching>();

  private readonly isWide = injectIsWide();

  protected readonly t = injectTexts(threadTexts);
  protected readonly icons = { arrowUp, attach, lockClosed, lockOpenOutline };
  protected readonly maxLength = MAX_MESSAGE;
  protected readonly isNote = computed(() => this.thread().draft.value().isNote || !this.writes().message);

  /** On a phone, Enter is the only way to start a new line. */
  protected sendOnEnter(event: Event): void {
    if (!this.isWide() || (event as KeyboardEvent).isComposing) return;
    event.preventDefault();
    if (this.thread().canSend()) void this.thread().send(this.isNote());
  }
}
