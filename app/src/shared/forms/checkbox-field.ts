import { Component, input } from '@angular/core';
import { FieldProblem } from './field-problem';
import type { Field } from './form';

/** A tick box, labelled by its content. */
@Component({
  selector: 'kv-checkbox-field',
  imports: [FieldProblem],
  host: { class: 'field' },
  template: `
    <label class="tick">
      <input
        #box
        type="checkbox"
        [checked]="field().value()"
        [attr.aria-invalid]="!!field().problem()"
        (change)="field().set(box.checked)"
      />
      <span><ng-content /></span>
    </label>
    <kv-field-problem [problem]="field().problem()" />
  `,
})
export class CheckboxField {
  readonly field = input.required<Field<boolean | null | undefined>>();
}
