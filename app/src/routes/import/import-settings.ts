import { Component, inject, input } from '@angular/core';
import type { Import, ImportOptions } from '#shared/imports/import';
import { factLabels } from '#shared/listings/fact-texts';
import { dealKindNames, typeNames } from '#shared/listings/listing-texts';
import { CheckboxField } from '../../shared/forms/checkbox-field';
import type { Field } from '../../shared/forms/form';
import { optionsOf } from '../../shared/forms/options';
import { SelectField } from '../../shared/forms/select-field';
import { injectTexts } from '../../shared/language/current-language';
import { CurrentImport } from './current-import';
import { fieldOf } from './field-of';
import { ImportColumns } from './import-columns';
import { importTexts, rentUnitNames } from './import-texts';

/** What the user may tell the import before it starts. */
@Component({
  selector: 'kv-import-settings',
  imports: [SelectField, CheckboxField, ImportColumns],
  host: { class: 'stack' },
  templateUrl: './import-settings.html',
})
export class ImportSettings {
  readonly import = input.required<Import>();
  protected readonly current = inject(CurrentImport);
  protected readonly t = injectTexts(importTexts);
  protected readonly labels = injectTexts(factLabels);

  protected readonly type = this.option('type');
  protected readonly dealKind = this.option('dealKind');
  protected readonly rentUnit = this.option('rentUnit');
  protected readonly fetchPhotos = this.option('fetchPhotos');
  protected readonly types = optionsOf(typeNames);
  protected readonly dealKinds = optionsOf(dealKindNames);
  protected readonly rentUnits = optionsOf(rentUnitNames);

  private option<Name extends keyof ImportOptions>(name: Name): Field<ImportOptions[Name]> {
    return fieldOf(
      () => this.current.options()[name],
      (value) => void this.current.changeOptions({ [name]: value }),
    );
  }
}
