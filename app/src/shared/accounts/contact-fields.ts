import { Component, input } from '@angular/core';
import type { Field } from '../forms/form';
import { TextField } from '../forms/text-field';
import { injectTexts } from '../language/current-language';

const texts = { name: { en: 'Name', ru: 'Имя и фамилия' }, phone: { en: 'Phone', ru: 'Телефон' } };

@Component({
  selector: 'kv-contact-fields',
  imports: [TextField],
  host: { class: 'stack' },
  template: `
    <kv-text-field autocomplete="name" [field]="fields().name" [label]="t().name" />
    <kv-text-field
      type="tel"
      autocomplete="tel"
      placeholder="+7 916 123-45-67"
      [field]="fields().phone"
      [label]="t().phone"
    />
  `,
})
export class ContactFields {
  readonly fields = input.required<{ name: Field<string>; phone: Field<string> }>();

  protected readonly t = injectTexts(texts);
}
