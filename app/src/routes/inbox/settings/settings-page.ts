import { Component, computed, inject, signal } from '@angular/core';
import { NOTIFICATION_KINDS, type NotificationKind } from '#shared/notifications/notification-kinds';
import type {
  ChannelName,
  NotificationSettings,
  QuietHours,
  SettingsChange,
} from '#shared/notifications/notification-settings';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectWrite } from '../../../services/api/write';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { Page } from '../../../shared/layout/page';
import { ReadState } from '../../../shared/states/read-state';
import { deviceZone } from '../../../utils/device-zone';
import { ChannelTable } from './channel-table';
import { DeviceCard } from './device-card';
import { settingsTexts } from './settings-texts';

const HALF_HOURS = Array.from({ length: 48 }, (_, n) => `${String(n >> 1).padStart(2, '0')}:${n % 2 ? '30' : '00'}`);

function merged(earlier: SettingsChange, later: SettingsChange): SettingsChange {
  const both = (channel: ChannelName): object => ({ ...earlier.sends?.[channel], ...later.sends?.[channel] });
  return { ...earlier, ...later, sends: { push: both('push'), mail: both('mail') } };
}

function applied(stored: NotificationSettings, { sends, ...preferences }: SettingsChange): NotificationSettings {
  const muted = (channel: ChannelName): NotificationKind[] =>
    NOTIFICATION_KINDS.filter((kind) => !(sends?.[channel]?.[kind] ?? !stored.muted[channel].includes(kind)));
  return { ...stored, ...preferences, muted: { push: muted('push'), mail: muted('mail') } };
}

/** Each choice is saved as it is made. */
@Component({
  selector: 'kv-notification-settings-page',
  imports: [ChannelTable, DeviceCard, Page, ReadState],
  templateUrl: './settings-page.html',
  styles: `
    .tick > span {
      display: grid;
    }
    .hours {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr));
      gap: 12px;
    }
  `,
})
export class SettingsPage {
  private readonly api = inject(Api);
  private readonly language = injectLanguage();
  protected readonly t = injectTexts(settingsTexts);
  protected readonly night: QuietHours = { from: '22:00', to: '08:00' };
  protected readonly ends = ['from', 'to'] as const;
  protected readonly saving = injectWrite();
  protected readonly stored = injectRead(() => this.api.call(notificationsApi.channels));
  protected readonly unsaved = signal<SettingsChange | undefined>(undefined);
  protected readonly settings = computed(() => {
    const stored = this.stored.value();
    return stored && applied(stored, this.unsaved() ?? {});
  });
  protected readonly zoneName = computed(
    () =>
      new Intl.DateTimeFormat(this.language(), { timeZone: this.settings()?.timeZone, timeZoneName: 'short' })
        .formatToParts()
        .find(({ type }) => type === 'timeZoneName')?.value,
  );

  /** Every half hour but the other end's, and whatever is set now. */
  protected timesFor(hours: QuietHours, end: keyof QuietHours): string[] {
    const other = end === 'from' ? hours.to : hours.from;
    return [...new Set([...HALF_HOURS, hours[end]])].filter((time) => time !== other).sort();
  }

  protected moveEnd(hours: QuietHours, end: keyof QuietHours, time: string): void {
    this.setQuietHours({ ...hours, [end]: time });
  }

  protected setQuietHours(quietHours: QuietHours | null): void {
    this.choose({ quietHours, timeZone: deviceZone() });
  }

  protected choose(change: SettingsChange): void {
    this.unsaved.update((earlier) => merged(earlier ?? {}, change));
    void this.save();
  }

  /** What is chosen while a save is under way goes in the next. */
  protected async save(): Promise<void> {
    const body = this.unsaved();
    if (!body) return;
    const request = this.api.call(notificationsApi.changeChannels, { body });
    const saved = await this.saving.run(() => request, { retry: () => this.save() });
    if (!saved) return;
    this.stored.set(saved);
    if (this.unsaved() === body) this.unsaved.set(undefined);
    await this.save();
  }
}
