import { Component, computed, inject, signal } from '@angular/core';
import type { Observable } from 'rxjs';
import { accountsApi, CODE_DIGITS, WithCode } from '#shared/accounts/accounts-api';
import { asEmailOrPhone, methodOf, wayInOf, type EmailOrPhone, type SignInMethod } from '#shared/accounts/way-in';
import { refusalInField } from '../../services/account/refusal-in-field';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { CodeField } from '../../shared/accounts/code-field';
import { ResendButton } from '../../shared/accounts/resend-button';
import { WAY_IN_RULES, WayInField } from '../../shared/accounts/way-in-field';
import { createForm } from '../../shared/forms/form';
import { injectTexts } from '../../shared/language/current-language';
import { Sheet } from '../../shared/layout/sheet';
import { afterPaint } from '../../utils/after-paint';
import { formatPhone } from '../../utils/format-phone';
import { proofTexts } from './privacy-texts';

interface ProofRequest {
  heading: string;
  why: string;
  /** The user's own ways in, to choose from. */
  known?: string[];
  /** A new way in, to be typed. */
  typed?: { method: SignInMethod; initial: string };
  done?: string;
  /** Another way out of the sheet, which closes it first. */
  instead?: { label: string; run: () => unknown };
  use: (proof: EmailOrPhone & { code: string }) => Observable<unknown>;
}

const EMPTY = { email: '', phone: '', code: '' };

/** Sends a code to an address or number, and takes it back. */
@Component({
  selector: 'kv-proof-sheet',
  imports: [Sheet, CodeField, ResendButton, WayInField],
  templateUrl: './proof-sheet.html',
  styles:
    ':host { display: contents; } b { display: inline-block; } .cluster { justify-content: space-between; gap: 1.5rem 1rem; padding-block: 0.5rem; }',
})
export class ProofSheet {
  private readonly api = inject(Api);
  private settle?: (isProved: boolean) => void;

  protected readonly t = injectTexts(proofTexts);
  protected readonly formatPhone = formatPhone;
  protected readonly form = createForm(WithCode, EMPTY);
  protected readonly sending = injectWrite();
  protected readonly isOpen = signal(false);
  protected readonly request = signal<ProofRequest | undefined>(undefined);
  protected readonly sent = signal<{ identifier: string; digits: number; sentAt: number } | undefined>(undefined);
  protected readonly bySms = computed(() => methodOf(this.sent()?.identifier ?? '') === 'phone');
  protected readonly isLong = computed(() => (this.sent()?.digits ?? 0) > CODE_DIGITS.short);

  /** Says whether the code was used. */
  ask(request: ProofRequest): Promise<boolean> {
    const { typed } = request;
    this.settle?.(false);
    this.form.reset({ ...EMPTY, ...(typed && { [typed.method]: typed.initial }) });
    this.sent.set(undefined);
    this.request.set(request);
    this.isOpen.set(true);
    return new Promise((resolve) => (this.settle = resolve));
  }

  protected close(isProved = false): void {
    this.isOpen.set(false);
    this.settle?.(isProved);
  }

  protected submit(): void {
    const method = this.request()?.typed?.method;
    if (this.sent()) void this.prove();
    else if (method) {
      const valid = this.form.validate(WAY_IN_RULES[method]);
      if (valid) void this.sendCode(wayInOf(valid).identifier);
    }
  }

  protected async sendCode(identifier: string, done?: string): Promise<void> {
    const body = asEmailOrPhone(identifier);
    const options = { retry: () => this.sendCode(identifier, done), guest: true, done };
    const reply = await this.sending.run(() => this.api.call(accountsApi.requestCode, { body }), options);
    if (!reply) return;
    this.form.reset({ ...this.form.value(), code: '' });
    this.sent.set({ identifier, digits: reply.digits, sentAt: Date.now() });
    await afterPaint();
    document.querySelector<HTMLElement>('ion-modal kv-code-field input')?.focus();
  }

  protected async prove(): Promise<void> {
    const [request, sent, typed] = [this.request(), this.sent(), this.form.validate()];
    if (!request || !sent || !typed) return;
    const reply = await this.sending.run(() => request.use({ ...asEmailOrPhone(sent.identifier), ...typed }), {
      retry: () => this.prove(),
      guest: true,
      done: request.done,
      onRefusal: refusalInField(
        this.form,
        'code',
        'wrong_code',
        'way_in_taken',
        'way_in_suspended',
        'way_in_holds_role',
      ),
    });
    if (reply) this.close(true);
  }
}
