import { Component, input } from '@angular/core';
import type { Field } from '../forms/form';
import type { Option } from '../forms/options';
import { SelectField } from '../forms/select-field';
import { injectTexts } from '../language/current-language';

const texts = {
  label: { en: 'New listings belong to', ru: 'Кому принадлежат новые объявления' },
  me: { en: 'Me personally', ru: 'Мне лично' },
};

export const holderOptions = (memberships: readonly { companyId: string; name: string }[] = []): Option<string>[] =>
  memberships.map(({ companyId, name }) => ({ value: companyId, label: name }));

/** Chooses between the user and one of their companies. */
@Component({
  selector: 'kv-holder-field',
  imports: [SelectField],
  template: '<kv-select-field [field]="field()" [label]="t().label" [options]="companies()" [emptyLabel]="t().me" />',
})
export class HolderField {
  readonly field = input.required<Field<string | null | undefined>>();
  readonly companies = input.required<Option<string>[]>();
  protected readonly t = injectTexts(texts);
}
