import { Component, computed, effect, inject, input, signal, untracked } from '@angular/core';
import { buildingsApi, NewUnit } from '#shared/buildings/buildings-api';
import type { Building } from '#shared/buildings/building';
import { factLabels, factUnits } from '#shared/listings/fact-texts';
import { CompleteFacts, type ListingFacts } from '#shared/listings/listing-facts';
import { formatPricePerM2 } from '#shared/listings/listing-texts';
import { screens } from '#shared/site/screens';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectWrite } from '../../../services/api/write';
import { injectPhotoList } from '../../../services/photos/photo-list';
import { ChipsField } from '../../../shared/forms/chips-field';
import { createForm } from '../../../shared/forms/form';
import { NumberField } from '../../../shared/forms/number-field';
import { TextField } from '../../../shared/forms/text-field';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { TextPipe } from '../../../shared/language/pipes';
import { BackNavigation } from '../../../shared/layout/back-navigation';
import { Page } from '../../../shared/layout/page';
import { Toasts } from '../../../shared/layout/toasts';
import { CHOICES, NUMBER_HINTS } from '../../../shared/listings/fact-controls';
import { PhotoEditor } from '../../../shared/photos/photo-editor';
import { ReadState } from '../../../shared/states/read-state';
import { formTexts } from '../form/form-texts';
import { buildingFormTexts } from './building-form-texts';
import { injectFormDraft } from './form-draft';

const EMPTY = {
  dealKind: null,
  type: null,
  unit: null,
  floor: null,
  areaM2: null,
  price: null,
  minAreaM2: null,
  availableFrom: null,
  floorPlan: null,
};
type Typed = Pick<ListingFacts, keyof typeof EMPTY>;

const Rules = NewUnit.extend({ type: CompleteFacts.shape.type, dealKind: CompleteFacts.shape.dealKind });

/** Asks only for what sets a unit apart from its building and its neighbours. */
@Component({
  selector: 'kv-unit-form-page',
  templateUrl: './unit-form-page.html',
  imports: [ChipsField, NumberField, Page, PhotoEditor, ReadState, TextField, TextPipe],
})
export class UnitFormPage {
  private readonly api = inject(Api);
  private readonly back = inject(BackNavigation);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();

  /** The building's. */
  readonly id = input.required<string>();

  protected readonly t = injectTexts({ ...formTexts, ...buildingFormTexts });
  protected readonly labels = injectTexts(factLabels);
  protected readonly choices = CHOICES;
  protected readonly m2 = factUnits.areaM2 ?? '';
  protected readonly partHint = NUMBER_HINTS.minAreaM2 ?? '';
  protected readonly form = createForm<typeof Rules, Typed>(Rules, EMPTY);
  protected readonly plan = injectPhotoList(1);
  protected readonly sending = injectWrite();
  protected readonly isReady = signal(false);
  private readonly draft = injectFormDraft(this.form);
  protected readonly backTo = computed(() => screens.building(this.id()));
  protected readonly building = injectRead(() =>
    this.api.call(buildingsApi.get, { params: { id: this.id() }, query: {} }),
  );
  protected readonly perM2 = computed(() => {
    const { price, areaM2 } = this.form.value();
    return price && areaM2 ? formatPricePerM2(Math.round(price / areaM2), this.language()) : '';
  });

  constructor() {
    effect(() => {
      const building = this.building.value();
      if (building && !untracked(this.isReady)) void this.begin(building);
    });
    effect(() => {
      if (this.isReady()) this.form.patch({ floorPlan: this.plan.ids()[0] ?? null });
    });
  }

  private async begin({ id, units }: Building): Promise<void> {
    const last = units.at(-1);
    await this.draft.open(`unit in ${id}`, {
      ...EMPTY,
      dealKind: last?.dealKind ?? 'rent',
      type: last?.type ?? 'office',
    });
    const { floorPlan } = this.form.value();
    this.plan.setIds(floorPlan ? [floorPlan] : []);
    this.isReady.set(true);
  }

  protected async submit(): Promise<void> {
    if (this.plan.pending()) {
      this.toasts.show(this.t().photosPending);
      return;
    }
    const body = this.form.validate();
    if (!body) return;
    const unit = await this.sending.run(
      () => this.api.call(buildingsApi.addUnit, { params: { id: this.id() }, body }),
      {
        retry: () => this.submit(),
        form: this.form,
        done: this.t().sent,
      },
    );
    if (!unit) return;
    this.draft.forget();
    this.back.goBack(this.backTo());
  }
}
