import { Component, inject, input, output } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chatboxOutline, thumbsDown, thumbsDownOutline, thumbsUp, thumbsUpOutline } from 'ionicons/icons';
import { countVotes, Vote, type ShortlistItem } from '#shared/shortlists/shortlist';
import { injectTexts } from '../../../shared/language/current-language';
import { shortlistTexts } from '../../../shared/shortlists/shortlist-texts';
import { ItemStatusChip } from '../views/item-status-chip';
import { OpenShortlist } from './open-shortlist';

/** Under a card: the status and notes, which open the item, and the votes. */
@Component({
  selector: 'kv-item-tools',
  imports: [IonIcon, ItemStatusChip],
  host: { class: 'cluster' },
  styles: `
    :host {
      gap: 8px 6px;
      margin-top: auto;
    }

    .status {
      min-height: 44px;
      margin: -4px auto -4px 0;

      &:active {
        opacity: 0.6;
      }
    }

    .pill {
      min-width: 44px;
      padding-inline: 10px;
    }
  `,
  template: `
    @let shown = item();
    <button class="status" (click)="opened.emit()"><kv-item-status-chip opens [status]="shown.status" /></button>
    @for (vote of votes; track vote) {
      @let isMine = shown.vote === vote;
      <button class="pill" [attr.aria-pressed]="isMine" (click)="list.vote(shown.listingId, isMine ? null : vote)">
        <ion-icon aria-hidden="true" [icon]="isMine ? icons[vote].on : icons[vote].off" />
        <span class="visually-hidden">{{ t()[vote] }}</span>
        {{ countVotes(shown, vote) || '' }}
      </button>
    }
    <button class="pill" (click)="opened.emit()">
      <ion-icon aria-hidden="true" [icon]="icons.notes" />
      <span class="visually-hidden">{{ t().notes }}</span>
      {{ shown.notes.length || '' }}
    </button>
  `,
})
export class ItemTools {
  protected readonly list = inject(OpenShortlist);
  readonly item = input.required<ShortlistItem>();
  readonly opened = output();

  protected readonly t = injectTexts(shortlistTexts);
  protected readonly votes = Vote.options;
  protected readonly countVotes = countVotes;
  protected readonly icons = {
    for: { on: thumbsUp, off: thumbsUpOutline },
    against: { on: thumbsDown, off: thumbsDownOutline },
    notes: chatboxOutline,
  };
}
