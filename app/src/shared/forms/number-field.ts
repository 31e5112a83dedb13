import { booleanAttribute, Component, effect, input, linkedSignal, untracked } from '@angular/core';
import { formatNumber } from '#shared/language/numbers';
import { readTypedNumber } from '#shared/language/typed-number';
import { injectLanguage } from '../language/current-language';
import { FieldProblem } from './field-problem';
import { LabelledField } from './labelled-field';

/** Half a phone's width would cut off a billion. */
export const needsWholeRow = (value: number | null | undefined): boolean => (value ?? 0) >= 1e9;

/** Takes a number as people type it, such as `1 200 000` or `75,5`. Empty is null. */
@Component({
  selector: 'kv-number-field',
  imports: [FieldProblem],
  template: `
    <div class="field-head">
      <label [for]="id">{{ label() }}</label>
    </div>
    <div class="control with-unit" [style.--letters]="typed().length + (unit()?.length ?? 0) || null">
      <input
        #line
        autocomplete="off"
        [id]="id"
        [value]="typed()"
        [placeholder]="placeholder()"
        [disabled]="disabled()"
        [attr.inputmode]="signed() ? 'text' : 'decimal'"
        [attr.aria-invalid]="!!field().problem()"
        [attr.aria-describedby]="id + '-unit ' + describedBy"
        (input)="enter(line.value)"
        (blur)="tidy()"
      />
      <span class="muted" [id]="id + '-unit'">{{ unit() }}</span>
    </div>
    <kv-field-problem [id]="id + '-problem'" [problem]="field().problem()" />
    <p class="field-hint" [id]="id + '-hint'" [textContent]="hint() ?? ''"></p>
  `,
})
export class NumberField extends LabelledField<number | null | undefined> {
  readonly placeholder = input('');
  readonly unit = input<string>();
  /** The number may be negative, and a phone's decimal keypad has no minus. */
  readonly signed = input(false, { transform: booleanAttribute });
  /** A year has no space after its thousands. */
  readonly ungrouped = input(false, { transform: booleanAttribute });

  private readonly language = injectLanguage();

  /** The text stays as typed for as long as it means the field's value. */
  protected readonly typed = linkedSignal<number | null, string>({
    source: () => this.field().value() ?? null,
    computation: (value, previous) =>
      previous && (readTypedNumber(previous.value).value ?? null) === value ? previous.value : this.written(value),
  });

  constructor() {
    super();
    effect((onCleanup) => {
      const field = this.field();
      const { problem } = readTypedNumber(this.typed());
      if (!problem) return;
      untracked(() => field.setUnreadable(problem));
      onCleanup(() => field.setUnreadable(undefined));
    });
  }

  protected enter(text: string): void {
    this.field().set(readTypedNumber(text).value ?? null);
    this.typed.set(text);
  }

  protected tidy(): void {
    const { value } = readTypedNumber(this.typed());
    if (value !== undefined) this.typed.set(this.written(value));
  }

  /** Thousands are spaced in both languages, and three decimals get a fourth, since `1,200` reads two ways. */
  private written(value: number | null): string {
    if (value === null || this.ungrouped()) return String(value ?? '');
    const spaced = formatNumber(value, 'ru', 6).replace(/^(−?[1-9]\d{0,2},\d{3})$/, (ambiguous) => `${ambiguous}0`);
    return this.language() === 'en' ? spaced.replace(',', '.') : spaced;
  }
}
