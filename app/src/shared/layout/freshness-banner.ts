import { Component, computed, inject } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { cloudOfflineOutline } from 'ionicons/icons';
import { commonTexts } from '../language/common-texts';
import { injectTexts } from '../language/current-language';
import { AgoPipe } from '../language/pipes';
import { injectOldReads } from '../states/screen-reads';
import { OnlineStatus } from './online-status';

const texts = {
  retry: commonTexts.retry,
  offline: { en: 'Offline', ru: 'Нет сети' },
  notRefreshed: { en: 'Could not refresh', ru: 'Не удалось обновить' },
  refreshing: { en: 'Refreshing…', ru: 'Обновляем…' },
  saved: { en: 'Saved', ru: 'Сохранено' },
  noSending: { en: 'Sending needs a connection', ru: 'Отправка недоступна' },
};

/** Says that the device is offline, or that something on the screen is older than it looks. */
@Component({
  selector: 'kv-freshness-banner',
  imports: [IonIcon, AgoPipe],
  host: { role: 'status' },
  styleUrl: './freshness-banner.scss',
  template: `
    @let age = savedAt() ? t().saved + ' ' + (savedAt() | ago) : '';
    @if (!online()) {
      <p>
        <ion-icon aria-hidden="true" [icon]="icon" />
        <b>{{ t().offline }}</b>
        <span>{{ age || t().noSending }}</span>
      </p>
    } @else if (failed().length > 0) {
      <p>
        <b>{{ t().notRefreshed }}</b>
        <span>{{ age }}</span>
        <button type="button" class="link" (click)="retry()">{{ t().retry }}</button>
      </p>
    } @else if (age) {
      <p class="refreshing" aria-hidden="true">{{ t().refreshing }}</p>
    }
  `,
})
export class FreshnessBanner {
  private readonly old = injectOldReads();

  protected readonly t = injectTexts(texts);
  protected readonly online = inject(OnlineStatus).online;
  protected readonly icon = cloudOfflineOutline;
  protected readonly failed = computed(() => this.old().filter((read) => read.failure()));
  protected readonly savedAt = computed(
    () =>
      this.old()
        .flatMap((read) => read.savedAt() ?? [])
        .toSorted()[0],
  );

  protected retry(): void {
    for (const read of this.failed()) void read.reload();
  }
}
