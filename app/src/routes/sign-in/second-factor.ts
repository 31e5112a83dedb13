import { afterNextRender, Component, computed, ElementRef, inject, input, output } from '@angular/core';
import { encode } from 'uqr';
import { accountsApi, WithCode } from '#shared/accounts/accounts-api';
import type { User } from '#shared/accounts/user';
import { refusalInField } from '../../services/account/refusal-in-field';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { Session } from '../../services/session/session';
import { CodeField } from '../../shared/accounts/code-field';
import { createForm } from '../../shared/forms/form';
import { injectTexts } from '../../shared/language/current-language';
import { ReadState } from '../../shared/states/read-state';
import { secondFactorTexts } from './sign-in-texts';

function drawQr(text: string): { viewBox: string; path: string } {
  const { size, data } = encode(text, { border: 3 });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return { viewBox: `0 0 ${size} ${size}`, path: squares.join('') };
}

/** The last step of a curator's sign-in, which the first time also sets the authenticator up. */
@Component({
  selector: 'kv-second-factor',
  imports: [CodeField, ReadState],
  templateUrl: './second-factor.html',
  styleUrls: ['./sign-in.scss', './second-factor.scss'],
})
export class SecondFactor {
  readonly due = input.required<NonNullable<User['secondFactorDue']>>();
  readonly passed = output<User>();

  private readonly api = inject(Api);
  private readonly session = inject(Session);

  protected readonly t = injectTexts(secondFactorTexts);
  protected readonly form = createForm(WithCode, { code: '' });
  protected readonly sending = injectWrite();
  protected readonly offer = injectRead(() =>
    this.session.secondFactorDue() === 'enrol' ? this.api.call(accountsApi.offerAuthenticator) : null,
  );
  protected readonly offered = computed(() => {
    const offer = this.offer.value();
    return offer && { ...drawQr(offer.uri), uri: offer.uri, key: offer.secret.replace(/.{4}(?!$)/g, '$& ') };
  });

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // A keyboard would cover the picture.
    afterNextRender(() => this.due() === 'verify' && host.querySelector('input')?.focus());
  }

  protected async pass(): Promise<void> {
    const body = this.form.validate();
    if (!body) return;
    const user = await this.sending.run(() => this.api.call(accountsApi.passSecondFactor, { body }), {
      retry: () => this.pass(),
      guest: true,
      onRefusal: refusalInField(this.form, 'code', 'wrong_authenticator_code'),
    });
    if (user) this.passed.emit(user);
  }

  /** The server lets an unfinished sign-in lapse by itself. */
  protected giveUp(): void {
    this.session.expire(this.session.token());
  }
}
