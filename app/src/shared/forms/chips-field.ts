import { booleanAttribute, Component, computed, input } from '@angular/core';
import { TextPipe } from '../language/pipes';
import { FieldProblem } from './field-problem';
import { LabelledField } from './labelled-field';
import type { Option } from './options';

/** A few choices, all in view. */
@Component({
  selector: 'kv-chips-field',
  imports: [FieldProblem, TextPipe],
  template: `
    <div class="field-head" [id]="id">{{ label() }}</div>
    <div class="cluster" role="group" [attr.aria-labelledby]="id" [attr.aria-describedby]="describedBy">
      @for (option of options(); track option.value) {
        <button
          type="button"
          class="pill"
          [disabled]="disabled()"
          [attr.aria-pressed]="chosen().includes(option.value)"
          (click)="toggle(option.value)"
        >
          {{ option.label | text }}
        </button>
      }
    </div>
    <kv-field-problem [id]="id + '-problem'" [problem]="field().problem()" />
    <p class="field-hint" [id]="id + '-hint'" [textContent]="hint() ?? ''"></p>
  `,
})
export class ChipsField extends LabelledField<unknown> {
  readonly options = input.required<readonly Option<unknown>[]>();
  /** The value is a list. */
  readonly multiple = input(false, { transform: booleanAttribute });
  /** A second tap makes the value null. */
  readonly clearable = input(false, { transform: booleanAttribute });

  protected readonly chosen = computed((): unknown[] => [this.field().value()].flat());

  protected toggle(value: unknown): void {
    const wasChosen = this.chosen().includes(value);
    if (this.multiple()) {
      const values = this.options().map((option) => option.value);
      this.field().set(values.filter((each) => (each === value ? !wasChosen : this.chosen().includes(each))));
    } else {
      this.field().set(wasChosen && this.clearable() ? null : value);
    }
  }
}
