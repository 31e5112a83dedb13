import { Component, input, model } from '@angular/core';
import { IonModal } from '@ionic/angular/ion-modal';
import { SheetFrame } from './sheet-frame';

/**
 * A bottom sheet on a phone, and a dialog on a wide screen.
 * It counts as closed once it starts to go, since from then on a tap passes it and may open it again.
 */
@Component({
  selector: 'kv-sheet',
  imports: [IonModal, SheetFrame],
  styles: ':host { display: contents; }',
  template: `
    <ion-modal class="sheet" [isOpen]="open()" [attr.aria-label]="heading()" (willDismiss)="open.set(false)">
      <ng-template>
        <kv-sheet-frame [heading]="heading()" (closed)="open.set(false)">
          <ng-content />
          <ng-content select="[slot=bar]" ngProjectAs="[slot=bar]" />
        </kv-sheet-frame>
      </ng-template>
    </ion-modal>
  `,
})
export class Sheet {
  readonly open = model.required<boolean>();
  readonly heading = input.required<string>();
}
