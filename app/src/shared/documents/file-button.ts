import { Component, computed, input, output } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { documentTextOutline } from 'ionicons/icons';
import { formatNumber } from '#shared/language/numbers';
import { injectLanguage, injectTexts } from '../language/current-language';

const texts = {
  open: { en: 'Open', ru: 'Открыть' },
  kilobytes: { en: 'KB', ru: 'КБ' },
  megabytes: { en: 'MB', ru: 'МБ' },
};

@Component({
  selector: 'kv-file-button',
  imports: [IonIcon],
  styles: `
    button {
      display: flex;
      align-items: center;
      gap: 8px;
      min-height: 44px;
      color: inherit;
      text-align: left;
    }
    button:active {
      opacity: 0.6;
    }
    ion-icon {
      flex: none;
      font-size: 1.375rem;
    }
    b {
      display: block;
      font-weight: 600;
      overflow-wrap: anywhere;
    }
  `,
  template: `
    <button type="button" (click)="opened.emit()">
      <ion-icon aria-hidden="true" [icon]="icon" />
      <span>
        <span class="visually-hidden">{{ t().open }}</span>
        <b>{{ name() }}</b>
        <span class="small">{{ size() }}</span>
      </span>
    </button>
  `,
})
export class FileButton {
  readonly name = input.required<string>();
  readonly bytes = input.required<number>();
  readonly opened = output();

  private readonly language = injectLanguage();

  protected readonly t = injectTexts(texts);
  protected readonly icon = documentTextOutline;
  protected readonly size = computed(() => {
    const kilobytes = Math.ceil(this.bytes() / 1024);
    return kilobytes < 1000
      ? `${kilobytes} ${this.t().kilobytes}`
      : `${formatNumber(kilobytes / 1024, this.language(), 1)} ${this.t().megabytes}`;
  });
}
