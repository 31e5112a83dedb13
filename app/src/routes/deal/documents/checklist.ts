import { Component, computed, inject, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmark, ellipseOutline } from 'ionicons/icons';
import { openItems, type ChecklistItem } from '#shared/deals/checklist';
import type { Deal } from '#shared/deals/deal';
import { itemNames } from '#shared/deals/deal-texts';
import { isOpen } from '#shared/deals/deal-workflow';
import { waitingFor } from '../../../shared/deals/move-texts';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DealRoom } from '../deal-room';
import { documentStatuses, documentTexts } from './document-texts';

@Component({
  selector: 'kv-checklist',
  imports: [IonIcon],
  host: { role: 'group', '[attr.aria-label]': 't().documents' },
  styles: `
    :host {
      margin: -4px -16px;
    }
    :host(:empty) {
      display: none;
    }
    .list-row {
      flex-wrap: wrap;
      gap: 4px 8px;
      min-height: 44px;
      padding-block: 4px;
      font-size: 0.9375rem;
    }
    .list-row > ion-icon {
      flex: none;
      font-size: 1rem;
      --ionicon-stroke-width: 48px;
    }
    .list-row > .accepted {
      color: var(--kv-done);
    }
    .grow {
      flex-basis: 6rem;
    }
    .chip {
      margin-left: auto;
    }
  `,
  template: `
    @for (row of rows(); track row.item) {
      <button type="button" class="list-row" (click)="room.sheets.next({ sheet: 'document', item: row.item })">
        <ion-icon
          aria-hidden="true"
          [class.accepted]="row.isAccepted"
          [icon]="row.isAccepted ? icons.done : icons.open"
        />
        <span class="grow">{{ row.name }}</span>
        <span class="chip" [class]="row.tone">{{ row.state }}</span>
      </button>
    }
  `,
})
export class Checklist {
  readonly deal = input.required<Deal>();

  private readonly language = injectLanguage();

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(documentTexts);
  protected readonly icons = { done: checkmark, open: ellipseOutline };
  protected readonly rows = computed(() => {
    const { checklist, stage } = this.deal();
    const isUnderWay = isOpen(stage) && stage !== 'requested' && stage !== 'curator_assigned';
    return checklist
      .filter(({ document }) => isUnderWay || document)
      .map((entry) => ({
        item: entry.item,
        name: itemNames[entry.item][this.language()],
        isAccepted: entry.status === 'accepted',
        ...this.stateOf(entry),
      }));
  });

  private stateOf(entry: ChecklistItem): { state: string; tone: string } {
    const [{ checklist, stage, party }, language, t] = [this.deal(), this.language(), this.t()];
    const { status, owedBy, afterSigning } = entry;
    if (status !== 'missing') return { state: documentStatuses[status][language], tone: documentStatuses[status].tone };
    if (!openItems(checklist, stage).includes(entry))
      return { state: afterSigning ? t.afterSigning : t.notProvided, tone: '' };
    return owedBy === party
      ? { state: t.upload, tone: 'action' }
      : { state: waitingFor(owedBy, this.deal())[language], tone: 'waiting' };
  }
}
