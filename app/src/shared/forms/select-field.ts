import { Component, computed, input } from '@angular/core';
import { TextPipe } from '../language/pipes';
import { FieldProblem } from './field-problem';
import { LabelledField } from './labelled-field';
import type { Option } from './options';

@Component({
  selector: 'kv-select-field',
  imports: [FieldProblem, TextPipe],
  template: `
    <div class="field-head">
      <label [for]="id">{{ label() }}</label>
    </div>
    <select
      #select
      class="control"
      [id]="id"
      [disabled]="disabled()"
      [attr.aria-invalid]="!!field().problem()"
      [attr.aria-describedby]="describedBy"
      (change)="choose(select.selectedIndex)"
    >
      @for (choice of choices(); track choice.value) {
        <option [value]="choice.value ?? ''" [selected]="choice.value === (field().value() ?? null)">
          {{ choice.label | text }}
        </option>
      }
    </select>
    <kv-field-problem [id]="id + '-problem'" [problem]="field().problem()" />
    <p class="field-hint" [id]="id + '-hint'" [textContent]="hint() ?? ''"></p>
  `,
})
export class SelectField extends LabelledField<unknown> {
  readonly options = input.required<readonly Option<unknown>[]>();
  /** Adds a choice for null. */
  readonly emptyLabel = input<string>();

  protected readonly choices = computed(() => {
    const isChosen = this.options().some(({ value }) => value === this.field().value());
    const label = this.emptyLabel() ?? (isChosen ? undefined : '');
    return label === undefined ? this.options() : [{ value: null, label }, ...this.options()];
  });

  protected choose(index: number): void {
    this.field().set(this.choices()[index]?.value);
  }
}
