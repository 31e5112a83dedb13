import { Component, computed, effect, input, output, untracked } from '@angular/core';
import { CODE_DIGITS } from '#shared/accounts/accounts-api';
import { inFours } from '#shared/accounts/in-fours';
import { readSmsCode } from '../../utils/read-sms-code';
import type { Field } from '../forms/form';
import { TextField } from '../forms/text-field';

const digitsOf = (typed: string): string => typed.replace(/\D/g, '');

/** Takes a one-time code, and says when all its digits are there. */
@Component({
  selector: 'kv-code-field',
  imports: [TextField],
  styles: `
    :host {
      display: block;
      --kv-control-size: 1.5rem;
      --kv-control-spacing: 0.3em;
    }
    .long {
      --kv-control-size: min(1.25rem, 6vw);
      --kv-control-spacing: 0;
    }
  `,
  template: `
    <kv-text-field
      inputmode="numeric"
      autocomplete="one-time-code"
      [class.long]="isLong()"
      [field]="field()"
      [label]="label()"
      [placeholder]="isLong() ? '0000 0000 0000 0000' : ''"
      [hint]="hint()"
      (input)="spaceLongCode($event)"
    />
  `,
})
export class CodeField {
  readonly field = input.required<Field<string>>();
  readonly label = input.required<string>();
  readonly hint = input<string>();
  readonly digits = input<number>(CODE_DIGITS.short);
  readonly bySms = input(false);
  readonly filled = output();

  protected readonly isLong = computed(() => this.digits() > CODE_DIGITS.short);

  constructor() {
    effect(() => {
      if (digitsOf(this.field().value()).length === this.digits()) untracked(() => this.filled.emit());
    });
    effect((onCleanup) => {
      if (!this.bySms()) return;
      const waiting = new AbortController();
      void readSmsCode(waiting.signal).then((code) => code && this.field().set(code));
      onCleanup(() => waiting.abort());
    });
  }

  /** The caret stays after the digit that it followed. */
  protected spaceLongCode({ target: input }: Event): void {
    if (!this.isLong() || !(input instanceof HTMLInputElement)) return;
    const caret = inFours(digitsOf(input.value.slice(0, input.selectionEnd ?? undefined))).length;
    input.value = inFours(digitsOf(input.value));
    input.setSelectionRange(caret, caret);
    this.field().set(input.value);
  }
}
