import { Component, computed, input, output } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronForward } from 'ionicons/icons';
import { MOST_COUNTED, type AccountSummary } from '#shared/desk/account';
import { injectTexts } from '../../../shared/language/current-language';
import { DatePipe } from '../../../shared/language/pipes';
import { contactOf } from '../../../utils/format-phone';
import { accountTexts } from './account-texts';

@Component({
  selector: 'kv-account-row',
  template: `
    <button type="button" class="list-row" (click)="opened.emit(account().id)">
      <span class="lines grow">
        <b class="truncate">{{ account().name || contact() }}</b>
        <span class="small truncate">{{ contact() }}</span>
        <span class="muted small">{{ t().standing(account().createdAt | date: 'dayYear', published()) }}</span>
      </span>
      @if (account().suspendedReason !== null) {
        <span class="chip danger">{{ t().suspended }}</span>
      } @else if (account().role === 'curator') {
        <span class="chip">{{ t().curator }}</span>
      }
      <ion-icon class="muted" aria-hidden="true" [icon]="chevron" />
    </button>
  `,
  styles: `
    :host,
    .lines {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
    }
  `,
  imports: [IonIcon, DatePipe],
})
export class AccountRow {
  readonly account = input.required<AccountSummary>();
  readonly opened = output<string>();

  protected readonly t = injectTexts(accountTexts);
  protected readonly chevron = chevronForward;
  protected readonly contact = computed(() => contactOf(this.account()));
  protected readonly published = computed(() => {
    const { publishedCount } = this.account();
    return publishedCount < MOST_COUNTED ? String(publishedCount) : `${MOST_COUNTED}+`;
  });
}
