import { Component, inject, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { cloudOfflineOutline } from 'ionicons/icons';
import { injectTexts } from '../language/current-language';
import { AgoPipe } from '../language/pipes';
import { OnlineStatus } from './online-status';

const texts = {
  offline: { en: 'Offline', ru: 'Нет сети' },
  saved: { en: 'Saved', ru: 'Сохранено' },
  noSending: { en: 'Sending needs a connection', ru: 'Отправка недоступна' },
};

@Component({
  selector: 'kv-offline-banner',
  imports: [IonIcon, AgoPipe],
  host: { role: 'status' },
  template: `
    @if (!online()) {
      <p>
        <ion-icon aria-hidden="true" [icon]="icon" />
        <b>{{ t().offline }}</b>
        <span>{{ savedAt() ? t().saved + ' ' + (savedAt() | ago) : t().noSending }}</span>
      </p>
    }
  `,
  styles: `
    p {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      justify-content: center;
      gap: 0 0.5rem;
      padding: 0.375rem 1rem;
      background: var(--kv-waiting-soft);
      color: var(--kv-waiting);
      font-size: 0.8125rem;
    }
  `,
})
export class OfflineBanner {
  readonly savedAt = input<string>();

  protected readonly t = injectTexts(texts);
  protected readonly online = inject(OnlineStatus).online;
  protected readonly icon = cloudOfflineOutline;
}
