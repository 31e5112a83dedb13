import { Component, computed, inject, input } from '@angular/core';
import { factLabels, factUnits } from '#shared/listings/fact-texts';
import { EMPTY_FACTS, type FactName } from '#shared/listings/listing-facts';
import { ChipsField } from '../../../shared/forms/chips-field';
import type { Field } from '../../../shared/forms/form';
import { NumberField } from '../../../shared/forms/number-field';
import { TextField } from '../../../shared/forms/text-field';
import { injectLanguage } from '../../../shared/language/current-language';
import { CHOICES, NUMBER_HINTS, TEXT_CONTROLS } from '../../../shared/listings/fact-controls';
import { FieldRemark } from './field-remark';
import { formTexts } from './form-texts';
import { ListingEditor } from './listing-editor';

const LONG: FactName[] = ['cadastralNumber', 'minAreaM2', 'availableFrom', 'tenantName', 'tenantBusiness', 'tenantInn'];

/** The control that suits one fact, with the curator's remark on it. */
@Component({
  selector: 'kv-fact-field',
  imports: [ChipsField, FieldRemark, NumberField, TextField],
  host: {
    '[class.whole-row]': '(choices()?.length ?? 0) > 2',
    '[class.long]': 'isLong()',
    '[class.has-note]': 'hasNote()',
  },
  template: `
    @if (choices(); as options) {
      <kv-chips-field [field]="choiceField()" [label]="label()" [options]="options" [clearable]="optional()" />
    } @else if (textControl(); as control) {
      <kv-text-field
        [field]="textField()"
        [label]="label()"
        [hint]="hint()"
        [placeholder]="placeholder() ?? control.placeholder ?? ''"
        [type]="control.type ?? 'text'"
        [inputmode]="control.inputmode"
        [rows]="control.rows"
        [maxLength]="control.maxLength"
        [nullable]="isNullable()"
      />
    } @else {
      <kv-number-field
        [field]="numberField()"
        [label]="label()"
        [hint]="hint() ?? ownHint()"
        [unit]="unit()"
        [signed]="name() === 'floor'"
      />
    }
    <kv-field-remark [names]="[name()]" />
  `,
  styles: `
    :host {
      display: block;
      min-width: 0;
    }

    :host(.whole-row) {
      grid-column: 1 / -1;
    }

    /* Half of a phone's width does not hold a million roubles and their unit, or a cadastral number. */
    @media not all and (min-width: 992px) {
      :host(.long) {
        grid-column: 1 / -1;
      }
    }
  `,
})
export class FactField {
  private readonly editor = inject(ListingEditor);
  private readonly language = injectLanguage();

  readonly name = input.required<FactName>();
  readonly optional = input(false);
  readonly hint = input<string>();
  readonly placeholder = input<string>();

  protected readonly field = computed(() => this.editor.fields[this.name()] as Field<unknown>);
  protected readonly choiceField = computed((): Field<unknown> => {
    const field = this.field();
    return {
      ...field,
      problem: computed(() => (field.value() === null ? field.problem() && formTexts.chooseOne : field.problem())),
    };
  });
  protected readonly textField = computed(() => this.field() as Field<string | null>);
  protected readonly numberField = computed(() => this.field() as Field<number | null>);
  protected readonly hasNote = computed(
    () => !!(this.field().problem() ?? this.editor.base()?.fieldRemarks[this.name()]),
  );
  protected readonly choices = computed(() => CHOICES[this.name()]);
  protected readonly textControl = computed(() => TEXT_CONTROLS[this.name()]);
  protected readonly isNullable = computed(() => EMPTY_FACTS[this.name()] === null);
  protected readonly label = computed(() => factLabels[this.name()][this.language()]);
  protected readonly ownHint = computed(() => NUMBER_HINTS[this.name()]?.[this.language()]);
  protected readonly unit = computed(() => factUnits[this.name()]?.[this.language()]);
  protected readonly isLong = computed(() => LONG.includes(this.name()) || this.unit()?.startsWith('₽'));
}
