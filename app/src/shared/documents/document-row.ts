import { Component, input, output } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { documentTextOutline, trashOutline } from 'ionicons/icons';
import { injectTexts } from '../language/current-language';

const texts = { open: { en: 'Open', ru: 'Открыть' }, remove: { en: 'Remove', ru: 'Удалить' } };

/** An attached document inside a card. */
@Component({
  selector: 'kv-document-row',
  imports: [IonIcon],
  styleUrl: './document-row.scss',
  template: `
    <button type="button" class="list-row grow" [disabled]="disabled()" (click)="opened.emit()">
      <ion-icon aria-hidden="true" [icon]="icons.documentTextOutline" />
      <span class="visually-hidden">{{ t().open }}:</span>
      <span class="grow">
        <b class="truncate">{{ name() }}</b>
        <span class="muted small">{{ note() }}</span>
      </span>
    </button>
    @if (removable()) {
      <button
        type="button"
        class="icon-btn"
        [attr.aria-label]="t().remove + ': ' + name()"
        [disabled]="disabled()"
        (click)="removed.emit()"
      >
        <ion-icon aria-hidden="true" [icon]="icons.trashOutline" />
      </button>
    }
  `,
})
export class DocumentRow {
  readonly name = input.required<string>();
  readonly note = input.required<string>();
  readonly disabled = input(false);
  readonly removable = input(true);
  readonly opened = output();
  readonly removed = output();

  protected readonly t = injectTexts(texts);
  protected readonly icons = { documentTextOutline, trashOutline };
}
