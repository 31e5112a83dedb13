import { Component, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mailOutline } from 'ionicons/icons';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { EmptyState } from '../../shared/states/empty-state';
import { inboxTexts } from './inbox-texts';

/** Asks first, because mail scanners open links. It needs no sign-in. */
@Component({
  selector: 'kv-unsubscribe-page',
  imports: [EmptyState, Page, RouterLink],
  template: `
    <kv-page back="/search" [heading]="t().settings">
      <kv-empty-state
        [icon]="icon"
        [heading]="isDone() ? t().unsubscribed : t().askUnsubscribe"
        [text]="t().stillInInbox"
      >
        @if (isDone()) {
          <a class="btn soft" routerLink="/inbox/settings">{{ t().settings }}</a>
        } @else {
          <button type="button" class="btn primary" [disabled]="sending.disabled()" (click)="unsubscribe()">
            {{ t().unsubscribe }}
          </button>
        }
      </kv-empty-state>
    </kv-page>
  `,
})
export class UnsubscribePage {
  readonly key = input.required<string>();

  private readonly api = inject(Api);
  protected readonly t = injectTexts(inboxTexts);
  protected readonly icon = mailOutline;
  protected readonly sending = injectWrite();
  protected readonly isDone = signal(false);

  protected async unsubscribe(): Promise<void> {
    const params = { key: this.key() };
    const options = { retry: () => this.unsubscribe(), guest: true };
    this.isDone.set(!!(await this.sending.run(() => this.api.call(notificationsApi.unsubscribe, { params }), options)));
  }
}
