import { Component, inject } from '@angular/core';
import { fieldOf } from '../../shared/forms/field-of';
import { ChipsField } from '../../shared/forms/chips-field';
import { optionsOf } from '../../shared/forms/options';
import { CurrentLanguage, injectTexts } from '../../shared/language/current-language';
import { Appearance } from '../../shared/layout/appearance';
import { accountTexts, languageNames, themeNames } from './account-texts';

@Component({
  selector: 'kv-device-preferences',
  imports: [ChipsField],
  template: `
    <section class="card" [attr.aria-label]="t().settings">
      <kv-chips-field [field]="language" [label]="t().language" [options]="languages" />
      <kv-chips-field [field]="theme" [label]="t().theme" [options]="themes" />
    </section>
  `,
})
export class DevicePreferences {
  private readonly current = inject(CurrentLanguage);
  private readonly appearance = inject(Appearance);

  protected readonly t = injectTexts(accountTexts);
  protected readonly languages = optionsOf(languageNames);
  protected readonly themes = optionsOf(themeNames);
  protected readonly language = fieldOf(this.current.value, (language) => this.current.chosen.set(language));
  protected readonly theme = fieldOf(this.appearance.theme, (theme) => this.appearance.theme.set(theme));
}
