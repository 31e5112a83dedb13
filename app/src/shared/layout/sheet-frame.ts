import { Component, input, output } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { closeOutline } from 'ionicons/icons';
import { commonTexts } from '../language/common-texts';
import { injectTexts } from '../language/current-language';

/** The inside of a sheet: a heading with a close button, content that scrolls, and a bar of actions. */
@Component({
  selector: 'kv-sheet-frame',
  imports: [IonIcon],
  styleUrl: './sheet-frame.scss',
  template: `
    <div class="head">
      <h2>{{ heading() }}</h2>
      <button type="button" class="icon-btn" [attr.aria-label]="t().close" (click)="closed.emit()">
        <ion-icon aria-hidden="true" [icon]="closeIcon" />
      </button>
    </div>
    <!-- With large text, a body of words alone must be scrolled by the keyboard too. -->
    <div class="body" tabindex="0"><ng-content /></div>
    <div class="bar-row"><ng-content select="[slot=bar]" /></div>
  `,
})
export class SheetFrame {
  readonly heading = input.required<string>();
  readonly closed = output();

  protected readonly t = injectTexts(commonTexts);
  protected readonly closeIcon = closeOutline;
}
