import { booleanAttribute, Directive, input } from '@angular/core';
import type { Field } from './form';

let fieldsMade = 0;

/** What every labelled control has. */
@Directive({ host: { class: 'field' } })
export abstract class LabelledField<T> {
  readonly field = input.required<Field<T>>();
  readonly label = input.required<string>();
  readonly hint = input<string>();
  readonly disabled = input(false, { transform: booleanAttribute });

  protected readonly id = `field-${++fieldsMade}`;
  protected readonly describedBy = `${this.id}-problem ${this.id}-hint`;
}
