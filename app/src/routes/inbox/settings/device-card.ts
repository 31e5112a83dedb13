import { Component, inject } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { EMPTY, merge, startWith } from 'rxjs';
import { injectScreenPresence } from '../../../services/api/screen-presence';
import { Connectivity } from '../../../services/device/connectivity';
import { SystemSettings } from '../../../services/device/system-settings';
import { Pushes } from '../../../services/push/pushes';
import { injectTexts } from '../../../shared/language/current-language';
import { settingsTexts } from './settings-texts';

@Component({
  selector: 'kv-device-card',
  host: { class: 'card' },
  template: `
    @let state = pushes.state();
    @let isDisabled = pushes.busy() || !online();
    <div class="row">
      <h2>{{ t().device }}</h2>
      @if (state === 'on') {
        <span class="chip done">{{ t().on }}</span>
      }
    </div>
    @switch (state) {
      @case ('on') {
        <button type="button" class="btn soft" [disabled]="isDisabled" (click)="pushes.turnOff()">
          {{ t().turnOff }}
        </button>
      }
      @case ('off') {
        <p class="muted">{{ t().off }}</p>
        <button type="button" class="btn primary" [disabled]="isDisabled" (click)="pushes.turnOn()">
          {{ t().turnOn }}
        </button>
      }
      @case ('blocked') {
        <p class="muted">{{ system.canOpen ? t().blockedInApp : t().blockedInBrowser }}</p>
        @if (system.canOpen) {
          <button type="button" class="btn soft" (click)="system.open()">{{ t().openSettings }}</button>
        }
      }
      @case ('unavailable') {
        <p class="muted">{{ system.canOpen ? t().notInApp : t().notInBrowser }}</p>
      }
    }
  `,
})
export class DeviceCard {
  protected readonly t = injectTexts(settingsTexts);
  protected readonly pushes = inject(Pushes);
  protected readonly system = inject(SystemSettings);
  protected readonly online = inject(Connectivity).online;

  constructor() {
    // On a first visit the service worker starts a few seconds after the screen.
    merge(injectScreenPresence().revisited, 'serviceWorker' in navigator ? navigator.serviceWorker.ready : EMPTY)
      .pipe(startWith(undefined), takeUntilDestroyed())
      .subscribe(() => void this.pushes.refresh());
  }
}
