import { Component, computed, input, output } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { interval } from 'rxjs';
import { methodOf } from '#shared/accounts/way-in';
import { MINUTE, SECOND } from '#shared/time/durations';
import { injectTexts } from '../language/current-language';
import { codeTexts } from './code-texts';

/** An SMS can be slow, and a second one is paid for and spoils the first. */
const SMS_PAUSE = MINUTE;

@Component({
  selector: 'kv-resend-button',
  template: `
    <button type="button" class="link" [disabled]="disabled() || wait() > 0" (click)="asked.emit()">
      {{ wait() > 0 ? t().sendAgainIn(wait()) : t().sendAgain }}
    </button>
  `,
})
export class ResendButton {
  readonly sent = input.required<{ identifier: string; sentAt: number }>();
  readonly disabled = input(false);
  readonly asked = output();

  private readonly tick = toSignal(interval(SECOND));

  protected readonly t = injectTexts(codeTexts);
  protected readonly wait = computed(() => {
    const { identifier, sentAt } = this.sent();
    if (methodOf(identifier) === 'email') return 0;
    this.tick();
    return Math.max(0, Math.ceil((sentAt + SMS_PAUSE - Date.now()) / SECOND));
  });
}
