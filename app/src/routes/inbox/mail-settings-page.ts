import { Component, inject, linkedSignal } from '@angular/core';
import {
  NOTIFICATION_KINDS,
  NOTIFICATION_TOPICS,
  notificationKinds,
  type NotificationKind,
} from '#shared/notifications/notification-kinds';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import { TextPipe } from '../../shared/language/pipes';
import { Page } from '../../shared/layout/page';
import { ReadState } from '../../shared/states/read-state';
import { inboxTexts } from './inbox-texts';

const TOPICS = Object.entries(NOTIFICATION_TOPICS).map(([topic, name]) => ({
  name,
  kinds: NOTIFICATION_KINDS.filter((kind) => notificationKinds[kind].topic === topic),
}));

@Component({
  selector: 'kv-mail-settings-page',
  imports: [Page, ReadState, TextPipe],
  styles: `
    .card {
      gap: 0;
      padding-block: 0.375rem;
    }
    .kind {
      padding-left: 16px;
    }
  `,
  template: `
    <kv-page back="/inbox" [heading]="t().settings">
      <kv-read-state [read]="settings" />
      @if (settings.value()) {
        <p class="muted">{{ t().settingsAdvice }}</p>
        @for (topic of topics; track $index) {
          @let mailed = countMailed(topic.kinds);
          <section class="card">
            <label class="tick">
              <input
                #all
                type="checkbox"
                [checked]="mailed > 0"
                [indeterminate]="mailed > 0 && mailed < topic.kinds.length"
                (change)="mail(topic.kinds, all.checked)"
              />
              <b>{{ topic.name | text }}</b>
            </label>
            @for (kind of topic.kinds.length > 1 ? topic.kinds : []; track kind) {
              <label class="tick kind">
                <input #one type="checkbox" [checked]="!muted().includes(kind)" (change)="mail([kind], one.checked)" />
                {{ headlines[kind] | text }}
              </label>
            }
          </section>
        }
      }
      <button
        slot="bar"
        type="button"
        class="btn primary"
        [disabled]="saving.disabled() || !settings.value()"
        (click)="save()"
      >
        {{ t().save }}
      </button>
    </kv-page>
  `,
})
export class MailSettingsPage {
  private readonly api = inject(Api);
  protected readonly t = injectTexts({ ...commonTexts, ...inboxTexts });
  protected readonly topics = TOPICS;
  protected readonly headlines = notificationKinds;
  protected readonly saving = injectWrite();
  protected readonly settings = injectRead(() => this.api.call(notificationsApi.settings), { rereads: false });
  protected readonly muted = linkedSignal(() => this.settings.value()?.mutedKinds ?? []);

  protected countMailed(kinds: NotificationKind[]): number {
    return kinds.filter((kind) => !this.muted().includes(kind)).length;
  }

  protected mail(kinds: NotificationKind[], isMailed: boolean): void {
    this.muted.update((muted) => [...muted.filter((kind) => !kinds.includes(kind)), ...(isMailed ? [] : kinds)]);
  }

  protected async save(): Promise<void> {
    const body = { mutedKinds: this.muted() };
    await this.saving.run(() => this.api.call(notificationsApi.changeSettings, { body }), {
      retry: () => this.save(),
      done: this.t().saved,
    });
  }
}
