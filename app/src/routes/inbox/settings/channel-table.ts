import { NgTemplateOutlet } from '@angular/common';
import { Component, computed, inject, input, output, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronDownOutline, chevronForwardOutline } from 'ionicons/icons';
import {
  isVital,
  NOTIFICATION_KINDS,
  NOTIFICATION_TOPICS,
  notificationKinds,
  type NotificationKind,
} from '#shared/notifications/notification-kinds';
import type { ChannelName, NotificationSettings, SettingsChange } from '#shared/notifications/notification-settings';
import { Session } from '../../../services/session/session';
import { injectTexts } from '../../../shared/language/current-language';
import { TextPipe } from '../../../shared/language/pipes';
import { settingsTexts } from './settings-texts';

const TOPICS = Object.entries(NOTIFICATION_TOPICS).map(([topic, name]) => ({
  topic,
  name,
  kinds: NOTIFICATION_KINDS.filter((kind) => notificationKinds[kind].topic === topic),
}));

/** A row for each topic, which opens into its kinds, and a column for each channel. */
@Component({
  selector: 'kv-channel-table',
  imports: [IonIcon, NgTemplateOutlet, TextPipe],
  host: { class: 'card flush' },
  templateUrl: './channel-table.html',
  styleUrl: './channel-table.scss',
})
export class ChannelTable {
  readonly muted = input.required<NotificationSettings['muted']>();
  readonly chosen = output<SettingsChange>();

  private readonly session = inject(Session);
  protected readonly t = injectTexts(settingsTexts);
  protected readonly icons = { chevronDownOutline, chevronForwardOutline };
  protected readonly headlines = notificationKinds;
  protected readonly opened = signal<string | undefined>(undefined);
  protected readonly channels = computed<ChannelName[]>(() =>
    this.session.user()?.email ? ['push', 'mail'] : ['push'],
  );
  protected readonly topics = computed(() =>
    TOPICS.filter(({ topic }) => topic !== 'company' || this.session.memberships().length > 0),
  );

  protected countSent(channel: ChannelName, kinds: NotificationKind[]): number {
    return kinds.filter((kind) => !this.muted()[channel].includes(kind)).length;
  }

  protected isFixed(kinds: NotificationKind[]): boolean {
    return kinds.every(isVital);
  }

  protected send(channel: ChannelName, kinds: NotificationKind[], isSent: boolean): void {
    this.chosen.emit({ sends: { [channel]: Object.fromEntries(kinds.map((kind) => [kind, isSent])) } });
  }
}
