import { Component, inject } from '@angular/core';
import { ChipsField } from '../../shared/forms/chips-field';
import { fieldOver } from './field-over';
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

  protected readonly t = injectTexts(accountTexts);
  protected readonly languages = optionsOf(languageNames);
  protected readonly themes = optionsOf(themeNames);
  protected readonly language = fieldOver(this.current.chosen, this.current.value);
  protected readonly theme = fieldOver(inject(Appearance).theme);
}
