import { Component, effect, input, output } from '@angular/core';
import { ShortlistName } from '#shared/shortlists/shortlists-api';
import { createForm } from '../forms/form';
import { TextField } from '../forms/text-field';
import { injectTexts } from '../language/current-language';
import { shortlistTexts } from './shortlist-texts';

@Component({
  selector: 'kv-shortlist-name-form',
  imports: [TextField],
  template: `
    <form class="stack" (submit)="$event.preventDefault(); send()">
      <kv-text-field [field]="form.fields.name" [label]="label()" [placeholder]="t().nameExample" [maxLength]="80" />
      <button class="btn" [class.primary]="isPrimary()" [disabled]="disabled()">{{ action() }}</button>
    </form>
  `,
})
export class NameForm {
  readonly name = input('');
  readonly label = input.required<string>();
  readonly action = input.required<string>();
  readonly disabled = input.required<boolean>();
  readonly isPrimary = input(true);
  readonly named = output<string>();

  protected readonly t = injectTexts(shortlistTexts);
  protected readonly form = createForm(ShortlistName, { name: '' });

  constructor() {
    effect(() => this.form.reset({ name: this.name() }));
  }

  isTyped(): boolean {
    return this.form.value().name.trim() !== this.name();
  }

  send(): void {
    const valid = this.form.validate();
    if (valid) this.named.emit(valid.name);
  }
}
