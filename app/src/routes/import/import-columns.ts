import { Component, computed, inject, input, signal } from '@angular/core';
import type { ImportOptions, Layout } from '#shared/imports/import';
import { IMPORT_FIELDS, importFieldNames, type ImportField } from '#shared/imports/import-fields';
import { fieldOf } from '../../shared/forms/field-of';
import { SelectField } from '../../shared/forms/select-field';
import { injectTexts } from '../../shared/language/current-language';
import { Sheet } from '../../shared/layout/sheet';
import { CurrentImport } from './current-import';
import { importTexts } from './import-texts';

/** How the file's columns were understood, and a sheet in which to put that right. */
@Component({
  selector: 'kv-import-columns',
  imports: [SelectField, Sheet],
  templateUrl: './import-columns.html',
  styles: '.chip { flex: initial; } .cluster { gap: 4px; } s { font-weight: 400; }',
})
export class ImportColumns {
  readonly layouts = input.required<Layout[]>();
  protected readonly current = inject(CurrentImport);
  protected readonly t = injectTexts(importTexts);
  protected readonly names = injectTexts(importFieldNames);
  protected readonly isOpen = signal(false);
  private readonly chosen = signal<NonNullable<ImportOptions['columns']>>({});

  protected readonly columns = computed(() => this.layouts().flatMap(({ columns }) => columns));
  protected readonly takenCount = computed(() => this.columns().filter(({ field }) => field).length);
  protected readonly headers = computed(() => [...new Map(this.columns().map((each) => [each.header, each])).values()]);

  protected readonly fieldOptions = computed(() =>
    IMPORT_FIELDS.map((value) => ({ value, label: this.names()[value] })).toSorted((one, other) =>
      one.label.localeCompare(other.label),
    ),
  );

  protected readonly editors = computed(() =>
    this.layouts().map(({ sheets, columns }) => ({
      sheets: sheets.join(', '),
      columns: columns.map(({ key, header, sample, field }) => ({
        header,
        sample,
        field: fieldOf<ImportField | null | undefined>(
          () => (key in this.chosen() ? this.chosen()[key] : field),
          (value) => this.chosen.update((chosen) => ({ ...chosen, [key]: value ?? null })),
        ),
      })),
    })),
  );

  protected edit(): void {
    this.chosen.set({});
    this.isOpen.set(true);
  }

  protected apply(): void {
    this.isOpen.set(false);
    void this.current.changeOptions({ columns: { ...this.current.options().columns, ...this.chosen() } });
  }
}
