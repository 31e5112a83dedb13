import { Component, computed, inject } from '@angular/core';
import { catchError, of } from 'rxjs';
import { buildingsApi } from '#shared/buildings/buildings-api';
import { factLabels } from '#shared/listings/fact-texts';
import { allPages } from '../../../services/api/all-pages';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { Session } from '../../../services/session/session';
import { SelectField } from '../../../shared/forms/select-field';
import { injectTexts } from '../../../shared/language/current-language';
import { FactField } from './fact-field';
import { FieldRemark } from './field-remark';
import { formTexts } from './form-texts';
import { ListingEditor } from './listing-editor';

/** Puts the listing in one of the owner's buildings. An owner who has none sees nothing. */
@Component({
  selector: 'kv-building-field',
  imports: [FactField, FieldRemark, SelectField],
  host: { class: 'stack', '[style.display]': 'options().length > 0 ? null : "none"' },
  template: `
    @if (options().length > 0) {
      <div>
        <kv-select-field
          [field]="field"
          [label]="t().buildingId"
          [options]="options()"
          [emptyLabel]="t().noBuilding"
          [hint]="field.value() ? form.value().address : undefined"
        />
        <kv-field-remark [names]="['buildingId']" />
      </div>
    }
    @if (field.value()) {
      <kv-fact-field name="unit" />
    }
  `,
})
export class BuildingField {
  private readonly api = inject(Api);
  private readonly session = inject(Session);
  private readonly editor = inject(ListingEditor);

  protected readonly t = injectTexts({ buildingId: factLabels.buildingId, noBuilding: formTexts.noBuilding });
  protected readonly form = this.editor.form;
  protected readonly field = { ...this.form.fields.buildingId, set: (id: string | null): void => this.choose(id) };
  private readonly buildings = injectRead(() =>
    this.session.isReady()
      ? allPages((cursor) => this.api.call(buildingsApi.mine, { query: { cursor } })).pipe(catchError(() => of([])))
      : null,
  );

  /** The chosen one is there even when the list could not be read. */
  protected readonly options = computed(() => {
    const options = (this.buildings.value() ?? []).map(({ id, name }) => ({ value: id, label: name }));
    const chosen = this.field.value();
    if (!chosen || options.some(({ value }) => value === chosen)) return options;
    return [{ value: chosen, label: this.editor.base()?.buildingName ?? this.form.value().address }, ...options];
  });

  private choose(buildingId: string | null): void {
    this.form.patch({ buildingId });
    const building = this.buildings.value()?.find(({ id }) => id === buildingId);
    if (!building) return;
    this.editor.chosenCompanyId.set(building.companyId);
    const { address, city, lat, lon, pointSource, description, photos } = building;
    this.form.patch({
      address,
      city,
      lat,
      lon,
      pointSource,
      description: this.form.value().description || description,
    });
    if (this.editor.photos.count() === 0) this.editor.photos.setIds(photos);
  }
}
