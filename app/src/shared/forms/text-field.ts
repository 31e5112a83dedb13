import { booleanAttribute, Component, computed, input } from '@angular/core';
import { FieldProblem } from './field-problem';
import { LabelledField } from './labelled-field';

@Component({ selector: 'kv-text-field', imports: [FieldProblem], templateUrl: './text-field.html' })
export class TextField extends LabelledField<string | null | undefined> {
  readonly type = input<'text' | 'email' | 'tel' | 'url' | 'date' | 'time'>('text');
  readonly placeholder = input('');
  readonly autocomplete = input('off');
  readonly inputmode = input<string>();
  /** Makes it a text area. */
  readonly rows = input<number>();
  /** Shows a count near the limit. Longer text is not cut off, so that nothing pasted is lost unseen. */
  readonly maxLength = input<number>();
  /** Empty text is null. */
  readonly nullable = input(false, { transform: booleanAttribute });

  /** Drawn as text with an e-mail's keypad: Chrome's own e-mail field turns `почта.рф` into Punycode as it is typed. */
  protected readonly isEmail = computed(() => this.type() === 'email');

  protected enter(text: string): void {
    this.field().set(text === '' && this.nullable() ? null : text);
  }
}
