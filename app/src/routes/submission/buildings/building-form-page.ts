import { Component, computed, effect, inject, input, signal, untracked } from '@angular/core';
import { Router } from '@angular/router';
import { of } from 'rxjs';
import { BuildingFacts, UNSTATED_BUILDING_FACTS } from '#shared/buildings/building-facts';
import { buildingLabels } from '#shared/buildings/building-texts';
import { buildingsApi } from '#shared/buildings/buildings-api';
import { CompleteFacts, MAX_PHOTOS, type ListingFacts } from '#shared/listings/listing-facts';
import { screens } from '#shared/site/screens';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectWrite } from '../../../services/api/write';
import { injectPhotoList } from '../../../services/photos/photo-list';
import { Session } from '../../../services/session/session';
import { ChipsField } from '../../../shared/forms/chips-field';
import { createForm } from '../../../shared/forms/form';
import { NumberField } from '../../../shared/forms/number-field';
import { SelectField } from '../../../shared/forms/select-field';
import { TextField } from '../../../shared/forms/text-field';
import { commonTexts } from '../../../shared/language/common-texts';
import { injectTexts } from '../../../shared/language/current-language';
import { BackNavigation } from '../../../shared/layout/back-navigation';
import { Page } from '../../../shared/layout/page';
import { Toasts } from '../../../shared/layout/toasts';
import { CHOICES } from '../../../shared/listings/fact-controls';
import { PhotoEditor } from '../../../shared/photos/photo-editor';
import { ReadState } from '../../../shared/states/read-state';
import { AddressPicker } from '../address/address-picker';
import { formTexts } from '../form/form-texts';
import { buildingFormTexts } from './building-form-texts';
import { injectFormDraft } from './form-draft';

type Typed = Omit<BuildingFacts, 'lat' | 'lon'> & Pick<ListingFacts, 'lat' | 'lon'> & { companyId: string | null };

const EMPTY: Typed = {
  ...UNSTATED_BUILDING_FACTS,
  name: '',
  address: '',
  city: '',
  lat: null,
  lon: null,
  companyId: null,
};

const { lat, lon, photos, description } = CompleteFacts.shape;
/** With these, a unit needs no photos or description of its own. */
const Rules = BuildingFacts.extend({ lat, lon, photos, description });
/** A building from an import has neither, and can be renamed without them. */
const EditRules = BuildingFacts.extend({ lat, lon });

@Component({
  selector: 'kv-building-form-page',
  templateUrl: './building-form-page.html',
  imports: [AddressPicker, ChipsField, NumberField, Page, PhotoEditor, ReadState, SelectField, TextField],
})
export class BuildingFormPage {
  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly back = inject(BackNavigation);
  private readonly toasts = inject(Toasts);

  readonly id = input<string>();

  protected readonly t = injectTexts({ ...commonTexts, ...formTexts, ...buildingFormTexts });
  protected readonly labels = injectTexts(buildingLabels);
  protected readonly choices = CHOICES;
  private readonly memberships = inject(Session).memberships;
  protected readonly companies = computed(() =>
    this.memberships().map(({ companyId: value, name: label }) => ({ value, label })),
  );
  protected readonly form = createForm(Rules, EMPTY);
  protected readonly photos = injectPhotoList(MAX_PHOTOS);
  protected readonly sending = injectWrite();
  protected readonly isReady = signal(false);
  private readonly draft = injectFormDraft(this.form);
  protected readonly backTo = computed(() => {
    const id = this.id();
    return id ? screens.building(id) : '/buildings';
  });
  protected readonly stored = injectRead<Typed>(
    () => {
      const id = this.id();
      return id
        ? this.api.call(buildingsApi.get, { params: { id }, query: {} })
        : of({ ...EMPTY, companyId: untracked(this.memberships)[0]?.companyId ?? null });
    },
    { rereads: false },
  );

  constructor() {
    effect(() => {
      const stored = this.stored.value();
      if (stored && !untracked(this.isReady)) void this.begin(stored);
    });
    effect(() => {
      if (this.isReady()) this.form.patch({ photos: this.photos.ids() });
    });
  }

  private async begin(stored: Typed): Promise<void> {
    await this.draft.open(`building ${this.id() ?? 'new'}`, stored);
    this.photos.setIds(this.form.value().photos);
    this.isReady.set(true);
  }

  protected async save(): Promise<void> {
    if (this.photos.pending()) {
      this.toasts.show(this.t().photosPending);
      return;
    }
    const valid = this.form.validate(this.id() ? EditRules : Rules);
    if (!valid) return;
    const [id, facts] = [this.id(), BuildingFacts.parse(valid)];
    const saved = await this.sending.run(
      () =>
        id
          ? this.api.call(buildingsApi.change, { params: { id }, body: this.form.touchedOf(facts) })
          : this.api.call(buildingsApi.create, { body: { ...facts, companyId: this.form.value().companyId } }),
      { retry: () => this.save(), form: this.form },
    );
    if (!saved) return;
    this.draft.forget();
    if (id) this.back.goBack(this.backTo());
    else await this.router.navigateByUrl(screens.building(saved.id), { replaceUrl: true });
  }
}
