import { Component, input } from '@angular/core';
import type { Text, Texts } from '#shared/language/language';
import { NewSavedSearch, type AlertMode } from '#shared/saved-searches/saved-search';
import { ChipsField } from '../forms/chips-field';
import { createForm, type Form } from '../forms/form';
import { optionsOf } from '../forms/options';
import { TextField } from '../forms/text-field';
import { injectTexts } from '../language/current-language';

export const MAX_NAME_LENGTH = 100;

const alertNames: Record<AlertMode, Text> = {
  instant: { en: 'At once', ru: 'Сразу' },
  daily: { en: 'Daily', ru: 'Раз в день' },
  off: { en: 'Never', ru: 'Не сообщать' },
};

const texts = {
  name: { en: 'Name', ru: 'Название' },
  alerts: { en: 'Tell me of new matches', ru: 'Сообщать о новых объявлениях' },
} as const satisfies Texts;

const Settings = NewSavedSearch.pick({ name: true, alerts: true });

type SavedSearchForm = Form<typeof Settings, { name: string; alerts: AlertMode }>;

export const createSavedSearchForm = (): SavedSearchForm => createForm(Settings, { name: '', alerts: 'instant' });

@Component({
  selector: 'kv-saved-search-fields',
  template: `
    <kv-text-field [field]="form().fields.name" [label]="t().name" />
    <kv-chips-field [field]="form().fields.alerts" [label]="t().alerts" [options]="alertOptions" />
  `,
  host: { class: 'stack' },
  imports: [TextField, ChipsField],
})
export class SavedSearchFields {
  readonly form = input.required<SavedSearchForm>();
  protected readonly t = injectTexts(texts);
  protected readonly alertOptions = optionsOf(alertNames);
}
