import { afterRenderEffect, Component, computed, effect, ElementRef, inject, input, untracked } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { accountsApi, CODE_DIGITS } from '#shared/accounts/accounts-api';
import { inFours } from '#shared/accounts/in-fours';
import { Api } from '../../services/api/api';
import type { ApiFailure } from '../../services/api/api-failure';
import { injectWrite } from '../../services/api/write';
import { Session } from '../../services/session/session';
import { SignInTrip } from '../../services/session/sign-in-trip';
import { Site } from '../../services/site';
import { createForm } from '../../shared/forms/form';
import { TextField } from '../../shared/forms/text-field';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { AwaitedCode } from './awaited-code';
import { signInTexts } from './sign-in-texts';

const digitsOf = (typed: string): string => typed.replace(/\D/g, '');

@Component({
  selector: 'kv-sign-in-page',
  imports: [Page, TextField],
  providers: [AwaitedCode],
  templateUrl: './sign-in-page.html',
  styleUrl: './sign-in.scss',
})
export class SignInPage {
  /** The screen to open afterwards. */
  readonly next = input<string>();

  private readonly api = inject(Api);
  private readonly session = inject(Session);
  private readonly trip = inject(SignInTrip);
  private readonly nav = inject(NavController);
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  protected readonly t = injectTexts(signInTexts);
  protected readonly site = inject(Site).config;
  protected readonly form = createForm(accountsApi.verifyCode.body, { email: '', code: '' });
  protected readonly sending = injectWrite();
  protected readonly awaited = inject(AwaitedCode);
  protected readonly sentTo = computed(() => this.awaited.value()?.email);
  protected readonly digits = computed(() => this.awaited.value()?.digits ?? CODE_DIGITS.short);
  protected readonly isLong = computed(() => this.digits() > CODE_DIGITS.short);

  constructor() {
    effect(() => {
      const email = this.awaited.value()?.email;
      if (email) untracked(() => this.form.reset({ email, code: '' }));
    });
    afterRenderEffect(() => {
      if (this.sentTo()) this.focusField();
    });
    effect(() => {
      const typed = digitsOf(this.form.fields.code.value());
      if (typed.length === this.digits()) untracked(() => void this.verify());
    });
  }

  ionViewDidEnter(): void {
    this.focusField();
  }

  protected submit(event: Event): void {
    event.preventDefault();
    void (this.sentTo() ? this.verify() : this.sendCode());
  }

  /** The caret stays after the digit that it followed. */
  protected spaceLongCode({ target: input }: Event): void {
    if (!this.isLong() || !(input instanceof HTMLInputElement)) return;
    const caret = inFours(digitsOf(input.value.slice(0, input.selectionEnd ?? undefined))).length;
    input.value = inFours(digitsOf(input.value));
    input.setSelectionRange(caret, caret);
    this.form.fields.code.set(input.value);
  }

  protected async sendCode(done?: string): Promise<void> {
    const body = this.form.validate(accountsApi.requestCode.body);
    if (!body) return;
    const sent = await this.sending.run(() => this.api.call(accountsApi.requestCode, { body }), {
      retry: () => this.sendCode(done),
      guest: true,
      form: this.form,
      done,
    });
    if (sent) this.awaited.expect(body.email, sent);
  }

  private async verify(): Promise<void> {
    const body = this.form.validate();
    if (!body) return;
    const onRefusal = ({ code, message }: ApiFailure): boolean => {
      if (code === 'wrong_code') this.form.showProblems({ code: message });
      return code === 'wrong_code';
    };
    const reply = await this.sending.run(() => this.api.call(accountsApi.verifyCode, { body }), {
      retry: () => this.verify(),
      guest: true,
      onRefusal,
    });
    if (!reply) return;

    await this.awaited.markUsed();
    const { replacedAnother } = await this.session.begin(reply.token, reply.user);
    if (replacedAnother) location.replace(reply.isNew ? '/profile-setup' : '/account');
    else if (reply.isNew)
      await this.nav.navigateForward('/profile-setup', { replaceUrl: true, queryParams: { next: this.next() } });
    else await this.trip.finish(this.next());
  }

  private focusField(): void {
    this.host.querySelector('input')?.focus();
  }
}
