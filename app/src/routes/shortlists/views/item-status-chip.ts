import { booleanAttribute, Component, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronDown } from 'ionicons/icons';
import { itemStatusNames, type ItemStatus } from '#shared/shortlists/shortlist';
import { TextPipe } from '../../../shared/language/pipes';

const TONES: Record<ItemStatus, string> = {
  considering: '',
  to_view: 'waiting',
  viewed: 'action',
  finalist: 'done',
  rejected: 'danger',
};

@Component({
  selector: 'kv-item-status-chip',
  imports: [IonIcon, TextPipe],
  host: { class: 'chip', '[class]': 'tones[status()]' },
  template: `
    {{ names[status()] | text }}
    @if (opens()) {
      <ion-icon aria-hidden="true" [icon]="chevron" />
    }
  `,
})
export class ItemStatusChip {
  readonly status = input.required<ItemStatus>();
  /** It is on a button that offers the other statuses. */
  readonly opens = input(false, { transform: booleanAttribute });

  protected readonly names = itemStatusNames;
  protected readonly tones = TONES;
  protected readonly chevron = chevronDown;
}
