import { Component, inject, input, signal } from '@angular/core';
import type { Texts } from '#shared/language/language';
import { DeviceLocation } from '../../services/device/device-location';
import { SystemSettings } from '../../services/device/system-settings';
import { injectTexts } from '../../shared/language/current-language';

const texts = {
  hint: {
    en: 'Enable location to filter and sort by distance.',
    ru: 'Включите геолокацию, чтобы искать и сортировать по расстоянию.',
  },
  unapplied: {
    en: (filter: string) => `“${filter}” is not applied without your location.`,
    ru: (filter: string) => `Фильтр «${filter}» не действует без геолокации.`,
  },
  blocked: {
    en: 'Access is blocked: allow it in the settings.',
    ru: 'Доступ запрещён: разрешите его в настройках.',
  },
  notFound: { en: 'Your position could not be found.', ru: 'Не удалось определить, где вы находитесь.' },
  enable: { en: 'Enable location', ru: 'Включить' },
  settings: { en: 'Open settings', ru: 'Настройки' },
} as const satisfies Texts;

@Component({
  selector: 'kv-location-hint',
  template: `
    @let isBlocked = location.permission() === 'denied';
    @let filter = unapplied();
    <span class="grow small" role="status">
      {{ filter ? t().unapplied(filter) : t().hint }} {{ isBlocked ? t().blocked : hasTried() ? t().notFound : '' }}
    </span>
    @if (isBlocked && settings.canOpen) {
      <button type="button" class="btn small plain" (click)="settings.open()">{{ t().settings }}</button>
    } @else {
      <button type="button" class="btn small plain" [disabled]="location.locating()" (click)="enable()">
        {{ t().enable }}
      </button>
    }
    <ng-content />
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      justify-content: end;
      align-items: center;
      padding: 8px 4px 8px 12px;
      background: var(--kv-action-soft);
      border-radius: var(--kv-radius-control);
    }
    .grow {
      flex-basis: 8rem;
    }
  `,
})
export class LocationHint {
  /** The name of a filter that waits for the position. */
  readonly unapplied = input<string>();

  protected readonly location = inject(DeviceLocation);
  protected readonly settings = inject(SystemSettings);
  protected readonly t = injectTexts(texts);
  protected readonly hasTried = signal(false);

  protected async enable(): Promise<void> {
    this.hasTried.set(!(await this.location.locate()));
  }
}
