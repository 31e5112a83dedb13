import { Component, computed, inject, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { arrowUp, attach, lockClosed, lockOpenOutline } from 'ionicons/icons';
import type { Deal } from '#shared/deals/deal';
import { MAX_MESSAGE } from '#shared/deals/deal-message';
import { dealsApi } from '#shared/deals/deals-api';
import { Api } from '../../../services/api/api';
import { injectWrite } from '../../../services/api/write';
import { Connectivity } from '../../../services/device/connectivity';
import { injectTexts } from '../../../shared/language/current-language';
import { injectIsWide } from '../../../shared/layout/viewport';
import { DealRoom } from '../deal-room';
import { MessageDraft } from './message-draft';
import { threadTexts } from './thread-texts';

@Component({ selector: 'kv-composer', imports: [IonIcon], templateUrl: './composer.html', styleUrl: './composer.scss' })
export class Composer {
  readonly deal = input.required<Deal>();

  private readonly api = inject(Api);
  private readonly isWide = injectIsWide();
  private readonly sending = injectWrite();

  protected readonly room = inject(DealRoom);
  protected readonly draft = inject(MessageDraft);
  protected readonly online = inject(Connectivity).online;
  protected readonly t = injectTexts(threadTexts);
  protected readonly icons = { arrowUp, attach, lockClosed, lockOpenOutline };
  protected readonly maxLength = MAX_MESSAGE;
  protected readonly isNote = computed(() => this.draft.value().isNote || !this.deal().actions.includes('message'));
  protected readonly canSend = computed(() => {
    const { length } = this.draft.value().text.trim();
    return length > 0 && length <= MAX_MESSAGE && !this.sending.disabled();
  });

  /** On a phone, Enter is the only way to start a new line. */
  protected sendOnEnter(event: Event): void {
    if (!this.isWide() || (event as KeyboardEvent).isComposing) return;
    event.preventDefault();
    if (this.canSend()) void this.send();
  }

  protected async send(): Promise<void> {
    const { idempotencyKey } = this.draft.value();
    const endpoint = this.isNote() ? dealsApi.addNote : dealsApi.sendMessage;
    const request = { params: this.room.params(), body: { text: this.draft.dispatch() } };
    const sent = await this.sending.run(() => this.api.call(endpoint, request, idempotencyKey), {
      retry: () => this.canSend() && this.send(),
    });
    if (sent) this.draft.confirm();
    await this.room.reload();
  }
}
