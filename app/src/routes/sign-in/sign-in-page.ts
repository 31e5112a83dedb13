import {
  afterRenderEffect,
  Component,
  computed,
  effect,
  ElementRef,
  inject,
  input,
  linkedSignal,
  signal,
  untracked,
} from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { accountsApi, CODE_DIGITS, WithCode } from '#shared/accounts/accounts-api';
import type { User } from '#shared/accounts/user';
import { asEmailOrPhone, methodOf, wayInOf, type SignInMethod } from '#shared/accounts/way-in';
import { refusalInField } from '../../services/account/refusal-in-field';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { Session } from '../../services/session/session';
import { SignInTrip } from '../../services/session/sign-in-trip';
import { Site } from '../../services/site';
import { CodeField } from '../../shared/accounts/code-field';
import { ResendButton } from '../../shared/accounts/resend-button';
import { WAY_IN_RULES, WayInField } from '../../shared/accounts/way-in-field';
import { createForm } from '../../shared/forms/form';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { afterPaint } from '../../utils/after-paint';
import { formatPhone } from '../../utils/format-phone';
import { AwaitedCode } from './awaited-code';
import { DemoRoles } from './demo-roles';
import { SecondFactor } from './second-factor';
import { signInTexts } from './sign-in-texts';

const EMPTY = { email: '', phone: '', code: '' };

@Component({
  selector: 'kv-sign-in-page',
  imports: [Page, CodeField, ResendButton, WayInField, SecondFactor, DemoRoles],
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
  protected readonly formatPhone = formatPhone;
  protected readonly site = inject(Site).config;
  protected readonly form = createForm(WithCode, EMPTY);
  protected readonly sending = injectWrite();
  protected readonly awaited = inject(AwaitedCode);
  protected readonly method = signal<SignInMethod>('email');
  protected readonly bySms = computed(() => this.method() === 'phone');
  protected readonly isLong = computed(() => (this.awaited.value()?.digits ?? 0) > CODE_DIGITS.short);
  /** Once it is passed the screen keeps this step, since it is about to be left. */
  protected readonly secondFactor = linkedSignal<
    { due: User['secondFactorDue']; isIn: boolean },
    User['secondFactorDue']
  >({
    source: () => ({ due: this.session.secondFactorDue(), isIn: !!this.session.user() }),
    computation: ({ due, isIn }, previous) => (isIn ? (previous?.value ?? null) : due),
  });

  constructor() {
    effect(() => {
      const identifier = this.awaited.value()?.identifier;
      if (!identifier) return;
      const method = methodOf(identifier);
      this.method.set(method);
      untracked(() => this.form.reset({ ...EMPTY, [method]: formatPhone(identifier) }));
    });
    afterRenderEffect(() => {
      if (this.awaited.value()) this.focusField();
    });
  }

  ionViewDidEnter(): void {
    if (!this.secondFactor()) this.focusField();
  }

  protected switchMethod(): void {
    this.form.reset(this.form.value());
    this.method.set(this.bySms() ? 'email' : 'phone');
    void afterPaint().then(() => this.focusField());
  }

  protected signInAs(email: string): void {
    this.method.set('email');
    this.form.reset({ ...EMPTY, email });
    void this.sendCode();
  }

  protected submit(event: Event): void {
    event.preventDefault();
    void (this.awaited.value() ? this.verify() : this.sendCode());
  }

  protected async sendCode(done?: string): Promise<void> {
    const body = this.form.validate(WAY_IN_RULES[this.method()]);
    if (!body) return;
    const sent = await this.sending.run(() => this.api.call(accountsApi.requestCode, { body }), {
      retry: () => this.sendCode(done),
      guest: true,
      form: this.form,
      onRefusal: this.awaited.value()
        ? undefined
        : refusalInField(this.form, 'phone', 'number_unreachable', 'sms_used_up'),
      done,
    });
    if (sent) this.awaited.expect(wayInOf(body).identifier, sent);
  }

  protected async verify(): Promise<void> {
    const [sent, typed] = [this.awaited.value(), this.form.validate()];
    if (!sent || !typed) return;
    const body = { ...asEmailOrPhone(sent.identifier), ...typed };
    const reply = await this.sending.run(() => this.api.call(accountsApi.verifyCode, { body }), {
      retry: () => this.verify(),
      guest: true,
      onRefusal: refusalInField(this.form, 'code', 'wrong_code'),
    });
    if (!reply) return;

    const { token, user, isNew } = reply;
    await this.awaited.markUsed();
    const { replacedAnother } = await this.session.begin(token, user);
    if (replacedAnother) location.replace(user.secondFactorDue ? '/sign-in' : isNew ? '/profile-setup' : '/account');
    else if (user.secondFactorDue) this.awaited.giveUp();
    else await this.goOn();
  }

  protected async enter(user: User): Promise<void> {
    this.session.setUser(user);
    await this.goOn();
  }

  private async goOn(): Promise<void> {
    if (this.session.isReady()) await this.trip.finish(this.next());
    else await this.nav.navigateForward('/profile-setup', { replaceUrl: true, queryParams: { next: this.next() } });
  }

  private focusField(): void {
    this.host.querySelector('input')?.focus();
  }
}
