import { Component, inject, input } from '@angular/core';
import type { Deal } from '#shared/deals/deal';
import { dealsApi } from '#shared/deals/deals-api';
import { injectTexts } from '../../shared/language/current-language';
import { DealRoom, seenOf } from './deal-room';

const texts = {
  cancel: { en: 'Cancel deal', ru: 'Отменить сделку' },
  title: { en: 'Cancel the deal?', ru: 'Отменить сделку?' },
  warning: {
    en: 'It cannot be reopened. The others in the deal will see your reason.',
    ru: 'Возобновить её будет нельзя. Причину увидят остальные участники.',
  },
  reason: { en: 'Reason', ru: 'Причина' },
};

@Component({
  selector: 'kv-cancel-button',
  styles:
    ':host { display: contents; } button { min-height: 44px; color: var(--kv-danger); } :disabled { opacity: 0.45; }',
  template: `
    <button type="button" [class]="look()" [disabled]="room.disabled()" (click)="cancel()">{{ t().cancel }}</button>
  `,
})
export class CancelButton {
  readonly deal = input.required<Deal>();
  readonly look = input.required<'list-row' | 'btn plain small'>();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(texts);

  protected async cancel(): Promise<void> {
    const { title, warning: message, reason: label, cancel: confirm } = this.t();
    const [params, seen] = [this.room.params(), seenOf(this.deal())];
    await this.room.changeWithReason(
      { title, message, label, confirm, danger: true, subject: `cancel ${params.id}` },
      (api, reason) => api.call(dealsApi.cancel, { params, body: { reason, ...seen } }),
    );
  }
}
