import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Deal } from '#shared/deals/deal';
import { causeNames } from '#shared/deals/deal-texts';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DealRoom } from '../deal-room';

const texts = {
  completed: { en: 'The deal is completed', ru: 'Сделка завершена' },
  cancelled: { en: 'The deal was cancelled', ru: 'Сделка отменена' },
  dossierHint: {
    en: 'The dossier holds the terms, the timeline and every document.',
    ru: 'В досье собраны условия, ход сделки и все документы.',
  },
  dossier: { en: 'Download the dossier', ru: 'Скачать досье' },
  search: { en: 'Find other premises', ru: 'Найти другое помещение' },
};

@Component({
  selector: 'kv-outcome-card',
  imports: [RouterLink],
  host: { class: 'card', '[class.done]': 'isCompleted()' },
  styleUrl: '../../../shared/deals/move-card.scss',
  template: `
    <h2>{{ isCompleted() ? t().completed : t().cancelled }}</h2>
    <!-- While a lease keeps the thread going, the room is left to it. The dossier is in the menu too. -->
    @if (!deal().actions.includes('message')) {
      <p class="user-text">{{ isCompleted() ? t().dossierHint : reason() }}</p>
      <div class="buttons">
        @if (isCompleted()) {
          <button type="button" class="btn primary" [disabled]="room.disabled()" (click)="room.download('dossier')">
            {{ t().dossier }}
          </button>
        } @else if (deal().party === 'seeker') {
          <a class="btn soft" routerLink="/search">{{ t().search }}</a>
        }
      </div>
    }
  `,
})
export class OutcomeCard {
  readonly deal = input.required<Deal>();

  private readonly language = injectLanguage();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(texts);
  protected readonly isCompleted = computed(() => this.deal().stage === 'completed');
  protected readonly reason = computed(() => {
    const { cancelCause, cancelReason } = this.deal();
    return cancelCause ? causeNames[cancelCause][this.language()] : cancelReason;
  });
}
