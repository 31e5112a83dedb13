import { Component, computed, inject, input, output } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { callOutline, mailOutline } from 'ionicons/icons';
import type { User } from '#shared/accounts/user';
import type { SignInMethod } from '#shared/accounts/way-in';
import { Site } from '../../services/site';
import { injectTexts } from '../../shared/language/current-language';
import { formatPhone } from '../../utils/format-phone';
import { waysInTexts } from './privacy-texts';

@Component({
  selector: 'kv-ways-in-list',
  imports: [IonIcon],
  styles: '.list-row { flex-wrap: wrap; } .grow { flex-basis: 7rem; } span.small { display: block; }',
  template: `
    <section class="stack" aria-labelledby="ways-in">
      <h2 id="ways-in" class="section-title">{{ t().title }}</h2>
      <div class="card flush" role="list">
        @for (way of ways(); track way.method) {
          <div class="list-row" role="listitem">
            <ion-icon aria-hidden="true" [icon]="way.icon" />
            <span class="grow" [id]="'way-in-' + way.method">
              <b>{{ t()[way.method] }}</b>
              <span class="small muted user-text">{{ way.identifier ? formatPhone(way.identifier) : way.gain }}</span>
            </span>
            <button
              type="button"
              class="btn small soft"
              [attr.aria-describedby]="'way-in-' + way.method"
              [disabled]="disabled()"
              (click)="chosen.emit(way.method)"
            >
              {{ way.identifier ? t().change : t().add }}
            </button>
          </div>
        }
      </div>
    </section>
  `,
})
export class WaysInList {
  readonly user = input.required<User>();
  readonly disabled = input(false);
  readonly chosen = output<SignInMethod>();

  private readonly site = inject(Site).config;

  protected readonly t = injectTexts(waysInTexts);
  protected readonly formatPhone = formatPhone;
  protected readonly ways = computed(() => {
    const [{ email, provedPhone }, site, t] = [this.user(), this.site(), this.t()];
    const byEmail = { method: 'email', icon: mailOutline, identifier: email, gain: t.emailGain } as const;
    const gain = site?.needsProvedPhone ? t.phoneNeeded : t.phoneGain;
    const byPhone = { method: 'phone', icon: callOutline, identifier: provedPhone, gain } as const;
    return site?.hasPhoneSignIn || provedPhone ? [byEmail, byPhone] : [byEmail];
  });
}
