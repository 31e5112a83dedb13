import { Component, input } from '@angular/core';
import * as z from 'zod';
import { Email } from '#shared/accounts/user';
import { MobilePhone, type SignInMethod } from '#shared/accounts/way-in';
import type { Field } from '../forms/form';
import { TextField } from '../forms/text-field';
import { injectTexts } from '../language/current-language';
import { codeTexts } from './code-texts';

/** Each checks only the field that is shown. */
export const WAY_IN_RULES = { email: z.object({ email: Email }), phone: z.object({ phone: MobilePhone }) };

@Component({
  selector: 'kv-way-in-field',
  imports: [TextField],
  styles: ':host { display: block; }',
  template: `
    @if (method() === 'email') {
      <kv-text-field
        type="email"
        autocomplete="email"
        placeholder="name@example.ru"
        [field]="fields().email"
        [label]="t().email"
      />
    } @else {
      <kv-text-field
        type="tel"
        autocomplete="tel"
        placeholder="+7 916 123-45-67"
        [field]="fields().phone"
        [label]="t().phone"
      />
    }
  `,
})
export class WayInField {
  readonly method = input.required<SignInMethod>();
  readonly fields = input.required<Record<SignInMethod, Field<string>>>();

  protected readonly t = injectTexts(codeTexts);
}
