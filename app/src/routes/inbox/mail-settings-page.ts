import { Component, computed, inject, signal } from '@angular/core';
import { switchMap } from 'rxjs';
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
import { Session } from '../../services/session/session';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import { TextPipe } from '../../shared/language/pipes';
import { Page } from '../../shared/layout/page';
import { ReadState } from '../../shared/states/read-state';
import { inboxTexts } from './inbox-texts';

const TOPICS = Object.entries(NOTIFICATION_TOPICS).map(([topic, name]) => ({
  topic,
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
        @for (topic of topics(); track $index) {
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
  private readonly session = inject(Session);
  protected readonly topics = computed(() =>
    TOPICS.filter(
      ({ topic }) => topic !== 'security' && (topic !== 'company' || this.session.memberships().length > 0),
    ),
  );
  protected readonly headlines = notificationKinds;
  protected readonly saving = injectWrite();
  protected readonly settings = injectRead(() => this.api.call(notificationsApi.settings));
  /** Whether to mail each kind that was ticked or unticked here. The other kinds follow the server. */
  private readonly chosen = signal<Partial<Record<NotificationKind, boolean>>>({});
  protected readonly muted = computed(() => this.mutedOver(this.settings.value()?.mutedKinds ?? []));

  protected countMailed(kinds: NotificationKind[]): number {
    return kinds.filter((kind) => !this.muted().includes(kind)).length;
  }

  protected mail(kinds: NotificationKind[], isMailed: boolean): void {
    this.chosen.update((chosen) => ({ ...chosen, ...Object.fromEntries(kinds.map((kind) => [kind, isMailed])) }));
  }

  /** Reads first, since a mail's unsubscribe link may have been used while this screen was open. */
  protected async save(): Promise<void> {
    const chosen = this.chosen();
    const request = this.api
      .call(notificationsApi.settings)
      .pipe(
        switchMap(({ mutedKinds }) =>
          this.api.call(notificationsApi.changeSettings, { body: { mutedKinds: this.mutedOver(mutedKinds) } }),
        ),
      );
    const saved = await this.saving.run(() => request, { retry: () => this.save(), done: this.t().saved });
    if (!saved) return;
    this.settings.set(saved);
    if (this.chosen() === chosen) this.chosen.set({});
  }

  private mutedOver(stored: NotificationKind[]): NotificationKind[] {
    return NOTIFICATION_KINDS.filter((kind) => !(this.chosen()[kind] ?? !stored.includes(kind)));
  }
}
